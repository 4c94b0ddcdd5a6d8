import * as v from 'valibot';
import { addCalendarDays, type CalendarDate } from '../../shared/calendarDate';
import { formatDateInput } from '../../shared/dateInput';
import { t } from '../../shared/i18n/translate';
import { createDateField, createRequiredLineField } from '../../shared/validation/fieldSchemas';

export const createFollowUpFormSchema = (locale: string) =>
  v.object({
    title: createRequiredLineField(t('deadlines.editor.titleRequired')),
    dueDate: createDateField(locale),
  });

export const listTitleShortcuts = () =>
  (['callPlan', 'askPrescriber', 'requestRecords'] as const)
    .map(key => t(`deadlines.editor.suggestions.${key}`))
    .map(title => ({ label: title, value: title }));

export const listDueDateShortcuts = (today: CalendarDate, locale: string) =>
  [
    { label: t('deadlines.due.tomorrow'), dayCount: 1 },
    { label: t('deadlines.editor.inWeeks', { count: 1 }), dayCount: 7 },
    { label: t('deadlines.editor.inWeeks', { count: 2 }), dayCount: 14 },
  ].map(({ label, dayCount }) => ({
    label,
    value: formatDateInput(addCalendarDays(today, dayCount), locale),
  }));
