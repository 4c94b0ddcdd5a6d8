import type { Appeal, DenialReason } from '../../appeals/appeal';
import { FOLLOW_ON_QUESTION_IDS, type FollowOnQuestionId } from '../followOnQuestions';
import { getLetterLevel, isOutsideReview } from '../letterLevel';
import {
  formatAnswer,
  formatField,
  formatQuotation,
  joinLines,
  joinParagraphs,
  joinSentences,
} from './textFormatting';
import type { Voice } from './voice';

type ReasonWording = {
  /** Completes "The notice says". It is used only when the user did not quote the notice. */
  summary: string;
  /** Only asks. It must hold whatever the answers are, so it asserts nothing about the patient. */
  request: string;
};

const getReasonWordings = (
  drug: string,
  { my, me }: Voice,
): Record<DenialReason, ReasonWording> => ({
  not_medically_necessary: {
    summary: `${drug} is not medically necessary`,
    request: `Please have a doctor with experience in ${my} condition review the facts below. If you still find that a rule is not met, please tell me which one.`,
  },
  step_therapy: {
    summary: 'another drug must be tried first',
    request: `Please review ${my} treatment history below and make an exception to the step therapy rule. If the rule still stands, please name each drug that is left to try.`,
  },
  not_on_formulary: {
    summary: `${drug} is not on the plan’s drug list`,
    request: `Please make an exception to the drug list, based on ${my} history below. If the plan still prefers another drug, please explain why it suits ${my} case.`,
  },
  plan_exclusion: {
    summary: 'the plan excludes this kind of drug',
    request: `Please send me the exact text of the exclusion, and check whether it applies to ${my} condition. If it does, please tell me how to ask for an exception.`,
  },
  diagnosis_not_covered: {
    summary: `${drug} is not covered for ${my} diagnosis`,
    request: `Please check that the diagnosis on file matches the one below. If the plan does not cover that use, I ask you to make an exception for ${me}.`,
  },
  renewal_criteria: {
    summary: 'the rules for renewal were not met',
    request: `Please look at ${my} whole course of treatment and let it continue. If the decision rests on a number, please tell me which values and dates were used.`,
  },
  lifestyle_program: {
    summary: 'a diet or exercise program is required first',
    request: `Please review ${my} history below with that rule in mind. If more is needed, please tell me which programs count and what proof to send.`,
  },
  quantity_limit: {
    summary: 'the amount prescribed is over the plan’s limit',
    request:
      'Please make an exception to this limit, based on the facts below, and cover the full amount prescribed.',
  },
  missing_info: {
    summary: 'some information was missing',
    request:
      'Please review the request again with the facts in this letter. If anything is still missing, please tell me what it is and where to send it before you decide.',
  },
  other: {
    summary: 'coverage is denied',
    request: `I disagree with this decision. Please take a fresh look at ${my} case, using the facts below.`,
  },
});

const followOnLabels: Record<FollowOnQuestionId, string> = {
  baselineNumbers: 'Numbers before treatment',
  relatedConditions: 'Related conditions',
  requiredDrugs: 'Drugs the plan requires first',
  untriedDrugs: 'Drugs not tried, and why',
  namedAlternatives: 'Drugs the plan offers instead',
  currentUse: 'Time on this drug',
  exclusionWording: 'What the plan booklet says',
  otherCondition: 'Prescribed for',
  prescribedFor: 'Prescribed for',
  diagnosisCorrection: 'Correction to the notice',
  startingNumbers: 'At the start of treatment',
  currentNumbers: 'Now',
  programName: 'Program',
  programDates: 'Dates in the program',
  prescribedQuantity: 'Amount prescribed',
  quantityReason: 'Why this amount is needed',
  missingItem: 'What the plan asked for',
  previouslySent: 'Already sent',
  disagreement: 'Why I disagree',
};

// A way of skipping an optional question, which tells the reviewer nothing.
const NON_ANSWER_PATTERN = /^(no|none|nothing|n\/?a|not sure|unknown|[-?]+)\.?$/i;

const buildFollowOnLines = ({ denialReason, answers }: Appeal): string[] =>
  FOLLOW_ON_QUESTION_IDS[denialReason].map(id => {
    const answer = answers.followOnAnswers[id]?.trim() ?? '';
    return NON_ANSWER_PATTERN.test(answer)
      ? ''
      : formatField(followOnLabels[id], formatAnswer(answer));
  });

const describeNotice = (appeal: Appeal): string => {
  if (appeal.escalation) {
    return 'The earlier notice';
  }
  return isOutsideReview(getLetterLevel(appeal)) ? 'The notice' : 'Your notice';
};

/** The plan's reason, the request that answers it, and the follow-on answers. */
export const buildReasonSection = (appeal: Appeal, voice: Voice): string => {
  const { denialReason, denialReasonText, drugNameSnapshot } = appeal;
  const { summary, request } = getReasonWordings(drugNameSnapshot, voice)[denialReason];
  const statedReason = denialReasonText.trim()
    ? `${describeNotice(appeal)} says: ${formatQuotation(denialReasonText)}`
    : `${describeNotice(appeal)} says ${summary}.`;
  return joinParagraphs(
    joinSentences(statedReason, request),
    joinLines(...buildFollowOnLines(appeal)),
  );
};
