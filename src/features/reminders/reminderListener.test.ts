import { buildAppeal, buildDataset, buildFollowUp } from '../../../dev/scenarios/buildRows';
import {
  createReminderStore,
  insertAppeal,
  waitForSync,
} from '../../../test/support/createReminderStore';
import { toReminderTimes } from '../../../test/support/reminderTimes';
import { addCalendarDays } from '../../shared/calendarDate';
import { buildDenialWindowUpdate } from '../appeals/appealChanges';
import { selectDeadlineItems } from '../deadlines/deadlineSelectors';
import { saveFollowUp, updateFollowUp } from '../deadlines/followUpThunks';
import { updateSettings } from '../settings/updateSettings';
import { commitChanges } from '../store/commitChanges';
import { recordsLoaded } from '../store/recordsReducer';
import { selectHasSyncFailed, selectIsPermissionDenied } from './reminderSelectors';
import { syncRetried } from './reminderSlice';

const appeal = buildAppeal({ deadline: '2027-01-18' });
const followUp = buildFollowUp({ dueDate: '2027-02-01' });

describe('after a write', () => {
  it('replaces the July reminders when the window changes from 180 to 60 days', async () => {
    const original = buildAppeal({ denialDate: '2025-01-10' });
    const context = await createReminderStore({
      now: '2025-01-15T12:00',
      dataset: { appeals: [original] },
    });

    await context.dispatchAndSync(
      commitChanges(() => buildDenialWindowUpdate(original, { appealWindowDays: 60 })),
    );

    expect(context.listTimes()).toEqual(toReminderTimes('2025-03-04', '2025-03-10'));
  });

  it('skips past times without a failure or a permission banner', async () => {
    const context = await createReminderStore({ now: '2026-05-04T15:00' });

    await context.dispatchAndSync(insertAppeal(buildAppeal({ deadline: '2026-05-11' })));
    await context.dispatchAndSync(insertAppeal(buildAppeal({ deadline: '2025-07-09' })));

    expect(context.listTimes()).toEqual(toReminderTimes('2026-05-10'));
    expect(selectHasSyncFailed(context.store.getState())).toBe(false);
    expect(selectIsPermissionDenied(context.store.getState())).toBe(false);
  });

  it('cancels the reminder of a completed follow-up', async () => {
    const context = await createReminderStore({ dataset: { followUps: [followUp] } });
    await context.dispatchAndSync(updateFollowUp(followUp.id, { done: true }));
    expect(context.listTimes()).toEqual([]);
  });

  it('reschedules after reminderLeadDays changes', async () => {
    const context = await createReminderStore({ dataset: { appeals: [appeal] } });
    await context.dispatchAndSync(updateSettings({ reminderLeadDays: [3] }));
    expect(context.listTimes()).toEqual(toReminderTimes('2027-01-15'));
  });

  it('cancels every reminder when reminders are switched off', async () => {
    const context = await createReminderStore({ dataset: { appeals: [appeal] } });
    await context.dispatchAndSync(updateSettings({ notificationsOn: false }));
    expect(context.listTimes()).toEqual([]);
  });

  it('schedules only the changed trigger', async () => {
    const context = await createReminderStore({ dataset: { appeals: [appeal] } });
    const schedule = jest.spyOn(context.notifier, 'schedule');

    await context.dispatchAndSync(saveFollowUp(followUp));

    expect(schedule.mock.calls.map(([id]) => id)).toEqual([followUp.notificationId]);
  });

  it('does not call the notifier for an unrelated setting', async () => {
    const context = await createReminderStore({ dataset: { appeals: [appeal] } });
    const getScheduledIds = jest.spyOn(context.notifier, 'getScheduledIds');

    await context.dispatchAndSync(updateSettings({ currency: 'EUR' }));

    expect(getScheduledIds).not.toHaveBeenCalled();
  });
});

describe('at launch', () => {
  const options = {
    now: '2026-05-04T23:59',
    dataset: { appeals: [buildAppeal({ deadline: '2026-05-12' })] },
  };

  it('recreates triggers that a reboot removed', async () => {
    const context = await createReminderStore(options);
    await context.notifier.cancelAll();

    await context.relaunchAndSync();

    expect(context.listTimes()).toEqual(toReminderTimes('2026-05-05', '2026-05-11'));
  });

  it('recreates triggers that the notifier still lists', async () => {
    const context = await createReminderStore(options);
    const schedule = jest.spyOn(context.notifier, 'schedule');

    await context.relaunchAndSync();

    expect(schedule).toHaveBeenCalledTimes(2);
  });
});

describe('with 70 follow-ups on consecutive days', () => {
  const dates = Array.from({ length: 70 }, (_, index) => addCalendarDays('2027-01-11', index));
  const dataset = { followUps: dates.map(dueDate => buildFollowUp({ dueDate })).reverse() };

  it('schedules the earliest 50', async () => {
    const context = await createReminderStore({ dataset });
    expect(context.listTimes()).toEqual(toReminderTimes(...dates.slice(0, 50)));
  });

  it('lists all 70 as deadlines', async () => {
    const { store } = await createReminderStore({ dataset });
    expect(selectDeadlineItems(store.getState()).map(({ date }) => date)).toEqual(dates);
  });

  it('schedules the next 50 at a later launch', async () => {
    const context = await createReminderStore({ dataset });
    context.clock.setNow('2027-01-30T12:00');

    await context.relaunchAndSync();

    expect(context.listTimes()).toEqual(toReminderTimes(...dates.slice(20)));
  });
});

describe('when the records are replaced', () => {
  it('leaves no reminder from a sync that was in flight during Delete all', async () => {
    const context = await createReminderStore();
    const { schedule } = context.notifier;
    context.notifier.schedule = async (...scheduleArguments) => {
      await context.notifier.cancelAll();
      context.store.dispatch(recordsLoaded(buildDataset()));
      return schedule(...scheduleArguments);
    };

    await context.dispatchAndSync(insertAppeal(appeal));
    await waitForSync();

    expect(context.listTimes()).toEqual([]);
  });

  it('recreates identical reminders after a restore cancelled them', async () => {
    const context = await createReminderStore({ dataset: { appeals: [appeal] } });
    await context.notifier.cancelAll();

    await context.dispatchAndSync(recordsLoaded(context.store.getState().records));

    expect(context.listTimes()).toHaveLength(2);
  });
});

describe.each(['requestPermission', 'getScheduledIds', 'schedule'] as const)(
  'when notifier.%s rejects once',
  method => {
    const saveWithFailure = async () => {
      const context = await createReminderStore();
      jest.spyOn(context.notifier, method).mockRejectedValueOnce(new Error('Injected fault'));
      await context.dispatchAndSync(insertAppeal(appeal));
      return context;
    };

    it('keeps the record and reports the failure', async () => {
      const { store } = await saveWithFailure();
      expect(store.getState().records.appeals).toEqual([appeal]);
      expect(selectHasSyncFailed(store.getState())).toBe(true);
    });

    it('schedules the reminders on retry', async () => {
      const context = await saveWithFailure();
      await context.dispatchAndSync(syncRetried());
      expect(context.listTimes()).toHaveLength(2);
    });
  },
);
