import { type Answers, EMPTY_ANSWERS } from '../appeals/answers';
import type { Appeal } from '../appeals/appeal';
import { FOLLOW_ON_QUESTION_IDS, type FollowOnQuestionId } from '../letters/followOnQuestions';
import { isOutsideReview } from '../letters/letterLevel';
import type { Prescription } from '../prescriptions/prescription';
import type { QuestionId } from './questions';
import { parseField } from './questionSchemas';
import type { WizardContext } from './wizardContext';

/** The follow-on answers that depend on neither the date nor a particular notice. */
const REUSABLE_FOLLOW_ON_IDS: readonly string[] = [
  'baselineNumbers',
  'relatedConditions',
  'otherCondition',
  'prescribedFor',
  'startingNumbers',
  'programName',
] satisfies FollowOnQuestionId[];

/**
 * Prefills the patient's details and history from the latest appeal that has answers. Statements
 * about one appeal are reset, and follow-on answers are copied only for the same drug.
 */
export const createInitialAnswers = (appeals: Appeal[], prescription: Prescription): Answers => {
  const answeredAppeals = appeals.filter(({ answers }) => answers.patientName || answers.diagnosis);
  const latestAppeal = answeredAppeals.at(-1);
  const answers = latestAppeal?.answers ?? EMPTY_ANSWERS;
  const isSameDrug = latestAppeal?.drugNameSnapshot === prescription.drugName;
  const prescriberName = prescription.prescriber || answers.prescriberName;
  return {
    ...answers,
    prescriberName,
    prescriberContact: prescriberName === answers.prescriberName ? answers.prescriberContact : '',
    prescriberSupport: null,
    hasNoPriorTreatments: false,
    followOnAnswers: Object.fromEntries(
      Object.entries(answers.followOnAnswers).filter(
        ([id]) => isSameDrug && REUSABLE_FOLLOW_ON_IDS.includes(id),
      ),
    ),
    outsideOffice: null,
    isUrgent: false,
    enclosureIds: [],
  };
};

const getFollowOnUpdate = (appeal: Appeal, index: number, answer: string): Partial<Answers> => {
  const id = FOLLOW_ON_QUESTION_IDS[appeal.denialReason][index];
  return id ? { followOnAnswers: { ...appeal.answers.followOnAnswers, [id]: answer } } : {};
};

export const parseOutsideOffice = (context: WizardContext): Answers['outsideOffice'] => {
  const { level } = context.values;
  return isOutsideReview(level)
    ? {
        level,
        address: parseField('officeAddress', context),
        fax: parseField('officeFax', context),
      }
    : null;
};

/** Returns the part of `appeal.answers` that `questionId` sets. */
export const getAnswerUpdate = (
  questionId: QuestionId,
  appeal: Appeal,
  context: WizardContext,
): Partial<Answers> => {
  const { hasNoPriorTreatments, prescriberSupport, isUrgent, hasRepresentative } = context.values;
  switch (questionId) {
    case 'outsideOffice':
      return { outsideOffice: parseOutsideOffice(context) };
    case 'diagnosis':
      return { diagnosis: parseField('diagnosis', context) };
    case 'priorTreatments':
      return {
        hasNoPriorTreatments,
        priorTreatments: hasNoPriorTreatments ? '' : parseField('priorTreatments', context),
      };
    case 'prescriber':
      return {
        prescriberSupport,
        prescriberName: parseField('prescriberName', context),
        prescriberContact: parseField('prescriberContact', context),
      };
    case 'numbers':
      return { numbers: parseField('numbers', context) };
    case 'firstFollowOn':
      return getFollowOnUpdate(appeal, 0, parseField('firstFollowOn', context));
    case 'secondFollowOn':
      return getFollowOnUpdate(appeal, 1, parseField('secondFollowOn', context));
    case 'urgency':
      return { isUrgent };
    case 'patient':
      return {
        patientName: parseField('patientName', context),
        birthDate: parseField('birthDate', context),
        representative: hasRepresentative
          ? {
              name: parseField('representativeName', context),
              relationship: parseField('relationship', context),
            }
          : null,
      };
    case 'contact':
      return {
        phone: parseField('phone', context),
        email: parseField('email', context),
        address: parseField('address', context),
      };
    default:
      throw new RangeError(`questionId must set a field of answers, received ${questionId}`);
  }
};
