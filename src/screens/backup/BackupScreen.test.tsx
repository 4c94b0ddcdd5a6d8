import { screen } from '@testing-library/react-native';
import { buildAppeal, buildPayment, buildPrescription } from '../../../dev/scenarios/buildRows';
import { buildBackupText } from '../../../test/support/backupFiles';
import type { TestServices } from '../../../test/support/createTestServices';
import { listScheduledTimes, toReminderTimes } from '../../../test/support/reminderTimes';
import { advanceTime, pressControl, renderApp } from '../../../test/support/renderApp';
import {
  chooseBackupFile,
  confirmDeleteAll,
  openBackupScreen,
} from '../../../test/support/settingsFlows';
import { readDataset } from '../../features/database/readDatabase';

const prescription = buildPrescription();
const payments = [2500, 49_999].map(amountCents =>
  buildPayment({ prescriptionId: prescription.id, fillDate: '2027-01-05', amountCents }),
);
const dataset = { prescriptions: [prescription], payments };

const exportDeleteAndRestore = async (services: TestServices) => {
  await openBackupScreen();
  await pressControl('Save a backup');
  await pressControl('Back');
  await confirmDeleteAll();
  await pressControl('I understand');
  await openBackupScreen();
  await chooseBackupFile(services, services.documentPicker.savedFiles[0]!.content);
  await pressControl('Restore');
  await advanceTime();
};

it('shows the date of a shared backup in Settings', async () => {
  const { shareSheet } = await renderApp({ dataset });
  await openBackupScreen();
  await pressControl('Share a backup');
  await pressControl('Back');
  expect(shareSheet.sharedFiles).toMatchObject([{ mimeType: 'application/json' }]);
  expect(screen.getByText('Last backup Jan 10, 2027')).toBeOnTheScreen();
});

it('offers no export when there are no records', async () => {
  await renderApp({ dataset: {} });
  await openBackupScreen();
  expect(screen.queryByRole('button', { name: 'Save a backup' })).toBeNull();
});

it('shows progress while the backup is written', async () => {
  const { fileStorage } = await renderApp({ dataset });
  fileStorage.writeTextToCache = () => new Promise(() => undefined);
  await openBackupScreen();
  await pressControl('Save a backup');
  expect(screen.getByText('Making your backup')).toBeOnTheScreen();
});

it('shows the date and counts before it replaces anything', async () => {
  const services = await renderApp({ dataset });
  await openBackupScreen();
  await chooseBackupFile(services, buildBackupText({ prescriptions: [prescription] }));
  expect(screen.getByText('Made on January 4, 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('Payments: 0 in the backup, 2 on this phone')).toBeOnTheScreen();
  expect((await readDataset(services.database)).payments).toEqual(payments);
});

it('imports none of 13 prescriptions when the last payment has no prescription', async () => {
  const services = await renderApp({ dataset });
  const prescriptions = Array.from({ length: 13 }, () => buildPrescription());
  const prescriptionIds = [...prescriptions.map(({ id }) => id), 'missing'];
  const filePayments = prescriptionIds.map(prescriptionId => buildPayment({ prescriptionId }));
  await openBackupScreen();

  await chooseBackupFile(services, buildBackupText({ prescriptions, payments: filePayments }));

  expect(
    screen.getByText(/payment 14 belongs to something that is not in the file/),
  ).toBeOnTheScreen();
  expect(await readDataset(services.database)).toMatchObject(dataset);
});

it('shows the restored totals on Home after Delete all, without a restart', async () => {
  await exportDeleteAndRestore(await renderApp({ dataset }));
  expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  expect(screen.getAllByText('$524.99')).not.toHaveLength(0);
});

it('schedules reminders at the restored lead days 14 and 3', async () => {
  const appeal = buildAppeal({ denialDate: '2027-01-10', appealWindowDays: 30 });
  const services = await renderApp({
    dataset: { appeals: [appeal], settings: { reminderLeadDays: [14, 3] } },
  });

  await exportDeleteAndRestore(services);

  expect(listScheduledTimes(services.notifier)).toEqual(
    toReminderTimes('2027-01-26', '2027-02-06'),
  );
});
