import * as v from 'valibot';
import { buildPlan, buildPrescription } from '../../../dev/scenarios/buildRows';
import { buildPrescriptionFormValues, createPrescriptionFormSchema } from './prescriptionForm';

const context = { plans: [], today: '2027-01-10', locale: 'en-US' };

const parseForm = (overrides: object) =>
  v.safeParse(createPrescriptionFormSchema('en-US'), {
    ...buildPrescriptionFormValues(undefined, context),
    drugName: 'Test drug',
    ...overrides,
  });

const getErrors = (overrides: object) => v.flatten(parseForm(overrides).issues).nested;

it('accepts a name alone', () => {
  expect(parseForm({})).toMatchObject({
    success: true,
    output: { rxcui: null, startDate: '2027-01-10', endDate: null, authorizationNumber: null },
  });
});

it('rejects a whitespace name', () => {
  expect(getErrors({ drugName: '  ' })).toEqual({ drugName: ['Enter the name of the drug.'] });
});

it('rejects an endDate before startDate', () => {
  expect(getErrors({ endDate: '1/9/2027' })).toEqual({
    endDate: ['The end date cannot be before the start date.'],
  });
});

it('reports the date order together with another error under the resolver’s abortPipeEarly', () => {
  const values = { ...buildPrescriptionFormValues(undefined, context), endDate: '1/9/2027' };
  const { issues } = v.safeParse(createPrescriptionFormSchema('en-US'), values, {
    abortPipeEarly: true,
  });
  expect(Object.keys(v.flatten(issues).nested)).toEqual(['drugName', 'endDate']);
});

it('does not compare endDate with an unreadable startDate', () => {
  expect(Object.keys(getErrors({ startDate: 'soon', endDate: '1/9/2027' }))).toEqual(['startDate']);
});

it('accepts an endDate equal to startDate', () => {
  expect(parseForm({ endDate: '1/10/2027' }).success).toBe(true);
});

it('yields the stored fields for an unedited form', () => {
  const prescription = buildPrescription({
    rxcui: '2669702',
    planId: 'plan',
    endDate: '2026-03-04',
    approvedThrough: '2026-05-06',
    authorizationNumber: 'A-1',
  });
  const { id, createdAt, ...fields } = prescription;
  expect(parseForm(buildPrescriptionFormValues(prescription, context)).output).toMatchObject(
    fields,
  );
});

describe('default planId', () => {
  const plan = buildPlan();

  it('is the only plan for a new prescription', () => {
    expect(buildPrescriptionFormValues(undefined, { ...context, plans: [plan] }).planId).toBe(
      plan.id,
    );
  });

  it('is null when there are two plans', () => {
    const plans = [plan, buildPlan()];
    expect(buildPrescriptionFormValues(undefined, { ...context, plans }).planId).toBeNull();
  });

  it('stays null for a stored prescription without a plan', () => {
    const values = buildPrescriptionFormValues(buildPrescription(), { ...context, plans: [plan] });
    expect(values.planId).toBeNull();
  });
});
