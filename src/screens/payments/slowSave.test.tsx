import { screen } from '@testing-library/react-native';
import { buildPayment, buildPrescription } from '../../../dev/scenarios/buildRows';
import { advanceTime, pressControl, renderApp } from '../../../test/support/renderApp';
import { PROGRESS_DELAY_MS } from '../../shared/theme/metrics';

const prescription = buildPrescription();

/** Opens a form that repeats a fill of `fillDate`, with writes that take `writeDurationMs`. */
const openPaymentForm = async (fillDate: string, writeDurationMs: number) => {
  const payments = [buildPayment({ prescriptionId: prescription.id, fillDate })];
  const { database } = await renderApp({ dataset: { prescriptions: [prescription], payments } });
  const { executeBatch } = database;
  database.executeBatch = async statements => {
    await new Promise(resolve => setTimeout(resolve, writeDurationMs));
    return executeBatch(statements);
  };
  await pressControl('Log payment');
};

it('marks Save as busy during a slow write', async () => {
  await openPaymentForm('2027-01-02', 5000);

  await pressControl('Save');
  await advanceTime(PROGRESS_DELAY_MS);
  await advanceTime(PROGRESS_DELAY_MS);

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});

it('does not count the time in the duplicate dialog towards a slow write', async () => {
  await openPaymentForm('2027-01-10', 200);
  await pressControl('Save');
  await advanceTime(5000);

  await pressControl('Save anyway');

  expect(screen.getByRole('button', { name: 'Save' })).not.toBeBusy();
});

it('stays open when Save is pressed during the write of Save and add another', async () => {
  await openPaymentForm('2027-01-02', 200);
  await pressControl('Save and add another');

  await pressControl('Save');
  await advanceTime(1000);

  expect(screen.getByLabelText('Amount paid')).toBeOnTheScreen();
});
