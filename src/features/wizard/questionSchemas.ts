import * as v from 'valibot';
import { addCalendarDays, countDaysBetween, MIN_BIRTH_DATE } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import {
  createDateField,
  createDayCountField,
  createOptionalField,
  createPastDateField,
  createRequiredLineField,
  lineField,
  paragraphField,
} from '../../shared/validation/fieldSchemas';
import { DENIAL_REASONS } from '../appeals/appeal';
import { createDenialDateField } from '../appeals/appealFormSchemas';
import { MAX_WINDOW_DAYS, MIN_WINDOW_DAYS } from '../appeals/deadline';
import { isOutsideReview } from '../letters/letterLevel';
import { isMedicaid, PLAN_TYPES } from '../plans/plan';
import { getQuestionFields, type QuestionId } from './questions';
import type { WizardContext } from './wizardContext';
import { isNewPlanSelected, isNewPrescriptionSelected } from './wizardDraft';
import { type FieldName, wizardValuesSchema } from './wizardValues';

const EMAIL_PATTERN = /^$|^[^\s@]+@[^\s@]+\.[^\s@]+$/;

/** Accepts a listed record, the new record, or the null link that the appeal already has. */
const createRecordIdField = (
  draftId: string,
  records: { id: string }[],
  linkedId: string | null | undefined,
  message: string,
) =>
  v.custom<string | null>(
    id => id === draftId || id === linkedId || records.some(record => record.id === id),
    message,
  );

const createPrintedDeadlineField = ({ denialDate, locale, today }: WizardContext) =>
  createDateField(locale, {
    minDate: addCalendarDays(denialDate ?? today, MIN_WINDOW_DAYS),
    maxDate: addCalendarDays(denialDate ?? today, MAX_WINDOW_DAYS),
    tooEarlyMessage: t('wizard.errors.deadlineTooEarly'),
    tooLateMessage: t('wizard.errors.deadlineTooLate', { dayCount: MAX_WINDOW_DAYS }),
  });

// Factories, so that validating one question builds only its own schemas.
const fieldSchemaFactories = {
  prescriptionId: ({ draft, prescriptions, appeal }) =>
    createRecordIdField(
      draft.id,
      prescriptions,
      appeal?.prescriptionId,
      t('wizard.errors.prescription'),
    ),
  drugName: () => createRequiredLineField(t('wizard.errors.drugName')),
  strength: () => lineField,
  planId: ({ draft, plans, appeal }) =>
    createRecordIdField(draft.id, plans, appeal?.planId, t('wizard.errors.plan')),
  insurer: () => createRequiredLineField(t('wizard.errors.insurer')),
  planType: () => v.picklist(PLAN_TYPES, t('plans.editor.planTypeRequired')),
  memberId: () => lineField,
  groupNumber: () => createOptionalField(lineField),
  appealsAddress: () => paragraphField,
  appealsFax: () => lineField,
  denialDate: ({ appeal, locale, today }) => createDenialDateField(appeal, locale, today),
  referenceNo: () => createOptionalField(lineField),
  denialReason: () => v.picklist(DENIAL_REASONS, t('wizard.errors.reason')),
  denialReasonText: () => paragraphField,
  officeAddress: () => paragraphField,
  officeFax: () => lineField,
  windowDays: () => createDayCountField(MIN_WINDOW_DAYS, MAX_WINDOW_DAYS),
  printedDeadline: createPrintedDeadlineField,
  benefitsDate: ({ locale, denialDate }) =>
    createDateField(locale, { minDate: denialDate ?? undefined }),
  diagnosis: () => paragraphField,
  priorTreatments: () => paragraphField,
  prescriberName: () => lineField,
  prescriberContact: () => lineField,
  numbers: () => paragraphField,
  firstFollowOn: () => paragraphField,
  secondFollowOn: () => paragraphField,
  patientName: () => lineField,
  birthDate: ({ locale, today }) =>
    createOptionalField(
      createPastDateField(locale, today, {
        minDate: MIN_BIRTH_DATE,
        tooLateMessage: t('wizard.errors.birthDate'),
      }),
    ),
  representativeName: () => lineField,
  relationship: () => lineField,
  phone: () => lineField,
  email: () => v.pipe(lineField, v.regex(EMAIL_PATTERN, t('wizard.errors.email'))),
  address: () => paragraphField,
} satisfies Partial<Record<FieldName, (context: WizardContext) => v.GenericSchema>>;

type ParsedFieldName = keyof typeof fieldSchemaFactories;
type ParsedField<Name extends ParsedFieldName> = v.InferOutput<
  ReturnType<(typeof fieldSchemaFactories)[Name]>
>;

const isParsedField = (name: FieldName): name is ParsedFieldName => name in fieldSchemaFactories;

/** A hidden field keeps its text, and is neither validated nor stored. */
export const isFieldShown = (name: FieldName, { values, draft, planType }: WizardContext) => {
  switch (name) {
    case 'drugName':
    case 'strength':
      return isNewPrescriptionSelected(draft, values.prescriptionId);
    case 'insurer':
    case 'planType':
      return isNewPlanSelected(draft, values.planId);
    case 'appealsAddress':
    case 'appealsFax':
      return !isOutsideReview(values.level);
    case 'windowDays':
      return values.deadlineSource === 'window';
    case 'printedDeadline':
      return values.deadlineSource === 'printed';
    case 'benefitsDate':
      return isMedicaid(planType) && values.hasBenefitsFollowUp;
    case 'priorTreatments':
      return !values.hasNoPriorTreatments;
    case 'representativeName':
    case 'relationship':
      return values.hasRepresentative;
    default:
      return true;
  }
};

/** Validates the fields that one question shows, and accepts any text in the others. */
export const createQuestionSchema = (questionId: QuestionId, context: WizardContext) => {
  const questionEntries = getQuestionFields(questionId)
    .filter(isParsedField)
    .filter(name => isFieldShown(name, context))
    .map(name => [name, fieldSchemaFactories[name](context)] as const);
  return v.object({ ...wizardValuesSchema.entries, ...Object.fromEntries(questionEntries) });
};

export const isQuestionValid = (questionId: QuestionId, context: WizardContext): boolean =>
  v.safeParse(createQuestionSchema(questionId, context), context.values).success;

/** Returns the value to store for the field `name`. Throws if its text is invalid. */
export const parseField = <Name extends ParsedFieldName>(
  name: Name,
  context: WizardContext,
): ParsedField<Name> => {
  const result = v.safeParse(fieldSchemaFactories[name](context), context.values[name]);
  if (!result.success) {
    // The value is omitted because it may be health data.
    throw new TypeError(`wizard field ${name} does not match its schema`);
  }
  return result.output as ParsedField<Name>;
};

/** Returns the window that the deadline question sets, or null while its field is invalid. */
export const findWindowDays = (context: WizardContext): number | null => {
  const { values, denialDate } = context;
  if (values.deadlineSource === 'window') {
    const result = v.safeParse(fieldSchemaFactories.windowDays(), values.windowDays);
    return result.success ? result.output : null;
  }
  const result = v.safeParse(createPrintedDeadlineField(context), values.printedDeadline);
  return result.success && denialDate ? countDaysBetween(denialDate, result.output) : null;
};
