import { isAppealOpen } from '../appeals/appeal';
import type { Change } from '../database/change';
import { createPlan } from '../plans/createPlan';
import { isSnapshotOfPlan } from '../plans/plan';
import { buildPlanSave } from '../plans/planThunks';
import { createPrescription } from '../prescriptions/createPrescription';
import { buildPrescriptionSave } from '../prescriptions/prescriptionThunks';
import type { RootState } from '../store/store';
import { parseMemberFields } from './questionChanges';
import type { QuestionId } from './questions';
import { parseField } from './questionSchemas';
import type { WizardContext } from './wizardContext';
import { isNewPlanSelected, isNewPrescriptionSelected } from './wizardDraft';

const buildNewPrescriptionSave = (
  state: RootState,
  context: WizardContext,
  now: Date,
): Change[] => {
  const { draft, values, prescription } = context;
  if (!isNewPrescriptionSelected(draft, values.prescriptionId)) {
    return [];
  }
  const fields = {
    id: draft.id,
    drugName: parseField('drugName', context),
    strength: parseField('strength', context),
    rxcui: values.rxcui,
  };
  const newPrescription = createPrescription(fields, now);
  const { frequency } = newPrescription;
  return buildPrescriptionSave(state, {
    ...(prescription ?? newPrescription),
    ...fields,
    frequency,
  });
};

const buildNewPlanSave = (state: RootState, context: WizardContext, now: Date): Change[] => {
  const { draft, values, plan } = context;
  if (!isNewPlanSelected(draft, values.planId)) {
    return [];
  }
  const fields = {
    id: draft.id,
    insurer: parseField('insurer', context),
    planType: parseField('planType', context),
  };
  return buildPlanSave(state, plan ? { ...plan, ...fields } : createPlan(fields, now));
};

/** Links the prescription that the draft created to the selected plan. */
const buildPlanLink = (
  state: RootState,
  { draft, values, prescription }: WizardContext,
): Change[] =>
  prescription && isNewPrescriptionSelected(draft, prescription.id)
    ? buildPrescriptionSave(state, { ...prescription, planId: values.planId })
    : [];

/** The snapshot of a closed or diverged appeal may be older than the plan, so it never updates it. */
const buildMemberSave = (state: RootState, context: WizardContext): Change[] => {
  const { plan, appeal } = context;
  if (!plan) {
    return [];
  }
  const isPlanCurrent =
    !appeal || (isAppealOpen(appeal) && isSnapshotOfPlan(appeal.planSnapshot, plan));
  return isPlanCurrent ? buildPlanSave(state, { ...plan, ...parseMemberFields(context) }) : [];
};

/** Writes an answer of step 1 to the prescription or the plan. Repeating it adds no row. */
export const buildSubjectChanges = (
  state: RootState,
  questionId: QuestionId,
  context: WizardContext,
  now: Date,
): Change[] => {
  switch (questionId) {
    case 'prescription':
      return buildNewPrescriptionSave(state, context, now);
    case 'plan':
      return [...buildNewPlanSave(state, context, now), ...buildPlanLink(state, context)];
    case 'member':
      return buildMemberSave(state, context);
    default:
      return [];
  }
};
