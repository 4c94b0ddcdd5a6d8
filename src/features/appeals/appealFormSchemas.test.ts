import * as v from 'valibot';
import { buildAppeal } from '../../../dev/scenarios/buildRows';
import {
  createDecisionSchema,
  createDenialSchema,
  createEscalationSchema,
  createSubmissionSchema,
} from './appealFormSchemas';

const TODAY = '2027-01-10';
const sentAppeal = buildAppeal({ status: 'submitted', submittedAt: '2026-12-08' });

const getError = (schema: v.GenericSchema, input: unknown) =>
  v.safeParse(schema, input).issues?.[0].message;

describe('submission', () => {
  const { entries } = createSubmissionSchema(buildAppeal(), 'en-US', TODAY);

  it.each([
    ['11/30/2026', 'This can’t be before the denial on Dec 1, 2026.'],
    ['12/1/2026', undefined],
    ['1/10/2027', undefined],
    ['1/11/2027', 'This date cannot be in the future.'],
  ])('maps submittedAt %s to error %s', (text, expected) => {
    expect(getError(entries.submittedAt, text)).toBe(expected);
  });

  it('requires submitMethod', () => {
    expect(getError(entries.submitMethod, null)).toBe('Choose how you sent it.');
  });
});

describe('denial', () => {
  it.each(['2025-02-29', '2025-02-30'])('rejects the nonexistent denialDate %s', text => {
    const { entries } = createDenialSchema(buildAppeal(), 'en-US', TODAY);
    expect(getError(entries.denialDate, text)).toMatch(/on the calendar/);
  });

  it('rejects a denialDate after submittedAt', () => {
    const { entries } = createDenialSchema(sentAppeal, 'en-US', TODAY);
    expect(getError(entries.denialDate, '12/9/2026')).toMatch(/after you sent/);
  });
});

it('rejects a decisionDate before submittedAt', () => {
  const { entries } = createDecisionSchema(sentAppeal, 'en-US', TODAY);
  expect(getError(entries.decisionDate, '12/7/2026')).toMatch(/before you sent/);
});

it('rejects an escalation deadline before decisionDate', () => {
  const appeal = buildAppeal({ status: 'denied', decisionDate: '2027-01-08' });
  const { entries } = createEscalationSchema(appeal, 'en-US');
  expect(getError(entries.deadline, '1/7/2027')).toMatch(/before the denial on Jan 8/);
});
