import { readDataset } from '../../src/features/database/readDatabase';
import type { AppThunk } from '../../src/features/store/store';
import { createTestStore } from '../support/createTestStore';
import { injectStatementFailure } from '../support/injectStatementFailure';
import { installFakeTimers } from '../support/installFakeTimers';
import { writeScenario } from './writeScenario';

export type Write = AppThunk<Promise<unknown>>;

// Fake timers keep the reminder listener from writing between the assertions.
beforeEach(installFakeTimers);

/** Runs the setup writes, then injects a failure at `failingIndex` of the last write. */
export const prepareWrite = async (writes: Write[], failingIndex = Infinity) => {
  const { store, services } = await createTestStore({ dataset: writeScenario });
  const { database } = services;
  for (const setupWrite of writes.slice(0, -1)) {
    await store.dispatch(setupWrite);
  }
  return {
    store,
    database,
    initialDataset: await readDataset(database),
    getStatementCount: injectStatementFailure(database, failingIndex),
    runWrite: () => store.dispatch(writes.at(-1)!),
  };
};

export const countStatements = async (writes: Write[]): Promise<number> => {
  const { runWrite, getStatementCount } = await prepareWrite(writes);
  await runWrite();
  return getStatementCount();
};
