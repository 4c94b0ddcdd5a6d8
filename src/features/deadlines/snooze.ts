import { addCalendarDays, type CalendarDate, MAX_RECORD_DATE } from '../../shared/calendarDate';
import { commitChanges } from '../store/commitChanges';
import type { FilingItem, FollowUpItem } from './deadlineItem';
import { updateFollowUp } from './followUpThunks';

const SNOOZE_DAY_COUNTS = [1, 3, 7];

export type SnoozableItem = FilingItem | FollowUpItem;

/** `dayCount` is null for the option that was cut short at the filing deadline. */
export type SnoozeOption = { date: CalendarDate; dayCount: number | null };

const listOptionsFrom = (startDate: CalendarDate, maxDate: CalendarDate): SnoozeOption[] =>
  SNOOZE_DAY_COUNTS.map(dayCount => ({
    dayCount,
    date: addCalendarDays(startDate, dayCount),
  })).filter(({ date }) => date <= maxDate);

/**
 * A follow-up moves from its due date, or from `today` once it is overdue. A filing deadline gets
 * an extra reminder that counts from `today` and falls no later than the deadline.
 */
export const listSnoozeOptions = (item: SnoozableItem, today: CalendarDate): SnoozeOption[] => {
  if (item.kind === 'followUp') {
    return listOptionsFrom(item.date > today ? item.date : today, MAX_RECORD_DATE);
  }
  const options = listOptionsFrom(today, item.date);
  const lastDate = options.at(-1)?.date ?? today;
  const isCutShort = options.length < SNOOZE_DAY_COUNTS.length && lastDate < item.date;
  return isCutShort ? [...options, { date: item.date, dayCount: null }] : options;
};

export const snoozeItem = (item: SnoozableItem, date: CalendarDate) =>
  item.kind === 'followUp'
    ? updateFollowUp(item.followUp.id, { dueDate: date })
    : commitChanges(() => [
        { type: 'update', table: 'appeals', ids: [item.appeal.id], fields: { snoozedUntil: date } },
      ]);
