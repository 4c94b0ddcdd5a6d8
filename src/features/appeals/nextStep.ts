import { type Appeal, isAwaitingDecision } from './appeal';

export type NextStep =
  | 'finishAnswers'
  | 'buildLetter'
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
  /** True if a letter version addresses the appeal's current level. */
  hasLetter: boolean;
  hasPrescription: boolean;
  hasApprovalDate: boolean;
};

export const getNextStep = (appeal: Appeal, progress: AppealProgress): NextStep => {
  switch (appeal.status) {
    case 'draft':
      if (progress.hasLetter) {
        return 'confirmLetter';
      }
      return progress.hasMissingAnswers ? 'finishAnswers' : 'buildLetter';
    case 'ready':
      return 'sendLetter';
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
