import { t } from '../../shared/i18n/translate';
import type { Appeal } from '../appeals/appeal';

export type RequiredAnswer =
  | 'drug'
  | 'insurer'
  | 'memberId'
  | 'denialReasonText'
  | 'diagnosis'
  | 'priorTreatments'
  | 'prescriberSupport'
  | 'patientName'
  | 'representativeName'
  | 'contact';

const isBlank = (text: string): boolean => text.trim() === '';

/** Returns the blank answers that block generating a letter, in wizard order. */
export const findMissingAnswers = (appeal: Appeal): RequiredAnswer[] => {
  const { answers, planSnapshot } = appeal;
  const checks: [RequiredAnswer, isMissing: boolean][] = [
    ['drug', isBlank(appeal.drugNameSnapshot)],
    ['insurer', isBlank(planSnapshot.insurer)],
    ['memberId', isBlank(planSnapshot.memberId)],
    ['denialReasonText', appeal.denialReason === 'other' && isBlank(appeal.denialReasonText)],
    ['diagnosis', isBlank(answers.diagnosis)],
    ['priorTreatments', !answers.hasNoPriorTreatments && isBlank(answers.priorTreatments)],
    ['prescriberSupport', answers.prescriberSupport === null],
    ['patientName', isBlank(answers.patientName)],
    ['representativeName', answers.representative !== null && isBlank(answers.representative.name)],
    ['contact', [answers.phone, answers.email, answers.address].every(isBlank)],
  ];
  return checks.filter(([, isMissing]) => isMissing).map(([answer]) => answer);
};

export const getRequiredAnswerLabel = (answer: RequiredAnswer): string =>
  t(`letters.requiredAnswers.${answer}`);
