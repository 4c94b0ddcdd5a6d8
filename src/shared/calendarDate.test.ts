import fc from 'fast-check';
import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  formatDate,
  formatMonth,
  isCalendarDate,
  MIN_RECORD_DATE,
  toCalendarDate,
} from './calendarDate';

// Jest cannot change the process's time zone, so test/e2e/timeZones.spec.ts covers other zones.

it('accepts a leap day', () => {
  expect(isCalendarDate('2024-02-29')).toBe(true);
});

it.each(['2025-02-29', '2025-04-31', '2025-13-01', '2025-1-1', '2025-01-01T00:00', ''])(
  'rejects %j as a calendar date',
  text => {
    expect(isCalendarDate(text)).toBe(false);
  },
);

it('returns the local date one minute before midnight', () => {
  expect(toCalendarDate(new Date(2026, 11, 31, 23, 59))).toBe('2026-12-31');
});

it('adds days across a year boundary', () => {
  expect(addCalendarDays('2026-12-20', 28)).toBe('2027-01-17');
});

it('clamps to the last day of a shorter month', () => {
  expect(addCalendarMonths('2026-03-31', -1)).toBe('2026-02-28');
});

it('counts a negative number of days to an earlier date', () => {
  expect(countDaysBetween('2024-03-01', '2024-02-28')).toBe(-2);
});

it('counts the days that addCalendarDays added', () => {
  fc.assert(
    fc.property(fc.nat(36_000), dayCount => {
      const endDate = addCalendarDays(MIN_RECORD_DATE, dayCount);
      expect(countDaysBetween(MIN_RECORD_DATE, endDate)).toBe(dayCount);
    }),
    { seed: 1 },
  );
});

it('formats a date', () => {
  expect(formatDate('2026-03-01')).toBe('Mar 1, 2026');
});

it('formats a month', () => {
  expect(formatMonth('2026-03', 'monthYear')).toBe('March 2026');
});
