import {
  buildAppeal,
  buildPayment,
  buildPlan,
  buildPrescription,
} from '../../../dev/scenarios/buildRows';
import { createTestStore } from '../../../test/support/createTestStore';
import type { Appeal } from '../appeals/appeal';
import { readRecords } from '../database/readDatabase';
import type { AppThunk } from '../store/store';
import { createPlanSnapshot } from './plan';
import { deletePlan, savePlan } from './planThunks';

const plan = buildPlan({ memberId: 'OLD' });
const planId = plan.id;

/** Runs `thunk` on one linked prescription, payment and appeal, denied 2026-12-01 with 180 days. */
const readRecordsAfter = async (thunk: AppThunk, appealFields: Partial<Appeal> = {}) => {
  const prescription = buildPrescription({ planId });
  const { store, services } = await createTestStore({
    dataset: {
      plans: [plan],
      prescriptions: [prescription],
      payments: [buildPayment({ prescriptionId: prescription.id, planId })],
      appeals: [buildAppeal({ planId, planSnapshot: createPlanSnapshot(plan), ...appealFields })],
    },
  });
  await store.dispatch(thunk);
  return readRecords(services.database);
};

describe('savePlan', () => {
  it.each([
    ['draft', 'NEW'],
    ['denied', 'NEW'],
    ['approved', 'OLD'],
    ['withdrawn', 'OLD'],
  ] as const)('leaves the snapshot of a %s appeal with memberId %s', async (status, memberId) => {
    const { appeals } = await readRecordsAfter(
      savePlan({ ...plan, memberId: 'NEW' }, { shouldUpdateAppeals: true }),
      { status },
    );
    expect(appeals).toMatchObject([{ planSnapshot: { memberId } }]);
  });

  it('keeps the whole snapshot when insurer changes without shouldUpdateAppeals', async () => {
    const { appeals } = await readRecordsAfter(
      savePlan({ ...plan, insurer: 'NewCo', phone: '555-0100' }),
    );
    expect(appeals).toMatchObject([{ planSnapshot: createPlanSnapshot(plan) }]);
  });

  it('fills a blank memberId without shouldUpdateAppeals', async () => {
    const planSnapshot = createPlanSnapshot({ ...plan, memberId: '' });
    const { appeals } = await readRecordsAfter(savePlan(plan), { planSnapshot });
    expect(appeals).toMatchObject([{ planSnapshot: { memberId: 'OLD' } }]);
  });

  it('keeps the snapshot of an appeal that declined an earlier change', async () => {
    const planSnapshot = createPlanSnapshot({ ...plan, insurer: 'Former insurer' });
    const { appeals } = await readRecordsAfter(
      savePlan({ ...plan, memberId: 'NEW' }, { shouldUpdateAppeals: true }),
      { planSnapshot },
    );
    expect(appeals).toMatchObject([{ planSnapshot }]);
  });

  it.each([
    ['external_review', '2027-04-01'],
    ['second_appeal', '2026-12-31'],
  ] as const)('leaves a marketplace %s with the deadline %s', async (level, deadline) => {
    const { appeals } = await readRecordsAfter(
      savePlan({ ...plan, planType: 'marketplace' }, { shouldUpdateWindows: true }),
      { level, appealWindowDays: 30 },
    );
    expect(appeals).toMatchObject([{ deadline }]);
  });

  it('applies the default window of the new type to an unsent appeal', async () => {
    const { appeals } = await readRecordsAfter(
      savePlan({ ...plan, planType: 'medicare_part_d' }, { shouldUpdateWindows: true }),
    );
    expect(appeals).toMatchObject([{ appealWindowDays: 65, deadline: '2027-02-04' }]);
  });

  it('keeps the window without shouldUpdateWindows', async () => {
    const { appeals } = await readRecordsAfter(savePlan({ ...plan, planType: 'medicare_part_d' }));
    expect(appeals).toMatchObject([{ appealWindowDays: 180 }]);
  });

  it('keeps the window of a submitted appeal', async () => {
    const { appeals } = await readRecordsAfter(
      savePlan({ ...plan, planType: 'medicare_part_d' }, { shouldUpdateWindows: true }),
      { status: 'submitted' },
    );
    expect(appeals).toMatchObject([{ appealWindowDays: 180 }]);
  });

  it('keeps the window for a type without a default', async () => {
    const { appeals } = await readRecordsAfter(
      savePlan({ ...plan, planType: 'medicaid_fee_for_service' }, { shouldUpdateWindows: true }),
    );
    expect(appeals).toMatchObject([{ appealWindowDays: 180 }]);
  });
});

describe('deletePlan', () => {
  it('clears planId on prescriptions, payments and appeals', async () => {
    expect(await readRecordsAfter(deletePlan(planId))).toMatchObject({
      plans: [],
      prescriptions: [{ planId: null }],
      payments: [{ planId: null }],
      appeals: [{ planId: null }],
    });
  });

  it('keeps the snapshot of an appeal', async () => {
    const { appeals } = await readRecordsAfter(deletePlan(planId));
    expect(appeals).toMatchObject([{ planSnapshot: createPlanSnapshot(plan) }]);
  });
});
