import { t } from '../../shared/i18n/translate';
import { inputPresets } from '../../shared/ui/form/inputPresets';
import {
  OptionCardsField,
  ParagraphField,
  type QuestionProps,
  QuestionTextField,
  ToggleCardField,
  useIsFieldShown,
} from './questionFields';

export const DiagnosisQuestion = ({ context, canAutoFocus }: QuestionProps) => (
  <ParagraphField
    name="diagnosis"
    label={t('wizard.fields.diagnosis')}
    example={t('wizard.examples.diagnosis')}
    autoFocus={canAutoFocus && context.values.diagnosis === ''}
  />
);

export const PriorTreatmentsQuestion = ({ context }: QuestionProps) => (
  <>
    {useIsFieldShown('priorTreatments', context) && (
      <ParagraphField
        name="priorTreatments"
        label={t('wizard.fields.priorTreatments')}
        example={t('wizard.examples.priorTreatments')}
      />
    )}
    <ToggleCardField
      name="hasNoPriorTreatments"
      role="checkbox"
      label={t('wizard.fields.hasNoPriorTreatments')}
    />
  </>
);

export const PrescriberQuestion = () => (
  <>
    <OptionCardsField
      name="prescriberSupport"
      label={t('wizard.questions.prescriber.label')}
      options={[
        { value: true, label: t('wizard.support.yes') },
        { value: false, label: t('wizard.support.no') },
      ]}
    />
    <QuestionTextField name="prescriberName" isOptional {...inputPresets.properName} />
    <QuestionTextField name="prescriberContact" isOptional isLastField {...inputPresets.phone} />
  </>
);

export const NumbersQuestion = () => (
  <ParagraphField
    name="numbers"
    label={t('wizard.fields.numbers')}
    example={t('wizard.examples.numbers')}
    isOptional
  />
);

export const UrgencyQuestion = () => (
  <OptionCardsField
    name="isUrgent"
    label={t('wizard.questions.urgency.label')}
    options={[
      {
        value: false,
        label: t('wizard.urgency.standard'),
        description: t('wizard.urgency.standardHint'),
      },
      { value: true, label: t('wizard.urgency.fast'), description: t('wizard.urgency.fastHint') },
    ]}
  />
);
