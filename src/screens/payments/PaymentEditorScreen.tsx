import { useState } from 'react';
import { selectDefaultPrescription } from '../../features/payments/paymentSuggestions';
import { useAppSelector, useAppStore } from '../../features/store/hooks';
import { selectPayments, selectPrescriptionsById } from '../../features/store/selectors';
import { t } from '../../shared/i18n/translate';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Screen } from '../../shared/ui/screen/Screen';
import { ScreenHeader } from '../../shared/ui/screen/ScreenHeader';
import { ScrollBody } from '../../shared/ui/screen/ScrollBody';
import { PaymentForm } from './PaymentForm';

export const PaymentEditorScreen = ({ navigation, route }: RootScreenProps<'PaymentEditor'>) => {
  const { paymentId, prescriptionId = '', addedPrescriptionId } = route.params ?? {};
  const store = useAppStore();
  const prescription = useAppSelector(
    state => selectPrescriptionsById(state).get(prescriptionId) ?? selectDefaultPrescription(state),
  );
  // Read once, so that a deleted payment stays on screen during the closing transition.
  const [editedPayment] = useState(() =>
    selectPayments(store.getState()).find(({ id }) => id === paymentId),
  );

  if (prescription) {
    return (
      <PaymentForm
        initialPrescription={prescription}
        editedPayment={editedPayment}
        addedPrescriptionId={addedPrescriptionId}
        onAddPrescription={() => navigation.navigate('PrescriptionEditor', { isForPayment: true })}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('payments.log')} />
      <ScrollBody>
        <EmptyState
          illustration="prescriptions"
          title={t('payments.editor.noPrescription.title')}
          message={t('payments.editor.noPrescription.message')}
          actions={[
            {
              label: t('payments.editor.noPrescription.action'),
              onPress: () => navigation.navigate('PrescriptionEditor'),
            },
          ]}
        />
      </ScrollBody>
    </Screen>
  );
};
