import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import { LibraryDirectoryPath } from 'react-native-fs';
import SQLite, { type ResultSet, type SQLiteDatabase } from 'react-native-sqlite-storage';
import type { SqlRow, SqlStatement } from '../shared/services/database';
import { deleteIfExists } from './fileSystem';

// These functions wrap the library's callback API, because its promise API resolves
// `openDatabase` before the file is open and discards the open error.

const DATABASE_NAME = 'covertrail.db';
const NATIVE_CALL_TIMEOUT_MS = 20_000;

// On iOS, `default` is Library/LocalDatabase. The library excludes that directory from backup only
// when it creates it, so no other code may create it.
const getFileParameters = () => ({ name: DATABASE_NAME, location: 'default' as const });

/** Rejects if the native module calls neither callback within the timeout. */
const callNative = <Result = void>(
  executor: (resolve: (result: Result) => void, reject: (error: unknown) => void) => void,
): Promise<Result> => pTimeout(new Promise(executor), { milliseconds: NATIVE_CALL_TIMEOUT_MS });

export const openConnection = (): Promise<SQLiteDatabase> =>
  callNative((resolve, reject) => SQLite.openDatabase(getFileParameters(), resolve, reject));

export const closeConnection = (connection: SQLiteDatabase): Promise<void> =>
  callNative((resolve, reject) => connection.close(resolve, reject));

export const executeStatement = async (
  connection: SQLiteDatabase,
  { sql, parameters = [] }: SqlStatement,
): Promise<SqlRow[]> => {
  // The declared type of the first callback argument is Transaction, but it is the result set.
  const result = await callNative<unknown>((resolve, reject) =>
    connection.executeSql(sql, parameters, resolve, reject),
  );
  return (result as ResultSet).rows.raw();
};

/** Rejects if the database file does not exist. */
export const deleteDatabaseFiles = async (): Promise<void> => {
  await callNative((resolve, reject) =>
    SQLite.deleteDatabase(getFileParameters(), resolve, reject),
  );
  // Android deletes the journal files with the database; iOS leaves them.
  if (Platform.OS === 'ios') {
    await deleteIfExists(`${LibraryDirectoryPath}/LocalDatabase/${DATABASE_NAME}-wal`);
    await deleteIfExists(`${LibraryDirectoryPath}/LocalDatabase/${DATABASE_NAME}-shm`);
  }
};
