import {
  buildAppeal,
  buildDataset,
  buildLetterVersion,
  buildPayment,
  buildPrescription,
} from '../../dev/scenarios/buildRows';
import { buildScenario } from '../../dev/scenarios/buildScenario';
import { seedDatabase } from '../../dev/scenarios/seedDatabase';
import {
  exportBackupFile,
  pickBackupFile,
  restoreBackup,
  writeBackupFile,
} from '../../src/features/backup/backupThunks';
import { readBackupFile } from '../../src/features/backup/parseBackup';
import { readDataset } from '../../src/features/database/readDatabase';
import type { Dataset } from '../../src/features/database/tables';
import { bundledDrugSearch } from '../../src/features/drugSearch/bundledDrugSearch';
import { shareLetterVersion } from '../../src/features/letters/shareThunks';
import { deletePrescription } from '../../src/features/prescriptions/prescriptionThunks';
import { deleteAllData } from '../../src/features/settings/deleteAllData';
import { commitChanges } from '../../src/features/store/commitChanges';
import { loadRecords } from '../../src/features/store/sessionThunks';
import { launchStore } from '../support/createTestStore';
import {
  createFakeDevice,
  type FakeDevice,
  loadNativeServices,
} from './fakeDevice/createFakeDevice';

const prescription = buildPrescription();
const payments = [1, 2, 3].map(() => buildPayment({ prescriptionId: prescription.id }));
const appeal = buildAppeal({ prescriptionId: prescription.id });
const letterVersion = buildLetterVersion({ appealId: appeal.id });
const dataset = buildDataset({
  prescriptions: [prescription],
  payments,
  appeals: [appeal],
  letterVersions: [letterVersion],
});

const launchOnDevice = async (device: FakeDevice) => {
  const services = { ...loadNativeServices(device), drugSearch: bundledDrugSearch };
  return { store: await launchStore(services), database: services.database };
};

const createSeededDevice = async (storedDataset: Dataset = dataset, containerPath?: string) => {
  const device = await createFakeDevice(containerPath);
  await seedDatabase(loadNativeServices(device).database, storedDataset);
  return device;
};

describe('database', () => {
  it('migrates a fresh install and reads a commit back after a relaunch', async () => {
    const device = await createFakeDevice();
    const { store } = await launchOnDevice(device);
    await store.dispatch(
      commitChanges(() => [{ type: 'insert', table: 'prescriptions', row: prescription }]),
    );
    const relaunched = await launchOnDevice(device);
    expect(relaunched.store.getState().records.prescriptions).toEqual([prescription]);
  });

  it.each(['sample', 'extreme', 'large'])('reads back every column of scenario %s', async name => {
    const scenario = buildScenario(name, '2027-01-10') as Dataset;
    const { database } = await launchOnDevice(await createSeededDevice(scenario));
    expect(await readDataset(database)).toEqual(scenario);
  });

  it("deletes a prescription's payments without relying on foreign keys", async () => {
    const { store, database } = await launchOnDevice(await createSeededDevice());
    await database.query('PRAGMA foreign_keys = OFF');
    await store.dispatch(deletePrescription(prescription.id));
    expect(await readDataset(database)).toMatchObject({
      payments: [],
      appeals: [{ prescriptionId: null, drugNameSnapshot: appeal.drugNameSnapshot }],
    });
  });

  it('loads every payment on a retry after a failed open', async () => {
    const device = await createSeededDevice();
    device.sqlite.fault = 'corruptFile';
    const { store } = await launchOnDevice(device);
    expect(store.getState().session.loadStatus).toBe('failed');
    device.sqlite.fault = 'none';
    await store.dispatch(loadRecords());
    expect(store.getState().records.payments).toEqual(payments);
  });
});

describe('Delete all', () => {
  it('leaves no deleted text in the database file', async () => {
    const device = await createSeededDevice();
    const { store } = await launchOnDevice(device);
    await store.dispatch(deleteAllData());
    expect(Buffer.from(device.sqlite.exportFile()).includes('Zepbound')).toBe(false);
  });

  it('leaves no PDF', async () => {
    const device = await createSeededDevice();
    const { store } = await launchOnDevice(device);
    await store.dispatch(shareLetterVersion(letterVersion.id));
    await store.dispatch(deleteAllData());
    expect(device.fileSystem.listFiles().filter(path => path.endsWith('.pdf'))).toEqual([]);
  });

  it('recovers from a corrupt file', async () => {
    const device = await createSeededDevice();
    device.sqlite.fault = 'corruptFile';
    const { store } = await launchOnDevice(device);
    await store.dispatch(deleteAllData());
    const relaunched = await launchOnDevice(device);
    expect(relaunched.store.getState().session.loadStatus).toBe('ready');
  });
});

describe('letter export', () => {
  it('shares the PDF from the cache directory', async () => {
    const device = await createSeededDevice();
    const { store } = await launchOnDevice(device);
    await store.dispatch(shareLetterVersion(letterVersion.id));
    expect(device.share.sharedFiles).toMatchObject([
      { path: expect.stringContaining(device.fileSystem.directories.cache) },
    ]);
  });

  it('resolves when the share sheet reports a cancellation', async () => {
    const device = await createSeededDevice();
    device.share.isCancelled = true;
    const { store } = await launchOnDevice(device);
    await expect(store.dispatch(shareLetterVersion(letterVersion.id))).resolves.toBeUndefined();
  });

  it('shares a stored version after the container path changes', async () => {
    const original = await launchOnDevice(await createSeededDevice(dataset, '/container-1'));
    await original.store.dispatch(shareLetterVersion(letterVersion.id));
    const device = await createSeededDevice(await readDataset(original.database), '/container-2');
    const { store } = await launchOnDevice(device);
    await store.dispatch(shareLetterVersion(letterVersion.id));
    expect(device.share.sharedFiles).toMatchObject([
      { content: expect.stringContaining('Please reconsider your decision.') },
    ]);
  });
});

describe('backup', () => {
  it('restores a saved file that the provider reports as application/octet-stream', async () => {
    const oldDevice = await createSeededDevice();
    const { store: oldStore } = await launchOnDevice(oldDevice);
    const backupFile = await oldStore.dispatch(writeBackupFile());
    await oldStore.dispatch(exportBackupFile(backupFile!, 'saveAs'));

    const newDevice = await createFakeDevice();
    newDevice.picker.nextFile = oldDevice.picker.savedFiles[0];
    const { store, database } = await launchOnDevice(newDevice);
    const { backup } = await readBackupFile((await store.dispatch(pickBackupFile()))!);
    await store.dispatch(restoreBackup(backup));

    expect(await readDataset(database)).toEqual({ ...dataset, settings: expect.anything() });
  });
});
