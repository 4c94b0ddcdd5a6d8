import { createId } from '../../shared/createId';
import { commitChanges } from '../store/commitChanges';
import { selectPlansById, selectPrescriptionsById } from '../store/selectors';
import type { AppThunk } from '../store/store';
import type { Payment } from './payment';
import type { PaymentFields } from './paymentForm';

export const addPayment = (fields: PaymentFields): AppThunk =>
  commitChanges((_state, now) => [
    {
      type: 'insert',
      table: 'payments',
      row: { ...fields, id: createId(), createdAt: now.toISOString() },
    },
  ]);

export const updatePayment = (paymentId: string, fields: PaymentFields): AppThunk =>
  commitChanges(() => [{ type: 'update', table: 'payments', ids: [paymentId], fields }]);

export const deletePayment = (paymentId: string): AppThunk =>
  commitChanges(() => [{ type: 'delete', table: 'payments', ids: [paymentId] }]);

/** Undoes `deletePayment`. The plan or the prescription may have been deleted in between. */
export const restorePayment = (payment: Payment): AppThunk =>
  commitChanges(state => {
    if (!selectPrescriptionsById(state).has(payment.prescriptionId)) {
      throw new Error(`No prescription has prescriptionId ${payment.prescriptionId}`);
    }
    const hasPlan = payment.planId !== null && selectPlansById(state).has(payment.planId);
    const row = { ...payment, planId: hasPlan ? payment.planId : null };
    return [{ type: 'insert', table: 'payments', row }];
  });
