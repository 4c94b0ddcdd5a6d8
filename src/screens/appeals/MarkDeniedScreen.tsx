import { getCurrentSubmission, getLevelStartDate } from '../../features/appeals/appeal';
import { createDecisionSchema } from '../../features/appeals/appealFormSchemas';
import { denyAppeal } from '../../features/appeals/statusThunks';
import { useAppDispatch } from '../../features/store/hooks';
import { t } from '../../shared/i18n/translate';
import { FormDateField, FormTextField } from '../../shared/ui/form/formFields';
import { inputPresets } from '../../shared/ui/form/inputPresets';
import { useFormScreen } from '../../shared/ui/form/useFormScreen';
import { useToast } from '../../shared/ui/overlay/ToastProvider';
import { FormScreen } from '../../shared/ui/screen/FormScreen';
import { AppealFormIntro } from '../../widgets/appeals/AppealFormIntro';
import { type AppealFormProps, createAppealFormScreen } from './createAppealFormScreen';

const MarkDeniedForm = ({ appeal, locale, today }: AppealFormProps) => {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { form, formScreenProps } = useFormScreen({
    schema: createDecisionSchema(appeal, locale, today),
    // The next deadline counts from decisionDate, so a default of today could make it too late.
    defaultValues: { decisionDate: '', note: '' },
    onSave: async (denial, close) => {
      await dispatch(denyAppeal(appeal.id, denial));
      showToast({ message: t('appeals.deny.saved') });
      close();
    },
  });

  return (
    <FormScreen title={t('appeals.deny.title')} {...formScreenProps}>
      <AppealFormIntro appeal={appeal} message={t('appeals.deny.intro')} />
      <FormDateField
        control={form.control}
        name="decisionDate"
        label={t('appeals.deny.date')}
        hint={t('appeals.deny.dateHint')}
        locale={locale}
        minDate={getCurrentSubmission(appeal).submittedAt ?? getLevelStartDate(appeal)}
        maxDate={today}
      />
      <FormTextField
        {...inputPresets.paragraph}
        control={form.control}
        name="note"
        label={t('appeals.deny.note')}
        isOptional
      />
    </FormScreen>
  );
};

export const MarkDeniedScreen = createAppealFormScreen(MarkDeniedForm);
