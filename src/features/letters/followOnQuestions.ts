import { t } from '../../shared/i18n/translate';
import type { DenialReason } from '../appeals/appeal';

/** Ids are keys of the stored `answers.followOnAnswers`, so renaming one needs a migration. */
export const FOLLOW_ON_QUESTION_IDS = {
  not_medically_necessary: ['baselineNumbers', 'relatedConditions'],
  step_therapy: ['requiredDrugs', 'untriedDrugs'],
  not_on_formulary: ['namedAlternatives', 'currentUse'],
  plan_exclusion: ['exclusionWording', 'otherCondition'],
  diagnosis_not_covered: ['prescribedFor', 'diagnosisCorrection'],
  renewal_criteria: ['startingNumbers', 'currentNumbers'],
  lifestyle_program: ['programName', 'programDates'],
  quantity_limit: ['prescribedQuantity', 'quantityReason'],
  missing_info: ['missingItem', 'previouslySent'],
  other: ['disagreement'],
} as const satisfies Record<DenialReason, readonly string[]>;

export type FollowOnQuestionId = (typeof FOLLOW_ON_QUESTION_IDS)[DenialReason][number];

export type FollowOnQuestion = {
  id: FollowOnQuestionId;
  /** The question, for a heading. */
  prompt: string;
  /** A short label for the field and the review list. */
  label: string;
  /** One line that says why the question is asked. */
  purpose: string;
  /** A sample answer, without an "Example:" prefix. */
  example: string;
};

/** Returns the one or two optional questions for `reason`. */
export const getFollowOnQuestions = (reason: DenialReason): FollowOnQuestion[] =>
  FOLLOW_ON_QUESTION_IDS[reason].map(id => ({
    id,
    prompt: t(`letters.questions.${id}.prompt`),
    label: t(`letters.questions.${id}.label`),
    purpose: t(`letters.questions.${id}.purpose`),
    example: t(`letters.questions.${id}.example`),
  }));
