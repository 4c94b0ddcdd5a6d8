import type { Change } from '../database/change';
import { commitChanges } from '../store/commitChanges';
import { selectPayments, selectPrescriptionsById } from '../store/selectors';
import type { AppThunk, RootState } from '../store/store';
import { createPrescription } from './createPrescription';
import { selectAppealsToRefresh } from './linkedAppeals';
import type { Prescription } from './prescription';
import type { PrescriptionFields } from './prescriptionForm';
import { selectLinkablePayments, selectPrescriptionAppeals } from './prescriptionSelectors';

type SavePrescriptionOptions = {
  /** Applies the prescription's first plan to the payments of `selectLinkablePayments`. */
  shouldLinkPayments?: boolean;
  /** Also copies a changed drugName or strength to the prescription's unsent appeals. */
  shouldUpdateAppeals?: boolean;
};

/** Inserts or updates `prescription`, and refreshes the snapshot of the unsent appeals that match it. */
export const buildPrescriptionSave = (
  state: RootState,
  prescription: Prescription,
  { shouldLinkPayments = true, shouldUpdateAppeals = false }: SavePrescriptionOptions = {},
): Change[] => {
  const { id, ...fields } = prescription;
  if (!selectPrescriptionsById(state).has(id)) {
    return [{ type: 'insert', table: 'prescriptions', row: prescription }];
  }
  const { drugName, strength, planId } = fields;
  const appeals = selectAppealsToRefresh(state, prescription, shouldUpdateAppeals);
  const linkedPayments = shouldLinkPayments ? selectLinkablePayments(state, id, planId) : [];
  return [
    { type: 'update', table: 'prescriptions', ids: [id], fields },
    {
      type: 'update',
      table: 'appeals',
      ids: appeals.map(appeal => appeal.id),
      fields: { drugNameSnapshot: drugName, strengthSnapshot: strength },
    },
    {
      type: 'update',
      table: 'payments',
      ids: linkedPayments.map(payment => payment.id),
      fields: { planId },
    },
  ];
};

export const savePrescription = (
  prescription: Prescription,
  options?: SavePrescriptionOptions,
): AppThunk => commitChanges(state => buildPrescriptionSave(state, prescription, options));

/** Resolves to the id of the new prescription. */
export const addPrescription =
  (fields: PrescriptionFields): AppThunk<Promise<string>> =>
  async (dispatch, _getState, { clock }) => {
    const prescription = createPrescription(fields, clock.now());
    await dispatch(savePrescription(prescription));
    return prescription.id;
  };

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
