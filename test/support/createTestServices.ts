import initSqlJs from 'sql.js';
import { createFakeDatabase } from '../../dev/fakes/createFakeDatabase';
import { createFakeFileServices } from '../../dev/fakes/createFakeFileServices';
import { createFakeNotifier, type Permission } from '../../dev/fakes/createFakeNotifier';
import { buildDataset, type DatasetOverrides } from '../../dev/scenarios/buildRows';
import { seedDatabase } from '../../dev/scenarios/seedDatabase';
import { bundledDrugSearch } from '../../src/features/drugSearch/bundledDrugSearch';

const sqlJsPromise = initSqlJs();

export type TestOptions = {
  /** Rows to store before launch. Omit for a fresh install, which shows the disclaimer. */
  dataset?: DatasetOverrides;
  /** A local ISO date-time. */
  now?: string;
  locale?: string;
  permission?: Permission;
};

export const createTestServices = async ({
  dataset,
  now = '2027-01-10T12:00',
  locale = 'en-US',
  permission,
}: TestOptions = {}) => {
  let currentTime = now;
  const clock = {
    now: () => new Date(currentTime),
    setNow: (time: string) => (currentTime = time),
  };
  const database = createFakeDatabase(await sqlJsPromise);
  if (dataset) {
    await seedDatabase(database, buildDataset(dataset));
  }
  return {
    database,
    clock,
    notifier: createFakeNotifier(clock, permission),
    drugSearch: { ...bundledDrugSearch },
    locale: { getLanguageTag: () => locale },
    ...createFakeFileServices(),
  };
};

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;
