import { buildAppeal, buildDataset, buildFollowUp } from '../../../dev/scenarios/buildRows';
import type { TestOptions } from '../../../test/support/createTestServices';
import { createTestStore } from '../../../test/support/createTestStore';
import { installFakeTimers } from '../../../test/support/installFakeTimers';
import { toReminderTimes } from '../../../test/support/reminderTimes';
import { addCalendarDays } from '../../shared/calendarDate';
import type { Appeal } from '../appeals/appeal';
import { buildDenialWindowUpdate } from '../appeals/appealChanges';
import { selectDeadlineItems } from '../deadlines/deadlineSelectors';
import { saveFollowUp, updateFollowUp } from '../deadlines/followUpThunks';
import { updateSettings } from '../settings/updateSettings';
import { commitChanges } from '../store/commitChanges';
import { recordsLoaded } from '../store/recordsReducer';
import { loadRecords, refreshEnvironment } from '../store/sessionThunks';
import { createAppStore } from '../store/store';
import { selectHasSyncFailed, selectIsPermissionDenied } from './reminderSelectors';
import { syncRetried } from './reminderSlice';

beforeEach(installFakeTimers);

const waitForSync = () => jest.advanceTimersByTimeAsync(50);

const launchStore = async (options: TestOptions = {}) => {
  const { store, services } = await createTestStore({ dataset: {}, ...options });
  await waitForSync();
  return {
    ...services,
    services,
    store,
    listTimes: () => services.notifier.getScheduled().map(({ date }) => date),
    dispatchAndSync: async action => {
      await store.dispatch(action);
      await waitForSync();
    },
  };
};

const relaunchStore = async services => {
  const store = createAppStore(services);
  store.dispatch(refreshEnvironment());
  await store.dispatch(loadRecords());
  await waitForSync();
};

const insertAppeal = (row: Appeal) =>
  commitChanges(() => [{ type: 'insert', table: 'appeals', row }]);

const appeal = buildAppeal({ deadline: '2027-01-18' });
const followUp = buildFollowUp({ dueDate: '2027-02-01' });

describe('after a write', () => {
  it('replaces the July reminders when the window changes from 180 to 60 days', async () => {
    const original = buildAppeal({ denialDate: '2025-01-10' });
    const app = await launchStore({ now: '2025-01-15T12:00', dataset: { appeals: [original] } });

    await app.dispatchAndSync(
      commitChanges(() => buildDenialWindowUpdate(original, { appealWindowDays: 60 })),
    );

    expect(app.listTimes()).toEqual(toReminderTimes('2025-03-04', '2025-03-10'));
  });

  it('skips past times without a failure or a permission banner', async () => {
    const app = await launchStore({ now: '2026-05-04T15:00' });

    await app.dispatchAndSync(insertAppeal(buildAppeal({ deadline: '2026-05-11' })));
    await app.dispatchAndSync(insertAppeal(buildAppeal({ deadline: '2025-07-09' })));

    expect(app.listTimes()).toEqual(toReminderTimes('2026-05-10'));
    expect(selectHasSyncFailed(app.store.getState())).toBe(false);
    expect(selectIsPermissionDenied(app.store.getState())).toBe(false);
  });

  it('cancels the reminder of a completed follow-up', async () => {
    const app = await launchStore({ dataset: { followUps: [followUp] } });
    await app.dispatchAndSync(updateFollowUp(followUp.id, { done: true }));
    expect(app.listTimes()).toEqual([]);
  });

  it('follows a change of lead days', async () => {
    const app = await launchStore({ dataset: { appeals: [appeal] } });
    await app.dispatchAndSync(updateSettings({ reminderLeadDays: [3] }));
    expect(app.listTimes()).toEqual(toReminderTimes('2027-01-15'));
  });

  it('cancels everything when reminders are switched off', async () => {
    const app = await launchStore({ dataset: { appeals: [appeal] } });
    await app.dispatchAndSync(updateSettings({ notificationsOn: false }));
    expect(app.listTimes()).toEqual([]);
  });

  it('schedules only the changed trigger', async () => {
    const app = await launchStore({ dataset: { appeals: [appeal] } });
    const schedule = jest.spyOn(app.notifier, 'schedule');

    await app.dispatchAndSync(saveFollowUp(followUp));

    expect(schedule.mock.calls.map(([id]) => id)).toEqual([followUp.notificationId]);
  });

  it('does not call the notifier for an unrelated setting', async () => {
    const app = await launchStore({ dataset: { appeals: [appeal] } });
    const getScheduledIds = jest.spyOn(app.notifier, 'getScheduledIds');

    await app.dispatchAndSync(updateSettings({ currency: 'EUR' }));

    expect(getScheduledIds).not.toHaveBeenCalled();
  });
});

describe('at launch', () => {
  const options = {
    now: '2026-05-04T23:59',
    dataset: { appeals: [buildAppeal({ deadline: '2026-05-12' })] },
  };

  it('recreates triggers that a reboot removed', async () => {
    const app = await launchStore(options);
    await app.notifier.cancelAll();

    await relaunchStore(app.services);

    expect(app.listTimes()).toEqual(toReminderTimes('2026-05-05', '2026-05-11'));
  });

  it('recreates triggers that the notifier still lists', async () => {
    const app = await launchStore(options);
    const schedule = jest.spyOn(app.notifier, 'schedule');

    await relaunchStore(app.services);

    expect(schedule).toHaveBeenCalledTimes(2);
  });
});

describe('with 70 follow-ups on consecutive days', () => {
  const dates = Array.from({ length: 70 }, (_, index) => addCalendarDays('2027-01-11', index));
  const dataset = { followUps: dates.map(dueDate => buildFollowUp({ dueDate })).reverse() };

  it('schedules the earliest 50', async () => {
    const app = await launchStore({ dataset });
    expect(app.listTimes()).toEqual(toReminderTimes(...dates.slice(0, 50)));
  });

  it('lists all 70 as deadlines', async () => {
    const { store } = await launchStore({ dataset });
    expect(selectDeadlineItems(store.getState()).map(({ date }) => date)).toEqual(dates);
  });

  it('schedules the rest at a later launch', async () => {
    const app = await launchStore({ dataset });
    app.clock.setNow('2027-01-30T12:00');

    await relaunchStore(app.services);

    expect(app.listTimes()).toEqual(toReminderTimes(...dates.slice(20)));
  });
});

describe('when the records are replaced', () => {
  it('leaves no reminder from a sync that was in flight during delete all', async () => {
    const app = await launchStore();
    const { schedule } = app.notifier;
    app.notifier.schedule = async (...scheduleArguments) => {
      await app.notifier.cancelAll();
      app.store.dispatch(recordsLoaded(buildDataset()));
      return schedule(...scheduleArguments);
    };

    await app.dispatchAndSync(insertAppeal(appeal));
    await waitForSync();

    expect(app.listTimes()).toEqual([]);
  });

  it('recreates identical reminders after a restore cancelled them', async () => {
    const app = await launchStore({ dataset: { appeals: [appeal] } });
    await app.notifier.cancelAll();

    await app.dispatchAndSync(recordsLoaded(app.store.getState().records));

    expect(app.listTimes()).toHaveLength(2);
  });
});

describe('permission', () => {
  it('is not requested while there is nothing to remind of', async () => {
    const app = await launchStore();
    expect(await app.notifier.hasPermission()).toBe(false);
  });

  it.each([
    ['the first appeal', insertAppeal(appeal)],
    ['the first follow-up', saveFollowUp(followUp)],
    ['switching refill reminders on', updateSettings({ refillRemindersOn: true })],
    ['a restore', recordsLoaded(buildDataset({ appeals: [appeal] }))],
  ])('is requested after %s', async (_description, action) => {
    const app = await launchStore();
    await app.dispatchAndSync(action);
    expect(await app.notifier.hasPermission()).toBe(true);
  });

  it('is requested when reminders are switched on', async () => {
    const app = await launchStore({ dataset: { settings: { notificationsOn: false } } });
    await app.dispatchAndSync(updateSettings({ notificationsOn: true }));
    expect(await app.notifier.hasPermission()).toBe(true);
  });

  describe('once denied', () => {
    const options: TestOptions = { permission: 'denied', dataset: { appeals: [appeal] } };

    it('is not requested again at the next write', async () => {
      const app = await launchStore(options);
      const requestPermission = jest.spyOn(app.notifier, 'requestPermission');

      await app.dispatchAndSync(saveFollowUp(followUp));

      expect(requestPermission).not.toHaveBeenCalled();
    });

    it('is not reported while reminders are switched off', async () => {
      const app = await launchStore(options);
      await app.dispatchAndSync(updateSettings({ notificationsOn: false }));
      expect(selectIsPermissionDenied(app.store.getState())).toBe(false);
    });

    it('schedules on resume after a grant in the system settings', async () => {
      const app = await launchStore(options);
      app.notifier.setPermission('granted');

      await app.dispatchAndSync(refreshEnvironment());

      expect(app.listTimes()).toHaveLength(2);
    });
  });
});

describe.each(['requestPermission', 'getScheduledIds', 'schedule'] as const)(
  'when notifier.%s rejects once',
  method => {
    const saveWithFault = async () => {
      const app = await launchStore();
      jest.spyOn(app.notifier, method).mockRejectedValueOnce(new Error('Injected fault'));
      await app.dispatchAndSync(insertAppeal(appeal));
      return app;
    };

    it('keeps the record and reports the failure', async () => {
      const { store } = await saveWithFault();
      expect(store.getState().records.appeals).toEqual([appeal]);
      expect(selectHasSyncFailed(store.getState())).toBe(true);
    });

    it('schedules the reminders on retry', async () => {
      const app = await saveWithFault();
      await app.dispatchAndSync(syncRetried());
      expect(app.listTimes()).toHaveLength(2);
    });
  },
);
