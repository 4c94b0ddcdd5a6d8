import {
  getCurrentSubmission,
  getLevelStartDate,
  isAwaitingDecision,
  SUBMIT_METHODS,
} from '../../features/appeals/appeal';
import { createSubmissionSchema } from '../../features/appeals/appealFormSchemas';
import { getMethodLabel } from '../../features/appeals/appealLabels';
import { correctSubmission, submitAppeal } from '../../features/appeals/submissionThunks';
import { useAppDispatch } from '../../features/store/hooks';
import { formatDateInput } from '../../shared/dateInput';
import { t } from '../../shared/i18n/translate';
import { FormChoiceField, FormDateField, FormTextField } from '../../shared/ui/form/formFields';
import { inputPresets } from '../../shared/ui/form/inputPresets';
import { useFormScreen } from '../../shared/ui/form/useFormScreen';
import { useToast } from '../../shared/ui/overlay/ToastProvider';
import { FormScreen } from '../../shared/ui/screen/FormScreen';
import { AppealFormIntro } from '../../widgets/appeals/AppealFormIntro';
import {
  AnswerFollowUpToggle,
  LateSubmissionWarning,
} from '../../widgets/appeals/submissionNotices';
import { type AppealFormProps, createAppealFormScreen } from './createAppealFormScreen';

const methodOptions = SUBMIT_METHODS.map(value => ({ value, label: getMethodLabel(value) }));

const MarkSubmittedForm = ({ appeal, locale, today }: AppealFormProps) => {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isCorrection = isAwaitingDecision(appeal);
  const { submittedAt, submitMethod, confirmationNumber } = getCurrentSubmission(appeal);
  const schema = createSubmissionSchema(appeal, locale, today);

  const { form, formScreenProps } = useFormScreen({
    schema,
    defaultValues: {
      submittedAt: formatDateInput(submittedAt ?? today, locale),
      submitMethod,
      confirmationNumber: confirmationNumber ?? '',
      shouldAddFollowUp: true,
    },
    onSave: async ({ shouldAddFollowUp, ...submission }, close) => {
      await dispatch(
        isCorrection
          ? correctSubmission(appeal.id, submission)
          : submitAppeal(appeal.id, submission, shouldAddFollowUp),
      );
      showToast({ message: t(isCorrection ? 'appeals.changesSaved' : 'appeals.submit.saved') });
      close();
    },
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(isCorrection ? 'appeals.actions.editSubmission' : 'appeals.actions.markSubmitted')}
      {...formScreenProps}
    >
      <AppealFormIntro appeal={appeal} />
      <FormDateField
        control={control}
        name="submittedAt"
        label={t('appeals.submit.date')}
        locale={locale}
        minDate={getLevelStartDate(appeal)}
        maxDate={today}
      />
      <LateSubmissionWarning appeal={appeal} control={control} schema={schema} />
      <FormChoiceField
        control={control}
        name="submitMethod"
        presentation="chips"
        label={t('appeals.submit.method')}
        options={methodOptions}
      />
      <FormTextField
        {...inputPresets.identifier}
        control={control}
        name="confirmationNumber"
        label={t('appeals.submit.confirmationNumber')}
        hint={t('appeals.submit.confirmationHint')}
        isOptional
        isLastField
      />
      {!isCorrection && <AnswerFollowUpToggle appeal={appeal} control={control} schema={schema} />}
    </FormScreen>
  );
};

export const MarkSubmittedScreen = createAppealFormScreen(MarkSubmittedForm);
