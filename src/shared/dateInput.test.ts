import fc from 'fast-check';
import { addCalendarDays, MIN_RECORD_DATE } from './calendarDate';
import { formatDateInput, parseDateInput } from './dateInput';

it.each([
  ['03/05/2026', 'en-US'],
  [' 3/5/26 ', 'en-US'],
  ['3-5-2026', 'en-US'],
  ['03052026', 'en-US'],
  ['030526', 'en-US'],
  ['2026-03-05', 'en-US'],
  ['March 5th, 2026', 'en-US'],
  ['5 Mar. 2026', 'en-US'],
  ['\u200E03/05/2026', 'en-US'],
  ['5.3.2026', 'de-DE'],
  ['05/03/2026', 'en-GB'],
  ['20260305', 'en-CA'],
  ['٠٥/٠٣/٢٠٢٦', 'ar-EG'],
])('parses %j in %s as 2026-03-05', (text, locale) => {
  expect(parseDateInput(text, locale)).toEqual({ date: '2026-03-05' });
});

it.each([
  [' ', 'empty'],
  ['3/5', 'unreadable'],
  ['3/5/202', 'unreadable'],
  ['3/5/2026/1', 'unreadable'],
  ['Smarch 5 2026', 'unreadable'],
  ['2025-02-29', 'nonexistent'],
  ['2025-02-30', 'nonexistent'],
  ['25/03/2026', 'nonexistent'],
  ['0026-03-05', 'nonexistent'],
])('rejects %j in en-US as %s', (text, error) => {
  expect(parseDateInput(text, 'en-US')).toEqual({ error });
});

it.each(['en-US', 'es-US', 'de-DE', 'fr-FR', 'en-CA', 'ja-JP'])(
  'parses a field text back to the same date in %s',
  locale => {
    fc.assert(
      fc.property(fc.nat(36_000), dayCount => {
        const date = addCalendarDays(MIN_RECORD_DATE, dayCount);
        expect(parseDateInput(formatDateInput(date, locale), locale)).toEqual({ date });
      }),
      { seed: 1 },
    );
  },
);
