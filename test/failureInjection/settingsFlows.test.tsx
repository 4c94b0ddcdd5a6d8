import { screen } from '@testing-library/react-native';
import { readDataset } from '../../src/features/database/readDatabase';
import { EMPTY_RECORDS } from '../../src/features/store/recordsReducer';
import { StorageFullError } from '../../src/shared/services/files';
import { buildBackupText } from '../support/backupFiles';
import { buildFullDataset } from '../support/buildFullDataset';
import type { TestServices } from '../support/createTestServices';
import { pressControl, renderApp } from '../support/renderApp';
import { chooseBackupFile, confirmDeleteAll, openBackupScreen } from '../support/settingsFlows';

const dataset = buildFullDataset();

const flows = {
  async saveBackup() {
    await openBackupScreen();
    await pressControl('Save a backup');
  },
  async shareBackup() {
    await openBackupScreen();
    await pressControl('Share a backup');
  },
  async chooseBackup(services: TestServices) {
    await openBackupScreen();
    await chooseBackupFile(services, buildBackupText());
  },
  async restoreBackup(services: TestServices) {
    await flows.chooseBackup(services);
    await pressControl('Replace and restore');
  },
  async deleteAll() {
    await pressControl('Settings');
    await confirmDeleteAll();
  },
  async toggleReminders() {
    await pressControl('Settings');
    await pressControl(/^Reminders/, 'switch');
  },
};

const renderWithFailure = async (
  serviceName: string,
  methodName: string,
  error = new Error('Injected failure'),
) => {
  const services = await renderApp({ dataset, permission: 'granted' });
  jest.spyOn(services[serviceName], methodName).mockRejectedValueOnce(error);
  return services;
};

it.each([
  ['saveBackup', 'database', 'query', /backup could not be made/],
  ['saveBackup', 'fileStorage', 'writeTextToCache', /backup could not be made/],
  ['saveBackup', 'documentPicker', 'saveFile', /backup could not be made/],
  ['saveBackup', 'database', 'executeBatch', /its date could not be saved/],
  ['shareBackup', 'shareSheet', 'shareFile', /backup could not be made/],
  ['chooseBackup', 'documentPicker', 'pickFile', /file could not be opened/],
  ['restoreBackup', 'database', 'executeBatch', /backup could not be restored/],
  ['deleteAll', 'database', 'executeBatch', /data could not be deleted/],
  ['toggleReminders', 'database', 'executeBatch', /could not be saved/],
])(
  '%s changes nothing and shows a message when %s.%s fails',
  async (flowName, serviceName, methodName, message) => {
    const services = await renderWithFailure(serviceName, methodName);
    await flows[flowName](services);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await readDataset(services.database)).toEqual(dataset);
  },
);

it('names the cause when storage is too full for a backup', async () => {
  await renderWithFailure('fileStorage', 'writeTextToCache', new StorageFullError());
  await flows.saveBackup();
  expect(screen.getByText(/out of space/)).toBeOnTheScreen();
});

it.each([
  ['deleteAll', 'database', 'compact'],
  ['deleteAll', 'fileStorage', 'deleteAllDocuments'],
  ['deleteAll', 'fileStorage', 'clearCache'],
  ['deleteAll', 'notifier', 'cancelAll'],
  ['restoreBackup', 'fileStorage', 'deleteAllDocuments'],
  ['restoreBackup', 'notifier', 'cancelAll'],
])(
  '%s replaces the records and shows a warning when %s.%s fails',
  async (flowName, serviceName, methodName) => {
    const services = await renderWithFailure(serviceName, methodName);
    await flows[flowName](services);
    expect(screen.getByText(/files or reminders may remain/)).toBeOnTheScreen();
    expect(await readDataset(services.database)).toEqual({
      ...EMPTY_RECORDS,
      settings: expect.anything(),
    });
  },
);
