import pLimit from 'p-limit';
import type { SQLiteDatabase } from 'react-native-sqlite-storage';
import type { Database, SqlStatement } from '../shared/services/database';
import {
  closeConnection,
  deleteDatabaseFiles,
  executeStatement,
  openConnection,
} from './sqliteConnection';

/**
 * Sends one statement at a time and stops at the first error. The library's `sqlBatch` continues
 * after an error, so if SQLite has rolled back by itself (disk full), the rest would autocommit.
 */
const executeTransaction = async (connection: SQLiteDatabase, statements: SqlStatement[]) => {
  try {
    for (const statement of [{ sql: 'BEGIN' }, ...statements, { sql: 'COMMIT' }]) {
      await executeStatement(connection, statement);
    }
  } catch (error) {
    // ROLLBACK fails if SQLite has already rolled back.
    await executeStatement(connection, { sql: 'ROLLBACK' }).catch(() => undefined);
    throw error;
  }
};

export const createSqliteDatabase = (): Database => {
  // Operations run one at a time, so that a query never sees an open transaction.
  const enqueue = pLimit(1);
  let currentConnection: SQLiteDatabase | null = null;

  const getConnection = async (): Promise<SQLiteDatabase> => {
    if (!currentConnection) {
      const connection = await openConnection();
      await executeStatement(connection, { sql: 'PRAGMA foreign_keys = ON' });
      currentConnection = connection;
    }
    return currentConnection;
  };

  return {
    query: (sql, parameters) =>
      enqueue(async () => executeStatement(await getConnection(), { sql, parameters })),

    executeBatch: statements =>
      enqueue(async () => executeTransaction(await getConnection(), statements)),

    compact: () =>
      enqueue(async () => {
        const connection = await getConnection();
        await executeStatement(connection, { sql: 'VACUUM' });
        await executeStatement(connection, { sql: 'PRAGMA wal_checkpoint(TRUNCATE)' });
      }),

    deleteFile: () =>
      enqueue(async () => {
        currentConnection = null;
        // Opening returns the connection in use, or creates a missing file so that the deletion
        // succeeds. A corrupt file does not open and has no connection to close.
        const connection = await openConnection().catch(() => null);
        if (connection) {
          await closeConnection(connection);
        }
        await deleteDatabaseFiles();
      }),
  };
};
