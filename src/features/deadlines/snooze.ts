import { addCalendarDays, type CalendarDate, MAX_RECORD_DATE } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { commitChanges } from '../store/commitChanges';
import type { FilingItem, FollowUpItem } from './deadlineItem';
import { getDueStatus } from './dueStatus';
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

/** "3 days later" for an option that counts from a future due date, otherwise "In 3 days". */
export const getSnoozeLabel = (
  item: SnoozableItem,
  { date, dayCount }: SnoozeOption,
  today: CalendarDate,
): string => {
  if (dayCount === null) {
    return t('deadlines.snooze.deadlineDay');
  }
  return item.kind === 'followUp' && item.date > today
    ? t('deadlines.snooze.later', { count: dayCount })
    : getDueStatus(date, today).label;
};

export const snoozeItem = (item: SnoozableItem, date: CalendarDate) =>
  item.kind === 'followUp'
    ? updateFollowUp(item.followUp.id, { dueDate: date })
    : commitChanges(() => [
        { type: 'update', table: 'appeals', ids: [item.appeal.id], fields: { snoozedUntil: date } },
      ]);
