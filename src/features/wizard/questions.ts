import { isAppealUnsent } from '../appeals/appeal';
import { FOLLOW_ON_QUESTION_IDS } from '../letters/followOnQuestions';
import { isHearingFirst, isOutsideReview } from '../letters/letterLevel';
import type { RequiredAnswer } from '../letters/missingAnswers';
import type { WizardContext } from './wizardContext';
import { type FieldName, readPendingValues } from './wizardValues';

export const STEP_COUNT = 6;
export type Step = 1 | 2 | 3 | 4 | 5 | 6;

const questions = {
  prescription: { step: 1, fields: ['prescriptionId', 'drugName', 'rxcui', 'strength'] },
  plan: { step: 1, fields: ['planId', 'insurer', 'planType'] },
  member: { step: 1, fields: ['memberId', 'groupNumber', 'appealsAddress', 'appealsFax'] },
  notice: { step: 2, fields: ['denialDate', 'referenceNo'] },
  level: { step: 2, fields: ['level'] },
  reason: { step: 2, fields: ['denialReason'] },
  reasonText: { step: 2, fields: ['denialReasonText'] },
  outsideOffice: { step: 2, fields: ['officeAddress', 'officeFax'] },
  deadline: {
    step: 3,
    fields: [
      'deadlineSource',
      'windowDays',
      'printedDeadline',
      'hasBenefitsFollowUp',
      'benefitsDate',
    ],
  },
  diagnosis: { step: 4, fields: ['diagnosis'] },
  priorTreatments: { step: 4, fields: ['priorTreatments', 'hasNoPriorTreatments'] },
  prescriber: { step: 4, fields: ['prescriberSupport', 'prescriberName', 'prescriberContact'] },
  firstFollowOn: { step: 4, fields: ['firstFollowOn'] },
  secondFollowOn: { step: 4, fields: ['secondFollowOn'] },
  numbers: { step: 4, fields: ['numbers'] },
  urgency: { step: 4, fields: ['isUrgent'] },
  patient: {
    step: 5,
    fields: ['patientName', 'birthDate', 'hasRepresentative', 'representativeName', 'relationship'],
  },
  contact: { step: 5, fields: ['phone', 'email', 'address'] },
} satisfies Record<string, { step: Step; fields: FieldName[] }>;

export type QuestionId = keyof typeof questions;

/** The `questionId` of a draft that has passed the last question. */
export const REVIEW_POSITION = 'review';

/** In the order in which they are asked. */
export const QUESTION_IDS = Object.keys(questions) as QuestionId[];

export const getQuestionStep = (questionId: QuestionId): Step => questions[questionId].step;

export const getQuestionFields = (questionId: QuestionId): FieldName[] =>
  questions[questionId].fields;

const isQuestionAsked = (questionId: QuestionId, { appeal, planType, values }: WizardContext) => {
  // After sending, the level and the deadline belong to the status moves.
  const isUnsent = !appeal || isAppealUnsent(appeal);
  switch (questionId) {
    case 'level':
      return isUnsent && !isHearingFirst(planType);
    case 'outsideOffice':
      return isOutsideReview(values.level);
    case 'deadline':
      return isUnsent;
    case 'secondFollowOn':
      return values.denialReason !== null && FOLLOW_ON_QUESTION_IDS[values.denialReason].length > 1;
    default:
      return true;
  }
};

export const getAskedQuestionIds = (context: WizardContext): QuestionId[] =>
  QUESTION_IDS.filter(questionId => isQuestionAsked(questionId, context));

/** Returns undefined after the last question. */
export const getNextQuestionId = (
  questionId: QuestionId,
  context: WizardContext,
): QuestionId | undefined =>
  QUESTION_IDS.slice(QUESTION_IDS.indexOf(questionId) + 1).find(candidateId =>
    isQuestionAsked(candidateId, context),
  );

export const hasPendingValues = (questionId: QuestionId, { draft }: WizardContext): boolean => {
  const pendingValues = readPendingValues(draft);
  return getQuestionFields(questionId).some(name => name in pendingValues);
};

/** Each step fills an equal share of the bar, divided among its questions. */
export const getProgressFraction = (questionId: QuestionId): number => {
  const step = getQuestionStep(questionId);
  const stepQuestionIds = QUESTION_IDS.filter(id => getQuestionStep(id) === step);
  const stepFraction = (stepQuestionIds.indexOf(questionId) + 1) / stepQuestionIds.length;
  return (step - 1 + stepFraction) / STEP_COUNT;
};

export const QUESTION_IDS_BY_REQUIRED_ANSWER: Record<RequiredAnswer, QuestionId> = {
  drug: 'prescription',
  insurer: 'plan',
  memberId: 'member',
  denialReasonText: 'reasonText',
  diagnosis: 'diagnosis',
  priorTreatments: 'priorTreatments',
  prescriberSupport: 'prescriber',
  patientName: 'patient',
  representativeName: 'patient',
  contact: 'contact',
};
