import type { Records } from '../database/tables';

// An id depends only on its record, so that rescheduling replaces the earlier trigger.

export const getFilingReminderId = (appealId: string, leadDayCount: number): string =>
  `filing-${appealId}-${leadDayCount}`;

export const getPrescriptionReminderId = (
  kind: 'renewal' | 'refill',
  prescriptionId: string,
): string => `${kind}-${prescriptionId}`;

export type ReminderTarget =
  { type: 'appeal'; appealId: string } | { type: 'deadlines' } | { type: 'prescriptions' };

/** Returns what a tap on `reminderId` opens, or null if its record no longer exists. */
export const findReminderTarget = (
  reminderId: string,
  { appeals, followUps, prescriptions }: Records,
): ReminderTarget | null => {
  const followUp = followUps.find(({ notificationId }) => notificationId === reminderId);
  const appealId = followUp?.appealId ?? reminderId.match(/^filing-(.+)-\d+$/)?.[1];
  const appeal = appeals.find(({ id }) => id === appealId);
  const isPrescriptionReminder = (kind: 'renewal' | 'refill') =>
    prescriptions.some(({ id }) => getPrescriptionReminderId(kind, id) === reminderId);

  if (appeal) {
    return { type: 'appeal', appealId: appeal.id };
  }
  if (followUp || isPrescriptionReminder('renewal')) {
    return { type: 'deadlines' };
  }
  return isPrescriptionReminder('refill') ? { type: 'prescriptions' } : null;
};
