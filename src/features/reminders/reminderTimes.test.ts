import { calculateReminderTimes } from './reminderTimes';

const toInstants = (...localTimes: string[]) => localTimes.map(time => new Date(time));

it('returns 9:00 local time on each lead day, earliest first', () => {
  expect(calculateReminderTimes('2027-03-26', [1, 7], new Date('2027-03-18T12:00'))).toEqual(
    toInstants('2027-03-19T09:00', '2027-03-25T09:00'),
  );
});

it('returns the deadline day for lead day 0', () => {
  expect(calculateReminderTimes('2027-03-26', [0], new Date('2027-03-26T08:59'))).toEqual(
    toInstants('2027-03-26T09:00'),
  );
});

it('skips a time equal to now', () => {
  expect(calculateReminderTimes('2027-03-26', [0], new Date('2027-03-26T09:00'))).toEqual([]);
});

it('returns one time for a repeated lead day', () => {
  expect(calculateReminderTimes('2027-03-26', [7, 7], new Date('2027-01-01T12:00'))).toHaveLength(
    1,
  );
});
