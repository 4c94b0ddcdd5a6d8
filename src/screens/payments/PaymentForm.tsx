import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useEffectEvent } from 'react';
import { shallowEqual } from 'react-redux';
import type { Payment } from '../../features/payments/payment';
import { selectPharmacies } from '../../features/payments/paymentSuggestions';
import { deletePayment, restorePayment } from '../../features/payments/paymentThunks';
import type { Prescription } from '../../features/prescriptions/prescription';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import {
  selectCurrency,
  selectPlans,
  selectPrescriptions,
  selectToday,
} from '../../features/store/selectors';
import { t } from '../../shared/i18n/translate';
import { IconButton } from '../../shared/ui/IconButton';
import { useToast } from '../../shared/ui/overlay/ToastProvider';
import { FormScreen } from '../../shared/ui/screen/FormScreen';
import { useAsyncAction } from '../../shared/ui/useAsyncAction';
import { PaymentFormFields } from '../../widgets/payments/PaymentFormFields';
import { usePaymentForm } from './usePaymentForm';

type PaymentFormProps = {
  initialPrescription: Prescription;
  editedPayment?: Payment;
  /** Becomes the selected prescription whenever it changes. */
  addedPrescriptionId?: string;
  onAddPrescription: () => void;
};

export const PaymentForm = ({
  initialPrescription,
  editedPayment,
  addedPrescriptionId,
  onAddPrescription,
}: PaymentFormProps) => {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const prescriptions = useAppSelector(selectPrescriptions);
  const plans = useAppSelector(selectPlans);
  const pharmacies = useAppSelector(selectPharmacies, shallowEqual);
  const today = useAppSelector(selectToday);
  const currency = useAppSelector(selectCurrency);
  const { control, locale, formScreenProps, applyPrescription, savePayment, close } =
    usePaymentForm(initialPrescription, editedPayment);

  const applyAddedPrescription = useEffectEvent(applyPrescription);
  useEffect(() => {
    if (addedPrescriptionId) {
      applyAddedPrescription(addedPrescriptionId);
    }
  }, [addedPrescriptionId]);

  const [undoDeletion] = useAsyncAction(async (payment: Payment) => {
    await dispatch(restorePayment(payment));
    showToast({ message: t('payments.editor.restored') });
  }, t('payments.editor.restoreFailed'));

  const [deleteWithUndo] = useAsyncAction(async (payment: Payment) => {
    await dispatch(deletePayment(payment.id));
    showToast({
      message: t('payments.editor.deleted'),
      action: { label: t('common.actions.undo'), onPress: () => undoDeletion(payment) },
    });
    close();
  });

  const addAnotherAction = {
    label: t('payments.editor.saveAndAdd'),
    onPress: () => savePayment({ shouldAddAnother: true }),
  };

  return (
    <FormScreen
      title={t(editedPayment ? 'payments.editor.editTitle' : 'payments.log')}
      headerTrailing={
        editedPayment && (
          <IconButton
            icon={Trash}
            color="error"
            label={t('payments.editor.delete')}
            onPress={() => deleteWithUndo(editedPayment)}
          />
        )
      }
      secondaryAction={editedPayment ? undefined : addAnotherAction}
      {...formScreenProps}
      onSubmit={() => savePayment({ shouldAddAnother: false })}
    >
      <PaymentFormFields
        control={control}
        prescriptions={prescriptions}
        plans={plans}
        pharmacies={pharmacies}
        today={today}
        locale={locale}
        currency={currency}
        onSelectPrescription={applyPrescription}
        onAddPrescription={onAddPrescription}
      />
    </FormScreen>
  );
};
