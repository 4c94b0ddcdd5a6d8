import { buildAppealDataset } from '../../../test/support/createAppealStore';
import type { Appeal, AppealStatus } from './appeal';
import { buildStatusMove, getAvailableMoves } from './transitions';

const buildAppealInStatus = (status: AppealStatus) =>
  buildAppealDataset({ status }).appeals[0] as Appeal;

it.each([
  ['draft', ['ready', 'withdrawn']],
  ['ready', ['submitted', 'withdrawn']],
  ['submitted', ['approved', 'denied', 'under_review', 'withdrawn']],
  ['under_review', ['approved', 'denied', 'withdrawn']],
  ['denied', ['escalated', 'withdrawn']],
  ['escalated', ['submitted', 'approved', 'denied', 'withdrawn']],
  ['approved', []],
  ['withdrawn', []],
] as const)('offers from %s the moves %j', (status, expected) => {
  expect(getAvailableMoves(buildAppealInStatus(status))).toEqual(expected);
});

it.each([
  ['draft', 'submitted'],
  ['ready', 'approved'],
  ['denied', 'approved'],
  ['approved', 'withdrawn'],
] as const)('throws for a move from %s to %s', (from, to) => {
  expect(() => buildStatusMove(buildAppealInStatus(from), to, new Date())).toThrow(RangeError);
});
