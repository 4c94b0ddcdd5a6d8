import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import {
  type MonthSpending,
  selectRecentSpending,
  selectSpendingHistory,
} from '../../features/payments/monthlySpending';
import { useAppSelector } from '../../features/store/hooks';
import { selectMoneyFormatter } from '../../features/store/selectors';
import { formatMonth } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { joinDetails } from '../../shared/text';
import { CardList } from '../../shared/ui/CardList';
import { AmountRow } from '../../widgets/payments/AmountRow';
import { MonthChartCard } from '../../widgets/payments/MonthChartCard';
import { PaymentsEmptyState } from '../../widgets/payments/PaymentsEmptyState';

const MonthRow = memo(({ month, totalCents, paymentCount }: MonthSpending) => {
  const navigation = useNavigation();
  const money = useAppSelector(selectMoneyFormatter);
  return (
    <AmountRow
      title={formatMonth(month, 'month')}
      subtitle={t('payments.count', { count: paymentCount })}
      amount={money.formatExact(totalCents)}
      onPress={() => navigation.navigate('MonthPayments', { month })}
    />
  );
});

type CostsByMonthProps = { onExport: (year: number) => void };

export const CostsByMonth = memo(({ onExport }: CostsByMonthProps) => {
  const recentSpending = useAppSelector(selectRecentSpending);
  const history = useAppSelector(selectSpendingHistory);
  const money = useAppSelector(selectMoneyFormatter);
  return (
    <CardList
      layout="divided"
      header={
        history.length > 0 ? <MonthChartCard spending={recentSpending} money={money} /> : undefined
      }
      sections={history.map(({ year, months, totalCents }) => ({
        key: String(year),
        title: joinDetails(String(year), money.formatExact(totalCents)),
        action: { label: t('payments.statement.export'), onPress: () => onExport(year) },
        data: months,
      }))}
      getKey={({ month }) => month}
      renderRow={spending => <MonthRow {...spending} />}
      emptyState={<PaymentsEmptyState />}
      initialCellCount={8}
    />
  );
});
