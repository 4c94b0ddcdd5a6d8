import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type ReminderState = {
  /** Null until the first check after launch. */
  hasPermission: boolean | null;
  hasSyncFailed: boolean;
};

const initialState: ReminderState = { hasPermission: null, hasSyncFailed: false };

export const reminderSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    permissionChecked: (state, { payload }: PayloadAction<boolean>) => {
      state.hasPermission = payload;
    },
    syncRetried: state => {
      state.hasSyncFailed = false;
    },
    syncSucceeded: state => {
      state.hasSyncFailed = false;
    },
    syncFailed: state => {
      state.hasSyncFailed = true;
    },
  },
});

export const { permissionChecked, syncRetried, syncSucceeded, syncFailed } = reminderSlice.actions;
