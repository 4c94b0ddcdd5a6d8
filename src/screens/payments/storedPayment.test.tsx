import { screen } from '@testing-library/react-native';
import { buildPayment, buildPlan, buildPrescription } from '../../../dev/scenarios/buildRows';
import { fillField, pressControl, renderApp } from '../../../test/support/renderApp';
import { readRecords } from '../../features/database/readDatabase';
import type { Payment } from '../../features/payments/payment';

// The prescription's strength and plan differ from the payment's, and must not replace them.
const plan = buildPlan();
const prescription = buildPrescription({ strength: '7.5 mg', planId: plan.id });
const storedPayment = buildPayment({
  prescriptionId: prescription.id,
  fillDate: '2027-01-02',
  amountCents: 49_900,
  pharmacy: 'Corner Drug',
});

const openStoredPayment = async (payment: Payment, locale?: string) => {
  const services = await renderApp({
    locale,
    dataset: { plans: [plan], prescriptions: [prescription], payments: [payment] },
  });
  await pressControl('Costs', 'tab');
  await pressControl('January');
  await pressControl(/28 days/);
  return services;
};

describe('a stored payment', () => {
  it.each([
    [5, 'en-US', '0.05'],
    [2505, 'en-US', '25.05'],
    [470, 'de-DE', '4,70'],
  ])('of %i cents in %s shows %s and saves unchanged', async (amountCents, locale, text) => {
    const payment = { ...storedPayment, amountCents };
    const services = await openStoredPayment(payment, locale);
    expect(screen.getByLabelText('Amount paid')).toHaveDisplayValue(text);

    await pressControl('Save');

    expect((await readRecords(services.database)).payments).toEqual([payment]);
  });

  it('shows an edited amount in the month’s list', async () => {
    await openStoredPayment(storedPayment);
    await fillField('Amount paid', '$1,349.02');

    await pressControl('Save');

    expect(screen.getByRole('button', { name: /28 days/ })).toHaveTextContent(/\$1,349\.02/);
  });

  it('is deleted without a confirmation dialog', async () => {
    const services = await openStoredPayment(storedPayment);

    await pressControl('Delete payment');

    expect((await readRecords(services.database)).payments).toEqual([]);
  });

  it('is restored by Undo', async () => {
    const services = await openStoredPayment(storedPayment);
    await pressControl('Delete payment');

    await pressControl('Undo');

    expect((await readRecords(services.database)).payments).toEqual([storedPayment]);
  });
});
