import { buildPayment, buildPrescription } from '../../../dev/scenarios/buildRows';
import { createTestStore } from '../../../test/support/createTestStore';
import { selectPayments } from '../store/selectors';
import { restorePayment } from './paymentThunks';

const dataset = { prescriptions: [buildPrescription({ id: 'a' })] };

it('restores a payment without its plan when the plan was deleted', async () => {
  const { store } = await createTestStore({ dataset });
  const payment = buildPayment({ prescriptionId: 'a', planId: 'deleted' });

  await store.dispatch(restorePayment(payment));

  expect(selectPayments(store.getState())).toEqual([{ ...payment, planId: null }]);
});

it('rejects restoring a payment whose prescription was deleted', async () => {
  const { store } = await createTestStore({ dataset });
  const payment = buildPayment({ prescriptionId: 'deleted' });

  await expect(store.dispatch(restorePayment(payment))).rejects.toThrow('prescriptionId deleted');
});
