import { createDenialSchema } from '../../features/appeals/appealFormSchemas';
import { updateDenial } from '../../features/appeals/appealThunks';
import { useAppDispatch } from '../../features/store/hooks';
import { formatDateInput } from '../../shared/dateInput';
import { t } from '../../shared/i18n/translate';
import { FormDateField, FormTextField } from '../../shared/ui/form/formFields';
import { inputPresets } from '../../shared/ui/form/inputPresets';
import { useFormScreen } from '../../shared/ui/form/useFormScreen';
import { useToast } from '../../shared/ui/overlay/ToastProvider';
import { FormScreen } from '../../shared/ui/screen/FormScreen';
import { AppealFormIntro } from '../../widgets/appeals/AppealFormIntro';
import { DeadlinePreview } from '../../widgets/appeals/DeadlinePreview';
import { type AppealFormProps, createAppealFormScreen } from './createAppealFormScreen';

const DenialEditorForm = ({ appeal, locale, today }: AppealFormProps) => {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const schema = createDenialSchema(appeal, locale, today);
  const { form, formScreenProps } = useFormScreen({
    schema,
    defaultValues: {
      denialDate: formatDateInput(appeal.denialDate, locale),
      referenceNo: appeal.referenceNo ?? '',
      appealWindowDays: String(appeal.appealWindowDays),
    },
    onSave: async (denial, close) => {
      await dispatch(updateDenial(appeal.id, denial));
      showToast({ message: t('appeals.changesSaved') });
      close();
    },
  });

  return (
    <FormScreen title={t('appeals.actions.editDenial')} {...formScreenProps}>
      <AppealFormIntro appeal={appeal} />
      <FormTextField
        {...inputPresets.identifier}
        control={form.control}
        name="referenceNo"
        label={t('appeals.denial.referenceNo')}
        isOptional
      />
      <FormDateField
        control={form.control}
        name="denialDate"
        label={t('appeals.denial.date')}
        hint={t('appeals.denial.dateHint')}
        locale={locale}
        maxDate={appeal.submittedAt ?? today}
      />
      <FormTextField
        {...inputPresets.dayCount}
        control={form.control}
        name="appealWindowDays"
        label={t('appeals.denial.window')}
        hint={t('appeals.denial.windowHint')}
        isLastField
      />
      <DeadlinePreview appeal={appeal} control={form.control} schema={schema} today={today} />
    </FormScreen>
  );
};

export const DenialEditorScreen = createAppealFormScreen(DenialEditorForm);
