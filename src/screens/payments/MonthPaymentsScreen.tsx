import { useMemo } from 'react';
import { selectPaymentsByMonth } from '../../features/payments/paymentSelectors';
import { sortNewestFirst, summarizeSpending } from '../../features/payments/paymentTotals';
import { useAppSelector } from '../../features/store/hooks';
import { selectMoneyFormatter, selectPrescriptionsById } from '../../features/store/selectors';
import { formatMonth } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { Card } from '../../shared/ui/Card';
import { CardList } from '../../shared/ui/CardList';
import { Screen } from '../../shared/ui/screen/Screen';
import { ScreenHeader } from '../../shared/ui/screen/ScreenHeader';
import { PaymentRow } from '../../widgets/payments/PaymentRow';
import { PaymentsEmptyState } from '../../widgets/payments/PaymentsEmptyState';
import { SpendingFigure } from '../../widgets/payments/SpendingFigure';

export const MonthPaymentsScreen = ({ route }: RootScreenProps<'MonthPayments'>) => {
  const { month } = route.params;
  const monthPayments = useAppSelector(state => selectPaymentsByMonth(state).get(month));
  const prescriptionsById = useAppSelector(selectPrescriptionsById);
  const money = useAppSelector(selectMoneyFormatter);
  const payments = useMemo(() => sortNewestFirst(monthPayments), [monthPayments]);
  const monthLabel = formatMonth(month, 'monthYear');
  return (
    <Screen>
      <ScreenHeader title={monthLabel} />
      <CardList
        header={
          monthPayments && (
            <Card>
              <SpendingFigure
                label={t('payments.month.total', { month: formatMonth(month, 'month') })}
                spending={summarizeSpending(payments)}
                money={money}
              />
            </Card>
          )
        }
        sections={[{ key: month, title: t('payments.month.listTitle'), data: payments }]}
        getKey={({ id }) => id}
        renderRow={payment => (
          <PaymentRow
            payment={payment}
            drugName={prescriptionsById.get(payment.prescriptionId)?.drugName ?? ''}
            money={money}
          />
        )}
        emptyState={<PaymentsEmptyState period={monthLabel} />}
        initialCellCount={7}
      />
    </Screen>
  );
};
