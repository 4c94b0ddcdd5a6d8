import type { SqlStatement } from '../../shared/services/database';
import type { Settings } from '../settings/settings';
import type { Change } from './change';
import { encodeColumn } from './columnCodec';
import { type Dataset, getColumnNames, TABLE_NAMES, type TableName } from './tables';

// SQLite 3.9 binds at most 999 parameters per statement.
const MAX_PARAMETER_COUNT = 999;

const splitIntoChunks = <Item>(items: Item[], chunkSize: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );

const buildPlaceholderList = (values: unknown[]): string => `(${values.map(() => '?').join(', ')})`;

export const buildColumnList = (columnNames: string[]): string =>
  columnNames.map(name => `"${name}"`).join(', ');

const buildInserts = (table: TableName, rows: Record<string, unknown>[]): SqlStatement[] => {
  const columnNames = getColumnNames(table);
  const placeholders = buildPlaceholderList(columnNames);
  return splitIntoChunks(rows, Math.floor(MAX_PARAMETER_COUNT / columnNames.length)).map(chunk => ({
    sql: `INSERT INTO ${table} (${buildColumnList(columnNames)}) VALUES ${chunk.map(() => placeholders).join(', ')}`,
    parameters: chunk.flatMap(row => columnNames.map(name => encodeColumn(row[name]))),
  }));
};

const buildUpdates = (table: TableName, ids: string[], fields: object): SqlStatement[] => {
  const assignments = Object.keys(fields).map(name => `"${name}" = ?`);
  return splitIntoChunks(ids, MAX_PARAMETER_COUNT - assignments.length).map(chunk => ({
    sql: `UPDATE ${table} SET ${assignments.join(', ')} WHERE id IN ${buildPlaceholderList(chunk)}`,
    parameters: [...Object.values(fields).map(encodeColumn), ...chunk],
  }));
};

const buildDeletes = (table: TableName, ids: string[]): SqlStatement[] =>
  splitIntoChunks(ids, MAX_PARAMETER_COUNT).map(chunk => ({
    sql: `DELETE FROM ${table} WHERE id IN ${buildPlaceholderList(chunk)}`,
    parameters: chunk,
  }));

const buildSettingWrites = (settings: Partial<Settings>): SqlStatement[] =>
  Object.entries(settings).map(([key, value]) => ({
    sql: 'INSERT OR REPLACE INTO settings ("key", value) VALUES (?, ?)',
    parameters: [key, JSON.stringify(value)],
  }));

export const buildChangeStatements = (change: Change): SqlStatement[] => {
  switch (change.type) {
    case 'insert':
      return buildInserts(change.table, [change.row]);
    case 'update':
      return buildUpdates(change.table, change.ids, change.fields);
    case 'delete':
      return buildDeletes(change.table, change.ids);
    case 'settings':
      return buildSettingWrites(change.settings);
  }
};

/** Returns the statements that write `dataset` into empty tables. */
export const buildDatasetStatements = (dataset: Dataset): SqlStatement[] => [
  ...TABLE_NAMES.flatMap(table => buildInserts(table, dataset[table])),
  ...buildSettingWrites(dataset.settings),
];
