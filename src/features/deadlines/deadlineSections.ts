import { type CalendarDate, formatDate, getCalendarMonth } from '../../shared/calendarDate';
import { groupItems } from '../../shared/collections';
import { t } from '../../shared/i18n/translate';
import type { DeadlineItem } from './deadlineItem';

type DeadlineSection = { key: string; title: string; data: DeadlineItem[] };

export const buildMonthSections = (items: DeadlineItem[]): DeadlineSection[] =>
  [...groupItems(items, ({ date }) => getCalendarMonth(date))].map(([month, data]) => ({
    key: month,
    title: formatDate(`${month}-01`, 'monthYear'),
    data,
  }));

export const buildUpcomingSections = (
  items: DeadlineItem[],
  today: CalendarDate,
): DeadlineSection[] => [
  { key: 'overdue', title: t('deadlines.overdue'), data: items.filter(({ date }) => date < today) },
  ...buildMonthSections(items.filter(({ date }) => date >= today)),
];
