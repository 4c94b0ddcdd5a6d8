import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type Control, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import type { Appeal } from '../../features/appeals/appeal';
import type { createSubmissionSchema } from '../../features/appeals/appealFormSchemas';
import { calculateAnswerDue } from '../../features/appeals/decisionTime';
import { type CalendarDate, formatDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import { Banner } from '../../shared/ui/Banner';
import { FormToggleRow } from '../../shared/ui/form/formFields';

type SubmissionSchema = ReturnType<typeof createSubmissionSchema>;

type SubmissionNoticeProps = {
  appeal: Appeal;
  schema: SubmissionSchema;
  control: Control<v.InferInput<SubmissionSchema>, unknown, v.InferOutput<SubmissionSchema>>;
};

/** Returns the typed submission date, or null while it is invalid. */
const useSubmissionDate = ({ control, schema }: SubmissionNoticeProps): CalendarDate | null => {
  const result = v.safeParse(
    schema.entries.submittedAt,
    useWatch({ control, name: 'submittedAt' }),
  );
  return result.success ? result.output : null;
};

export const LateSubmissionWarning = (props: SubmissionNoticeProps) => {
  const submittedAt = useSubmissionDate(props);
  const { deadline } = props.appeal.escalation ?? props.appeal;
  return submittedAt && submittedAt > deadline ? (
    <Banner
      icon={TriangleAlert}
      tone="warning"
      title={t('appeals.submit.lateTitle')}
      message={t('appeals.submit.lateMessage', { date: formatDate(deadline, 'long') })}
    />
  ) : null;
};

export const AnswerFollowUpToggle = (props: SubmissionNoticeProps) => {
  const submittedAt = useSubmissionDate(props);
  const answerDue = submittedAt && calculateAnswerDue(props.appeal, submittedAt);
  return answerDue ? (
    <FormToggleRow
      control={props.control}
      name="shouldAddFollowUp"
      role="switch"
      label={t('appeals.submit.followUp', { date: formatDate(answerDue.date) })}
      description={
        answerDue.isUrgent
          ? t('appeals.submit.urgentAnswerTime')
          : t('appeals.submit.answerTime', { dayCount: answerDue.dayCount })
      }
    />
  ) : null;
};
