import { buildPayment, buildPlan } from '../../../dev/scenarios/buildRows';
import { buildFullDataset } from '../../../test/support/buildFullDataset';
import { createTestStore } from '../../../test/support/createTestStore';
import type { Change } from '../database/change';
import { readRecords } from '../database/readDatabase';
import { commitChanges } from './commitChanges';

const buildPlanInsert = (insurer = 'Harbor Health'): Change => ({
  type: 'insert',
  table: 'plans',
  row: buildPlan({ insurer }),
});

it('applies each type of change identically to SQLite and the store', async () => {
  const dataset = buildFullDataset();
  const { store, services } = await createTestStore({ dataset });
  await store.dispatch(
    commitChanges(() => [
      buildPlanInsert(),
      {
        type: 'update',
        table: 'letterDrafts',
        ids: [dataset.letterDrafts[0]!.id],
        fields: { body: 'New', isEdited: false },
      },
      { type: 'delete', table: 'payments', ids: [dataset.payments[0]!.id] },
      { type: 'settings', settings: { currency: 'EUR' } },
    ]),
  );
  const { records } = store.getState();
  expect(records.plans).toHaveLength(2);
  expect(records).toEqual(await readRecords(services.database));
});

it('keeps the identity of tables that did not change', async () => {
  const { store } = await createTestStore({ dataset: buildFullDataset() });
  const { payments } = store.getState().records;
  await store.dispatch(commitChanges(() => [buildPlanInsert()]));
  expect(store.getState().records.payments).toBe(payments);
});

it('passes each queued write the state after the previous one', async () => {
  const { store } = await createTestStore();
  const addNumberedPlan = commitChanges(({ records }) => [
    buildPlanInsert(`Plan ${records.plans.length}`),
  ]);
  await Promise.all([store.dispatch(addNumberedPlan), store.dispatch(addNumberedPlan)]);
  expect(store.getState().records.plans.map(({ insurer }) => insurer)).toEqual([
    'Plan 0',
    'Plan 1',
  ]);
});

it.each<[string, Change]>([
  ['its row schema', buildPlanInsert('')],
  [
    'a foreign key',
    { type: 'insert', table: 'payments', row: buildPayment({ prescriptionId: 'missing' }) },
  ],
])('stores nothing when one change violates %s', async (_name, invalidChange) => {
  const { store, services } = await createTestStore();
  await expect(
    store.dispatch(commitChanges(() => [buildPlanInsert(), invalidChange])),
  ).rejects.toThrow();
  expect(store.getState().records.plans).toEqual([]);
  expect((await readRecords(services.database)).plans).toEqual([]);
});

it('runs a write that was queued behind a failed one', async () => {
  const { store } = await createTestStore();
  await Promise.allSettled(
    ['', 'Valid'].map(insurer => store.dispatch(commitChanges(() => [buildPlanInsert(insurer)]))),
  );
  expect(store.getState().records.plans).toHaveLength(1);
});

it('keeps the time of the first row change since the last backup', async () => {
  const { store, services } = await createTestStore();
  const firstChangeAt = services.clock.now().toISOString();
  await store.dispatch(commitChanges(() => [buildPlanInsert()]));
  services.clock.setNow('2027-02-01T12:00');
  await store.dispatch(commitChanges(() => [buildPlanInsert()]));
  expect(store.getState().records.settings.firstChangeSinceBackupAt).toBe(firstChangeAt);
});

it('does not count a settings change towards the backup suggestion', async () => {
  const { store } = await createTestStore();
  await store.dispatch(commitChanges(() => [{ type: 'settings', settings: { currency: 'EUR' } }]));
  expect(store.getState().records.settings.firstChangeSinceBackupAt).toBeNull();
});
