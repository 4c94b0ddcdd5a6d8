import { addCalendarDays, type CalendarDate, toLocalInstant } from '../../shared/calendarDate';

const REMINDER_HOUR = 9;

/** Returns 9:00 local time on each of `leadDays` before `deadline`, earliest first, if after `now`. */
export const calculateReminderTimes = (
  deadline: CalendarDate,
  leadDays: readonly number[],
  now: Date,
): Date[] =>
  [...new Set(leadDays)]
    .sort((left, right) => right - left)
    .map(dayCount => toLocalInstant(addCalendarDays(deadline, -dayCount), REMINDER_HOUR))
    .filter(time => time > now);
