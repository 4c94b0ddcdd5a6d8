import { type Answers, EMPTY_ANSWERS } from '../appeals/answers';
import type { Appeal } from '../appeals/appeal';
import { FOLLOW_ON_QUESTION_IDS } from '../letters/followOnQuestions';
import type { Prescription } from '../prescriptions/prescription';
import type { QuestionId } from './questions';
import { parseField } from './questionSchemas';
import type { WizardContext } from './wizardContext';

/**
 * Starts from the latest appeal that has answers, without those that belong to one letter. Answers
 * about another drug are omitted too, because the letter would state them about this one.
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
    prescriberSupport: isSameDrug ? answers.prescriberSupport : null,
    followOnAnswers: isSameDrug ? answers.followOnAnswers : {},
    isUrgent: false,
    enclosureIds: [],
  };
};

const getFollowOnUpdate = (appeal: Appeal, index: number, answer: string): Partial<Answers> => {
  const id = FOLLOW_ON_QUESTION_IDS[appeal.denialReason][index];
  return id ? { followOnAnswers: { ...appeal.answers.followOnAnswers, [id]: answer } } : {};
};

/** Returns the part of `appeal.answers` that a question of step 4 or 5 sets. */
export const getAnswerUpdate = (
  questionId: QuestionId,
  appeal: Appeal,
  context: WizardContext,
): Partial<Answers> => {
  const { hasNoPriorTreatments, prescriberSupport, isUrgent, hasRepresentative } = context.values;
  switch (questionId) {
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
      throw new RangeError(`questionId must belong to step 4 or 5, received ${questionId}`);
  }
};
