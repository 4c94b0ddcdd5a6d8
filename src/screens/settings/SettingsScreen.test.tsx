import { screen } from '@testing-library/react-native';
import { buildPayment, buildPrescription } from '../../../dev/scenarios/buildRows';
import { buildFullDataset } from '../../../test/support/buildFullDataset';
import type { TestOptions } from '../../../test/support/createTestServices';
import { fillField, pressControl, renderApp } from '../../../test/support/renderApp';
import { confirmDeleteAll } from '../../../test/support/settingsFlows';
import { readRecords } from '../../features/database/readDatabase';

const openSettings = async (options: TestOptions = { dataset: {} }) => {
  const services = await renderApp(options);
  await pressControl('Settings');
  return services;
};

it('relabels amounts without converting them when the currency changes', async () => {
  const prescription = buildPrescription();
  const payment = buildPayment({
    prescriptionId: prescription.id,
    fillDate: '2027-01-05',
    amountCents: 52_499,
  });
  await openSettings({ dataset: { prescriptions: [prescription], payments: [payment] } });

  await pressControl(/^Currency/);
  await pressControl(/^Euro/, 'radio');
  await pressControl('Back');

  expect(screen.getAllByText('€524.99')).not.toHaveLength(0);
});

it('cancels the reminders when they are switched off', async () => {
  const { notifier } = await openSettings({ dataset: buildFullDataset(), permission: 'granted' });
  expect(notifier.getScheduled()).not.toEqual([]);
  await pressControl(/^Reminders/, 'switch');
  expect(notifier.getScheduled()).toEqual([]);
});

it('stores the refill switch', async () => {
  const { database } = await openSettings();
  await pressControl(/^Refill reminders/, 'switch');
  expect((await readRecords(database)).settings.refillRemindersOn).toBe(true);
});

it('shows the saved lead days', async () => {
  await openSettings();
  await pressControl(/^Deadline reminders/);
  await pressControl('1 day before', 'checkbox');
  await pressControl('14 days before', 'checkbox');
  await fillField('Other days before', '45');
  await pressControl('Save');
  expect(screen.getByText('45 days, 14 days and 7 days before')).toBeOnTheScreen();
});

it.each([
  ['61', /from 0 to 60/],
  ['', /at least one day/],
])('shows an inline error for custom lead days "%s" with no preset', async (text, message) => {
  await openSettings({ dataset: { settings: { reminderLeadDays: [10] } } });
  await pressControl(/^Deadline reminders/);
  await fillField('Other days before', text);
  await pressControl('Save');
  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('reopens the disclaimer', async () => {
  await openSettings();
  await pressControl(/^Disclaimer/);
  expect(screen.getByText('Not medical or legal advice')).toBeOnTheScreen();
});

it('deletes nothing without the confirmation word', async () => {
  const { database } = await openSettings({ dataset: buildFullDataset() });
  await pressControl('Delete all data');
  await fillField('Type DELETE to confirm', 'yes');
  await pressControl('Delete everything');
  expect(screen.getByText(/Nothing has been deleted/)).toBeOnTheScreen();
  expect((await readRecords(database)).payments).toHaveLength(1);
});

it('returns to the disclaimer after Delete all', async () => {
  await openSettings({ dataset: buildFullDataset() });
  await confirmDeleteAll();
  expect(screen.getByRole('heading', { name: 'Before you start' })).toBeOnTheScreen();
});
