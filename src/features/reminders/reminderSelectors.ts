import { selectSettings } from '../store/selectors';
import type { RootState } from '../store/store';

export const selectIsPermissionDenied = (state: RootState): boolean => {
  const { notificationsOn, hasRequestedPermission } = selectSettings(state);
  return notificationsOn && hasRequestedPermission && state.reminders.hasPermission === false;
};

export const selectHasSyncFailed = (state: RootState): boolean => state.reminders.hasSyncFailed;

export const selectCanRemind = (state: RootState): boolean =>
  selectSettings(state).notificationsOn && !selectIsPermissionDenied(state);
