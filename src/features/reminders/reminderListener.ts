import type { UnknownAction } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import type { Records } from '../database/tables';
import { changesCommitted, recordsLoaded } from '../store/recordsReducer';
import { selectSettings } from '../store/selectors';
import { environmentRefreshed } from '../store/sessionSlice';
import type { RootState, StartAppListening } from '../store/store';
import { syncRetried } from './reminderSlice';
import { type SyncContext, syncReminders } from './syncReminders';

/** Lets the result of a tap paint first, and merges a burst of writes into one sync. */
const SYNC_DELAY_MS = 30;

const listScheduleInputs = ({ settings, ...tables }: Records): unknown[] => [
  tables.appeals,
  tables.followUps,
  tables.prescriptions,
  settings.notificationsOn,
  settings.reminderLeadDays,
  settings.refillRemindersOn && tables.payments,
];

const haveScheduleInputsChanged = (records: Records, previousRecords: Records): boolean => {
  const previousInputs = listScheduleInputs(previousRecords);
  return listScheduleInputs(records).some((input, index) => input !== previousInputs[index]);
};

const isSyncNeeded = (action: UnknownAction, state: RootState, previousState: RootState) => {
  if (state.session.loadStatus !== 'ready') {
    return false;
  }
  return changesCommitted.match(action)
    ? haveScheduleInputsChanged(state.records, previousState.records)
    : [recordsLoaded, environmentRefreshed, syncRetried].some(({ match }) => match(action));
};

const wereRemindersSwitchedOn = (state: RootState, previousState: RootState): boolean =>
  selectSettings(state).notificationsOn && !selectSettings(previousState).notificationsOn;

/** Syncs reminders after each relevant write, at launch, on resume, at midnight and on retry. */
export const startReminderListener = (startListening: StartAppListening): void => {
  const enqueueSync = pLimit(1);
  const context: SyncContext = { scheduledTimesById: new Map(), isPermissionRequestDue: false };

  startListening({
    predicate: isSyncNeeded,
    effect: async (action, listenerApi) => {
      if (recordsLoaded.match(action)) {
        context.scheduledTimesById.clear();
      } else if (wereRemindersSwitchedOn(listenerApi.getState(), listenerApi.getOriginalState())) {
        context.isPermissionRequestDue = true;
      }

      listenerApi.cancelActiveListeners();
      await listenerApi.delay(SYNC_DELAY_MS);
      await enqueueSync(() => listenerApi.dispatch(syncReminders(context, listenerApi.signal)));
    },
  });
};
