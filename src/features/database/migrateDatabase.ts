import type { Database, SqlStatement } from '../../shared/services/database';
import { initialSchema } from './migrations/initialSchema';

/** The migration at index N upgrades `user_version` N to N + 1. */
const migrations = [initialSchema];

/** Returns the statements that upgrade a database from `fromVersion` to the latest schema. */
export const buildMigrationStatements = (fromVersion: number): SqlStatement[] =>
  [...migrations.slice(fromVersion).flat(), `PRAGMA user_version = ${migrations.length}`].map(
    sql => ({ sql }),
  );

export const migrateDatabase = async (database: Database): Promise<void> => {
  const [row] = await database.query('PRAGMA user_version');
  const version = Number(row?.user_version);
  if (!Number.isInteger(version) || version > migrations.length) {
    throw new RangeError(`user_version must be at most ${migrations.length}, received ${version}`);
  }
  if (version < migrations.length) {
    await database.executeBatch(buildMigrationStatements(version));
  }
};
