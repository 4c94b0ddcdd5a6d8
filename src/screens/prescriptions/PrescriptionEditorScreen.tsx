import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { buildDeletionDialog } from '../../features/prescriptions/deletionDialog';
import { buildDrugSnapshotDialog } from '../../features/prescriptions/linkedAppeals';
import type { Prescription } from '../../features/prescriptions/prescription';
import {
  buildPrescriptionFormValues,
  createPrescriptionFormSchema,
} from '../../features/prescriptions/prescriptionForm';
import { selectLinkablePayments } from '../../features/prescriptions/prescriptionSelectors';
import {
  addPrescription,
  deletePrescription,
  savePrescription,
} from '../../features/prescriptions/prescriptionThunks';
import { useAppDispatch, useAppSelector, useAppStore } from '../../features/store/hooks';
import {
  selectLocale,
  selectPlans,
  selectPrescriptions,
  selectToday,
} from '../../features/store/selectors';
import { formatDateInput } from '../../shared/dateInput';
import { t } from '../../shared/i18n/translate';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { Button } from '../../shared/ui/Button';
import { Deferred } from '../../shared/ui/Deferred';
import { FormTextField } from '../../shared/ui/form/formFields';
import { inputPresets } from '../../shared/ui/form/inputPresets';
import { useFormScreen } from '../../shared/ui/form/useFormScreen';
import { useDialog } from '../../shared/ui/overlay/DialogProvider';
import { useToast } from '../../shared/ui/overlay/ToastProvider';
import { FormScreen } from '../../shared/ui/screen/FormScreen';
import { useAsyncAction } from '../../shared/ui/useAsyncAction';
import { DateRangeFields } from '../../widgets/prescriptions/DateRangeFields';
import { DrugFields } from '../../widgets/prescriptions/DrugFields';
import { InsuranceFields } from '../../widgets/prescriptions/InsuranceFields';

export const PrescriptionEditorScreen = ({
  navigation,
  route,
}: RootScreenProps<'PrescriptionEditor'>) => {
  const { prescriptionId, addedPlanId, isForPayment } = route.params ?? {};
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const showDialog = useDialog();
  const showToast = useToast();
  const plans = useAppSelector(selectPlans);
  const today = useAppSelector(selectToday);
  const locale = useAppSelector(selectLocale);
  // Read once, so that the screen keeps its content while it closes after a deletion.
  const [prescription] = useState(() =>
    selectPrescriptions(store.getState()).find(({ id }) => id === prescriptionId),
  );

  const { form, formScreenProps, submit, close } = useFormScreen({
    schema: createPrescriptionFormSchema(locale),
    defaultValues: buildPrescriptionFormValues(prescription, { plans, today, locale }),
    onSave: async ({ shouldLinkPayments, ...fields }, closeForm) => {
      if (!prescription) {
        const addedPrescriptionId = await dispatch(addPrescription(fields));
        showToast({ message: t('prescriptions.saved') });
        if (isForPayment) {
          closeForm(() =>
            navigation.popTo('PaymentEditor', { addedPrescriptionId }, { merge: true }),
          );
        } else {
          closeForm();
        }
        return;
      }
      const editedPrescription = { ...prescription, ...fields };
      const dialog = buildDrugSnapshotDialog(store.getState(), editedPrescription);
      const result = dialog && (await showDialog(dialog));
      if (result !== 'cancel') {
        const shouldUpdateAppeals = result === 'confirm';
        await dispatch(
          savePrescription(editedPrescription, { shouldLinkPayments, shouldUpdateAppeals }),
        );
        showToast({ message: t('prescriptions.saved') });
        closeForm();
      }
    },
  });
  const { control, setValue } = form;

  const planId = useWatch({ control, name: 'planId' });
  const linkablePaymentCount = useAppSelector(state =>
    prescription ? selectLinkablePayments(state, prescription.id, planId).length : 0,
  );

  useEffect(() => {
    if (addedPlanId) {
      setValue('planId', addedPlanId, { shouldDirty: true });
    }
  }, [addedPlanId, setValue]);

  const [confirmDeletion] = useAsyncAction(async (storedPrescription: Prescription) => {
    const result = await showDialog(buildDeletionDialog(store.getState(), storedPrescription));
    if (result === 'alternative') {
      setValue('endDate', formatDateInput(today, locale), { shouldDirty: true });
      await submit();
    } else if (result === 'confirm') {
      await dispatch(deletePrescription(storedPrescription.id));
      showToast({ message: t('prescriptions.deleted') });
      close();
    }
  });

  return (
    <FormScreen
      title={
        prescription ? t('prescriptions.editor.editTitle') : t('prescriptions.editor.newTitle')
      }
      {...formScreenProps}
    >
      <DrugFields form={form} />
      <FormTextField
        control={control}
        name="prescriber"
        label={t('prescriptions.editor.prescriber')}
        placeholder={t('prescriptions.editor.prescriberPlaceholder')}
        {...inputPresets.properName}
        isOptional
      />
      <DateRangeFields form={form} locale={locale} />
      <Deferred>
        <InsuranceFields
          control={control}
          plans={plans}
          linkablePaymentCount={linkablePaymentCount}
          locale={locale}
          onAddPlan={() => navigation.navigate('PlanEditor', { isForPrescription: true })}
        />
        {prescription && (
          <Button
            label={t('prescriptions.delete.action')}
            variant="destructiveText"
            onPress={() => confirmDeletion(prescription)}
          />
        )}
      </Deferred>
    </FormScreen>
  );
};
