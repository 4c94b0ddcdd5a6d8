import { buildAppeal } from '../../../dev/scenarios/buildRows';
import { getNextStep } from './nextStep';

const NO_PROGRESS = {
  hasMissingAnswers: false,
  hasUnseenQuestions: false,
  hasLetter: false,
  hasOutdatedLetter: false,
  hasPrescription: false,
  hasApprovalDate: false,
};

it.each([
  ['draft', { hasMissingAnswers: true }, 'finishAnswers'],
  ['draft', { hasUnseenQuestions: true }, 'finishAnswers'],
  ['draft', {}, 'buildLetter'],
  ['draft', { hasLetter: true }, 'confirmLetter'],
  ['ready', { hasLetter: true }, 'sendLetter'],
  ['ready', {}, 'buildLetter'],
  ['ready', { hasLetter: true, hasOutdatedLetter: true }, 'updateLetter'],
  ['submitted', {}, 'awaitDecision'],
  ['under_review', {}, 'awaitDecision'],
  ['denied', {}, 'escalate'],
  ['escalated', {}, 'buildNextLetter'],
  ['escalated', { hasLetter: true }, 'sendLetter'],
  ['approved', { hasPrescription: true }, 'addApprovalDate'],
  ['approved', { hasPrescription: true, hasApprovalDate: true }, 'renewApproval'],
  ['approved', {}, 'keepRecords'],
  ['withdrawn', {}, 'reopen'],
] as const)('maps status %s with %j to %s', (status, progress, expected) => {
  expect(getNextStep(buildAppeal({ status }), { ...NO_PROGRESS, ...progress })).toBe(expected);
});
