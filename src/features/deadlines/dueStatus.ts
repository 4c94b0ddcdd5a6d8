import { type CalendarDate, countDaysBetween } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import type { Tone } from '../../shared/theme/colors';

const WARNING_DAY_COUNT = 14;

export type DueStatus = { label: string; tone: Tone };

const formatDaysLeft = (daysLeft: number): string => {
  if (daysLeft === 0) {
    return t('deadlines.due.today');
  }
  return daysLeft === 1
    ? t('deadlines.due.tomorrow')
    : t('deadlines.due.future', { count: daysLeft });
};

/** Describes `dueDate` relative to `today`. A date is overdue from the following day. */
export const getDueStatus = (dueDate: CalendarDate, today: CalendarDate): DueStatus => {
  const daysLeft = countDaysBetween(today, dueDate);
  if (daysLeft < 0) {
    return { label: t('deadlines.due.late', { count: -daysLeft }), tone: 'error' };
  }
  return {
    label: formatDaysLeft(daysLeft),
    tone: daysLeft <= WARNING_DAY_COUNT ? 'warning' : 'accent',
  };
};
