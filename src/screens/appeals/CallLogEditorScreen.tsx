import { useState } from 'react';
import { createCallLogSchema } from '../../features/appeals/appealFormSchemas';
import { selectAppealCalls } from '../../features/appeals/appealSelectors';
import { addCallLog, deleteCallLog, updateCallLog } from '../../features/appeals/callLogThunks';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { formatDateInput } from '../../shared/dateInput';
import { t } from '../../shared/i18n/translate';
import type { AppealRoutes } from '../../shared/navigation/appealRoutes';
import { Button } from '../../shared/ui/Button';
import { FormDateField, FormTextField } from '../../shared/ui/form/formFields';
import { inputPresets } from '../../shared/ui/form/inputPresets';
import { useFormScreen } from '../../shared/ui/form/useFormScreen';
import { useDialog } from '../../shared/ui/overlay/DialogProvider';
import { useToast } from '../../shared/ui/overlay/ToastProvider';
import { FormScreen } from '../../shared/ui/screen/FormScreen';
import { useAsyncAction } from '../../shared/ui/useAsyncAction';
import { type AppealFormProps, createAppealFormScreen } from './createAppealFormScreen';

type CallLogFormProps = AppealFormProps<AppealRoutes['CallLogEditor']>;

const CallLogForm = ({ appeal, params, locale, today }: CallLogFormProps) => {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showDialog = useDialog();
  const calls = useAppSelector(state => selectAppealCalls(state, appeal.id));
  const [call] = useState(() => calls.find(({ id }) => id === params.callLogId));

  const { form, formScreenProps, close } = useFormScreen({
    schema: createCallLogSchema(locale, today),
    defaultValues: {
      callDate: formatDateInput(call?.callDate ?? today, locale),
      contactName: call?.contactName ?? '',
      referenceNo: call?.referenceNo ?? '',
      summary: call?.summary ?? '',
    },
    onSave: async (fields, closeForm) => {
      await dispatch(call ? updateCallLog(call.id, fields) : addCallLog(appeal.id, fields));
      showToast({ message: t('appeals.call.saved') });
      closeForm();
    },
  });

  const [confirmDeletion] = useAsyncAction(async (callLogId: string) => {
    const result = await showDialog({
      title: t('appeals.call.deleteTitle'),
      message: t('appeals.call.deleteMessage'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (result === 'confirm') {
      await dispatch(deleteCallLog(callLogId));
      showToast({ message: t('appeals.call.deleted') });
      close();
    }
  });

  return (
    <FormScreen
      title={t(call ? 'appeals.call.editTitle' : 'appeals.actions.logCall')}
      {...formScreenProps}
    >
      <FormDateField
        control={form.control}
        name="callDate"
        label={t('appeals.call.date')}
        locale={locale}
        maxDate={today}
      />
      <FormTextField
        {...inputPresets.properName}
        control={form.control}
        name="contactName"
        label={t('appeals.call.contactName')}
        isOptional
      />
      <FormTextField
        {...inputPresets.identifier}
        control={form.control}
        name="referenceNo"
        label={t('appeals.call.referenceNo')}
        hint={t('appeals.call.referenceHint')}
        isOptional
      />
      <FormTextField
        {...inputPresets.paragraph}
        control={form.control}
        name="summary"
        label={t('appeals.call.summary')}
      />
      {call && (
        <Button
          variant="destructiveText"
          label={t('appeals.call.delete')}
          onPress={() => confirmDeletion(call.id)}
        />
      )}
    </FormScreen>
  );
};

export const CallLogEditorScreen = createAppealFormScreen(CallLogForm);
