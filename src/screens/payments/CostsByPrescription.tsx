import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type PrescriptionSpending,
  selectDefaultSpendingYear,
  selectSpendingYears,
  selectYearSpending,
} from '../../features/payments/prescriptionSpending';
import { useAppSelector } from '../../features/store/hooks';
import { selectMoneyFormatter } from '../../features/store/selectors';
import { t } from '../../shared/i18n/translate';
import { joinDetails } from '../../shared/text';
import { spacing } from '../../shared/theme/metrics';
import { CardList } from '../../shared/ui/CardList';
import { ChoiceChips } from '../../shared/ui/ChoiceChips';
import { DrugTile } from '../../shared/ui/DrugTile';
import { AmountRow } from '../../widgets/payments/AmountRow';
import { PaymentsEmptyState } from '../../widgets/payments/PaymentsEmptyState';
import { PrescriptionChartCard } from '../../widgets/payments/PrescriptionChartCard';

const SpendingRow = memo(({ prescription, totalCents, paymentCount }: PrescriptionSpending) => {
  const navigation = useNavigation();
  const money = useAppSelector(selectMoneyFormatter);
  return (
    <AmountRow
      leading={<DrugTile drugName={prescription.drugName} />}
      title={prescription.drugName}
      subtitle={joinDetails(prescription.strength, t('payments.count', { count: paymentCount }))}
      amount={money.formatExact(totalCents)}
      onPress={() => navigation.navigate('PrescriptionCosts', { prescriptionId: prescription.id })}
    />
  );
});

type CostsByPrescriptionProps = { onExport: (year: number) => void };

export const CostsByPrescription = memo(({ onExport }: CostsByPrescriptionProps) => {
  const defaultYear = useAppSelector(selectDefaultSpendingYear);
  const years = useAppSelector(selectSpendingYears);
  const [pressedYear, setPressedYear] = useState<number | null>(null);
  // A year leaves the list when its last payment is deleted.
  const year = years.find(listedYear => listedYear === pressedYear) ?? defaultYear;
  const spending = useAppSelector(state => selectYearSpending(state, year));
  const money = useAppSelector(selectMoneyFormatter);
  const hasOtherYears = years.length > 1;
  return (
    <CardList
      header={
        <View style={styles.header}>
          {hasOtherYears && (
            <ChoiceChips
              isFilterBar
              label={t('payments.shareChart.year')}
              options={years.map(value => ({ value, label: String(value) }))}
              value={year}
              onChange={setPressedYear}
            />
          )}
          {spending.paymentCount > 0 && <PrescriptionChartCard spending={spending} money={money} />}
        </View>
      }
      sections={[
        {
          key: 'prescriptions',
          title: t('payments.shareChart.listTitle'),
          action: { label: t('payments.statement.export'), onPress: () => onExport(year) },
          data: spending.prescriptions,
        },
      ]}
      getKey={({ prescription }) => prescription.id}
      renderRow={row => <SpendingRow {...row} />}
      emptyState={<PaymentsEmptyState period={hasOtherYears ? String(year) : undefined} />}
      initialCellCount={5}
    />
  );
});

const styles = StyleSheet.create({ header: { gap: spacing.md } });
