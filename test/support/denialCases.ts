import { buildAppeal, buildPlan } from '../../dev/scenarios/buildRows';
import { EMPTY_ANSWERS } from '../../src/features/appeals/answers';
import type { Appeal, AppealLevel, DenialReason } from '../../src/features/appeals/appeal';
import { createPlanSnapshot, type PlanType } from '../../src/features/plans/plan';
import caseRows from './denialCases.json';

/**
 * A GLP-1 denial modelled on the public decision or report in `source`. Names, dates, numbers and
 * wording are invented, as is the plan type where the source gives none. `expectedDeadline` is
 * model-labelled.
 */
export type DenialCase = Omit<(typeof caseRows)[number], 'planType' | 'level' | 'denialReason'> & {
  planType: PlanType;
  level: AppealLevel;
  denialReason: DenialReason;
};

export const DENIAL_CASES = caseRows as DenialCase[];

export const getDenialCase = (caseId: string): DenialCase => {
  const denialCase = DENIAL_CASES.find(({ id }) => id === caseId);
  if (!denialCase) {
    throw new Error(`DENIAL_CASES has no case with id ${caseId}`);
  }
  return denialCase;
};

export const buildCaseAppeal = (caseId: string): Appeal => {
  const denialCase = getDenialCase(caseId);
  const { planType, memberId, patientName, phone, diagnosis, priorTreatments, numbers } =
    denialCase;
  return buildAppeal({
    drugNameSnapshot: denialCase.drugName,
    strengthSnapshot: denialCase.strength,
    planSnapshot: createPlanSnapshot(
      buildPlan({ insurer: 'Example Health Plan', planType, memberId }),
    ),
    level: denialCase.level,
    denialDate: denialCase.denialDate,
    referenceNo: denialCase.referenceNo,
    denialReason: denialCase.denialReason,
    denialReasonText: denialCase.denialReasonText,
    answers: {
      ...EMPTY_ANSWERS,
      patientName,
      phone,
      diagnosis,
      priorTreatments,
      numbers,
      prescriberSupport: true,
    },
  });
};
