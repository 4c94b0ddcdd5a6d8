import type { Notifier } from '../../shared/services/notifier';
import type { Records } from '../database/tables';
import { updateSettings } from '../settings/updateSettings';
import type { AppThunk } from '../store/store';
import { buildReminderSchedule, type Reminder } from './reminderSchedule';
import { permissionChecked, syncFailed, syncSucceeded } from './reminderSlice';

/** State that carries over from one sync to the next. */
export type SyncContext = {
  /** The trigger time, in epoch milliseconds, that this process last scheduled under each id. */
  scheduledTimesById: Map<string, number>;
  /** Requests permission even if `hasRequestedPermission` is set. */
  isPermissionRequestDue: boolean;
};

const hasRecordsToRemindOf = ({ appeals, followUps, prescriptions, settings }: Records): boolean =>
  appeals.length > 0 ||
  followUps.length > 0 ||
  settings.refillRemindersOn ||
  prescriptions.some(({ approvedThrough }) => approvedThrough !== null);

const isPermissionNeeded = (records: Records): boolean =>
  records.settings.notificationsOn && hasRecordsToRemindOf(records);

/** Resolves true if notifications are allowed. Shows the system prompt when they are first needed. */
const checkPermission =
  (context: SyncContext): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { notifier }) => {
    const { records } = getState();
    const { hasRequestedPermission } = records.settings;
    const shouldRequest =
      context.isPermissionRequestDue || (!hasRequestedPermission && isPermissionNeeded(records));
    context.isPermissionRequestDue = false;

    const hasPermission = await (shouldRequest
      ? notifier.requestPermission()
      : notifier.hasPermission());
    dispatch(permissionChecked(hasPermission));
    if (shouldRequest && !hasRequestedPermission) {
      await dispatch(updateSettings({ hasRequestedPermission: true }));
    }
    return hasPermission;
  };

const scheduleReminder = async (notifier: Notifier, reminder: Reminder, context: SyncContext) => {
  const { id, time, title, body } = reminder;
  context.scheduledTimesById.delete(id);
  if (await notifier.schedule(id, time, title, body)) {
    context.scheduledTimesById.set(id, time.getTime());
  }
};

/**
 * Makes the pending notifications match the records, and reports the outcome through the store.
 * Stops scheduling once `signal` is aborted, which means that a newer sync will follow.
 */
export const syncReminders =
  (context: SyncContext, signal: AbortSignal): AppThunk =>
  async (dispatch, getState, { notifier, clock }) => {
    try {
      const hasPermission = await dispatch(checkPermission(context));
      const pendingIds = new Set(await notifier.getScheduledIds());
      const reminders = buildReminderSchedule(getState().records, clock.now());

      const reminderIds = new Set(reminders.map(({ id }) => id));
      const obsoleteIds = [...pendingIds].filter(id => !reminderIds.has(id));
      for (const id of obsoleteIds) {
        await notifier.cancel(id);
      }

      const changedReminders = reminders.filter(
        ({ id, time }) =>
          !pendingIds.has(id) || context.scheduledTimesById.get(id) !== time.getTime(),
      );
      for (const reminder of hasPermission ? changedReminders : []) {
        if (signal.aborted) {
          return;
        }
        await scheduleReminder(notifier, reminder, context);
      }
      dispatch(syncSucceeded());
    } catch {
      dispatch(syncFailed());
    }
  };
