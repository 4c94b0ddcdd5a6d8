import { buildFullDataset } from '../../../test/support/buildFullDataset';
import { createTestStore } from '../../../test/support/createTestStore';
import { getMillisecondsUntilMidnight, loadRecords, refreshEnvironment } from './sessionThunks';

it('reports a failed load for a JSON column that cannot be parsed', async () => {
  const { store, services } = await createTestStore({ dataset: buildFullDataset() });
  await services.database.executeBatch([{ sql: "UPDATE appeals SET answers = '{'" }]);
  await store.dispatch(loadRecords());
  expect(store.getState().session.loadStatus).toBe('failed');
});

it('takes today from the local date of the clock', async () => {
  const { store, services } = await createTestStore();
  services.clock.setNow('2027-03-01T23:59');
  store.dispatch(refreshEnvironment());
  expect(store.getState().session.today).toBe('2027-03-01');
});

it('returns 60,000 ms until midnight at 23:59', async () => {
  const { store } = await createTestStore({ now: '2027-01-10T23:59' });
  expect(store.dispatch(getMillisecondsUntilMidnight())).toBe(60_000);
});
