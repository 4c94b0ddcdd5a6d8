import * as v from 'valibot';
import { type CalendarDate, formatDate, MAX_RECORD_DATE, MIN_RECORD_DATE } from '../calendarDate';
import { formatDateInput, parseDateInput } from '../dateInput';
import { t } from '../i18n/translate';
import { parseAmountCents } from '../money';
import { MAX_LINE_LENGTH, MAX_PARAGRAPH_LENGTH } from '../text';

// Schemas of form fields. Each takes the typed text and yields the value to store.

type ParseResult<Value> = { value: Value } | { message: string };

const createParsedField = <Value>(parseText: (text: string) => ParseResult<Value>) =>
  v.pipe(
    v.string(),
    v.rawTransform<string, Value>(({ dataset, addIssue, NEVER }) => {
      const result = parseText(dataset.value);
      if ('message' in result) {
        addIssue({ message: result.message });
        return NEVER;
      }
      return result.value;
    }),
  );

/** Wraps `field` so that blank text yields null. */
export const createOptionalField = <Value>(field: v.GenericSchema<string, Value>) =>
  v.pipe(
    v.string(),
    v.transform(text => (text.trim() === '' ? null : text)),
    v.nullable(field),
  );

const createTextField = (maxLength: number, normalizeText: (text: string) => string) =>
  v.pipe(
    v.string(),
    v.transform(normalizeText),
    v.trim(),
    v.maxLength(maxLength, issue =>
      t('common.errors.tooLong', { maxLength, count: issue.input.length - maxLength }),
    ),
  );

export const lineField = createTextField(MAX_LINE_LENGTH, text => text.replace(/\s+/g, ' '));

export const paragraphField = createTextField(MAX_PARAGRAPH_LENGTH, text =>
  text.replace(/\r\n?/g, '\n'),
);

export const createRequiredLineField = (emptyMessage: string) =>
  v.pipe(lineField, v.nonEmpty(emptyMessage));

export const createAmountField = (locale: string) =>
  createParsedField<number>(text => {
    const result = parseAmountCents(text, locale);
    return 'error' in result
      ? { message: t(`common.errors.amount.${result.error}`) }
      : { value: result.amountCents };
  });

/** Accepts a whole number of days, with or without the word "days". */
export const createDayCountField = (minimum: number, maximum: number) =>
  createParsedField<number>(text => {
    const dayCount = Number(text.trim().match(/^(\d+)\s*(?:days?)?$/i)?.[1]);
    return dayCount >= minimum && dayCount <= maximum
      ? { value: dayCount }
      : { message: t('common.errors.dayCount', { minimum, maximum }) };
  });

type DateLimits = {
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  tooEarlyMessage?: string;
  tooLateMessage?: string;
};

export const createDateField = (
  locale: string,
  {
    minDate = MIN_RECORD_DATE,
    maxDate = MAX_RECORD_DATE,
    tooEarlyMessage = t('common.errors.date.tooEarly', { date: formatDate(minDate) }),
    tooLateMessage = t('common.errors.date.tooLate', { date: formatDate(maxDate) }),
  }: DateLimits = {},
) =>
  createParsedField<CalendarDate>(text => {
    const result = parseDateInput(text, locale);
    if ('error' in result) {
      const example = formatDateInput('2026-03-25', locale);
      return { message: t(`common.errors.date.${result.error}`, { example }) };
    }
    if (result.date < minDate) {
      return { message: tooEarlyMessage };
    }
    return result.date > maxDate ? { message: tooLateMessage } : { value: result.date };
  });

export const createPastDateField = (locale: string, today: CalendarDate, limits?: DateLimits) =>
  createDateField(locale, {
    maxDate: today,
    tooLateMessage: t('common.errors.date.future'),
    ...limits,
  });
