import { buildAppeal } from '../../../dev/scenarios/buildRows';
import { describeStanding } from './appealStanding';

it.each([
  ['2026-03-07', '2 days left'],
  ['2026-03-08', '1 day left'],
  ['2026-03-09', 'Due today'],
  ['2026-03-10', 'Deadline passed'],
])('on %s describes deadline 2026-03-09, across a DST change, as "%s"', (today, expected) => {
  const appeal = buildAppeal({ denialDate: '2026-01-08', appealWindowDays: 60 });
  expect(describeStanding(appeal, undefined, today).headline).toBe(expected);
});

it('omits the countdown of a submitted appeal whose level has no decision time', () => {
  const appeal = buildAppeal({
    status: 'submitted',
    level: 'second_appeal',
    submittedAt: '2027-01-05',
  });
  expect(describeStanding(appeal, undefined, '2027-01-10')).toMatchObject({
    headline: 'Sent 5 days ago',
    countdown: undefined,
  });
});

it.each([
  ['2027-02-04', 'Answer due Feb 4'],
  ['2027-02-05', 'Answer was due Feb 4'],
])('on %s labels answer date 2027-02-04 as "%s"', (today, expected) => {
  const appeal = buildAppeal({ status: 'submitted', submittedAt: '2027-01-05' });
  expect(describeStanding(appeal, undefined, today).countdown?.dueLabel).toBe(expected);
});
