import Plus from 'lucide-react-native/icons/plus';
import { calculateCostInsights } from '../../features/payments/costInsights';
import {
  selectPaymentsByPrescriptionId,
  selectSupplyByPrescriptionId,
} from '../../features/payments/paymentSelectors';
import {
  groupByYear,
  sortNewestFirst,
  sumAmountCents,
} from '../../features/payments/paymentTotals';
import { formatPrescriptionLabel } from '../../features/prescriptions/prescriptionLabel';
import { useAppSelector } from '../../features/store/hooks';
import {
  selectMoneyFormatter,
  selectPrescriptionsById,
  selectToday,
} from '../../features/store/selectors';
import { t } from '../../shared/i18n/translate';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { joinDetails } from '../../shared/text';
import { CardList } from '../../shared/ui/CardList';
import { IconButton } from '../../shared/ui/IconButton';
import { Screen } from '../../shared/ui/screen/Screen';
import { ScreenHeader } from '../../shared/ui/screen/ScreenHeader';
import { CostInsightCards } from '../../widgets/payments/CostInsightCards';
import { PaymentRow } from '../../widgets/payments/PaymentRow';
import { PaymentsEmptyState } from '../../widgets/payments/PaymentsEmptyState';

export const PrescriptionCostsScreen = ({
  navigation,
  route,
}: RootScreenProps<'PrescriptionCosts'>) => {
  const { prescriptionId } = route.params;
  const prescription = useAppSelector(selectPrescriptionsById).get(prescriptionId);
  const payments = useAppSelector(selectPaymentsByPrescriptionId).get(prescriptionId) ?? [];
  const supply = useAppSelector(selectSupplyByPrescriptionId).get(prescriptionId);
  const money = useAppSelector(selectMoneyFormatter);
  const today = useAppSelector(selectToday);
  const insights = calculateCostInsights(payments);
  return (
    <Screen>
      <ScreenHeader
        title={prescription ? formatPrescriptionLabel(prescription) : t('common.tabs.costs')}
        trailing={
          insights && (
            <IconButton
              icon={Plus}
              color="accent"
              label={t('payments.log')}
              onPress={() => navigation.navigate('PaymentEditor', { prescriptionId })}
            />
          )
        }
      />
      <CardList
        header={
          insights ? (
            <CostInsightCards insights={insights} supply={supply} today={today} money={money} />
          ) : undefined
        }
        sections={[...groupByYear(sortNewestFirst(payments))].map(([year, yearPayments]) => ({
          key: String(year),
          title: joinDetails(String(year), money.formatExact(sumAmountCents(yearPayments))),
          data: yearPayments,
        }))}
        getKey={({ id }) => id}
        renderRow={payment => (
          <PaymentRow payment={payment} drugName={prescription?.drugName ?? ''} money={money} />
        )}
        emptyState={<PaymentsEmptyState prescriptionId={prescriptionId} />}
        initialCellCount={6}
      />
    </Screen>
  );
};
