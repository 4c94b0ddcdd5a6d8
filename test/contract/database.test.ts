import { createTestServices } from '../support/createTestServices';
import { loadNativeServices, setUpPhone } from './fakeDevice/createFakeDevice';

const createTable = { sql: 'CREATE TABLE notes (id INTEGER PRIMARY KEY, body TEXT)' };
const SELECT_NOTES = 'SELECT id, body FROM notes';
const SELECT_TABLES = 'SELECT name FROM sqlite_master';

const buildInsert = (id: number, body: string | null = 'text') => ({
  sql: 'INSERT INTO notes (id, body) VALUES (?, ?)',
  parameters: [id, body],
});

const setUps = {
  async fake() {
    const { database } = await createTestServices();
    return { database, exportFile: database.exportFile };
  },
  async phone() {
    const { database, device } = await setUpPhone();
    return { database, exportFile: device.sqlite.exportFile };
  },
};

afterEach(() => jest.useRealTimers());

describe.each(Object.entries(setUps))('Database contract: %s', (_name, setUp) => {
  it.each([
    [2 ** 53 - 1, ''],
    [1, null],
    [1, "O'Brien; DROP TABLE notes -- ñ 💊"],
  ])('reads back id %d and body %j', async (id, body) => {
    const { database } = await setUp();
    await database.executeBatch([createTable, buildInsert(id, body)]);
    expect(await database.query(SELECT_NOTES)).toEqual([{ id, body }]);
  });

  it('returns an empty array when no row matches', async () => {
    const { database } = await setUp();
    expect(await database.query(SELECT_TABLES)).toEqual([]);
  });

  it('matches a numeric parameter against an INTEGER column', async () => {
    const { database } = await setUp();
    await database.executeBatch([createTable, buildInsert(7), buildInsert(8)]);
    expect(await database.query('SELECT id FROM notes WHERE id = ?', [7])).toEqual([{ id: 7 }]);
  });

  it('rejects an invalid query', async () => {
    const { database } = await setUp();
    await expect(database.query(SELECT_NOTES)).rejects.toMatchObject({
      message: expect.stringContaining('no such table'),
    });
  });

  it('rolls back the whole batch when one statement fails', async () => {
    const { database } = await setUp();
    const batch = database.executeBatch([createTable, buildInsert(1), buildInsert(1)]);
    await expect(batch).rejects.toBeDefined();
    expect(await database.query(SELECT_TABLES)).toEqual([]);
  });

  it('commits no later statement after SQLite rolls back by itself', async () => {
    const { database } = await setUp();
    await database.executeBatch([createTable]);
    const rollingBackInsert = { sql: 'INSERT OR ROLLBACK INTO notes (id) VALUES (1)' };
    const batch = database.executeBatch([buildInsert(1), rollingBackInsert, buildInsert(2)]);
    await expect(batch).rejects.toBeDefined();
    expect(await database.query(SELECT_NOTES)).toEqual([]);
  });

  it('rolls back when COMMIT fails', async () => {
    const { database } = await setUp();
    const batch = database.executeBatch([
      createTable,
      { sql: 'CREATE TABLE tags (noteId REFERENCES notes (id) DEFERRABLE INITIALLY DEFERRED)' },
      { sql: 'INSERT INTO tags VALUES (1)' },
    ]);
    await expect(batch).rejects.toBeDefined();
    expect(await database.query(SELECT_TABLES)).toEqual([]);
  });

  it('runs a concurrent query after the batch that preceded it', async () => {
    const { database } = await setUp();
    const [, rows] = await Promise.all([
      database.executeBatch([createTable, buildInsert(1), buildInsert(2)]),
      database.query(SELECT_NOTES),
    ]);
    expect(rows).toHaveLength(2);
  });

  it('keeps foreign keys off for later calls once they are disabled', async () => {
    const { database } = await setUp();
    await database.query('PRAGMA foreign_keys = OFF');
    expect(await database.query('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 0 }]);
  });

  it('enables foreign keys again after deleteFile', async () => {
    const { database } = await setUp();
    await database.query(SELECT_TABLES);
    await database.deleteFile();
    expect(await database.query('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  });

  it('leaves no deleted text in the file after compact', async () => {
    const { database, exportFile } = await setUp();
    await database.executeBatch([createTable, buildInsert(1, 'Zepbound '.repeat(2000))]);
    await database.executeBatch([{ sql: 'DROP TABLE notes' }]);
    await database.compact();
    expect(Buffer.from(exportFile()).includes('Zepbound')).toBe(false);
  });

  it('opens an empty database after deleteFile', async () => {
    const { database } = await setUp();
    await database.executeBatch([createTable]);
    await database.deleteFile();
    expect(await database.query(SELECT_TABLES)).toEqual([]);
  });

  it('resolves deleteFile when no file exists', async () => {
    const { database } = await setUp();
    await expect(database.deleteFile()).resolves.toBeUndefined();
  });
});

describe('phone database', () => {
  const relaunchWithCorruptFile = async () => {
    const { database, device } = await setUpPhone();
    await database.executeBatch([createTable, buildInsert(1)]);
    device.sqlite.fault = 'corruptFile';
    return { device, ...loadNativeServices(device) };
  };

  it('opens in the iOS directory that is excluded from backup', async () => {
    const { database, device } = await setUpPhone();
    await database.query(SELECT_TABLES);
    expect(device.sqlite.openOptions).toMatchObject({ dblocation: 'nosync' });
  });

  it('opens again after a failed open, with the rows intact', async () => {
    const { database, device } = await relaunchWithCorruptFile();
    await expect(database.query(SELECT_NOTES)).rejects.toThrow('Could not open database');
    device.sqlite.fault = 'none';
    expect(await database.query(SELECT_NOTES)).toHaveLength(1);
  });

  it('deletes a corrupt file together with its WAL', async () => {
    const { database, device } = await relaunchWithCorruptFile();
    await database.deleteFile();
    expect(device.fileSystem.listFiles()).toEqual([]);
  });

  it('opens again after an open that times out', async () => {
    const { database, device } = await setUpPhone();
    jest.useFakeTimers({ doNotFake: ['setImmediate'] });
    device.sqlite.fault = 'noOpenCallback';
    const failure = database.query(SELECT_TABLES).catch(error => error);
    await jest.advanceTimersByTimeAsync(20_000);
    device.sqlite.fault = 'none';
    expect(await failure).toMatchObject({ name: 'TimeoutError' });
    expect(await database.query(SELECT_TABLES)).toEqual([]);
  });

  it('accepts the next call after a batch-level native error', async () => {
    const { database, device } = await setUpPhone();
    await database.executeBatch([createTable]);
    device.sqlite.fault = 'batchError';
    await expect(database.executeBatch([buildInsert(1)])).rejects.toThrow('database not open');
    device.sqlite.fault = 'none';
    expect(await database.query(SELECT_NOTES)).toEqual([]);
  });

  it('truncates the WAL after VACUUM', async () => {
    const { database, device } = await setUpPhone();
    await database.compact();
    expect(device.sqlite.executedSql.filter(sql => sql !== 'SELECT 1').slice(-2)).toEqual([
      'VACUUM',
      'PRAGMA wal_checkpoint(TRUNCATE)',
    ]);
  });
});
