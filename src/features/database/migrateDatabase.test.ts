import { createTestServices } from '../../../test/support/createTestServices';
import { injectStatementFailure } from '../../../test/support/injectStatementFailure';
import { buildMigrationStatements, migrateDatabase } from './migrateDatabase';
import { getColumnNames, TABLE_NAMES } from './tables';

it.each(TABLE_NAMES)('creates %s with the columns of its row schema', async table => {
  const { database } = await createTestServices();
  await migrateDatabase(database);
  const columns = await database.query(`PRAGMA table_info(${table})`);
  expect(columns.map(({ name }) => name).sort()).toEqual(getColumnNames(table).sort());
});

it('writes nothing to a database at the latest version', async () => {
  const { database } = await createTestServices({ dataset: {} });
  const executeBatch = jest.spyOn(database, 'executeBatch');
  await migrateDatabase(database);
  expect(executeBatch).not.toHaveBeenCalled();
});

it('rejects a database from a newer release', async () => {
  const { database } = await createTestServices();
  await database.executeBatch([{ sql: 'PRAGMA user_version = 99' }]);
  await expect(migrateDatabase(database)).rejects.toThrow('received 99');
});

it('leaves the schema and user_version unchanged whichever statement fails', async () => {
  for (const statementIndex of buildMigrationStatements(0).keys()) {
    const { database } = await createTestServices();
    injectStatementFailure(database, statementIndex);
    await expect(migrateDatabase(database)).rejects.toThrow('injectedFailure');
    expect(await database.query('SELECT name FROM sqlite_master')).toEqual([]);
    expect(await database.query('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
  }
});
