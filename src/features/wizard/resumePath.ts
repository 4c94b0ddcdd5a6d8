import { getAskedQuestionIds, type QuestionId, REVIEW_POSITION } from './questions';
import { isQuestionValid } from './questionSchemas';
import type { WizardContext } from './wizardContext';

export type ResumePath = { questionIds: QuestionId[]; isAtReview: boolean };

/**
 * Returns the questions from the first to the saved one. The path ends earlier at an answer that
 * is no longer valid, such as a deleted prescription.
 */
export const getResumePath = (context: WizardContext): ResumePath => {
  const { draft, appeal } = context;
  const askedIds = getAskedQuestionIds(context);
  const isKnownPosition = [REVIEW_POSITION, ...askedIds].includes(draft.questionId);
  const lastIndex = askedIds.findIndex(
    questionId =>
      !isKnownPosition ||
      questionId === draft.questionId ||
      (questionId === 'deadline' && !appeal) ||
      !isQuestionValid(questionId, context),
  );
  return lastIndex === -1
    ? { questionIds: askedIds, isAtReview: true }
    : { questionIds: askedIds.slice(0, lastIndex + 1), isAtReview: false };
};
