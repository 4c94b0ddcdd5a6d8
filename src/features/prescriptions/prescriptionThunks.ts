import { isAppealUnsent } from '../appeals/appeal';
import type { Change } from '../database/change';
import { commitChanges } from '../store/commitChanges';
import { selectAppeals, selectPrescriptionsById } from '../store/selectors';
import type { AppThunk } from '../store/store';
import type { Prescription } from './prescription';
import { selectLinkablePayments } from './prescriptionSelectors';

/**
 * Inserts or updates `prescription`, and refreshes the drug snapshot of its unsent appeals.
 * `shouldLinkPayments` applies its first plan to the payments of `selectLinkablePayments`.
 */
export const savePrescription = (
  prescription: Prescription,
  { shouldLinkPayments = true } = {},
): AppThunk =>
  commitChanges((state): Change[] => {
    const { id, ...fields } = prescription;
    if (!selectPrescriptionsById(state).has(id)) {
      return [{ type: 'insert', table: 'prescriptions', row: prescription }];
    }
    const { drugName, strength, planId } = fields;
    const unsentAppeals = selectAppeals(state).filter(
      appeal => appeal.prescriptionId === id && isAppealUnsent(appeal),
    );
    const linkedPayments = shouldLinkPayments ? selectLinkablePayments(state, id, planId) : [];
    return [
      { type: 'update', table: 'prescriptions', ids: [id], fields },
      {
        type: 'update',
        table: 'appeals',
        ids: unsentAppeals.map(appeal => appeal.id),
        fields: { drugNameSnapshot: drugName, strengthSnapshot: strength },
      },
      {
        type: 'update',
        table: 'payments',
        ids: linkedPayments.map(payment => payment.id),
        fields: { planId },
      },
    ];
  });
