import * as v from 'valibot';
import { settingsSchema } from '../settings/settings';
import type { Change } from './change';
import { tableSchemas } from './tables';

const assertValidFields = (name: string, entries: v.ObjectEntries, fields: object): void => {
  for (const [column, value] of Object.entries(fields)) {
    const schema = entries[column];
    if (!schema || !v.is(schema, value)) {
      // The value is omitted because it may be health data.
      throw new TypeError(`${name}.${column} does not match its column schema`);
    }
  }
};

/** Throws if `change` would store a value that a backup restore would reject. */
export const validateChange = (change: Change): void => {
  if (change.type === 'settings') {
    assertValidFields('settings', settingsSchema.entries, change.settings);
  } else if (change.type !== 'delete') {
    const fields = change.type === 'insert' ? change.row : change.fields;
    assertValidFields(change.table, tableSchemas[change.table].entries, fields);
  }
};
