import { createSelector } from '@reduxjs/toolkit';
import { compareStrings } from '../../shared/collections';
import type { Appeal } from '../appeals/appeal';
import type { Payment } from '../payments/payment';
import {
  selectAppeals,
  selectPayments,
  selectPlansById,
  selectPrescriptions,
  selectPrescriptionsById,
  selectToday,
} from '../store/selectors';
import type { RootState } from '../store/store';
import { isPrescriptionActive } from './prescription';

/** Active prescriptions by latest start, and ended ones by latest end. */
export const selectPrescriptionGroups = createSelector(
  [selectPrescriptions, selectToday],
  (prescriptions, today) => ({
    active: prescriptions
      .filter(prescription => isPrescriptionActive(prescription, today))
      .sort((left, right) => compareStrings(right.startDate, left.startDate)),
    ended: prescriptions
      .filter(prescription => !isPrescriptionActive(prescription, today))
      .sort((left, right) => compareStrings(right.endDate ?? '', left.endDate ?? '')),
  }),
);

export const selectPrescriptionAppeals = (state: RootState, prescriptionId: string): Appeal[] =>
  selectAppeals(state).filter(appeal => appeal.prescriptionId === prescriptionId);

/**
 * The payments that can take `planId` when a prescription without a plan is linked to it: those
 * with no plan of their own, filled on or after the plan's `planYearStart`.
 */
export const selectLinkablePayments = (
  state: RootState,
  prescriptionId: string,
  planId: string | null,
): Payment[] => {
  const plan = planId === null ? undefined : selectPlansById(state).get(planId);
  if (!plan || selectPrescriptionsById(state).get(prescriptionId)?.planId !== null) {
    return [];
  }
  return selectPayments(state).filter(
    payment =>
      payment.prescriptionId === prescriptionId &&
      payment.planId === null &&
      payment.fillDate >= plan.planYearStart,
  );
};
