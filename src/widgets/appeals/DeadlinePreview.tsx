import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type Control, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { type Appeal, isAppealUnsent } from '../../features/appeals/appeal';
import type { createDenialSchema } from '../../features/appeals/appealFormSchemas';
import { calculateDeadline } from '../../features/appeals/deadline';
import { type CalendarDate, formatDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { Banner } from '../../shared/ui/Banner';

type DenialSchema = ReturnType<typeof createDenialSchema>;

type DeadlinePreviewProps = {
  appeal: Appeal;
  schema: DenialSchema;
  control: Control<v.InferInput<DenialSchema>, unknown, v.InferOutput<DenialSchema>>;
  today: CalendarDate;
};

/** Shows the deadline that the typed denial date and window give, once both are valid. */
export const DeadlinePreview = ({ appeal, schema, control, today }: DeadlinePreviewProps) => {
  const result = v.safeParse(v.omit(schema, ['referenceNo']), useWatch({ control }));
  if (!result.success) {
    return null;
  }
  const deadline = calculateDeadline(result.output.denialDate, result.output.appealWindowDays);
  const unsentState = deadline < today ? 'passed' : 'upcoming';
  const state = isAppealUnsent(appeal) ? unsentState : 'inactive';
  return (
    <Banner
      icon={CalendarClock}
      tone={state === 'passed' ? 'error' : 'accent'}
      title={t('appeals.denial.deadline', { date: formatDate(deadline, 'long') })}
      message={t(`appeals.denial.deadlineStates.${state}`)}
    />
  );
};
