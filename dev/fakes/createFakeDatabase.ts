import type { Database as Connection, SqlJsStatic } from 'sql.js';
import type { Database, SqlRow } from '../../src/shared/services/database';
import { assertPortableSql } from './assertPortableSql';

export type FakeDatabase = Database & { exportFile(): Uint8Array };

const rollBack = (connection: Connection): void => {
  try {
    connection.run('ROLLBACK');
  } catch {
    // SQLite has already rolled back.
  }
};

/** Real SQLite in memory, limited to SQL that phones accept. `file` is an existing database. */
export const createFakeDatabase = (sqlJs: SqlJsStatic, file?: Uint8Array): FakeDatabase => {
  let connection: Connection = new sqlJs.Database(file);

  // sql.js reopens the connection on export, which resets this pragma.
  const getConnection = () => connection.run('PRAGMA foreign_keys = ON');

  return {
    async query(sql, parameters) {
      assertPortableSql({ sql, parameters });
      const [{ columns, values } = { columns: [], values: [] }] = getConnection().exec(
        sql,
        parameters,
      );
      return values.map(rowValues => {
        const row: Record<string, unknown> = {};
        columns.forEach((name, index) => (row[name] = rowValues[index]));
        return row as SqlRow;
      });
    },
    async executeBatch(statements) {
      statements.forEach(assertPortableSql);
      getConnection().run('BEGIN');
      try {
        statements.forEach(({ sql, parameters }) => connection.run(sql, parameters));
        connection.run('COMMIT');
      } catch (error) {
        rollBack(connection);
        throw error;
      }
    },
    async compact() {
      getConnection().run('VACUUM');
    },
    async deleteFile() {
      connection.close();
      connection = new sqlJs.Database();
    },
    exportFile: () => connection.export(),
  };
};
