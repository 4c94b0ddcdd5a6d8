import { screen } from '@testing-library/react-native';
import { buildPayment, buildPrescription } from '../../dev/scenarios/buildRows';
import { buildBackupText } from '../../test/support/backupFiles';
import { createTestServices } from '../../test/support/createTestServices';
import { launchApp, pressControl, resumeApp } from '../../test/support/renderApp';
import { chooseBackupFile, confirmDeleteAll } from '../../test/support/settingsFlows';

const prescription = buildPrescription();
const payments = Array.from({ length: 12 }, () =>
  buildPayment({ prescriptionId: prescription.id, fillDate: '2027-01-05', amountCents: 2500 }),
);
const dataset = { prescriptions: [prescription], payments };

const expectHomeWithPayments = () => expect(screen.getAllByText('$300.00')).not.toHaveLength(0);

it('shows a skeleton while the first query is pending', async () => {
  const services = await createTestServices();
  services.database.query = () => new Promise(() => undefined);
  await launchApp(services);
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('clears cached exports at launch', async () => {
  const services = await createTestServices();
  await services.fileStorage.writeTextToCache('{}', 'backup.json');
  await launchApp(services);
  expect(services.fileStorage.files.size).toBe(0);
});

it('loads all 12 payments on retry after one failed open', async () => {
  const services = await createTestServices({ dataset });
  jest.spyOn(services.database, 'query').mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  await launchApp(services);
  await pressControl('Try again');
  expectHomeWithPayments();
});

describe('with a database that never loads', () => {
  const launchWithUnusableDatabase = async () => {
    const services = await createTestServices({ dataset: {} });
    await services.database.executeBatch([{ sql: 'PRAGMA user_version = 99' }]);
    const deleteFile = jest.spyOn(services.database, 'deleteFile');
    await launchApp(services);
    return { services, deleteFile };
  };

  it('keeps the file when the chosen backup is invalid', async () => {
    const { services, deleteFile } = await launchWithUnusableDatabase();
    await chooseBackupFile(services, 'not a backup');
    expect(screen.getByText(/not a CoverTrail backup/)).toBeOnTheScreen();
    expect(deleteFile).not.toHaveBeenCalled();
  });

  it('keeps the file when the restore is not confirmed', async () => {
    const { services, deleteFile } = await launchWithUnusableDatabase();
    await chooseBackupFile(services, buildBackupText(dataset));
    await pressControl('Close');
    expect(deleteFile).not.toHaveBeenCalled();
  });

  it('replaces the file and opens Home after a confirmed restore', async () => {
    const { services, deleteFile } = await launchWithUnusableDatabase();
    await chooseBackupFile(services, buildBackupText(dataset));
    await pressControl('Replace and restore');
    expect(deleteFile).toHaveBeenCalledTimes(1);
    expectHomeWithPayments();
  });

  it('opens the disclaimer after Delete all', async () => {
    await launchWithUnusableDatabase();
    await confirmDeleteAll();
    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });
});

describe('after a render error', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
  });
  afterEach(() => jest.mocked(console.error).mockRestore());

  // Intl.NumberFormat throws on this locale while Home formats its totals.
  const launchWithRenderError = async () => {
    const services = await createTestServices({ dataset, locale: 'not a locale' });
    await launchApp(services);
    return services;
  };

  it('still exports a backup', async () => {
    const { documentPicker } = await launchWithRenderError();
    await pressControl('Save a backup');
    expect(JSON.parse(documentPicker.savedFiles[0]!.content).data.payments).toEqual(payments);
  });

  it('returns to Home on retry once the locale is valid', async () => {
    const services = await launchWithRenderError();
    services.locale.getLanguageTag = () => 'en-US';
    await resumeApp();
    await pressControl('Try again');
    expectHomeWithPayments();
  });
});
