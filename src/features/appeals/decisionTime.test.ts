import { buildAppeal, buildPlan } from '../../../dev/scenarios/buildRows';
import { createPlanSnapshot } from '../plans/plan';
import { EMPTY_ANSWERS } from './answers';
import { calculateAnswerDue } from './decisionTime';

describe('calculateAnswerDue for submittedAt 2027-01-10', () => {
  it.each([
    ['employer', 'first_appeal', false, '2027-02-09'],
    ['employer', 'first_appeal', true, '2027-01-13'],
    ['marketplace', 'external_review', false, '2027-02-24'],
    ['medicare_part_d', 'first_appeal', false, '2027-01-17'],
    ['medicaid_managed_care', 'first_appeal', false, '2027-02-09'],
    ['medicaid_fee_for_service', 'hearing', false, '2027-04-10'],
    ['fehb', 'first_appeal', true, '2027-02-09'],
    ['employer', 'second_appeal', false, undefined],
    ['tricare', 'first_appeal', false, undefined],
    ['other', 'first_appeal', true, undefined],
  ] as const)('maps %s, %s and isUrgent %s to %s', (planType, level, isUrgent, expected) => {
    const appeal = buildAppeal({
      level,
      planSnapshot: createPlanSnapshot(buildPlan({ planType })),
      answers: { ...EMPTY_ANSWERS, isUrgent },
    });
    expect(calculateAnswerDue(appeal, '2027-01-10')?.date).toBe(expected);
  });
});
