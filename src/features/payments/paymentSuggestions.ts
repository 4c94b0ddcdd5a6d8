import { createSelector } from '@reduxjs/toolkit';
import type { CalendarDate } from '../../shared/calendarDate';
import { isPrescriptionActive, type Prescription } from '../prescriptions/prescription';
import { selectPayments, selectPrescriptions, selectToday } from '../store/selectors';
import type { Payment } from './payment';
import type { PaymentDraft, PaymentFields } from './paymentForm';
import { findLatestPayment, sortNewestFirst } from './paymentTotals';

const MAX_PHARMACY_SUGGESTIONS = 3;

/**
 * The prescription that a new payment starts with: the active one that was filled last, or else
 * the active one that was added last. Ended prescriptions qualify only when none is active.
 */
export const selectDefaultPrescription = createSelector(
  [selectPrescriptions, selectPayments, selectToday],
  (prescriptions, payments, today): Prescription | undefined => {
    const activePrescriptions = prescriptions.filter(row => isPrescriptionActive(row, today));
    const candidates = activePrescriptions.length > 0 ? activePrescriptions : prescriptions;
    const candidateIds = new Set(candidates.map(({ id }) => id));
    const latestPayment = findLatestPayment(
      payments.filter(({ prescriptionId }) => candidateIds.has(prescriptionId)),
    );
    return (
      candidates.find(({ id }) => id === latestPayment?.prescriptionId) ??
      candidates[candidates.length - 1]
    );
  },
);

/** Repeats the latest fill of `prescription` on `today`, at its current strength and plan. */
export const createPaymentDraft = (
  prescription: Prescription,
  payments: readonly Payment[],
  today: CalendarDate,
): PaymentDraft => {
  const latestPayment = findLatestPayment(
    payments.filter(({ prescriptionId }) => prescriptionId === prescription.id),
  );
  return {
    prescriptionId: prescription.id,
    planId: prescription.planId,
    strength: prescription.strength,
    fillDate: today,
    amountCents: latestPayment?.amountCents ?? null,
    daysSupply: latestPayment?.daysSupply ?? (prescription.frequency === 'weekly' ? 28 : 30),
    pharmacy: latestPayment?.pharmacy ?? null,
    savingsCardUsed: latestPayment?.savingsCardUsed ?? false,
    note: null,
  };
};

/** Distinct pharmacy names, ignoring case, most recently used first. */
export const selectPharmacies = createSelector([selectPayments], (payments): string[] => {
  const latestPaymentsByName = new Map<string, Payment>();
  for (const payment of payments) {
    const name = payment.pharmacy?.toLowerCase() ?? '';
    if (payment.fillDate >= (latestPaymentsByName.get(name)?.fillDate ?? '')) {
      latestPaymentsByName.set(name, payment);
    }
  }
  return sortNewestFirst([...latestPaymentsByName.values()]).flatMap(
    ({ pharmacy }) => pharmacy || [],
  );
});

/** Returns the `pharmacies` that contain `text`. A complete name offers the alternatives too. */
export const suggestPharmacies = (pharmacies: string[], text: string): string[] => {
  const query = pharmacies.includes(text) ? '' : text.trim().toLowerCase();
  return pharmacies
    .filter(pharmacy => pharmacy.toLowerCase().includes(query))
    .slice(0, MAX_PHARMACY_SUGGESTIONS);
};

const isSameFill = (left: PaymentFields, right: PaymentFields): boolean =>
  left.prescriptionId === right.prescriptionId &&
  left.fillDate === right.fillDate &&
  left.amountCents === right.amountCents;

/**
 * True when saving `fields` adds a second payment with one prescription, date and amount. An edit
 * that keeps those three values of `editedPayment` adds none.
 */
export const isDuplicatePayment = (
  fields: PaymentFields,
  payments: readonly Payment[],
  editedPayment?: Payment,
): boolean =>
  !(editedPayment && isSameFill(editedPayment, fields)) &&
  payments.some(payment => isSameFill(payment, fields));
