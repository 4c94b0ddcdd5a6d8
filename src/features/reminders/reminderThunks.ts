import { updateSettings } from '../settings/updateSettings';
import { selectSettings } from '../store/selectors';
import type { AppThunk } from '../store/store';
import { permissionChecked, syncFailed } from './reminderSlice';

/** Shows the system prompt if the user has not answered it. Never rejects. */
export const requestReminderPermission =
  (): AppThunk =>
  async (dispatch, getState, { notifier }) => {
    try {
      dispatch(permissionChecked(await notifier.requestPermission()));
      if (!selectSettings(getState()).hasRequestedPermission) {
        await dispatch(updateSettings({ hasRequestedPermission: true }));
      }
    } catch {
      dispatch(syncFailed());
    }
  };

export const openNotificationSettings =
  (): AppThunk =>
  (_dispatch, _getState, { notifier }) =>
    notifier.openSystemSettings();
