import { useController, useFormContext } from 'react-hook-form';
import { getPlanTypeLabel, PLAN_TYPE_OPTIONS } from '../../features/plans/planTypeOptions';
import { isPrescriptionActive } from '../../features/prescriptions/prescription';
import { formatPrescriptionLabel } from '../../features/prescriptions/prescriptionLabel';
import type { WizardValues } from '../../features/wizard/wizardValues';
import { t } from '../../shared/i18n/translate';
import { joinDetails } from '../../shared/text';
import { FormChoiceField } from '../../shared/ui/form/formFields';
import { inputPresets } from '../../shared/ui/form/inputPresets';
import type { Option } from '../../shared/ui/option';
import { DrugNameField } from '../prescriptions/DrugNameField';
import { StrengthField } from '../prescriptions/StrengthField';
import {
  OptionCardsField,
  type QuestionProps,
  QuestionTextField,
  useIsFieldShown,
  useQuestionControl,
} from './questionFields';

// More cards would push the new record's fields off the screen.
const MAX_INLINE_RECORD_COUNT = 4;

type RecordChoiceProps = {
  name: 'prescriptionId' | 'planId';
  label: string;
  recordOptions: Option<string>[];
  newOption: Option<string>;
  /** The appeal's snapshot of a record that was deleted. */
  deletedLabel: string | false;
};

const RecordChoice = ({ recordOptions, newOption, deletedLabel, ...field }: RecordChoiceProps) => {
  const control = useQuestionControl();
  const options: Option<string | null>[] = deletedLabel
    ? [
        { value: null, label: deletedLabel, description: t('wizard.choices.deleted') },
        ...recordOptions,
      ]
    : recordOptions;
  if (options.length === 0) {
    return null;
  }
  return options.length > MAX_INLINE_RECORD_COUNT ? (
    <FormChoiceField
      control={control}
      presentation="sheet"
      options={[newOption, ...options]}
      {...field}
    />
  ) : (
    <OptionCardsField options={[...options, newOption]} {...field} />
  );
};

const NewPrescriptionFields = ({ context, canAutoFocus }: QuestionProps) => {
  const { control, setValue } = useFormContext<WizardValues>();
  const drugName = useController({ control, name: 'drugName' });
  const strength = useController({ control, name: 'strength' });
  return (
    <>
      <DrugNameField
        ref={drugName.field.ref}
        value={drugName.field.value}
        error={drugName.fieldState.error?.message}
        autoFocus={canAutoFocus && context.values.drugName === ''}
        onChange={drug => {
          setValue('rxcui', drug.rxcui);
          drugName.field.onChange(drug.drugName);
        }}
      />
      <StrengthField
        ref={strength.field.ref}
        drugName={drugName.field.value}
        value={strength.field.value}
        error={strength.fieldState.error?.message}
        onChange={strength.field.onChange}
        isLastField
      />
    </>
  );
};

export const PrescriptionQuestion = (props: QuestionProps) => {
  const { draft, appeal, prescriptions, today } = props.context;
  const isNew = useIsFieldShown('drugName', props.context);
  const newestFirst = [...prescriptions].reverse();
  const activeFirst = [
    ...newestFirst.filter(prescription => isPrescriptionActive(prescription, today)),
    ...newestFirst.filter(prescription => !isPrescriptionActive(prescription, today)),
  ];
  const endedLabel = t('wizard.choices.ended');
  return (
    <>
      <RecordChoice
        name="prescriptionId"
        label={t('wizard.questions.prescription.label')}
        recordOptions={activeFirst.map(prescription => ({
          value: prescription.id,
          label: formatPrescriptionLabel(prescription),
          description: joinDetails(
            !isPrescriptionActive(prescription, today) && endedLabel,
            prescription.prescriber,
          ),
        }))}
        newOption={{
          value: draft.id,
          label: t('wizard.choices.newPrescription'),
          description: t('wizard.choices.newPrescriptionHint'),
        }}
        deletedLabel={appeal?.prescriptionId === null && appeal.drugNameSnapshot}
      />
      {isNew && <NewPrescriptionFields {...props} />}
    </>
  );
};

export const PlanQuestion = ({ context, canAutoFocus }: QuestionProps) => {
  const { draft, appeal, plans, values } = context;
  const control = useQuestionControl();
  const isNew = useIsFieldShown('insurer', context);
  return (
    <>
      <RecordChoice
        name="planId"
        label={t('wizard.questions.plan.label')}
        recordOptions={[...plans].reverse().map(plan => ({
          value: plan.id,
          label: plan.insurer,
          description: joinDetails(plan.planName, getPlanTypeLabel(plan.planType)),
        }))}
        newOption={{
          value: draft.id,
          label: t('wizard.choices.newPlan'),
          description: t('wizard.choices.newPlanHint'),
        }}
        deletedLabel={appeal?.planId === null && appeal.planSnapshot.insurer}
      />
      {isNew && (
        <>
          <QuestionTextField
            name="insurer"
            placeholder={t('plans.editor.insurerPlaceholder')}
            autoFocus={canAutoFocus && values.insurer === ''}
            isLastField
            {...inputPresets.properName}
          />
          <FormChoiceField
            control={control}
            name="planType"
            label={t('plans.editor.planType')}
            presentation="sheet"
            options={PLAN_TYPE_OPTIONS}
          />
        </>
      )}
    </>
  );
};

export const MemberQuestion = ({ context, canAutoFocus }: QuestionProps) => {
  const hasPlanAddress = useIsFieldShown('appealsAddress', context);
  return (
    <>
      <QuestionTextField
        name="memberId"
        autoFocus={canAutoFocus && context.values.memberId === ''}
        {...inputPresets.identifier}
      />
      <QuestionTextField
        name="groupNumber"
        isOptional
        isLastField={!hasPlanAddress}
        {...inputPresets.identifier}
      />
      {hasPlanAddress && (
        <>
          <QuestionTextField
            name="appealsAddress"
            hint={t('wizard.fields.appealsAddressHint')}
            isOptional
            {...inputPresets.address}
          />
          <QuestionTextField name="appealsFax" isOptional isLastField {...inputPresets.phone} />
        </>
      )}
    </>
  );
};
