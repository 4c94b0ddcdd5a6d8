import { StyleSheet, View } from 'react-native';
import type { Appeal } from '../../features/appeals/appeal';
import { getReasonLabel, getReasonTerm } from '../../features/appeals/appealLabels';
import { getRecipient } from '../../features/letters/recipient';
import { getPlanTypeLabel } from '../../features/plans/planTypeOptions';
import { formatDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { joinDetails } from '../../shared/text';
import { spacing } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { EqualRow } from '../../shared/ui/EqualRow';

type FactProps = { label: string; value: string | null; detail?: string };

const Fact = ({ label, value, detail }: FactProps) =>
  value ? (
    <View accessible>
      <AppText variant="caption" color="neutral">
        {label}
      </AppText>
      <AppText selectable>{value}</AppText>
      {!!detail && (
        <AppText variant="caption" color="neutral">
          {detail}
        </AppText>
      )}
    </View>
  ) : null;

type DenialFactsCardProps = { appeal: Appeal };

export const DenialFactsCard = ({ appeal }: DenialFactsCardProps) => {
  const { answers, denialReason, planSnapshot: plan } = appeal;
  const recipient = getRecipient(appeal);
  return (
    <Card style={styles.card}>
      <Fact
        label={t('appeals.facts.reason')}
        value={getReasonLabel(denialReason)}
        detail={denialReason === 'other' ? undefined : getReasonTerm(denialReason)}
      />
      <Fact label={t('appeals.facts.reasonText')} value={appeal.denialReasonText} />
      <EqualRow>
        <Fact label={t('appeals.denial.date')} value={formatDate(appeal.denialDate)} />
        <Fact
          label={t(appeal.escalation ? 'appeals.facts.originalDeadline' : 'appeals.facts.deadline')}
          value={formatDate(appeal.deadline)}
        />
      </EqualRow>
      <EqualRow>
        {!!appeal.referenceNo && (
          <Fact label={t('appeals.denial.referenceNo')} value={appeal.referenceNo} />
        )}
        {!!plan.memberId && <Fact label={t('appeals.facts.memberId')} value={plan.memberId} />}
      </EqualRow>
      {answers.representative && (
        <Fact label={t('appeals.facts.patient')} value={answers.patientName} />
      )}
      <Fact
        label={t('appeals.facts.plan')}
        value={joinDetails(plan.insurer, plan.planName)}
        detail={getPlanTypeLabel(plan.planType)}
      />
      <Fact label={t('appeals.facts.address')} value={recipient.address} />
      <Fact label={t('appeals.facts.fax')} value={recipient.fax} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingHorizontal: spacing.xl },
});
