import { buildAppeal } from '../../../dev/scenarios/buildRows';
import { getEscalationLevels, suggestEscalationDeadline } from './escalation';

const deniedAppeal = buildAppeal({ status: 'denied', decisionDate: '2027-01-08' });

it('counts the suggested deadline from decisionDate', () => {
  expect(suggestEscalationDeadline(deniedAppeal, 'external_review')).toBe('2027-05-08');
});

it('suggests no deadline after a decision by an external reviewer', () => {
  const appeal = { ...deniedAppeal, level: 'external_review' as const };
  expect(suggestEscalationDeadline(appeal, 'external_review')).toBeNull();
});

it('does not offer second_appeal after a denied second_appeal', () => {
  const appeal = { ...deniedAppeal, level: 'second_appeal' as const };
  expect(getEscalationLevels(appeal)).toEqual(['external_review', 'hearing']);
});

it.each([
  ['external_review', ['hearing']],
  ['hearing', ['external_review']],
] as const)('does not offer a denied %s again', (level, expected) => {
  expect(getEscalationLevels({ ...deniedAppeal, level })).toEqual(expected);
});

it('treats a fee-for-service first_appeal as a denied hearing', () => {
  const planSnapshot = {
    ...deniedAppeal.planSnapshot,
    planType: 'medicaid_fee_for_service' as const,
  };
  expect(getEscalationLevels({ ...deniedAppeal, planSnapshot })).toEqual(['external_review']);
});

it('does not offer second_appeal in Medicare Part D', () => {
  const planSnapshot = { ...deniedAppeal.planSnapshot, planType: 'medicare_part_d' as const };
  expect(getEscalationLevels({ ...deniedAppeal, planSnapshot })).toEqual([
    'external_review',
    'hearing',
  ]);
});
