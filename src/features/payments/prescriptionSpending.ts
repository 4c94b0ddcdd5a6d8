import { createSelector } from '@reduxjs/toolkit';
import { getCalendarYear } from '../../shared/calendarDate';
import type { Prescription } from '../prescriptions/prescription';
import { selectPrescriptions, selectToday } from '../store/selectors';
import type { RootState } from '../store/store';
import { selectPaymentsByYear } from './paymentSelectors';
import { groupByPrescription, type Spending, summarizeSpending } from './paymentTotals';

export type PrescriptionSpending = Spending & { prescription: Prescription };

export type YearSpending = Spending & {
  year: number;
  /** The prescriptions with a payment in `year`, highest total first. */
  prescriptions: PrescriptionSpending[];
};

/** The current year and every year with a payment, newest first. */
export const selectSpendingYears = createSelector(
  [selectPaymentsByYear, selectToday],
  (paymentsByYear, today) =>
    [...new Set([getCalendarYear(today), ...paymentsByYear.keys()])].sort(
      (left, right) => right - left,
    ),
);

/** The newest year with a payment, or the current year when there are no payments. */
export const selectDefaultSpendingYear = createSelector(
  [selectPaymentsByYear, selectToday],
  (paymentsByYear, today) =>
    paymentsByYear.size > 0 ? Math.max(...paymentsByYear.keys()) : getCalendarYear(today),
);

export const selectYearSpending = createSelector(
  [selectPaymentsByYear, selectPrescriptions, (_state: RootState, year: number) => year],
  (paymentsByYear, allPrescriptions, year): YearSpending => {
    const payments = paymentsByYear.get(year);
    const paymentsByPrescriptionId = groupByPrescription(payments);
    const prescriptions = allPrescriptions
      .map(prescription => ({
        prescription,
        ...summarizeSpending(paymentsByPrescriptionId.get(prescription.id)),
      }))
      .filter(({ paymentCount }) => paymentCount > 0)
      .sort((left, right) => right.totalCents - left.totalCents);
    return { year, prescriptions, ...summarizeSpending(payments) };
  },
);
