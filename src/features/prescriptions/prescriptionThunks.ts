import { isAppealUnsent } from '../appeals/appeal';
import type { Change } from '../database/change';
import { commitChanges } from '../store/commitChanges';
import { selectPayments, selectPrescriptionsById } from '../store/selectors';
import type { AppThunk } from '../store/store';
import { createPrescription } from './createPrescription';
import type { Prescription } from './prescription';
import type { PrescriptionFields } from './prescriptionForm';
import { selectLinkablePayments, selectPrescriptionAppeals } from './prescriptionSelectors';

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
    const unsentAppeals = selectPrescriptionAppeals(state, id).filter(isAppealUnsent);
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

export const addPrescription =
  (fields: PrescriptionFields): AppThunk =>
  (dispatch, _getState, { clock }) =>
    dispatch(savePrescription(createPrescription(fields, clock.now())));

/** Deletes the prescription and its payments. Its appeals are unlinked and keep their snapshot. */
export const deletePrescription = (prescriptionId: string): AppThunk =>
  commitChanges(state => [
    {
      type: 'delete',
      table: 'payments',
      ids: selectPayments(state)
        .filter(payment => payment.prescriptionId === prescriptionId)
        .map(payment => payment.id),
    },
    {
      type: 'update',
      table: 'appeals',
      ids: selectPrescriptionAppeals(state, prescriptionId).map(appeal => appeal.id),
      fields: { prescriptionId: null },
    },
    { type: 'delete', table: 'prescriptions', ids: [prescriptionId] },
  ]);
