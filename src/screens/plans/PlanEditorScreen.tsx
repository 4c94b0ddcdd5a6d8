import { useState } from 'react';
import { buildPlanSnapshotDialog } from '../../features/plans/linkedAppeals';
import type { Plan } from '../../features/plans/plan';
import {
  buildPlanFormValues,
  createPlanFormSchema,
  type PlanFields,
} from '../../features/plans/planForm';
import { addPlan, deletePlan, savePlan } from '../../features/plans/planThunks';
import { buildTypeChangeDialog } from '../../features/plans/planTypeChange';
import { useAppDispatch, useAppSelector, useAppStore } from '../../features/store/hooks';
import {
  selectCurrency,
  selectLocale,
  selectPlans,
  selectToday,
} from '../../features/store/selectors';
import { t } from '../../shared/i18n/translate';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { Button } from '../../shared/ui/Button';
import { useFormScreen } from '../../shared/ui/form/useFormScreen';
import { useDialog } from '../../shared/ui/overlay/DialogProvider';
import { useToast } from '../../shared/ui/overlay/ToastProvider';
import { FormScreen } from '../../shared/ui/screen/FormScreen';
import { useAsyncAction } from '../../shared/ui/useAsyncAction';
import { PlanFormFields } from '../../widgets/plans/PlanFormFields';

export const PlanEditorScreen = ({ navigation, route }: RootScreenProps<'PlanEditor'>) => {
  const { planId, isForPrescription } = route.params ?? {};
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const showDialog = useDialog();
  const showToast = useToast();
  const today = useAppSelector(selectToday);
  const locale = useAppSelector(selectLocale);
  const currency = useAppSelector(selectCurrency);
  // Read once, so that the screen keeps its content while it closes after a deletion.
  const [plan] = useState(() => selectPlans(store.getState()).find(({ id }) => id === planId));

  const { form, formScreenProps, close } = useFormScreen({
    schema: createPlanFormSchema(locale),
    defaultValues: buildPlanFormValues(plan, { today, locale }),
    onSave: (fields): Promise<void> =>
      plan ? saveEditedPlan({ ...plan, ...fields }) : saveNewPlan(fields),
  });

  const saveNewPlan = async (fields: PlanFields) => {
    const addedPlanId = await dispatch(addPlan(fields));
    showToast({ message: t('plans.saved') });
    if (isForPrescription) {
      close(() => navigation.popTo('PrescriptionEditor', { addedPlanId }, { merge: true }));
    } else {
      close();
    }
  };

  const saveEditedPlan = async (editedPlan: Plan) => {
    const snapshotDialog = buildPlanSnapshotDialog(store.getState(), editedPlan);
    const snapshotResult = snapshotDialog && (await showDialog(snapshotDialog));
    if (snapshotResult === 'cancel') {
      return;
    }
    const shouldUpdateAppeals = snapshotResult === 'confirm';
    const windowDialog = buildTypeChangeDialog(store.getState(), editedPlan, shouldUpdateAppeals);
    const windowResult = windowDialog && (await showDialog(windowDialog));
    if (windowResult !== 'cancel') {
      const shouldUpdateWindows = windowResult === 'confirm';
      await dispatch(savePlan(editedPlan, { shouldUpdateAppeals, shouldUpdateWindows }));
      showToast({ message: t('plans.saved') });
      close();
    }
  };

  const [confirmDeletion] = useAsyncAction(async ({ id }: Plan) => {
    const result = await showDialog({
      title: t('plans.delete.title'),
      message: t('plans.delete.message'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (result === 'confirm') {
      await dispatch(deletePlan(id));
      showToast({ message: t('plans.deleted') });
      close();
    }
  });

  return (
    <FormScreen
      title={plan ? t('plans.editor.editTitle') : t('plans.editor.newTitle')}
      {...formScreenProps}
    >
      <PlanFormFields control={form.control} locale={locale} currency={currency} />
      {plan && (
        <Button
          label={t('plans.delete.action')}
          variant="destructiveText"
          onPress={() => confirmDeletion(plan)}
        />
      )}
    </FormScreen>
  );
};
