import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Change, RowChange } from '../database/change';
import { DEFERRED_COLUMN, type Records } from '../database/tables';
import { DEFAULT_SETTINGS } from '../settings/settings';

export const recordsLoaded = createAction<Records>('records/loaded');
export const changesCommitted = createAction<Change[]>('records/changesCommitted');

export const EMPTY_RECORDS = {
  plans: [],
  prescriptions: [],
  payments: [],
  appeals: [],
  statusChanges: [],
  callLogs: [],
  followUps: [],
  letterVersions: [],
  letterDrafts: [],
  wizardDrafts: [],
  settings: DEFAULT_SETTINGS,
} satisfies Records;

const omitDeferredColumn = (fields: Record<string, unknown>) => {
  const { [DEFERRED_COLUMN]: deferredValue, ...loadedFields } = fields;
  return loadedFields;
};

const applyRowChange = (rows: { id: string }[], change: RowChange) => {
  if (change.type === 'insert') {
    return [...rows, omitDeferredColumn(change.row)];
  }
  if (change.ids.length === 0) {
    return rows;
  }
  const ids = new Set(change.ids);
  return change.type === 'delete'
    ? rows.filter(row => !ids.has(row.id))
    : rows.map(row => (ids.has(row.id) ? { ...row, ...omitDeferredColumn(change.fields) } : row));
};

const applyChange = (records: Records, change: Change): Records =>
  change.type === 'settings'
    ? { ...records, settings: { ...records.settings, ...change.settings } }
    : { ...records, [change.table]: applyRowChange(records[change.table], change) };

/** A plain reducer, because Immer would proxy and freeze thousands of rows on each write. */
export const recordsReducer = (
  records: Records = EMPTY_RECORDS,
  action: UnknownAction,
): Records => {
  if (recordsLoaded.match(action)) {
    return action.payload;
  }
  return changesCommitted.match(action) ? action.payload.reduce(applyChange, records) : records;
};
