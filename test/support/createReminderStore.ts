import type { UnknownAction } from '@reduxjs/toolkit';
import type { Appeal } from '../../src/features/appeals/appeal';
import { commitChanges } from '../../src/features/store/commitChanges';
import type { AppThunk } from '../../src/features/store/store';
import type { TestOptions } from './createTestServices';
import { createTestStore, launchStore } from './createTestStore';
import { installFakeTimers } from './installFakeTimers';
import { listScheduledTimes } from './reminderTimes';

beforeEach(installFakeTimers);

/** Advances the fake timers past the reminder listener's delay. */
export const waitForSync = () => jest.advanceTimersByTimeAsync(50);

export const insertAppeal = (row: Appeal) =>
  commitChanges(() => [{ type: 'insert', table: 'appeals', row }]);

/** A loaded store whose reminder listener has finished its first sync. */
export const createReminderStore = async (options?: TestOptions) => {
  const { store, services } = await createTestStore({ dataset: {}, ...options });
  const { notifier, clock } = services;
  await waitForSync();
  return {
    store,
    notifier,
    clock,
    listTimes: () => listScheduledTimes(notifier),
    async dispatchAndSync(action: UnknownAction | AppThunk) {
      await store.dispatch(action);
      await waitForSync();
    },
    /** Loads a second store on the same services. `store` remains the first one. */
    async relaunchAndSync() {
      await launchStore(services);
      await waitForSync();
    },
  };
};
