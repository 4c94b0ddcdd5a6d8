import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { buildDataset, buildPayment, buildPlan } from '../../../dev/scenarios/buildRows';
import {
  BACKUP_CREATED_AT,
  buildBackupText,
  exportBackupText,
  restoreBackupText,
} from '../../../test/support/backupFiles';
import { buildFullDataset } from '../../../test/support/buildFullDataset';
import { createTestStore } from '../../../test/support/createTestStore';
import { installFakeTimers } from '../../../test/support/installFakeTimers';
import { CURRENCIES, MAX_AMOUNT_CENTS } from '../../shared/money';
import { readDataset, readRecords } from '../database/readDatabase';
import { type Dataset, TABLE_NAMES } from '../database/tables';
import { deleteAllData } from '../settings/deleteAllData';
import { DEFAULT_SETTINGS, MAX_LEAD_DAYS } from '../settings/settings';
import { MAX_BACKUP_BYTES } from './backupFormat';
import { exportBackupFile, writeBackupFile } from './backupThunks';

beforeEach(installFakeTimers);

describe('export', () => {
  it('includes every column of every SQLite table', async () => {
    const testStore = await createTestStore({ dataset: buildFullDataset() });
    const { database } = testStore.services;
    const { data } = JSON.parse(await exportBackupText(testStore));

    const tables = await database.query(
      "SELECT name FROM sqlite_master WHERE type = 'table' AND name <> 'settings'",
    );
    expect(tables).toHaveLength(TABLE_NAMES.length);
    for (const { name: table } of tables) {
      const columns = await database.query(`PRAGMA table_info(${table})`);
      expect(Object.keys(data[table!][0]).sort()).toEqual(columns.map(({ name }) => name).sort());
    }
  });

  it('includes every setting', async () => {
    const { data } = JSON.parse(await exportBackupText(await createTestStore()));
    expect(data.settings).toEqual(DEFAULT_SETTINGS);
  });

  it('names the file after the date alone', async () => {
    const { store } = await createTestStore({ dataset: buildFullDataset() });
    const backupFile = await store.dispatch(writeBackupFile());
    expect(backupFile?.file.path).toBe('/cache/CoverTrail-backup-2027-01-10.json');
  });

  it('records the backup date and clears the change marker', async () => {
    const testStore = await createTestStore({
      dataset: { settings: { firstChangeSinceBackupAt: BACKUP_CREATED_AT } },
    });
    await exportBackupText(testStore);
    expect(testStore.store.getState().records.settings).toMatchObject({
      lastBackupAt: testStore.services.clock.now().toISOString(),
      firstChangeSinceBackupAt: null,
    });
  });

  it('records no date when the share sheet is cancelled', async () => {
    const { store, services } = await createTestStore({ dataset: {} });
    services.shareSheet.shareFile = async () => false;
    const backupFile = await store.dispatch(writeBackupFile());
    await store.dispatch(exportBackupFile(backupFile!, 'shareSheet'));
    expect(store.getState().records.settings.lastBackupAt).toBeNull();
  });

  it('writes no file that would exceed the restore limit', async () => {
    // Each non-ASCII character is escaped to six bytes.
    const notes = 'é'.repeat(10_000);
    const plans = Array.from({ length: MAX_BACKUP_BYTES / (notes.length * 6) + 1 }, () =>
      buildPlan({ notes }),
    );
    const { store } = await createTestStore({ dataset: { plans } });
    expect(await store.dispatch(writeBackupFile())).toBeNull();
  });
});

describe('restore', () => {
  it('loads the store with what SQLite holds', async () => {
    const testStore = await createTestStore({ dataset: buildFullDataset('Old') });
    await restoreBackupText(testStore, buildBackupText(buildFullDataset('New')));
    expect(testStore.store.getState().records).toEqual(
      await readRecords(testStore.services.database),
    );
  });

  it('clears pdfPath, which names a file on the other phone', async () => {
    const dataset = buildFullDataset();
    dataset.letterVersions[0]!.pdfPath = 'letters/1.pdf';
    const testStore = await createTestStore();
    await restoreBackupText(testStore, buildBackupText(dataset));
    expect(testStore.store.getState().records.letterVersions[0]?.pdfPath).toBeNull();
  });

  it('keeps this phone’s hasRequestedPermission', async () => {
    const testStore = await createTestStore();
    await restoreBackupText(
      testStore,
      buildBackupText({ settings: { hasRequestedPermission: true } }),
    );
    expect(testStore.store.getState().records.settings.hasRequestedPermission).toBe(false);
  });

  it('deletes the PDFs of the replaced records', async () => {
    const testStore = await createTestStore();
    testStore.services.fileStorage.files.set('/documents/letters/1.pdf', 'Old letter');
    await restoreBackupText(testStore, buildBackupText());
    expect(testStore.services.fileStorage.files.size).toBe(0);
  });

  // The fixture never changes: it stands for the files that users of version 1 have saved.
  it('restores every row of the version 1 fixture', async () => {
    const text = readFileSync(`${__dirname}/../../../test/fixtures/backup-v1.json`, 'utf8');
    const { settings, ...expectedTables } = JSON.parse(text).data;
    const testStore = await createTestStore();
    await restoreBackupText(testStore, text);
    expect(await readDataset(testStore.services.database)).toMatchObject({
      ...expectedTables,
      settings: { currency: settings.currency, reminderLeadDays: settings.reminderLeadDays },
    });
  });
});

it('returns the same dataset after export, Delete all and restore', async () => {
  const textArbitrary = fc.oneof(
    fc.string({ minLength: 1, maxLength: 40 }),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 10 }),
    fc.constantFrom("'); DROP TABLE plans; --", 'a\r\nb', '\\u0041', '007', 'null', ' \u2028 '),
  );
  const datasetArbitrary = fc
    .record({
      texts: fc.array(textArbitrary, { maxLength: 4 }),
      amounts: fc.array(fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }), {
        maxLength: 120,
        size: 'max',
      }),
      settings: fc.record({
        currency: fc.constantFrom(...CURRENCIES),
        notificationsOn: fc.boolean(),
        refillRemindersOn: fc.boolean(),
        reminderLeadDays: fc.uniqueArray(fc.integer({ min: 0, max: MAX_LEAD_DAYS })),
      }),
    })
    .map(({ texts, amounts, settings }): Dataset => {
      const parts = texts.map(text => buildFullDataset(text));
      const tables = Object.fromEntries(
        TABLE_NAMES.map(table => [table, parts.flatMap<unknown>(part => part[table])]),
      );
      const dataset = buildDataset({ ...tables, settings });
      const payments = dataset.prescriptions.flatMap(({ id }) =>
        amounts.map(amountCents => buildPayment({ prescriptionId: id, amountCents })),
      );
      return { ...dataset, payments: [...dataset.payments, ...payments] };
    });

  await fc.assert(
    fc.asyncProperty(datasetArbitrary, async dataset => {
      const testStore = await createTestStore({ dataset });
      const text = await exportBackupText(testStore);
      await testStore.store.dispatch(deleteAllData());
      await restoreBackupText(testStore, text);

      const lastBackupAt = testStore.services.clock.now().toISOString();
      expect(await readDataset(testStore.services.database)).toEqual({
        ...dataset,
        settings: { ...dataset.settings, lastBackupAt },
      });
    }),
    { seed: 20270110, numRuns: 40 },
  );
});
