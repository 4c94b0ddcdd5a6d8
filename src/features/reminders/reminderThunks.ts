import type { AppThunk } from '../store/store';
import { findReminderTarget, type ReminderTarget } from './reminderId';

export const openNotificationSettings =
  (): AppThunk =>
  (_dispatch, _getState, { notifier }) =>
    notifier.openSystemSettings();

/** Calls `listener` with the target of each tapped reminder. Returns the unsubscribe function. */
export const subscribeToReminderPresses =
  (listener: (target: ReminderTarget | null) => void): AppThunk<() => void> =>
  (_dispatch, getState, { notifier }) =>
    notifier.subscribeToPresses(id => listener(findReminderTarget(id, getState().records)));
