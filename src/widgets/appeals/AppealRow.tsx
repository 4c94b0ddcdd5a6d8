import { memo } from 'react';
import { View } from 'react-native';
import { type Appeal, getCurrentSubmission } from '../../features/appeals/appeal';
import { getReasonTerm } from '../../features/appeals/appealLabels';
import { getFilingDeadline, isDeadlinePassed } from '../../features/appeals/deadline';
import { getDueStatus } from '../../features/deadlines/dueStatus';
import { type CalendarDate, formatDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { spacing } from '../../shared/theme/metrics';
import { useIsLargeText } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { DrugTile } from '../../shared/ui/DrugTile';
import { ListRow } from '../../shared/ui/ListRow';
import { AppealStatusChip } from './AppealStatusChip';

const describeDate = (appeal: Appeal): string => {
  const deadline = getFilingDeadline(appeal);
  const { submittedAt } = getCurrentSubmission(appeal);
  if (deadline) {
    return t('appeals.due', { date: formatDate(deadline) });
  }
  if (appeal.status === 'denied' && appeal.decisionDate) {
    return t('appeals.deniedOn', { date: formatDate(appeal.decisionDate) });
  }
  return submittedAt
    ? t('appeals.standing.sentOn', { date: formatDate(submittedAt) })
    : t('appeals.deniedOn', { date: formatDate(appeal.denialDate) });
};

type AppealRowProps = {
  appeal: Appeal;
  today: CalendarDate;
  /** Adds a line with the deadline, or the date of sending or denial, and marks a near deadline. */
  hasDate?: boolean;
  onPress: (appealId: string) => void;
};

export const AppealRow = memo(({ appeal, today, hasDate, onPress }: AppealRowProps) => {
  // ListRow moves its trailing content under the title when text is large.
  const alignItems = useIsLargeText() ? 'flex-start' : 'flex-end';
  const reasonTerm = getReasonTerm(appeal.denialReason);
  const deadline = getFilingDeadline(appeal);
  const dueStatus = hasDate && deadline ? getDueStatus(deadline, today) : null;
  return (
    <ListRow
      title={appeal.drugNameSnapshot}
      subtitle={hasDate ? `${reasonTerm}\n${describeDate(appeal)}` : reasonTerm}
      leading={<DrugTile drugName={appeal.drugNameSnapshot} />}
      trailing={
        <View style={{ alignItems, gap: spacing.xs }}>
          <AppealStatusChip status={appeal.status} />
          {isDeadlinePassed(appeal, today) && (
            <AppText variant="chip" color="error">
              {t('appeals.deadlinePassed')}
            </AppText>
          )}
          {dueStatus?.tone === 'warning' && (
            <AppText variant="chip" color="warning">
              {dueStatus.label}
            </AppText>
          )}
        </View>
      }
      onPress={() => onPress(appeal.id)}
    />
  );
});
