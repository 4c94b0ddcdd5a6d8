import { buildMigrationStatements } from '../database/migrateDatabase';
import { buildDatasetStatements } from '../database/statements';
import { type Dataset, type Records, TABLE_NAMES } from '../database/tables';
import { recordsLoaded } from '../store/recordsReducer';
import type { AppThunk } from '../store/store';

/** `isCleanupComplete` is false if old files, notifications or freed pages may remain. */
export type ReplacementResult = { isCleanupComplete: boolean };

// Children are dropped before their parents, as the foreign keys require.
const dropStatements = [...TABLE_NAMES, 'settings']
  .reverse()
  .map(table => ({ sql: `DROP TABLE IF EXISTS ${table}` }));

const omitBody = <Row extends { body: string }>({ body, ...loadedRow }: Row) => loadedRow;

const toRecords = (dataset: Dataset): Records => ({
  ...dataset,
  letterVersions: dataset.letterVersions.map(omitBody),
  letterDrafts: dataset.letterDrafts.map(omitBody),
});

/**
 * Replaces every table with `dataset` in one batch, then removes what belonged to the old records.
 * Rejects only if the batch was not committed. A database that failed to load is deleted first,
 * so the caller must have the user's confirmation.
 */
export const replaceDataset =
  (dataset: Dataset): AppThunk<Promise<ReplacementResult>> =>
  (dispatch, getState, { database, fileStorage, notifier, enqueueWrite }) =>
    enqueueWrite(async () => {
      if (getState().session.loadStatus === 'failed') {
        await database.deleteFile();
      }
      await database.executeBatch([
        ...dropStatements,
        ...buildMigrationStatements(0),
        ...buildDatasetStatements(dataset),
      ]);
      // recordsLoaded schedules the new reminders, so it must follow cancelAll.
      const cleanupResults = await Promise.allSettled([
        database.compact(),
        fileStorage.deleteAllDocuments(),
        fileStorage.clearCache(),
        notifier.cancelAll(),
      ]);
      dispatch(recordsLoaded(toRecords(dataset)));
      return { isCleanupComplete: cleanupResults.every(({ status }) => status === 'fulfilled') };
    });
