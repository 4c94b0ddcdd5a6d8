import { buildPayment, buildPrescription } from '../../../dev/scenarios/buildRows';
import { buildState } from '../../../test/support/buildState';
import { selectSupplyByPrescriptionId } from './paymentSelectors';
import { calculateSupply } from './supply';

const buildFills = (...fillDates: string[]) =>
  fillDates.map(fillDate => buildPayment({ prescriptionId: 'a', fillDate, daysSupply: 28 }));

it('returns null without payments', () => {
  expect(calculateSupply([], '2026-01-01')).toBeNull();
});

it('counts down from the fill date', () => {
  expect(calculateSupply(buildFills('2026-01-01'), '2026-01-08')).toEqual({
    runOutDate: '2026-01-29',
    daysLeft: 21,
    fraction: 0.75,
  });
});

it('adds an early refill to the remaining days', () => {
  const supply = calculateSupply(buildFills('2026-01-01', '2026-01-22'), '2026-01-22');
  expect(supply?.daysLeft).toBe(35);
});

it('starts a late refill from its own fill date', () => {
  const supply = calculateSupply(buildFills('2026-01-01', '2026-03-01'), '2026-03-01');
  expect(supply?.daysLeft).toBe(28);
});

it('ignores the order of entry', () => {
  const supply = calculateSupply(buildFills('2026-01-22', '2026-01-01'), '2026-01-22');
  expect(supply?.runOutDate).toBe('2026-02-26');
});

it('stays at 0 after the run-out date', () => {
  const supply = calculateSupply(buildFills('2026-01-01'), '2026-06-01');
  expect(supply).toMatchObject({ daysLeft: 0, fraction: 0 });
});

it('has no entry for an ended prescription', () => {
  const state = buildState({
    prescriptions: [buildPrescription({ id: 'a', endDate: '2027-01-05' })],
    payments: buildFills('2027-01-01'),
  });
  expect(selectSupplyByPrescriptionId(state).size).toBe(0);
});
