import { weakMapMemoize } from '@reduxjs/toolkit';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';

/** A local date as `yyyy-MM-dd`. It never passes through UTC, and it sorts as a string. */
export type CalendarDate = string;

/** A local month as `yyyy-MM`. */
export type CalendarMonth = string;

export const MIN_RECORD_DATE: CalendarDate = '2000-01-01';
export const MAX_RECORD_DATE: CalendarDate = '2099-12-31';
export const MIN_BIRTH_DATE: CalendarDate = '1900-01-01';

const splitDate = (date: CalendarDate): [year: number, monthIndex: number, day: number] => [
  Number(date.slice(0, 4)),
  Number(date.slice(5, 7)) - 1,
  Number(date.slice(8, 10)),
];

export const isCalendarDate = (text: string): boolean =>
  /^\d{4}-\d{2}-\d{2}$/.test(text) && isExists(...splitDate(text));

export const toCalendarDate = (instant: Date): CalendarDate => lightFormat(instant, 'yyyy-MM-dd');

/** Returns the instant at `hour` o'clock on `date` in the device's time zone. */
export const toLocalInstant = (date: CalendarDate, hour = 12): Date =>
  new Date(...splitDate(date), hour);

export const getCalendarMonth = (date: CalendarDate): CalendarMonth => date.slice(0, 7);

export const getCalendarYear = (dateOrMonth: string): number => Number(dateOrMonth.slice(0, 4));

export const addCalendarDays = (date: CalendarDate, dayCount: number): CalendarDate =>
  toCalendarDate(addDays(toLocalInstant(date), dayCount));

/** Clamps to the last day of the target month: 2026-10-30 plus 4 months is 2027-02-28. */
export const addCalendarMonths = (date: CalendarDate, monthCount: number): CalendarDate =>
  toCalendarDate(addMonths(toLocalInstant(date), monthCount));

const MILLISECONDS_PER_DAY = 86_400_000;

/**
 * Negative when `endDate` precedes `startDate`. `Date.UTC` only numbers the two days: it needs no
 * time zone lookup, which matters because the supply calculation calls this once per payment.
 */
export const countDaysBetween = (startDate: CalendarDate, endDate: CalendarDate): number =>
  (Date.UTC(...splitDate(endDate)) - Date.UTC(...splitDate(startDate))) / MILLISECONDS_PER_DAY;

const displayPatterns = {
  full: 'EEEE, MMMM d, yyyy',
  long: 'MMMM d, yyyy',
  medium: 'MMM d, yyyy',
  monthDay: 'MMM d',
  monthYear: 'MMMM yyyy',
  month: 'MMMM',
  shortMonth: 'MMM',
  day: 'd',
};

export const formatDate = weakMapMemoize(
  (date: CalendarDate, style: keyof typeof displayPatterns = 'medium'): string =>
    format(toLocalInstant(date), displayPatterns[style]),
);

export const formatMonth = (month: CalendarMonth, style: 'monthYear' | 'month'): string =>
  formatDate(`${month}-01`, style);
