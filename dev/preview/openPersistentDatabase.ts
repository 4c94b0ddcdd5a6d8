import { clear, entries, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { Database, SqlStatement } from '../../src/shared/services/database';
import { createFakeDatabase } from '../fakes/createFakeDatabase';

const SNAPSHOT_KEY = 'snapshot';

export const clearPersistentDatabase = (): Promise<void> => clear();

/**
 * Opens SQLite from IndexedDB, which holds a snapshot and, under numeric keys, the batches
 * committed since. Appending a batch keeps the cost of a write independent of the file size.
 */
export const openPersistentDatabase = async (): Promise<Database> => {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const database = createFakeDatabase(sqlJs, await get<Uint8Array>(SNAPSHOT_KEY));
  const journal = (await entries<IDBValidKey, SqlStatement[]>()).filter(
    ([key]) => key !== SNAPSHOT_KEY,
  );
  for (const [, statements] of journal) {
    await database.executeBatch(statements);
  }
  let batchCount = journal.length;

  return {
    query: database.query,
    async executeBatch(statements) {
      await database.executeBatch(statements);
      await set(batchCount++, statements);
    },
    async compact() {
      await database.compact();
      await Promise.all([clear(), set(SNAPSHOT_KEY, database.exportFile())]);
      batchCount = 0;
    },
    async deleteFile() {
      await Promise.all([database.deleteFile(), clear()]);
      batchCount = 0;
    },
  };
};
