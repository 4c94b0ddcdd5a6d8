import { getDueStatus } from './dueStatus';

it.each([
  ['2027-01-08', '2 days late', 'error'],
  ['2027-01-09', '1 day late', 'error'],
  ['2027-01-10', 'Today', 'warning'],
  ['2027-01-11', 'Tomorrow', 'warning'],
  ['2027-01-24', 'In 14 days', 'warning'],
  ['2027-01-25', 'In 15 days', 'accent'],
])('describes %s as "%s" with tone %s on 2027-01-10', (dueDate, label, tone) => {
  expect(getDueStatus(dueDate, '2027-01-10')).toEqual({ label, tone });
});
