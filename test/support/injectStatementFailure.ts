import type { Database } from '../../src/shared/services/database';

const FAILING_STATEMENT = { sql: 'INSERT INTO injectedFailure VALUES (1)' };

/**
 * Makes SQLite itself fail at `failingIndex`, counted over all later batches, so that the earlier
 * statements of that batch have already run. Returns a function that counts the statements seen.
 */
export const injectStatementFailure = (database: Database, failingIndex: number) => {
  const { executeBatch } = database;
  let statementCount = 0;
  database.executeBatch = statements =>
    executeBatch(
      statements.map(statement =>
        statementCount++ === failingIndex ? FAILING_STATEMENT : statement,
      ),
    );
  return () => statementCount;
};
