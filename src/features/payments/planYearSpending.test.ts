import { buildPayment, buildPlan } from '../../../dev/scenarios/buildRows';
import { calculatePlanYearSpending } from './planYearSpending';

it.each([
  ['2024-07-01', '2026-06-30', '2025-07-01'],
  ['2024-07-01', '2026-07-01', '2026-07-01'],
  ['2024-02-29', '2026-03-15', '2026-02-28'],
  ['2024-02-29', '2028-03-15', '2028-02-29'],
])('for planYearStart %s and today %s, starts on %s', (planYearStart, today, expectedDate) => {
  const plan = buildPlan({ planYearStart });
  expect(calculatePlanYearSpending(plan, [], today).startDate).toBe(expectedDate);
});

const plan = buildPlan({ planYearStart: '2024-07-01' });
const buildFill = (fillDate: string, planId: string | null) =>
  buildPayment({ prescriptionId: 'a', planId, fillDate, amountCents: 2500 });

it('counts payments from the first day of the plan year', () => {
  const payments = [buildFill('2026-06-30', plan.id), buildFill('2026-07-01', plan.id)];
  expect(calculatePlanYearSpending(plan, payments, '2026-08-01').totalCents).toBe(2500);
});

it('excludes payments under another plan or no plan', () => {
  const payments = [buildFill('2026-07-01', 'other'), buildFill('2026-07-01', null)];
  expect(calculatePlanYearSpending(plan, payments, '2026-08-01').paymentCount).toBe(0);
});
