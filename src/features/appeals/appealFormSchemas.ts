import * as v from 'valibot';
import { type CalendarDate, formatDate } from '../../shared/calendarDate';
import { t } from '../../shared/i18n/translate';
import {
  createDateField,
  createDayCountField,
  createOptionalField,
  createPastDateField,
  lineField,
  paragraphField,
} from '../../shared/validation/fieldSchemas';
import {
  type Appeal,
  APPEAL_LEVELS,
  getCurrentSubmission,
  getLevelStartDate,
  SUBMIT_METHODS,
} from './appeal';
import { MAX_WINDOW_DAYS, MIN_WINDOW_DAYS } from './deadline';
import { getContestedDecision } from './escalation';

/** A choice that starts unselected (null) and must be made. */
const createRequiredChoiceField = <const Value extends string>(
  values: readonly Value[],
  message: string,
) => v.pipe(v.nullable(v.picklist(values)), v.picklist(values, message));

const limitToDenialOrLater = (minDate: CalendarDate) => ({
  minDate,
  tooEarlyMessage: t('appeals.errors.beforeDenial', { date: formatDate(minDate) }),
});

export const createSubmissionSchema = (appeal: Appeal, locale: string, today: CalendarDate) =>
  v.object({
    submittedAt: createPastDateField(
      locale,
      today,
      limitToDenialOrLater(getLevelStartDate(appeal)),
    ),
    submitMethod: createRequiredChoiceField(SUBMIT_METHODS, t('appeals.errors.noMethod')),
    confirmationNumber: createOptionalField(lineField),
    shouldAddFollowUp: v.boolean(),
  });

export const createDecisionSchema = (appeal: Appeal, locale: string, today: CalendarDate) => {
  const { submittedAt } = getCurrentSubmission(appeal);
  const limits = submittedAt
    ? {
        minDate: submittedAt,
        tooEarlyMessage: t('appeals.errors.beforeSubmission', { date: formatDate(submittedAt) }),
      }
    : limitToDenialOrLater(getLevelStartDate(appeal));
  return v.object({
    decisionDate: createPastDateField(locale, today, limits),
    note: createOptionalField(paragraphField),
  });
};

export const createEscalationSchema = (appeal: Appeal, locale: string) =>
  v.object({
    level: createRequiredChoiceField(APPEAL_LEVELS, t('appeals.errors.noLevel')),
    deadline: createDateField(locale, limitToDenialOrLater(getContestedDecision(appeal).date)),
  });

export const createApprovalSchema = ({ denialDate }: Appeal, locale: string) =>
  v.object({
    approvedThrough: createOptionalField(createDateField(locale, limitToDenialOrLater(denialDate))),
    authorizationNumber: createOptionalField(lineField),
    note: createOptionalField(paragraphField),
  });

/** `appeal` is undefined until the wizard has created it. */
export const createDenialDateField = (
  appeal: Appeal | undefined,
  locale: string,
  today: CalendarDate,
) =>
  appeal?.submittedAt
    ? createDateField(locale, {
        maxDate: appeal.submittedAt,
        tooLateMessage: t('appeals.errors.afterSubmission', {
          date: formatDate(appeal.submittedAt),
        }),
      })
    : createPastDateField(locale, today);

export const createDenialSchema = (appeal: Appeal, locale: string, today: CalendarDate) =>
  v.object({
    denialDate: createDenialDateField(appeal, locale, today),
    referenceNo: createOptionalField(lineField),
    appealWindowDays: createDayCountField(MIN_WINDOW_DAYS, MAX_WINDOW_DAYS),
  });

export const createCallLogSchema = (locale: string, today: CalendarDate) =>
  v.object({
    callDate: createPastDateField(locale, today),
    contactName: lineField,
    referenceNo: lineField,
    summary: v.pipe(paragraphField, v.nonEmpty(t('appeals.errors.noCallSummary'))),
  });
