import { StyleSheet, View } from 'react-native';
import type { PlanYearSpending } from '../../features/payments/planYearSpending';
import type { Plan } from '../../features/plans/plan';
import type { MoneyFormatter } from '../../features/store/selectors';
import { formatDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { spacing } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { MetricCapsule } from '../../shared/ui/MetricCapsule';
import { SpendingFigure } from '../payments/SpendingFigure';

type PlanYearSummaryProps = { plan: Plan; spending: PlanYearSpending; money: MoneyFormatter };

/** The limits show no progress, because the app sees only part of what the plan counts. */
export const PlanYearSummary = ({
  plan: { deductibleCents, oopMaxCents },
  spending,
  money,
}: PlanYearSummaryProps) => (
  <View style={styles.summary}>
    <View style={styles.spending}>
      <SpendingFigure
        label={t('plans.year.loggedSince', { date: formatDate(spending.startDate) })}
        spending={spending}
        money={money}
      />
    </View>
    {deductibleCents !== null && (
      <MetricCapsule
        label={t('plans.year.deductible')}
        value={money.formatExact(deductibleCents)}
      />
    )}
    {oopMaxCents !== null && (
      <MetricCapsule label={t('plans.year.oopMax')} value={money.formatExact(oopMaxCents)} />
    )}
    {(deductibleCents !== null || oopMaxCents !== null) && (
      <AppText variant="caption" color="neutral" style={styles.note}>
        {t('plans.year.scope')}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, padding: spacing.lg },
  spending: { marginBottom: spacing.xs },
  note: { marginTop: spacing.xs },
});
