import { buildAppeal, buildPlan } from '../../../dev/scenarios/buildRows';
import { createTestStore } from '../../../test/support/createTestStore';
import type { Appeal } from '../appeals/appeal';
import type { PlanType } from './plan';
import { buildTypeChangeDialog } from './planTypeChange';

const plan = buildPlan({ planType: 'employer' });

const buildDialog = async (planType: PlanType, appealFields: Partial<Appeal>[]) => {
  const appeals = appealFields.map(fields => buildAppeal({ planId: plan.id, ...fields }));
  const { store } = await createTestStore({ dataset: { plans: [plan], appeals } });
  return buildTypeChangeDialog(store.getState(), { ...plan, planType });
};

it('returns null for an unchanged type and a custom window', async () => {
  expect(await buildDialog('employer', [{ appealWindowDays: 30 }])).toBeNull();
});

it('returns null when the window already equals the new default', async () => {
  expect(await buildDialog('marketplace', [{ appealWindowDays: 180 }])).toBeNull();
});

it('states both deadlines for one appeal', async () => {
  const { message } = await buildDialog('medicare_part_d', [{ denialDate: '2026-12-01' }]);
  expect(message).toContain('from May 30, 2027 to Feb 4, 2027');
});

it('says when the new deadline has passed', async () => {
  const { message } = await buildDialog('medicare_part_d', [{ denialDate: '2026-09-01' }]);
  expect(message).toContain('to Nov 5, 2026, which has passed.');
});

it('states the earliest new deadline for several appeals', async () => {
  const { message } = await buildDialog('tricare', [
    { denialDate: '2027-01-01' },
    { denialDate: '2026-12-01' },
  ]);
  expect(message).toContain('2 unsent appeals would change. The earliest would be Mar 1, 2027');
});

it('asks the user to check the notice for a type without a default', async () => {
  expect(await buildDialog('medicaid_fee_for_service', [{}])).toMatchObject({
    title: 'Check your appeal deadline',
    confirmLabel: 'Save plan',
  });
});
