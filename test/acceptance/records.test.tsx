import { screen } from '@testing-library/react-native';
import {
  buildAppeal,
  buildFollowUp,
  buildPayment,
  buildPlan,
  buildPrescription,
} from '../../dev/scenarios/buildRows';
import { readRecords } from '../../src/features/database/readDatabase';
import { createFakeDrugSearch } from '../support/createFakeDrugSearch';
import { fillField, pressControl, renderApp } from '../support/renderApp';
import { confirmDeleteAll } from '../support/settingsFlows';
import { typeDrugName } from '../support/typeDrugName';

const logPayment = async (amount, fillDate) => {
  await pressControl('Log payment');
  await fillField('Amount paid', amount);
  await fillField('Fill date', fillDate);
  await pressControl('Save');
};

it('1. First run: shows the disclaimer, then the empty Home with zero totals', async () => {
  await renderApp();
  expect(screen.getByText('Not medical or legal advice')).toBeOnTheScreen();

  await pressControl('I understand');

  expect(screen.getByRole('button', { name: 'Add your first prescription' })).toBeOnTheScreen();
  expect(screen.getAllByText('$0.00')).toHaveLength(2);
});

it('2. Drug search: saves the rxcui of the suggestion picked for "sema"', async () => {
  const { database } = await renderApp({ dataset: {} });
  await pressControl('Add your first prescription');
  await typeDrugName('sema');

  await pressControl('Generic name');
  await pressControl('Save');

  expect((await readRecords(database)).prescriptions).toMatchObject([{ rxcui: '1991302' }]);
});

it('3. Offline drug entry: saves "Test drug" with a null rxcui and no error', async () => {
  const { database, drugSearch } = await renderApp({ dataset: {} });
  drugSearch.search = createFakeDrugSearch({ error: new Error('Network request failed') }).search;
  await pressControl('Add your first prescription');
  await typeDrugName('Test drug');
  expect(screen.queryByRole('alert')).toBeNull();

  await pressControl('Save');

  expect((await readRecords(database)).prescriptions).toMatchObject([
    { drugName: 'Test drug', rxcui: null },
  ]);
});

it('4. Monthly total: shows 524.99 for March after payments of 25.00 and 499.99', async () => {
  await renderApp({ now: '2027-04-15T12:00', dataset: { prescriptions: [buildPrescription()] } });
  await logPayment('25.00', '03/02/2027');
  await logPayment('499.99', '03/30/2027');

  await pressControl('Costs', 'tab');

  expect(screen.getByRole('button', { name: 'March' })).toHaveTextContent(/\$524\.99/);
});

it('5. Invalid amount: shows an inline error for -5 and saves nothing', async () => {
  const { database } = await renderApp({ dataset: { prescriptions: [buildPrescription()] } });

  await logPayment('-5', '01/10/2027');

  expect(screen.getByRole('alert')).toHaveTextContent(/amount of 0 or more/);
  expect((await readRecords(database)).payments).toEqual([]);
});

it('12. Delete all: empties every list and leaves no scheduled notification', async () => {
  const prescription = buildPrescription();
  const { notifier } = await renderApp({
    dataset: {
      plans: [buildPlan()],
      prescriptions: [prescription],
      payments: [buildPayment({ prescriptionId: prescription.id })],
      appeals: [buildAppeal()],
      followUps: [buildFollowUp({ dueDate: '2027-02-01' })],
    },
  });
  expect(notifier.getScheduled()).toHaveLength(3);

  await pressControl('Settings');
  await confirmDeleteAll();
  await pressControl('I understand');

  expect(notifier.getScheduled()).toEqual([]);
  expect(screen.getByText('Add your first prescription')).toBeOnTheScreen();
  await pressControl('Prescriptions', 'tab');
  expect(screen.getByText('No prescriptions yet')).toBeOnTheScreen();
  await pressControl('Costs', 'tab');
  expect(screen.getByText('No payments yet')).toBeOnTheScreen();
  await pressControl('Appeals', 'tab');
  expect(screen.getByText('No appeals yet')).toBeOnTheScreen();
  await pressControl('Settings');
  await pressControl(/plans/i);
  expect(screen.getByText('No plans yet')).toBeOnTheScreen();
});
