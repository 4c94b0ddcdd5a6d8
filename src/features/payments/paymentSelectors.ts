import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { getCalendarMonth, getCalendarYear } from '../../shared/calendarDate';
import { isPrescriptionActive } from '../prescriptions/prescription';
import { selectPayments, selectPlans, selectPrescriptions, selectToday } from '../store/selectors';
import { groupByMonth, groupByPrescription, groupByYear, sumAmountCents } from './paymentTotals';
import { calculatePlanYearSpending, type PlanYearSpending } from './planYearSpending';
import { calculateSupply, type Supply } from './supply';

export const selectPaymentsByMonth = createSelector([selectPayments], groupByMonth);
export const selectPaymentsByYear = createSelector([selectPayments], groupByYear);
export const selectPaymentsByPrescriptionId = createSelector([selectPayments], payments =>
  groupByPrescription(payments),
);

export const selectMonthToDateCents = createSelector(
  [selectPaymentsByMonth, selectToday],
  (paymentsByMonth, today) => sumAmountCents(paymentsByMonth.get(getCalendarMonth(today))),
);

const selectCurrentYearPayments = createSelector(
  [selectPaymentsByYear, selectToday],
  (paymentsByYear, today) => paymentsByYear.get(getCalendarYear(today)) ?? [],
);

export const selectYearToDateCents = createSelector([selectCurrentYearPayments], payments =>
  sumAmountCents(payments),
);

/** A prescription without a payment in the current year has no entry. */
export const selectYearToDateCentsByPrescriptionId = createSelector(
  [selectCurrentYearPayments],
  (yearPayments): Map<string, number> =>
    new Map(
      [...groupByPrescription(yearPayments)].map(([id, payments]) => [
        id,
        sumAmountCents(payments),
      ]),
    ),
);

// Editing one prescription leaves the supply of the others, and so their cards, unchanged.
const getCachedSupply = weakMapMemoize(calculateSupply);

/** Has an entry for each active prescription with at least one payment. */
export const selectSupplyByPrescriptionId = createSelector(
  [selectPrescriptions, selectPaymentsByPrescriptionId, selectToday],
  (prescriptions, paymentsByPrescriptionId, today) => {
    const supplyByPrescriptionId = new Map<string, Supply>();
    for (const { id } of prescriptions.filter(row => isPrescriptionActive(row, today))) {
      const supply = getCachedSupply(paymentsByPrescriptionId.get(id) ?? [], today);
      if (supply) {
        supplyByPrescriptionId.set(id, supply);
      }
    }
    return supplyByPrescriptionId;
  },
);

/** Has an entry for every plan. */
export const selectPlanYearSpendingByPlanId = createSelector(
  [selectPlans, selectPayments, selectToday],
  (plans, payments, today): Map<string, PlanYearSpending> =>
    new Map(plans.map(plan => [plan.id, calculatePlanYearSpending(plan, payments, today)])),
);
