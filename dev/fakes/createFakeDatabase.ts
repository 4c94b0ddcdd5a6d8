import type { Database as Connection, SqlJsStatic } from 'sql.js';
import type { Database, SqlRow } from '../../src/shared/services/database';
import { assertPortableSql } from './assertPortableSql';

export type FakeDatabase = Database & { exportFile(): Uint8Array };

const enableForeignKeys = (connection: Connection) => connection.run('PRAGMA foreign_keys = ON');

const rollBack = (connection: Connection): void => {
  try {
    connection.run('ROLLBACK');
  } catch {
    // SQLite has already rolled back.
  }
};

/** Real SQLite in memory, limited to SQL that phones accept. `file` is an existing database. */
export const createFakeDatabase = (sqlJs: SqlJsStatic, file?: Uint8Array): FakeDatabase => {
  let connection = enableForeignKeys(new sqlJs.Database(file));

  return {
    async query(sql, parameters) {
      assertPortableSql({ sql, parameters });
      const [{ columns, values } = { columns: [], values: [] }] = connection.exec(sql, parameters);
      return values.map(rowValues => {
        const row: Record<string, unknown> = {};
        columns.forEach((name, index) => (row[name] = rowValues[index]));
        return row as SqlRow;
      });
    },
    async executeBatch(statements) {
      statements.forEach(assertPortableSql);
      connection.run('BEGIN');
      try {
        statements.forEach(({ sql, parameters }) => connection.run(sql, parameters));
        connection.run('COMMIT');
      } catch (error) {
        rollBack(connection);
        throw error;
      }
    },
    async compact() {
      connection.run('VACUUM');
    },
    async deleteFile() {
      connection.close();
      connection = enableForeignKeys(new sqlJs.Database());
    },
    exportFile() {
      const exportedFile = connection.export();
      // sql.js reopens the connection on export, which resets every pragma.
      enableForeignKeys(connection);
      return exportedFile;
    },
  };
};
