import { type Appeal, isAwaitingDecision } from './appeal';

export type NextStep =
  | 'finishAnswers'
  | 'buildLetter'
  | 'updateLetter'
  | 'confirmLetter'
  | 'sendLetter'
  | 'awaitDecision'
  | 'escalate'
  | 'buildNextLetter'
  | 'addApprovalDate'
  | 'renewApproval'
  | 'keepRecords'
  | 'reopen';

export type AppealProgress = {
  hasMissingAnswers: boolean;
  hasUnseenQuestions: boolean;
  /** True if a letter version addresses the appeal's current level. */
  hasLetter: boolean;
  /** True if that version awaits filing and is older than the answers. */
  hasOutdatedLetter: boolean;
  hasPrescription: boolean;
  hasApprovalDate: boolean;
};

export const getNextStep = (appeal: Appeal, progress: AppealProgress): NextStep => {
  if (progress.hasOutdatedLetter) {
    return 'updateLetter';
  }
  switch (appeal.status) {
    case 'draft':
    case 'ready':
      if (progress.hasLetter) {
        return appeal.status === 'draft' ? 'confirmLetter' : 'sendLetter';
      }
      return progress.hasMissingAnswers || progress.hasUnseenQuestions
        ? 'finishAnswers'
        : 'buildLetter';
    case 'submitted':
    case 'under_review':
      return 'awaitDecision';
    case 'denied':
      return 'escalate';
    case 'escalated':
      if (isAwaitingDecision(appeal)) {
        return 'awaitDecision';
      }
      return progress.hasLetter ? 'sendLetter' : 'buildNextLetter';
    case 'approved':
      if (!progress.hasPrescription) {
        return 'keepRecords';
      }
      return progress.hasApprovalDate ? 'renewApproval' : 'addApprovalDate';
    case 'withdrawn':
      return 'reopen';
  }
};
