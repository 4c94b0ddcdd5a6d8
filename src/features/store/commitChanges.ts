import type { Change } from '../database/change';
import { buildChangeStatements } from '../database/statements';
import type { Records } from '../database/tables';
import { validateChange } from '../database/validateChange';
import { changesCommitted } from './recordsReducer';
import type { AppThunk, RootState } from './store';

/** The backup suggestion counts from the first row change after a backup. */
const buildBackupMarker = (changes: Change[], { settings }: Records, now: Date): Change[] =>
  settings.firstChangeSinceBackupAt === null && changes.some(({ type }) => type !== 'settings')
    ? [{ type: 'settings', settings: { firstChangeSinceBackupAt: now.toISOString() } }]
    : [];

/**
 * The write path for every edit: one atomic SQLite batch, then one store update. Writes are
 * queued, so `buildChanges` sees the result of each earlier write. Rejects if nothing was stored.
 */
export const commitChanges =
  (buildChanges: (state: RootState, now: Date) => Change[]): AppThunk =>
  (dispatch, getState, { database, clock, enqueueWrite }) =>
    enqueueWrite(async () => {
      const now = clock.now();
      const requestedChanges = buildChanges(getState(), now);
      const changes = [
        ...requestedChanges,
        ...buildBackupMarker(requestedChanges, getState().records, now),
      ];
      changes.forEach(validateChange);
      const statements = changes.flatMap(buildChangeStatements);
      if (statements.length > 0) {
        await database.executeBatch(statements);
        dispatch(changesCommitted(changes));
      }
    });
