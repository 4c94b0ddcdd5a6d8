import * as v from 'valibot';
import {
  createAmountField,
  createDayCountField,
  createOptionalField,
  createPastDateField,
  createRequiredLineField,
  lineField,
  paragraphField,
} from './fieldSchemas';

const getMessage = (schema, text) => v.safeParse(schema, text).issues?.[0].message;

it('collapses pasted whitespace and line breaks in a line field', () => {
  expect(v.parse(lineField, '  Harbor\u00a0 Health\r\n')).toBe('Harbor Health');
});

it('normalizes CRLF in a paragraph field', () => {
  expect(v.parse(paragraphField, 'first\r\nsecond')).toBe('first\nsecond');
});

it('reports how far a paragraph exceeds 10,000 characters', () => {
  expect(getMessage(paragraphField, 'a'.repeat(10_003))).toBe(
    'Keep this to 10,000 characters. It is 3 over.',
  );
});

it('treats whitespace as empty in a required field', () => {
  expect(getMessage(createRequiredLineField('Enter a name.'), '  ')).toBe('Enter a name.');
});

it('yields null for a blank optional field', () => {
  expect(v.parse(createOptionalField(createAmountField('en-US')), ' ')).toBeNull();
});

it.each(['28', ' 28 ', '28 days'])('parses the day count %j as 28', text => {
  expect(v.parse(createDayCountField(1, 365), text)).toBe(28);
});

it.each(['', '0', '366', '2.5', '-5', '1e2'])('rejects the day count %j', text => {
  expect(getMessage(createDayCountField(1, 365), text)).toBe(
    'Enter a whole number of days from 1 to 365.',
  );
});

it('rejects the day after today in a past date field', () => {
  expect(getMessage(createPastDateField('en-US', '2027-01-10'), '01/11/2027')).toBe(
    'This date cannot be in the future.',
  );
});
