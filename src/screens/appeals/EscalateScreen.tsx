import { useController } from 'react-hook-form';
import type { AppealLevel } from '../../features/appeals/appeal';
import { createEscalationSchema } from '../../features/appeals/appealFormSchemas';
import { getLevelDescription, getLevelLabel } from '../../features/appeals/appealLabels';
import {
  getContestedDecision,
  getEscalationLevels,
  suggestEscalationDeadline,
} from '../../features/appeals/escalation';
import { escalateAppeal } from '../../features/appeals/statusThunks';
import { useAppDispatch } from '../../features/store/hooks';
import { formatDate } from '../../shared/calendarDate';
import { formatDateInput } from '../../shared/dateInput';
import { t } from '../../shared/i18n/translate';
import { FieldFrame } from '../../shared/ui/form/FieldFrame';
import { FormDateField } from '../../shared/ui/form/formFields';
import { useFormScreen } from '../../shared/ui/form/useFormScreen';
import { OptionCards } from '../../shared/ui/OptionCards';
import { useToast } from '../../shared/ui/overlay/ToastProvider';
import { FormScreen } from '../../shared/ui/screen/FormScreen';
import { AppealFormIntro } from '../../widgets/appeals/AppealFormIntro';
import { type AppealFormProps, createAppealFormScreen } from './createAppealFormScreen';

const EscalateForm = ({ appeal, locale }: AppealFormProps) => {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const decisionDate = getContestedDecision(appeal).date;
  const escalation = appeal.status === 'escalated' ? appeal.escalation : null;

  const { form, formScreenProps } = useFormScreen({
    schema: createEscalationSchema(appeal, locale),
    defaultValues: escalation
      ? { level: appeal.level, deadline: formatDateInput(escalation.deadline, locale) }
      : { level: null, deadline: '' },
    onSave: async (nextLevel, close) => {
      await dispatch(escalateAppeal(appeal.id, nextLevel));
      showToast({ message: t(escalation ? 'appeals.changesSaved' : 'appeals.escalate.saved') });
      close();
    },
  });
  const {
    field: levelField,
    fieldState,
    formState,
  } = useController({ control: form.control, name: 'level' });
  const { isSubmitted } = formState;

  const getSuggestedText = (level: AppealLevel | null) => {
    const deadline = level && suggestEscalationDeadline(appeal, level);
    return deadline ? formatDateInput(deadline, locale) : '';
  };
  // A date that the user typed stays. A suggested date belongs to its level and goes with it.
  const selectLevel = (level: AppealLevel) => {
    const deadlineText = form.getValues('deadline');
    if (deadlineText === '' || deadlineText === getSuggestedText(levelField.value)) {
      form.setValue('deadline', getSuggestedText(level), {
        shouldValidate: isSubmitted,
      });
    }
    levelField.onChange(level);
  };

  return (
    <FormScreen
      title={t(escalation ? 'appeals.actions.editEscalation' : 'appeals.actions.escalate')}
      {...formScreenProps}
    >
      <AppealFormIntro
        appeal={appeal}
        message={t('appeals.escalate.intro', { date: formatDate(decisionDate, 'long') })}
      />
      <FieldFrame label={t('appeals.escalate.level')} error={fieldState.error?.message}>
        <OptionCards
          label={t('appeals.escalate.level')}
          options={getEscalationLevels(appeal).map(level => ({
            value: level,
            label: getLevelLabel(level),
            description: getLevelDescription(level, appeal.planSnapshot.planType),
          }))}
          value={levelField.value}
          onChange={selectLevel}
        />
      </FieldFrame>
      <FormDateField
        control={form.control}
        name="deadline"
        label={t('appeals.escalate.deadline')}
        hint={t(
          getSuggestedText(levelField.value)
            ? 'appeals.escalate.suggestedHint'
            : 'appeals.escalate.noticeHint',
        )}
        locale={locale}
        minDate={decisionDate}
        isLastField
      />
    </FormScreen>
  );
};

export const EscalateScreen = createAppealFormScreen(EscalateForm);
