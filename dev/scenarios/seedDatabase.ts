import { migrateDatabase } from '../../src/features/database/migrateDatabase';
import { buildDatasetStatements } from '../../src/features/database/statements';
import type { Dataset } from '../../src/features/database/tables';
import type { Database } from '../../src/shared/services/database';

export const seedDatabase = async (database: Database, dataset: Dataset): Promise<void> => {
  await migrateDatabase(database);
  await database.executeBatch(buildDatasetStatements(dataset));
};
