import * as v from 'valibot';
import { formatLeadDays, leadDaysFormSchema, toLeadDaysFormValues } from './leadDays';

const parseForm = (customDays: string, presetDays = [7]) =>
  v.safeParse(leadDaysFormSchema, { presetDays, customDays });

it.each([
  ['', [7]],
  [' 10,45 ', [45, 10, 7]],
  ['2 and 60 days', [60, 7, 2]],
  ['7, 7, 007, 0,', [7, 0]],
])('merges customDays "%s" with preset 7 into %j', (customDays, reminderLeadDays) => {
  expect(parseForm(customDays).output).toEqual({ reminderLeadDays });
});

it.each(['61', '-3', '1.5', '2 weeks', '3-5'])(
  'rejects customDays "%s" with the range',
  customDays => {
    expect(parseForm(customDays).issues?.[0].message).toContain('from 0 to 60');
  },
);

it('requires at least one day', () => {
  expect(parseForm(' ', []).issues?.[0].message).toContain('at least one day');
});

it('splits stored lead days into presets and custom text', () => {
  expect(toLeadDaysFormValues([1, 10, 14, 45])).toEqual({
    presetDays: [14, 1],
    customDays: '45, 10',
  });
});

it.each([
  [[], 'No days chosen'],
  [[0], 'On the day'],
  [[1], '1 day before'],
  [[1, 7], '7 days and 1 day before'],
  [[14, 7, 3, 0], '14 days, 7 days and 3 days before, and on the day'],
])('formats %j as "%s"', (leadDays, expected) => {
  expect(formatLeadDays(leadDays)).toBe(expected);
});
