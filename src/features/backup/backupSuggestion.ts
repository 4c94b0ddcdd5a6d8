import { createSelector } from '@reduxjs/toolkit';
import { countDaysBetween, toCalendarDate } from '../../shared/calendarDate';
import { commitChanges } from '../store/commitChanges';
import { selectSettings, selectToday } from '../store/selectors';

const SUGGESTION_INTERVAL_DAYS = 30;

/** True once a change has gone 30 days without a backup. A dismissal defers it by 30 days. */
export const selectShouldSuggestBackup = createSelector(
  [selectSettings, selectToday],
  ({ firstChangeSinceBackupAt, backupPromptDismissedAt }, today): boolean => {
    const hasIntervalElapsed = (timestamp: string) =>
      countDaysBetween(toCalendarDate(new Date(timestamp)), today) >= SUGGESTION_INTERVAL_DAYS;
    return (
      firstChangeSinceBackupAt !== null &&
      hasIntervalElapsed(firstChangeSinceBackupAt) &&
      (backupPromptDismissedAt === null || hasIntervalElapsed(backupPromptDismissedAt))
    );
  },
);

export const dismissBackupSuggestion = () =>
  commitChanges((_state, now) => [
    { type: 'settings', settings: { backupPromptDismissedAt: now.toISOString() } },
  ]);
