import { Platform } from 'react-native';
import type { Database as Connection, SqlJsStatic } from 'sql.js';
import { assertPortableSql } from '../../../dev/fakes/assertPortableSql';
import type { SqlValue } from '../../../src/shared/services/database';
import type { FakeFileSystem } from './createFakeFileSystem';

type Callback = (value?: unknown) => void;
type NativeStatement = { sql: string; params: SqlValue[] };
type Fault = 'none' | 'corruptFile' | 'noOpenCallback' | 'batchError';

const isIos = Platform.OS === 'ios';

/** Android binds the parameters of every other statement as text, and null as ''. */
const convertParameters = ({ sql, params }: NativeStatement): SqlValue[] =>
  isIos || /^\s*(INSERT|UPDATE|DELETE)\b/i.test(sql)
    ? params
    : params.map(value => String(value ?? ''));

const executeStatement = (connection: Connection, statement: NativeStatement) => {
  try {
    assertPortableSql({ sql: statement.sql, parameters: statement.params });
    const [table] = connection.exec(statement.sql, convertParameters(statement));
    const rows = table?.values.map(values =>
      Object.fromEntries(table.columns.map((name, index) => [name, values[index]])),
    );
    return { type: 'success', result: { rows } };
  } catch (error) {
    return { type: 'error', result: { message: String(error) } };
  }
};

/** The SQLite module, with the native patches applied, over sql.js. */
export const createFakeSqlite = (sqlJs: SqlJsStatic, fileSystem: FakeFileSystem) => {
  const filePath = `${fileSystem.directories.library}/LocalDatabase/covertrail.db`;
  const walPath = `${filePath}-wal`;
  let connection = new sqlJs.Database();

  const sqlite = {
    fault: 'none' as Fault,
    executedSql: [] as string[],
    openOptions: null as object | null,
    exportFile: () => connection.export(),
    nativeModule: {
      async open(options: object, onSuccess: Callback, onError: Callback) {
        sqlite.openOptions = options;
        await Promise.resolve();
        if (sqlite.fault === 'corruptFile') {
          onError('Unable to open database');
        } else if (sqlite.fault !== 'noOpenCallback') {
          (isIos ? [filePath, walPath] : [filePath]).forEach(path =>
            fileSystem.writeFile(path, ''),
          );
          connection.run('PRAGMA foreign_keys = OFF');
          onSuccess('Database opened');
        }
      },
      close: (_options: object, onSuccess: Callback) => onSuccess('DB closed'),
      /** Leaves the WAL file, as iOS does. */
      delete(_options: object, onSuccess: Callback, onError: Callback) {
        if (!fileSystem.hasFile(filePath)) {
          return onError('The database does not exist on that path');
        }
        fileSystem.deleteFile(filePath);
        connection = new sqlJs.Database();
        sqlite.fault = 'none';
        onSuccess('DB deleted');
      },
      /** Continues after a failed statement, as both platforms do. */
      async backgroundExecuteSqlBatch(
        { executes }: { executes: NativeStatement[] },
        onSuccess: Callback,
        onError: Callback,
      ) {
        await Promise.resolve();
        if (sqlite.fault === 'batchError') {
          return onError('database not open');
        }
        sqlite.executedSql.push(...executes.map(({ sql }) => sql));
        onSuccess(executes.map(statement => executeStatement(connection, statement)));
      },
    },
  };
  return sqlite;
};
