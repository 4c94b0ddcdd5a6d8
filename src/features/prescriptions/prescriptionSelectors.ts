import type { Payment } from '../payments/payment';
import { selectPayments, selectPlansById, selectPrescriptionsById } from '../store/selectors';
import type { RootState } from '../store/store';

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
