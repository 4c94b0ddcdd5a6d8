import type { Database } from '../../shared/services/database';
import { DEFAULT_SETTINGS, type Settings } from '../settings/settings';
import { getColumnDecoder } from './columnCodec';
import { buildColumnList } from './statements';
import {
  type Dataset,
  DEFERRED_COLUMN,
  getColumnNames,
  type Records,
  TABLE_NAMES,
  type TableName,
  tableSchemas,
} from './tables';

const readTable = async (database: Database, table: TableName, columnNames: string[]) => {
  const rows = await database.query(
    `SELECT ${buildColumnList(columnNames)} FROM ${table} ORDER BY rowid`,
  );
  for (const [name, schema] of Object.entries(tableSchemas[table].entries)) {
    const decodeColumn = getColumnDecoder(schema);
    if (decodeColumn) {
      for (const row of rows) {
        (row as Record<string, unknown>)[name] = decodeColumn(row[name] ?? null);
      }
    }
  }
  return rows;
};

const readSettings = async (database: Database): Promise<Settings> => {
  const rows = await database.query('SELECT "key", value FROM settings');
  const entries = rows.map(({ key, value }) => [key, JSON.parse(String(value))]);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(entries) };
};

const readTables = async (database: Database, getColumns: (table: TableName) => string[]) => {
  const entries = await Promise.all(
    TABLE_NAMES.map(async table => [table, await readTable(database, table, getColumns(table))]),
  );
  return { ...Object.fromEntries(entries), settings: await readSettings(database) };
};

export const readDataset = (database: Database): Promise<Dataset> =>
  readTables(database, getColumnNames);

export const readRecords = (database: Database): Promise<Records> =>
  readTables(database, table => getColumnNames(table).filter(name => name !== DEFERRED_COLUMN));
