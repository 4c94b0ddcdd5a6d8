import { createSelector } from '@reduxjs/toolkit';
import {
  addCalendarMonths,
  type CalendarMonth,
  getCalendarMonth,
  getCalendarYear,
} from '../../shared/calendarDate';
import { groupItems } from '../../shared/collections';
import { selectToday } from '../store/selectors';
import { selectPaymentsByMonth } from './paymentSelectors';
import { type Spending, summarizeSpending } from './paymentTotals';

const CHART_MONTH_COUNT = 12;

export type MonthSpending = Spending & { month: CalendarMonth };

export type RecentSpending = {
  /** The last 12 months, oldest first, including those without a payment. */
  months: MonthSpending[];
  totalCents: number;
  /** Leaves out the months before the first payment, which would understate a new user's costs. */
  averageCents: number;
};

const sumTotalCents = (months: MonthSpending[]): number =>
  months.reduce((sum, { totalCents }) => sum + totalCents, 0);

/** The months that have a payment, oldest first. */
const selectPaidMonths = createSelector([selectPaymentsByMonth], paymentsByMonth =>
  [...paymentsByMonth.keys()]
    .sort()
    .map((month): MonthSpending => ({ month, ...summarizeSpending(paymentsByMonth.get(month)) })),
);

export const selectRecentSpending = createSelector(
  [selectPaymentsByMonth, selectPaidMonths, selectToday],
  (paymentsByMonth, [firstPaidMonth], today): RecentSpending => {
    const months = Array.from({ length: CHART_MONTH_COUNT }, (_, index) => {
      const month = getCalendarMonth(addCalendarMonths(today, index + 1 - CHART_MONTH_COUNT));
      return { month, ...summarizeSpending(paymentsByMonth.get(month)) };
    });
    const totalCents = sumTotalCents(months);
    const trackedMonths = months.filter(({ month }) => month >= (firstPaidMonth?.month ?? ''));
    const averageCents = Math.round(totalCents / Math.max(trackedMonths.length, 1));
    return { months, totalCents, averageCents };
  },
);

/** Every year and month that has a payment, newest first. */
export const selectSpendingHistory = createSelector([selectPaidMonths], paidMonths => {
  const monthsByYear = groupItems([...paidMonths].reverse(), ({ month }) => getCalendarYear(month));
  return [...monthsByYear].map(([year, months]) => ({
    year,
    months,
    totalCents: sumTotalCents(months),
  }));
});
