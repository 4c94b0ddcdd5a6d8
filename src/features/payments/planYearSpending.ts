import { addCalendarMonths, type CalendarDate, getCalendarYear } from '../../shared/calendarDate';
import type { Plan } from '../plans/plan';
import type { Payment } from './payment';
import { type Spending, summarizeSpending } from './paymentTotals';

export type PlanYearSpending = Spending & {
  /** The first day of the current plan year. */
  startDate: CalendarDate;
};

/** Returns the latest anniversary of `planYearStart` that is on or before `today`. */
const getCurrentPlanYearStart = (planYearStart: CalendarDate, today: CalendarDate) => {
  const yearCount = getCalendarYear(today) - getCalendarYear(planYearStart);
  const anniversary = addCalendarMonths(planYearStart, yearCount * 12);
  return anniversary <= today
    ? anniversary
    : addCalendarMonths(planYearStart, (yearCount - 1) * 12);
};

/** Counts a payment under its own `planId`, not under its prescription's current plan. */
export const calculatePlanYearSpending = (
  plan: Plan,
  payments: readonly Payment[],
  today: CalendarDate,
): PlanYearSpending => {
  const startDate = getCurrentPlanYearStart(plan.planYearStart, today);
  const planYearPayments = payments.filter(
    ({ planId, fillDate }) => planId === plan.id && fillDate >= startDate,
  );
  return { startDate, ...summarizeSpending(planYearPayments) };
};
