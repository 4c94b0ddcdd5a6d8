import { buildAppeal, buildFollowUp, buildPrescription } from '../../../dev/scenarios/buildRows';
import { listDeadlineItems } from './deadlineItem';

const TODAY = '2027-01-10';

it('merges the three kinds by date', () => {
  const items = listDeadlineItems(
    [buildAppeal({ deadline: '2027-03-01' })],
    [buildFollowUp({ dueDate: '2027-04-01' }), buildFollowUp({ dueDate: '2027-01-02' })],
    [buildPrescription({ approvedThrough: '2027-02-01' })],
    TODAY,
  );
  expect(items.map(({ kind }) => kind)).toEqual(['followUp', 'renewal', 'filing', 'followUp']);
});

it('keeps the lapsed authorization of an active prescription', () => {
  const prescription = buildPrescription({ approvedThrough: '2026-12-31' });
  expect(listDeadlineItems([], [], [prescription], TODAY)).toHaveLength(1);
});

it.each([
  ['has ended', '2026-12-31', '2027-01-05'],
  ['ends before its authorization', '2027-06-30', '2027-03-01'],
])('omits the renewal of a prescription that %s', (_description, approvedThrough, endDate) => {
  const prescription = buildPrescription({ approvedThrough, endDate });
  expect(listDeadlineItems([], [], [prescription], TODAY)).toEqual([]);
});
