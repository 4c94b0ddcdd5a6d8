import { buildAppeal } from '../../../dev/scenarios/buildRows';
import {
  calculateDeadline,
  calculateNextLevelDeadline,
  getDefaultWindowDays,
  isDeadlinePassed,
} from './deadline';

describe('calculateDeadline', () => {
  it.each([
    ['2025-01-10', 180, '2025-07-09'],
    ['2025-01-10', 60, '2025-03-11'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2026-12-31', 365, '2027-12-31'],
  ])('maps denialDate %s and windowDays %i to %s', (denialDate, windowDays, expected) => {
    expect(calculateDeadline(denialDate, windowDays)).toBe(expected);
  });

  it.each([0, 366, 1.5, NaN])('throws for windowDays %d', windowDays => {
    expect(() => calculateDeadline('2025-01-10', windowDays)).toThrow(RangeError);
  });
});

describe('getDefaultWindowDays', () => {
  it.each([
    ['employer', 180],
    ['marketplace', 180],
    ['medicare_part_d', 65],
    ['medicaid_managed_care', 60],
    ['medicaid_fee_for_service', null],
    ['tricare', 90],
    ['fehb', 180],
    ['other', 180],
  ] as const)('maps %s to %s', (planType, expected) => {
    expect(getDefaultWindowDays(planType)).toBe(expected);
  });
});

describe('calculateNextLevelDeadline', () => {
  it.each([
    ['employer', 'external_review', '2027-02-28'],
    ['marketplace', 'external_review', '2027-02-28'],
    ['medicare_part_d', 'second_appeal', '2027-01-03'],
    ['medicare_part_d', 'external_review', '2027-01-03'],
    ['medicaid_managed_care', 'hearing', '2027-01-28'],
    ['fehb', 'external_review', '2027-01-28'],
    ['employer', 'second_appeal', null],
    ['medicaid_fee_for_service', 'hearing', null],
    ['tricare', 'second_appeal', null],
    ['other', 'external_review', null],
  ] as const)('maps %s and %s to %s for decisionDate 2026-10-30', (planType, level, expected) => {
    expect(calculateNextLevelDeadline(planType, level, '2026-10-30')).toBe(expected);
  });
});

describe('isDeadlinePassed', () => {
  it.each([
    ['draft', '2027-05-30', false],
    ['draft', '2027-05-31', true],
    ['ready', '2027-05-31', true],
    ['submitted', '2027-05-31', false],
    ['withdrawn', '2027-05-31', false],
  ] as const)('maps status %s on %s to %s for deadline 2027-05-30', (status, today, expected) => {
    expect(isDeadlinePassed(buildAppeal({ status }), today)).toBe(expected);
  });
});
