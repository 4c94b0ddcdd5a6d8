import { fireEvent, screen } from '@testing-library/react-native';
import { buildPayment, buildPlan, buildPrescription } from '../../../dev/scenarios/buildRows';
import type { TestServices } from '../../../test/support/createTestServices';
import { advanceTime, fillField, pressControl, renderApp } from '../../../test/support/renderApp';
import { readRecords } from '../../features/database/readDatabase';
import type { Payment } from '../../features/payments/payment';

const plan = buildPlan();
const zepbound = buildPrescription({ strength: '7.5 mg', planId: plan.id });
const saxenda = buildPrescription({ drugName: 'Saxenda', strength: '3 mg', frequency: 'daily' });
const latestFill = buildPayment({
  prescriptionId: zepbound.id,
  fillDate: '2027-01-02',
  amountCents: 49_900,
  pharmacy: 'Corner Drug',
});
const saxendaFill = buildPayment({
  prescriptionId: saxenda.id,
  fillDate: '2026-06-01',
  amountCents: 18_500,
  daysSupply: 30,
  pharmacy: 'Alder Street',
});

const openNewPayment = async (payments: Payment[] = []) => {
  const services = await renderApp({
    dataset: { plans: [plan], prescriptions: [saxenda, zepbound], payments },
  });
  await pressControl('Log payment');
  return services;
};

const chooseSaxenda = async () => {
  await pressControl(/^Prescription,/);
  await pressControl('Saxenda 3 mg', 'radio');
};

const readPayments = async ({ database }: TestServices) => (await readRecords(database)).payments;

describe('a new payment', () => {
  it('repeats the latest fill in two taps from Home', async () => {
    const services = await openNewPayment([latestFill]);

    await pressControl('Save');

    expect((await readPayments(services))[1]).toMatchObject({
      prescriptionId: zepbound.id,
      planId: plan.id,
      strength: '7.5 mg',
      fillDate: '2027-01-10',
      amountCents: 49_900,
      pharmacy: 'Corner Drug',
    });
  });

  it('confirms the save with a toast', async () => {
    await openNewPayment([latestFill]);

    await pressControl('Save');

    expect(screen.getByText('Payment saved')).toBeOnTheScreen();
  });

  it('saves once for a double tap', async () => {
    const services = await openNewPayment([latestFill]);
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(await readPayments(services)).toHaveLength(2);
  });

  it('saves the typed amount while its field still has focus', async () => {
    const services = await openNewPayment();
    fireEvent(screen.getByLabelText('Amount paid'), 'focus');
    await fillField('Amount paid', '550');

    await pressControl('Save');

    expect(await readPayments(services)).toMatchObject([{ amountCents: 55_000 }]);
  });

  it.each([
    ['0026-03-05', /not on the calendar/],
    ['1026-03-05', /on or after Jan 1, 2000/],
    ['01/11/2027', /cannot be in the future/],
  ])('rejects the fill date %s inline', async (text, expectedMessage) => {
    const services = await openNewPayment([latestFill]);
    await fillField('Fill date', text);

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(await readPayments(services)).toHaveLength(1);
  });

  it('keeps the form when the write fails', async () => {
    const { database } = await openNewPayment();
    jest.spyOn(database, 'executeBatch').mockRejectedValue(new Error('SQLITE_IOERR'));
    await fillField('Amount paid', '25');

    await pressControl('Save');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount paid')).toHaveDisplayValue('25');
  });

  it('fills the pharmacy from an earlier one', async () => {
    await openNewPayment([latestFill, saxendaFill]);

    await pressControl('Alder Street', 'radio');

    expect(screen.getByLabelText('Pharmacy')).toHaveDisplayValue('Alder Street');
  });

  it('repeats the latest fill of a newly chosen prescription', async () => {
    const services = await openNewPayment([latestFill, saxendaFill]);

    await chooseSaxenda();
    await pressControl('Save');

    expect((await readPayments(services))[2]).toMatchObject({
      amountCents: 18_500,
      daysSupply: 30,
      strength: '3 mg',
      planId: null,
    });
  });

  it('keeps a typed amount when the prescription changes', async () => {
    await openNewPayment([latestFill, saxendaFill]);
    await fillField('Amount paid', '12');

    await chooseSaxenda();

    expect(screen.getByLabelText('Amount paid')).toHaveDisplayValue('12');
  });

  it('is saved under a prescription that was added from the form', async () => {
    const services = await openNewPayment([latestFill]);
    await fillField('Amount paid', '12');

    await pressControl(/^Prescription,/);
    await pressControl(/^Another drug/, 'radio');
    await fillField('Drug name', 'Test drug');
    await pressControl('Save');
    await pressControl('Save');

    const { prescriptions, payments } = await readRecords(services.database);
    const addedPrescription = prescriptions.find(({ drugName }) => drugName === 'Test drug');
    expect(payments[1]).toMatchObject({ prescriptionId: addedPrescription?.id, amountCents: 1200 });
  });

  it('returns to the form after the first prescription is added', async () => {
    await renderApp({ dataset: {} });
    await pressControl('Costs', 'tab');
    await pressControl('Log payment');

    await pressControl('Add a prescription');
    await fillField('Drug name', 'Test drug');
    await pressControl('Save');

    expect(screen.getByRole('button', { name: 'Prescription, Test drug' })).toBeOnTheScreen();
  });
});

describe('Save and add another', () => {
  it('stores each receipt from one form', async () => {
    const services = await openNewPayment();

    await fillField('Amount paid', '80.60');
    await fillField('Fill date', '3/1/26');
    await fillField('Note', 'First receipt');
    await pressControl('Save and add another');
    await fillField('Amount paid', '19.99');
    await fillField('Fill date', '3/29/26');
    await pressControl('Save');

    expect(await readPayments(services)).toMatchObject([
      { fillDate: '2026-03-01', amountCents: 8060, note: 'First receipt' },
      { fillDate: '2026-03-29', amountCents: 1999, note: null },
    ]);
  });

  it('keeps an earlier strength after a switch to another prescription and back', async () => {
    await openNewPayment([latestFill]);
    await fillField('Fill date', '3/1/26');
    await fillField('Strength of this fill', '2.5 mg');
    await pressControl('Save and add another');

    await chooseSaxenda();
    await pressControl(/^Prescription,/);
    await pressControl('Zepbound 7.5 mg', 'radio');

    expect(screen.getByLabelText('Strength of this fill')).toHaveDisplayValue('2.5 mg');
  });

  it('leaves without the discard dialog after the last receipt', async () => {
    await openNewPayment();
    await fillField('Amount paid', '25');
    await pressControl('Save and add another');

    await pressControl('Back');

    expect(screen.queryByLabelText('Amount paid', { includeHiddenElements: true })).toBeNull();
  });
});

it.each([
  ['Cancel', 1],
  ['Save anyway', 2],
])('after %s in the duplicate dialog, stores %i payments', async (answer, expectedCount) => {
  const services = await openNewPayment([{ ...latestFill, fillDate: '2027-01-10' }]);
  await pressControl('Save');

  await pressControl(answer);

  expect(await readPayments(services)).toHaveLength(expectedCount);
});
