import * as v from 'valibot';
import { isCalendarDate } from '../calendarDate';
import { MAX_AMOUNT_CENTS } from '../money';
import { MAX_LINE_LENGTH, MAX_PARAGRAPH_LENGTH } from '../text';

// Schemas of stored values. They validate every write and every restored backup.

/** Ids appear in file paths and notification ids, so separators are not allowed. */
export const idColumn = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
export const lineColumn = v.pipe(v.string(), v.maxLength(MAX_LINE_LENGTH));
export const requiredLineColumn = v.pipe(lineColumn, v.nonEmpty());
export const paragraphColumn = v.pipe(v.string(), v.maxLength(MAX_PARAGRAPH_LENGTH));
export const dateColumn = v.pipe(v.string(), v.check(isCalendarDate));
export const timestampColumn = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(text => !Number.isNaN(Date.parse(text))),
  // Timestamps sort as strings, so an offset is converted to UTC.
  v.transform(text => new Date(text).toISOString()),
);

export const createIntegerColumn = (minimum: number, maximum: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));

export const centsColumn = createIntegerColumn(0, MAX_AMOUNT_CENTS);
