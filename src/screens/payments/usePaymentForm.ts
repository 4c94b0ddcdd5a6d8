import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { Payment } from '../../features/payments/payment';
import {
  createPaymentFormSchema,
  type PaymentFields,
  toPaymentFormValues,
} from '../../features/payments/paymentForm';
import { createPaymentDraft, isDuplicatePayment } from '../../features/payments/paymentSuggestions';
import { addPayment, updatePayment } from '../../features/payments/paymentThunks';
import type { Prescription } from '../../features/prescriptions/prescription';
import { useAppDispatch, useAppSelector, useAppStore } from '../../features/store/hooks';
import {
  selectLocale,
  selectMoneyFormatter,
  selectPayments,
  selectPrescriptionsById,
  selectToday,
} from '../../features/store/selectors';
import { formatDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { useFormScreen } from '../../shared/ui/form/useFormScreen';
import { useDialog } from '../../shared/ui/overlay/DialogProvider';
import { useToast } from '../../shared/ui/overlay/ToastProvider';

/** The fields that a new payment repeats from the latest fill of its prescription. */
const REPEATED_FIELD_NAMES = ['amountCents', 'daysSupply', 'pharmacy', 'savingsCardUsed'] as const;

/** Form state that adds a payment of `initialPrescription`, or updates `editedPayment` if given. */
export const usePaymentForm = (initialPrescription: Prescription, editedPayment?: Payment) => {
  const dispatch = useAppDispatch();
  const showDialog = useDialog();
  const showToast = useToast();
  const store = useAppStore();
  const prescriptionsById = useAppSelector(selectPrescriptionsById);
  const money = useAppSelector(selectMoneyFormatter);
  const today = useAppSelector(selectToday);
  // Text is parsed in the locale that formatted it, even if the device's locale changes meanwhile.
  const [locale] = useState(useAppSelector(selectLocale));
  const shouldAddAnotherRef = useRef(false);
  // Old receipts can predate a dose or plan change, so each prescription repeats its last entry.
  const [savedFieldsByPrescriptionId] = useState(() => new Map<string, PaymentFields>());

  // A subscription would render the whole form again between saving and closing.
  const readPayments = () => selectPayments(store.getState());
  const [defaultValues] = useState(() =>
    toPaymentFormValues(
      editedPayment ?? createPaymentDraft(initialPrescription, readPayments(), today),
      locale,
    ),
  );

  const describeFill = ({ amountCents, fillDate }: PaymentFields) => ({
    amount: money.formatExact(amountCents),
    date: formatDate(fillDate),
  });

  const confirmDuplicate = async (fields: PaymentFields) =>
    (await showDialog({
      title: t('payments.editor.duplicate.title'),
      message: t('payments.editor.duplicate.message', describeFill(fields)),
      confirmLabel: t('payments.editor.duplicate.confirm'),
    })) === 'confirm';

  const { form, formScreenProps, submit, close } = useFormScreen({
    schema: createPaymentFormSchema(locale, today),
    defaultValues,
    onSave: async (fields, closeForm) => {
      // Read first, because an ignored press of the other button during the write changes the ref.
      const shouldAddAnother = shouldAddAnotherRef.current;
      if (
        isDuplicatePayment(fields, readPayments(), editedPayment) &&
        !(await confirmDuplicate(fields))
      ) {
        return;
      }
      await dispatch(editedPayment ? updatePayment(editedPayment.id, fields) : addPayment(fields));
      if (shouldAddAnother) {
        startNextPayment(fields);
      } else {
        showToast({ message: t('payments.editor.saved') });
        closeForm();
      }
    },
  });

  // The date is kept rather than guessed, so a double tap meets the duplicate question.
  const startNextPayment = (savedFields: PaymentFields) => {
    savedFieldsByPrescriptionId.set(savedFields.prescriptionId, savedFields);
    showToast({ message: t('payments.editor.savedFill', describeFill(savedFields)) });
    form.reset(toPaymentFormValues({ ...savedFields, note: null }, locale), {
      keepFieldsRef: true,
    });
    // A tap on a button does not blur the date, and focusing a focused input selects nothing.
    Keyboard.dismiss();
    form.setFocus('fillDate');
  };

  // On iOS, `autoFocus` ignores `selectTextOnFocus`, whereas the focus command applies it.
  useFocusEffect(
    useCallback(() => {
      if (!editedPayment) {
        form.setFocus('amountCents');
      }
    }, [editedPayment, form]),
  );

  const applyPrescription = (prescriptionId: string) => {
    const prescription = prescriptionsById.get(prescriptionId);
    if (!prescription) {
      return;
    }
    const values = toPaymentFormValues(
      savedFieldsByPrescriptionId.get(prescriptionId) ??
        createPaymentDraft(prescription, readPayments(), today),
      locale,
    );
    form.setValue('prescriptionId', prescriptionId, { shouldDirty: true });
    form.setValue('strength', values.strength);
    if (!editedPayment) {
      form.setValue('planId', values.planId);
      REPEATED_FIELD_NAMES.filter(name => !form.getFieldState(name).isDirty).forEach(name =>
        form.resetField(name, { defaultValue: values[name] }),
      );
    }
  };

  const savePayment = ({ shouldAddAnother }: { shouldAddAnother: boolean }) => {
    shouldAddAnotherRef.current = shouldAddAnother;
    return submit();
  };

  return { control: form.control, locale, formScreenProps, applyPrescription, savePayment, close };
};
