import { buildAppeal, buildFollowUp } from '../../../dev/scenarios/buildRows';
import { createFollowUpItem } from './deadlineItem';
import { getSnoozeLabel, listSnoozeOptions, type SnoozableItem } from './snooze';

const listDates = (item: SnoozableItem) =>
  listSnoozeOptions(item, '2027-01-10').map(({ date }) => date);

it('moves an upcoming follow-up 1, 3 or 7 days from its due date', () => {
  const item = createFollowUpItem(buildFollowUp({ dueDate: '2027-02-01' }));
  expect(listDates(item)).toEqual(['2027-02-02', '2027-02-04', '2027-02-08']);
});

it('moves an overdue follow-up 1, 3 or 7 days from today', () => {
  const item = createFollowUpItem(buildFollowUp({ dueDate: '2026-12-01' }));
  expect(listDates(item)).toEqual(['2027-01-11', '2027-01-13', '2027-01-17']);
});

it.each([
  ['2027-02-01', ['1 day later', '3 days later', '7 days later']],
  ['2026-12-01', ['Tomorrow', 'In 3 days', 'In 7 days']],
])('labels the options of a follow-up due %s as %j', (dueDate, expectedLabels) => {
  const today = '2027-01-10';
  const item = createFollowUpItem(buildFollowUp({ dueDate }));
  const labels = listSnoozeOptions(item, today).map(option => getSnoozeLabel(item, option, today));
  expect(labels).toEqual(expectedLabels);
});

it.each([
  ['2027-03-01', ['2027-01-11', '2027-01-13', '2027-01-17']],
  ['2027-01-15', ['2027-01-11', '2027-01-13', '2027-01-15']],
  ['2027-01-13', ['2027-01-11', '2027-01-13']],
  ['2027-01-10', []],
  ['2027-01-01', []],
])('offers no reminder later than a filing deadline of %s', (date, expectedDates) => {
  expect(listDates({ kind: 'filing', key: '', date, appeal: buildAppeal() })).toEqual(
    expectedDates,
  );
});
