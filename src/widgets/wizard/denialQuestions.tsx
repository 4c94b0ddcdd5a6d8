import { DENIAL_REASONS } from '../../features/appeals/appeal';
import {
  getLevelDescription,
  getLevelLabel,
  getReasonDescription,
  getReasonLabel,
} from '../../features/appeals/appealLabels';
import { getPlanLevels } from '../../features/appeals/escalation';
import { t } from '../../shared/i18n/translate';
import { FormDateField } from '../../shared/ui/form/formFields';
import { inputPresets } from '../../shared/ui/form/inputPresets';
import {
  OptionCardsField,
  ParagraphField,
  type QuestionProps,
  QuestionTextField,
  useQuestionControl,
} from './questionFields';

export const NoticeQuestion = ({ context: { appeal, locale, today } }: QuestionProps) => {
  const control = useQuestionControl();
  return (
    <>
      <FormDateField
        control={control}
        name="denialDate"
        label={t('wizard.fields.denialDate')}
        locale={locale}
        maxDate={appeal?.submittedAt ?? today}
      />
      <QuestionTextField
        name="referenceNo"
        hint={t('wizard.fields.referenceNoHint')}
        isOptional
        isLastField
        {...inputPresets.identifier}
      />
    </>
  );
};

export const LevelQuestion = ({ context: { planType } }: QuestionProps) => (
  <OptionCardsField
    name="level"
    label={t('wizard.questions.level.label')}
    options={getPlanLevels(planType).map(level => ({
      value: level,
      label: getLevelLabel(level),
      description: getLevelDescription(level, planType),
    }))}
  />
);

export const ReasonQuestion = () => (
  <OptionCardsField
    name="denialReason"
    label={t('wizard.questions.reason.label')}
    options={DENIAL_REASONS.map(reason => ({
      value: reason,
      label: getReasonLabel(reason),
      description: getReasonDescription(reason),
    }))}
  />
);

export const ReasonTextQuestion = ({ context }: QuestionProps) => (
  <ParagraphField
    name="denialReasonText"
    label={t('wizard.fields.denialReasonText')}
    example={t('wizard.examples.denialReasonText')}
    isOptional={context.values.denialReason !== 'other'}
  />
);

export const OutsideOfficeQuestion = () => (
  <>
    <QuestionTextField name="officeAddress" isOptional {...inputPresets.address} />
    <QuestionTextField name="officeFax" isOptional isLastField {...inputPresets.phone} />
  </>
);
