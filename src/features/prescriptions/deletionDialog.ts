import { t } from '../../shared/i18n/translate';
import type { DialogOptions } from '../../shared/ui/overlay/Dialog';
import { selectPaymentsByPrescriptionId } from '../payments/paymentSelectors';
import { selectToday } from '../store/selectors';
import type { RootState } from '../store/store';
import { isPrescriptionActive, type Prescription } from './prescription';
import { selectPrescriptionAppeals } from './prescriptionSelectors';

/** States what a deletion removes. The alternative, if any, ends the prescription today. */
export const buildDeletionDialog = (
  state: RootState,
  prescription: Prescription,
): DialogOptions => {
  const today = selectToday(state);
  const paymentCount = selectPaymentsByPrescriptionId(state).get(prescription.id)?.length ?? 0;
  const appealCount = selectPrescriptionAppeals(state, prescription.id).length;
  const canEnd = isPrescriptionActive(prescription, today) && prescription.startDate <= today;
  const sentences = [
    t('prescriptions.delete.payments', { count: paymentCount }),
    appealCount > 0 && t('prescriptions.delete.appeals', { count: appealCount }),
    canEnd && t('prescriptions.delete.endOffer'),
  ];
  return {
    title: t('prescriptions.delete.title'),
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: t('common.actions.delete'),
    alternativeLabel: canEnd ? t('prescriptions.delete.endInstead') : undefined,
    isDestructive: true,
  };
};
