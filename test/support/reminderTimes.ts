import type { FakeNotifier } from '../../dev/fakes/createFakeNotifier';
import type { CalendarDate } from '../../src/shared/calendarDate';

/** Returns 9:00 local time on each of `dates`. */
export const toReminderTimes = (...dates: CalendarDate[]) =>
  dates.map(date => new Date(`${date}T09:00`));

/** Earliest first. */
export const listScheduledTimes = (notifier: FakeNotifier) =>
  notifier.getScheduled().map(({ date }) => date);
