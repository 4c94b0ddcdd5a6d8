import { type CalendarMonth, getCalendarMonth, getCalendarYear } from '../../shared/calendarDate';
import { compareStrings, groupItems } from '../../shared/collections';
import type { Payment } from './payment';

export const sumAmountCents = (payments: readonly Payment[] = []): number =>
  payments.reduce((totalCents, payment) => totalCents + payment.amountCents, 0);

export type Spending = { totalCents: number; paymentCount: number };

export const summarizeSpending = (payments: readonly Payment[] = []): Spending => ({
  totalCents: sumAmountCents(payments),
  paymentCount: payments.length,
});

/** Orders by `fillDate`, and by time of entry within one day. */
const compareOldestFirst = (left: Payment, right: Payment): number =>
  compareStrings(left.fillDate, right.fillDate) || compareStrings(left.createdAt, right.createdAt);

export const sortOldestFirst = (payments: readonly Payment[] = []): Payment[] =>
  [...payments].sort(compareOldestFirst);

export const sortNewestFirst = (payments: readonly Payment[] = []): Payment[] =>
  sortOldestFirst(payments).reverse();

export const findLatestPayment = (payments: readonly Payment[]): Payment | undefined =>
  payments.reduce<Payment | undefined>(
    (latest, payment) => (latest && compareOldestFirst(latest, payment) > 0 ? latest : payment),
    undefined,
  );

export const groupByMonth = (payments: readonly Payment[]): Map<CalendarMonth, Payment[]> =>
  groupItems(payments, payment => getCalendarMonth(payment.fillDate));

export const groupByYear = (payments: readonly Payment[]): Map<number, Payment[]> =>
  groupItems(payments, payment => getCalendarYear(payment.fillDate));

export const groupByPrescription = (payments: readonly Payment[] = []): Map<string, Payment[]> =>
  groupItems(payments, payment => payment.prescriptionId);
