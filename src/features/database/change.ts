import type { Settings } from '../settings/settings';
import type { Row, TableName } from './tables';

type TableChange<Table extends TableName> =
  | { type: 'insert'; table: Table; row: Row<Table> }
  | { type: 'update'; table: Table; ids: string[]; fields: Partial<Row<Table>> }
  | { type: 'delete'; table: Table; ids: string[] };

export type RowChange = { [Table in TableName]: TableChange<Table> }[TableName];

/**
 * One write, applied identically to SQLite and to the store. The schema has no cascades, so a
 * deletion lists the changes to its child rows first.
 */
export type Change = RowChange | { type: 'settings'; settings: Partial<Settings> };
