import * as v from 'valibot';
import { APPEAL_LEVELS, DENIAL_REASONS } from '../appeals/appeal';
import { PLAN_TYPES } from '../plans/plan';
import type { WizardDraft } from './wizardDraft';

const text = v.string();

export const wizardValuesSchema = v.object({
  /** The draft's id selects the new prescription. Null keeps an existing appeal's snapshot. */
  prescriptionId: v.nullable(text),
  drugName: text,
  rxcui: v.nullable(text),
  strength: text,
  /** The draft's id selects the new plan. Null keeps an existing appeal's snapshot. */
  planId: v.nullable(text),
  insurer: text,
  planType: v.nullable(v.picklist(PLAN_TYPES)),
  memberId: text,
  groupNumber: text,
  appealsAddress: text,
  appealsFax: text,
  denialDate: text,
  referenceNo: text,
  level: v.picklist(APPEAL_LEVELS),
  denialReason: v.nullable(v.picklist(DENIAL_REASONS)),
  denialReasonText: text,
  officeAddress: text,
  officeFax: text,
  deadlineSource: v.picklist(['window', 'printed']),
  windowDays: text,
  printedDeadline: text,
  hasBenefitsFollowUp: v.boolean(),
  benefitsDate: text,
  diagnosis: text,
  priorTreatments: text,
  hasNoPriorTreatments: v.boolean(),
  prescriberSupport: v.nullable(v.boolean()),
  prescriberName: text,
  prescriberContact: text,
  numbers: text,
  firstFollowOn: text,
  secondFollowOn: text,
  isUrgent: v.boolean(),
  patientName: text,
  birthDate: text,
  hasRepresentative: v.boolean(),
  representativeName: text,
  relationship: text,
  phone: text,
  email: text,
  address: text,
});

/** The state of every wizard control, before validation. */
export type WizardValues = v.InferOutput<typeof wizardValuesSchema>;
export type FieldName = keyof WizardValues;

const entrySchemas = new Map<string, v.GenericSchema>(Object.entries(wizardValuesSchema.entries));

/** Skips an entry of unknown name or type, which a restored backup can contain. */
export const readPendingValues = ({ fieldValues }: WizardDraft): Partial<WizardValues> =>
  Object.fromEntries(
    Object.entries(fieldValues).filter(([name, value]) =>
      v.is(entrySchemas.get(name) ?? v.never(), value),
    ),
  );

export const pickValues = (
  values: WizardValues,
  names: readonly FieldName[],
): Partial<WizardValues> => Object.fromEntries(names.map(name => [name, values[name]]));

export const omitValues = (
  values: Partial<WizardValues>,
  names: readonly string[],
): Partial<WizardValues> =>
  Object.fromEntries(Object.entries(values).filter(([name]) => !names.includes(name)));
