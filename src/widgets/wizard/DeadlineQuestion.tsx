import Pill from 'lucide-react-native/icons/pill';
import { useController, useWatch } from 'react-hook-form';
import { CONTINUED_BENEFITS_DAYS } from '../../features/appeals/continuedBenefits';
import { calculateDeadline } from '../../features/appeals/deadline';
import { isMedicaid } from '../../features/plans/plan';
import { findWindowDays } from '../../features/wizard/questionSchemas';
import type { WizardContext } from '../../features/wizard/wizardContext';
import type { WizardValues } from '../../features/wizard/wizardValues';
import { t } from '../../shared/i18n/translate';
import { Banner } from '../../shared/ui/Banner';
import { FormDateField } from '../../shared/ui/form/formFields';
import { inputPresets } from '../../shared/ui/form/inputPresets';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { DeadlineSummary } from './DeadlineSummary';
import {
  type QuestionProps,
  QuestionTextField,
  ToggleCardField,
  useIsFieldShown,
  useQuestionControl,
} from './questionFields';

const getWindowHint = ({ suggestedWindowDays: dayCount, planType }: WizardContext): string => {
  if (dayCount === null) {
    return t('wizard.deadline.noSuggestion');
  }
  return planType === 'other'
    ? t('wizard.deadline.unknownPlan', { dayCount })
    : t('wizard.deadline.suggested', { dayCount });
};

type BenefitsFieldsProps = { context: WizardContext };

const BenefitsFields = ({ context }: BenefitsFieldsProps) => {
  const control = useQuestionControl();
  const isDateShown = useIsFieldShown('benefitsDate', context);
  return (
    <>
      <Banner
        icon={Pill}
        tone="review"
        title={t('wizard.benefits.title')}
        message={t('wizard.benefits.message', { dayCount: CONTINUED_BENEFITS_DAYS })}
      />
      <ToggleCardField
        name="hasBenefitsFollowUp"
        role="switch"
        label={t('wizard.benefits.toggle')}
      />
      {isDateShown && (
        <FormDateField
          control={control}
          name="benefitsDate"
          label={t('wizard.benefits.date')}
          hint={t('wizard.benefits.dateHint')}
          locale={context.locale}
          minDate={context.denialDate ?? undefined}
          isLastField
        />
      )}
    </>
  );
};

export const DeadlineQuestion = ({ context }: QuestionProps) => {
  const { denialDate, locale, today, planType } = context;
  const control = useQuestionControl();
  const { field: source } = useController({ control, name: 'deadlineSource' });
  const windowDays = useWatch({
    control,
    compute: (values: WizardValues) => findWindowDays({ ...context, values }),
  });
  return (
    <>
      <SegmentedControl
        label={t('wizard.fields.deadlineSource')}
        options={[
          { value: 'window', label: t('wizard.deadline.window') },
          { value: 'printed', label: t('wizard.deadline.printed') },
        ]}
        value={source.value}
        onChange={source.onChange}
      />
      {source.value === 'window' ? (
        <QuestionTextField
          name="windowDays"
          hint={getWindowHint(context)}
          isLastField
          {...inputPresets.dayCount}
        />
      ) : (
        <FormDateField
          control={control}
          name="printedDeadline"
          label={t('wizard.fields.printedDeadline')}
          locale={locale}
          minDate={denialDate ?? undefined}
          isLastField
        />
      )}
      {denialDate !== null && windowDays !== null && (
        <DeadlineSummary deadline={calculateDeadline(denialDate, windowDays)} today={today} />
      )}
      {isMedicaid(planType) && <BenefitsFields context={context} />}
    </>
  );
};
