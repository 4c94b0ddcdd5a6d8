import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  countDaysBetween,
} from '../../shared/calendarDate';
import type { PlanType } from '../plans/plan';
import type { Appeal, AppealLevel } from './appeal';

export const MIN_WINDOW_DAYS = 1;
export const MAX_WINDOW_DAYS = 365;

// Sources are in docs/appeal-windows.md. Fee-for-service Medicaid varies by state.
const defaultWindowDays: Record<PlanType, number | null> = {
  employer: 180,
  marketplace: 180,
  medicare_part_d: 65,
  medicaid_managed_care: 60,
  medicaid_fee_for_service: null,
  tricare: 90,
  fehb: 180,
  other: 180,
};

export const getDefaultWindowDays = (planType: PlanType): number | null =>
  defaultWindowDays[planType];

export const calculateDeadline = (denialDate: CalendarDate, windowDays: number): CalendarDate => {
  if (
    !Number.isInteger(windowDays) ||
    windowDays < MIN_WINDOW_DAYS ||
    windowDays > MAX_WINDOW_DAYS
  ) {
    throw new RangeError(
      `windowDays must be ${MIN_WINDOW_DAYS} to ${MAX_WINDOW_DAYS}, received ${windowDays}`,
    );
  }
  return addCalendarDays(denialDate, windowDays);
};

/** Returns the date by which the current level must be filed, or null if nothing awaits filing. */
export const getFilingDeadline = ({
  status,
  deadline,
  escalation,
}: Appeal): CalendarDate | null => {
  if (status === 'draft' || status === 'ready') {
    return deadline;
  }
  return status === 'escalated' && escalation?.submittedAt === null ? escalation.deadline : null;
};

export const isDeadlinePassed = (appeal: Appeal, today: CalendarDate): boolean => {
  const deadline = getFilingDeadline(appeal);
  return deadline !== null && deadline < today;
};

type Period = { days: number } | { months: number };

// Part D's second appeal is its independent review, so both levels have its window.
const nextLevelWindows: Partial<Record<PlanType, Partial<Record<AppealLevel, Period>>>> = {
  employer: { external_review: { months: 4 } },
  marketplace: { external_review: { months: 4 } },
  medicare_part_d: { second_appeal: { days: 65 }, external_review: { days: 65 } },
  medicaid_managed_care: { hearing: { days: 90 } },
  fehb: { external_review: { days: 90 } },
};

/**
 * Returns a filing date for `level` that is never later than the regulatory one, counted from the
 * plan's decision on the earlier appeal. Null means that only the notice can tell.
 */
export const calculateNextLevelDeadline = (
  planType: PlanType,
  level: AppealLevel,
  decisionDate: CalendarDate,
): CalendarDate | null => {
  const period = nextLevelWindows[planType]?.[level];
  if (!period) {
    return null;
  }
  return 'days' in period
    ? addCalendarDays(decisionDate, period.days)
    : addCalendarMonths(decisionDate, period.months);
};

/** Returns null when only the notice can tell the window. */
export const getSuggestedWindowDays = (
  planType: PlanType,
  level: AppealLevel,
  denialDate: CalendarDate,
): number | null => {
  if (level === 'first_appeal') {
    return getDefaultWindowDays(planType);
  }
  const deadline = calculateNextLevelDeadline(planType, level, denialDate);
  return deadline === null ? null : countDaysBetween(denialDate, deadline);
};
