import { addCalendarDays, type CalendarDate } from '../../shared/calendarDate';
import type { PlanType } from '../plans/plan';
import type { Appeal, AppealLevel } from './appeal';

type DecisionTime = { standardDays: number; urgentDays?: number };

// Sources are in docs/appeal-windows.md. An urgent decision is due in 72 hours.
const decisionTimes: Partial<Record<PlanType, Partial<Record<AppealLevel, DecisionTime>>>> = {
  employer: {
    first_appeal: { standardDays: 30, urgentDays: 3 },
    external_review: { standardDays: 45, urgentDays: 3 },
  },
  marketplace: {
    first_appeal: { standardDays: 30, urgentDays: 3 },
    external_review: { standardDays: 45, urgentDays: 3 },
  },
  medicare_part_d: { first_appeal: { standardDays: 7, urgentDays: 3 } },
  medicaid_managed_care: { first_appeal: { standardDays: 30, urgentDays: 3 } },
  medicaid_fee_for_service: { first_appeal: { standardDays: 90 }, hearing: { standardDays: 90 } },
  fehb: { first_appeal: { standardDays: 30 } },
};

export type AnswerDue = { date: CalendarDate; dayCount: number; isUrgent: boolean };

/** Returns when the answer to the appeal's current level is due, or null without a known figure. */
export const calculateAnswerDue = (
  { planSnapshot, level, answers }: Appeal,
  submittedAt: CalendarDate,
): AnswerDue | null => {
  const decisionTime = decisionTimes[planSnapshot.planType]?.[level];
  if (!decisionTime) {
    return null;
  }
  const urgentDays = answers.isUrgent ? decisionTime.urgentDays : undefined;
  const dayCount = urgentDays ?? decisionTime.standardDays;
  const isUrgent = urgentDays !== undefined;
  return { date: addCalendarDays(submittedAt, dayCount), dayCount, isUrgent };
};
