import type { CalendarDate } from '../../shared/calendarDate';
import type { Payment } from './payment';
import { sortOldestFirst, type Spending, sumAmountCents, summarizeSpending } from './paymentTotals';

const DAYS_PER_YEAR = 365;

export type FillAverage = { averageCents: number; fillCount: number };
export type PriceIncrease = { latest: Payment; previous: Payment };

export type CostInsights = Spending & {
  firstFillDate: CalendarDate;
  per30DaysCents: number;
  /** 365 days at the daily price of the latest fill. */
  yearlyEstimateCents: number;
  withSavingsCard: FillAverage | null;
  withoutSavingsCard: FillAverage | null;
  /** Set when the latest fill cost more per day than the fill before it. */
  priceIncrease: PriceIncrease | null;
};

const calculateFillAverage = (payments: Payment[]): FillAverage | null =>
  payments.length === 0
    ? null
    : {
        averageCents: Math.round(sumAmountCents(payments) / payments.length),
        fillCount: payments.length,
      };

// Cross-multiplication compares the two daily prices in integers, without rounding.
const hasHigherDailyPrice = (latest: Payment, previous: Payment): boolean =>
  latest.amountCents * previous.daysSupply > previous.amountCents * latest.daysSupply;

/** Derives the figures from one prescription's `payments`, or null if there are none. */
export const calculateCostInsights = (payments: readonly Payment[]): CostInsights | null => {
  const fills = sortOldestFirst(payments);
  const first = fills[0];
  const previous = fills[fills.length - 2];
  const latest = fills[fills.length - 1];
  if (!first || !latest) {
    return null;
  }
  const spending = summarizeSpending(fills);
  const totalDaysSupply = fills.reduce((sum, { daysSupply }) => sum + daysSupply, 0);
  return {
    ...spending,
    firstFillDate: first.fillDate,
    per30DaysCents: Math.round((spending.totalCents * 30) / totalDaysSupply),
    yearlyEstimateCents: Math.round((latest.amountCents * DAYS_PER_YEAR) / latest.daysSupply),
    withSavingsCard: calculateFillAverage(fills.filter(fill => fill.savingsCardUsed)),
    withoutSavingsCard: calculateFillAverage(fills.filter(fill => !fill.savingsCardUsed)),
    priceIncrease: previous && hasHigherDailyPrice(latest, previous) ? { latest, previous } : null,
  };
};
