import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import {
  selectSupplyByPrescriptionId,
  selectYearToDateCentsByPrescriptionId,
} from '../../features/payments/paymentSelectors';
import { selectPrescriptionGroups } from '../../features/prescriptions/prescriptionSelectors';
import { useAppSelector } from '../../features/store/hooks';
import { selectMoneyFormatter, selectToday } from '../../features/store/selectors';
import { t } from '../../shared/i18n/translate';
import { CardList } from '../../shared/ui/CardList';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Screen } from '../../shared/ui/screen/Screen';
import { TabHeader } from '../../shared/ui/screen/TabHeader';
import { PrescriptionCard } from '../../widgets/prescriptions/PrescriptionCard';

export const PrescriptionsScreen = () => {
  const navigation = useNavigation();
  const { active, ended } = useAppSelector(selectPrescriptionGroups);
  const supplyById = useAppSelector(selectSupplyByPrescriptionId);
  const yearToDateCentsById = useAppSelector(selectYearToDateCentsByPrescriptionId);
  const today = useAppSelector(selectToday);
  const money = useAppSelector(selectMoneyFormatter);

  const openEditor = useCallback(
    (prescriptionId: string) => navigation.navigate('PrescriptionEditor', { prescriptionId }),
    [navigation],
  );
  const openPaymentEditor = useCallback(
    (prescriptionId: string) => navigation.navigate('PaymentEditor', { prescriptionId }),
    [navigation],
  );
  const addAction = {
    label: t('prescriptions.add'),
    onPress: () => navigation.navigate('PrescriptionEditor'),
  };

  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.prescriptions')}
        addAction={active.length + ended.length > 0 ? addAction : undefined}
      />
      <CardList
        layout="separate"
        initialCellCount={6}
        sections={[
          { key: 'active', title: t('prescriptions.active'), data: active },
          { key: 'ended', title: t('prescriptions.ended'), data: ended },
        ]}
        getKey={prescription => prescription.id}
        renderRow={prescription => (
          <PrescriptionCard
            prescription={prescription}
            supply={supplyById.get(prescription.id)}
            yearToDateCents={yearToDateCentsById.get(prescription.id) ?? 0}
            today={today}
            money={money}
            onEdit={openEditor}
            onLogPayment={openPaymentEditor}
          />
        )}
        emptyState={
          <EmptyState
            illustration="prescriptions"
            title={t('prescriptions.empty.title')}
            message={t('prescriptions.empty.message')}
            actions={[addAction]}
          />
        }
      />
    </Screen>
  );
};
