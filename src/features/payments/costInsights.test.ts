import { buildPayment } from '../../../dev/scenarios/buildRows';
import { calculateCostInsights } from './costInsights';

type Fill = [amountCents: number, daysSupply: number, savingsCardUsed?: boolean];

/** `fills` are oldest first. */
const calculateInsights = (...fills: Fill[]) =>
  calculateCostInsights(
    fills.map(([amountCents, daysSupply, savingsCardUsed = false], index) =>
      buildPayment({
        prescriptionId: 'a',
        fillDate: `2026-0${index + 1}-01`,
        amountCents,
        daysSupply,
        savingsCardUsed,
      }),
    ),
  );

it('returns null without payments', () => {
  expect(calculateInsights()).toBeNull();
});

it('weights the cost per 30 days by each fill’s days of supply', () => {
  expect(calculateInsights([3000, 30], [21_000, 90])?.per30DaysCents).toBe(6000);
});

it('estimates a year from the latest fill alone', () => {
  expect(calculateInsights([99_900, 28], [2800, 28])?.yearlyEstimateCents).toBe(36_500);
});

it('averages fills with and without a savings card separately', () => {
  expect(calculateInsights([2000, 28, true], [50_000, 28], [3000, 28, true])).toMatchObject({
    withSavingsCard: { averageCents: 2500, fillCount: 2 },
    withoutSavingsCard: { averageCents: 50_000, fillCount: 1 },
  });
});

it('has no savings card average when no fill used one', () => {
  expect(calculateInsights([2500, 28])?.withSavingsCard).toBeNull();
});

it('reports an increase when the same amount covers fewer days', () => {
  expect(calculateInsights([2500, 30], [2500, 28])?.priceIncrease).toMatchObject({
    previous: { daysSupply: 30 },
    latest: { daysSupply: 28 },
  });
});

it('reports no increase for a larger fill at the same daily price', () => {
  expect(calculateInsights([2500, 28], [7500, 84])?.priceIncrease).toBeNull();
});
