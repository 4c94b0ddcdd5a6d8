import { formatDate } from '../../../shared/calendarDate';
import type { Appeal, AppealLevel } from '../../appeals/appeal';
import { isMedicaid } from '../../plans/plan';
import { getLetterLevel, hasEarlierAppeal } from '../letterLevel';
import { capitalizeText, endSentence, joinSentences } from './textFormatting';
import type { Voice } from './voice';

type Escalation = NonNullable<Appeal['escalation']>;

const describeRequest = (level: AppealLevel, appeal: Appeal, { my }: Voice): string => {
  const requests: Record<AppealLevel, string> = {
    first_appeal: '',
    second_appeal: `This is ${my} second appeal.`,
    external_review: 'I am asking for an external review.',
    hearing: `I am asking for a ${isMedicaid(appeal.planSnapshot.planType) ? 'state fair hearing' : 'hearing'}.`,
  };
  return requests[level];
};

const describeEscalation = (appeal: Appeal, escalation: Escalation, { my }: Voice): string => {
  const decisionDate = formatDate(escalation.priorDecisionDate, 'long');
  const filing =
    appeal.submittedAt &&
    `I filed the first appeal on ${formatDate(appeal.submittedAt, 'long')}` +
      (appeal.confirmationNumber ? ` (confirmation number ${appeal.confirmationNumber}).` : '.');
  const outcomes: Record<AppealLevel, string> = {
    first_appeal: filing
      ? `${filing} It was denied on ${decisionDate}.`
      : `${capitalizeText(my)} first appeal was denied on ${decisionDate}.`,
    second_appeal: `${capitalizeText(my)} first appeal was denied. The second was denied on ${decisionDate}.`,
    external_review: `I appealed, and an external review upheld the denial on ${decisionDate}.`,
    hearing: `I appealed, and a hearing decision upheld the denial on ${decisionDate}.`,
  };
  return outcomes[getLetterLevel({ ...appeal, level: escalation.priorLevel })];
};

/** Without an escalation, `denialDate` is the date of the decision that this letter contests. */
const describeHistory = (appeal: Appeal, voice: Voice): string => {
  const { drugNameSnapshot: drug, planSnapshot, escalation, level } = appeal;
  const denialDate = formatDate(appeal.denialDate, 'long');
  if (!escalation && hasEarlierAppeal(appeal)) {
    const earlierAppeal = level === 'second_appeal' ? 'first appeal' : 'appeal';
    return `${planSnapshot.insurer} denied ${voice.my} ${earlierAppeal} for ${drug} on ${denialDate}.`;
  }
  return joinSentences(
    `${planSnapshot.insurer} denied coverage of ${drug} on ${denialDate}.`,
    escalation && describeEscalation(appeal, escalation, voice),
  );
};

/** The request to reconsider, with the earlier decisions that a later level needs to know. */
export const buildOpeningParagraph = (appeal: Appeal, voice: Voice): string => {
  const { answers, drugNameSnapshot: drug } = appeal;
  const level = getLetterLevel(appeal);
  return joinSentences(
    answers.representative &&
      endSentence(`I am writing on behalf of ${answers.patientName.trim()}`),
    level === 'first_appeal'
      ? `I am asking you to reconsider your decision of ${formatDate(appeal.denialDate, 'long')}, to deny coverage of ${drug}.`
      : joinSentences(
          describeRequest(level, appeal, voice),
          describeHistory(appeal, voice),
          'Please reconsider the denial and reverse it.',
        ),
    answers.isUrgent && 'I also ask for a fast (expedited) review.',
  );
};
