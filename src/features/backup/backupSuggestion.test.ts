import { createTestStore } from '../../../test/support/createTestStore';
import { refreshEnvironment } from '../store/sessionThunks';
import { dismissBackupSuggestion, selectShouldSuggestBackup } from './backupSuggestion';

const firstChangeSinceBackupAt = new Date('2027-01-01T23:30').toISOString();

it('suggests nothing while every change is backed up', async () => {
  const { store } = await createTestStore({
    dataset: { settings: { lastBackupAt: '2020-01-01T12:00:00.000Z' } },
  });
  expect(selectShouldSuggestBackup(store.getState())).toBe(false);
});

it.each([
  ['2027-01-30T23:59', false],
  ['2027-01-31T00:01', true],
])('at %s, for a change on 2027-01-01, returns %s', async (now, expected) => {
  const { store } = await createTestStore({
    now,
    dataset: { settings: { firstChangeSinceBackupAt } },
  });
  expect(selectShouldSuggestBackup(store.getState())).toBe(expected);
});

it.each([
  ['2027-03-30T12:00', false],
  ['2027-03-31T12:00', true],
])('at %s, after a dismissal on 2027-03-01, returns %s', async (now, expected) => {
  const { store, services } = await createTestStore({
    now: '2027-03-01T12:00',
    dataset: { settings: { firstChangeSinceBackupAt } },
  });
  await store.dispatch(dismissBackupSuggestion());
  services.clock.setNow(now);
  store.dispatch(refreshEnvironment());
  expect(selectShouldSuggestBackup(store.getState())).toBe(expected);
});
