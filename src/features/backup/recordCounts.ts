import type { Records } from '../database/tables';
import type { RootState } from '../store/store';

/** The tables whose row counts the user sees before a restore or a deletion. */
export const COUNTED_TABLES = [
  'prescriptions',
  'payments',
  'plans',
  'appeals',
  'letterVersions',
  'followUps',
] as const;

export const containsRecords = (records: Records): boolean =>
  COUNTED_TABLES.some(table => records[table].length > 0);

export const selectHasRecords = (state: RootState): boolean => containsRecords(state.records);

/** Null when the database failed to load, so that its content is unknown. */
export const selectLoadedRecords = (state: RootState): Records | null =>
  state.session.loadStatus === 'ready' ? state.records : null;
