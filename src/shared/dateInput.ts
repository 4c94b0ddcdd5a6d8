import { weakMapMemoize } from '@reduxjs/toolkit';
import { lightFormat } from 'date-fns/lightFormat';
import { type CalendarDate, formatDate, isCalendarDate, toLocalInstant } from './calendarDate';
import { normalizeDigits } from './normalizeDigits';

export type DateInputError = 'empty' | 'unreadable' | 'nonexistent';
type DateInputPattern = 'MM/dd/yyyy' | 'dd/MM/yyyy' | 'yyyy-MM-dd';
type DateParts = { year: string; month: string; day: string };

/** Returns the order in which `locale` writes a numeric date, as a date-fns pattern. */
export const getDateInputPattern = weakMapMemoize((locale: string): DateInputPattern => {
  const sample = new Intl.DateTimeFormat(locale).format(new Date(2033, 10, 22));
  if (sample.startsWith('2033')) {
    return 'yyyy-MM-dd';
  }
  return sample.startsWith('11') ? 'MM/dd/yyyy' : 'dd/MM/yyyy';
});

export const formatDateInput = (date: CalendarDate | null, locale: string): string =>
  date === null ? '' : lightFormat(toLocalInstant(date), getDateInputPattern(locale));

const MONTH_NUMBERS = ['01', '02', '03', '04', '05', '06', '07', '08', '09', '10', '11', '12'];

const findMonthNumber = (word: string): string | undefined =>
  MONTH_NUMBERS.find(month =>
    formatDate(`2000-${month}-01`, 'month').toLowerCase().startsWith(word),
  );

const splitTokens = (text: string, pattern: DateInputPattern): string[] => {
  const unseparatedDigits =
    pattern === 'yyyy-MM-dd' ? /^(\d{4})(\d\d)(\d\d)$/ : /^(\d\d)(\d\d)(\d{4}|\d\d)$/;
  const withoutOrdinals = text.replace(/(\d)(st|nd|rd|th)\b/, '$1');
  return text.match(unseparatedDigits)?.slice(1) ?? withoutOrdinals.split(/[\s/.,-]+/);
};

const orderTokens = (tokens: string[], pattern: DateInputPattern): DateParts => {
  const [first = '', second = '', third = ''] = tokens;
  const isMonthName = (token: string) => /^[a-z]{3,}$/.test(token);
  if (isMonthName(first)) {
    return { month: findMonthNumber(first) ?? '', day: second, year: third };
  }
  if (isMonthName(second)) {
    return { day: first, month: findMonthNumber(second) ?? '', year: third };
  }
  if (first.length === 4 || pattern === 'yyyy-MM-dd') {
    return { year: first, month: second, day: third };
  }
  return pattern === 'MM/dd/yyyy'
    ? { month: first, day: second, year: third }
    : { day: first, month: second, year: third };
};

/**
 * Parses a typed date: numeric in the order of `locale`, ISO, or with an English month name.
 * A two-digit year means 20xx. A day that does not exist is an error and never rolls over.
 */
export const parseDateInput = (
  text: string,
  locale: string,
): { date: CalendarDate } | { error: DateInputError } => {
  const normalizedText = normalizeDigits(text).trim().toLowerCase();
  if (normalizedText === '') {
    return { error: 'empty' };
  }
  const pattern = getDateInputPattern(locale);
  const tokens = splitTokens(normalizedText, pattern).filter(Boolean);
  const { year, month, day } = orderTokens(tokens, pattern);
  if (tokens.length !== 3 || !/^(\d{2}|\d{4}) \d{1,2} \d{1,2}$/.test(`${year} ${month} ${day}`)) {
    return { error: 'unreadable' };
  }
  const date = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? { date } : { error: 'nonexistent' };
};
