import TrendingUp from 'lucide-react-native/icons/trending-up';
import { StyleSheet, View } from 'react-native';
import type {
  CostInsights,
  FillAverage,
  PriceIncrease,
} from '../../features/payments/costInsights';
import type { Supply } from '../../features/payments/supply';
import type { MoneyFormatter } from '../../features/store/selectors';
import { type CalendarDate, formatDate, getCalendarYear } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { spacing } from '../../shared/theme/metrics';
import { Banner } from '../../shared/ui/Banner';
import { Card } from '../../shared/ui/Card';
import { Divider } from '../../shared/ui/Divider';
import { EqualRow } from '../../shared/ui/EqualRow';
import { MetricCapsule } from '../../shared/ui/MetricCapsule';
import { SectionHeader } from '../../shared/ui/SectionHeader';
import { AmountRow } from './AmountRow';
import { SpendingFigure } from './SpendingFigure';

/** Omits the year when it is the year of `today`. */
const formatRunOutDate = (date: CalendarDate, today: CalendarDate): string =>
  formatDate(date, getCalendarYear(date) === getCalendarYear(today) ? 'monthDay' : 'medium');

type CostInsightCardsProps = {
  insights: CostInsights;
  supply?: Supply;
  today: CalendarDate;
  money: MoneyFormatter;
};

export const CostInsightCards = ({ insights, supply, today, money }: CostInsightCardsProps) => {
  const describeIncrease = ({ latest, previous }: PriceIncrease) =>
    t('payments.insights.increaseMessage', {
      amount: money.formatExact(latest.amountCents),
      days: t('payments.days', { count: latest.daysSupply }),
      previousAmount: money.formatExact(previous.amountCents),
      previousDays: t('payments.days', { count: previous.daysSupply }),
    });

  const renderAverage = (title: string, average: FillAverage | null) =>
    average && (
      <>
        <Divider />
        <AmountRow
          title={title}
          subtitle={t('payments.insights.averageDetail', { count: average.fillCount })}
          amount={money.formatExact(average.averageCents)}
        />
      </>
    );

  const firstMonth = formatDate(insights.firstFillDate, 'monthYear');
  return (
    <View>
      <Card>
        <SpendingFigure
          label={t('payments.insights.total', { month: firstMonth })}
          spending={insights}
          money={money}
        />
        {supply && (
          <EqualRow>
            <MetricCapsule
              label={t('payments.insights.supplyLeft')}
              value={t('payments.days', { count: supply.daysLeft })}
              fraction={supply.fraction}
            />
            <MetricCapsule
              label={t(
                supply.daysLeft > 0 ? 'payments.insights.runsOut' : 'payments.insights.ranOut',
              )}
              value={formatRunOutDate(supply.runOutDate, today)}
            />
          </EqualRow>
        )}
      </Card>
      {insights.priceIncrease && (
        <Banner
          icon={TrendingUp}
          tone="warning"
          title={t('payments.insights.increaseTitle')}
          message={describeIncrease(insights.priceIncrease)}
          style={styles.banner}
        />
      )}
      <SectionHeader title={t('payments.insights.title')} />
      <Card hasRows>
        <AmountRow
          title={t('payments.insights.per30Days')}
          subtitle={t('payments.insights.per30DaysDetail')}
          amount={money.formatExact(insights.per30DaysCents)}
        />
        <Divider />
        <AmountRow
          title={t('payments.insights.yearly')}
          subtitle={t('payments.insights.yearlyDetail')}
          amount={money.formatWhole(insights.yearlyEstimateCents)}
        />
        {renderAverage(t('payments.insights.withCard'), insights.withSavingsCard)}
        {renderAverage(t('payments.insights.withoutCard'), insights.withoutSavingsCard)}
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginTop: spacing.md },
});
