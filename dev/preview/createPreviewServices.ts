import { bundledDrugSearch } from '../../src/features/drugSearch/bundledDrugSearch';
import { toCalendarDate } from '../../src/shared/calendarDate';
import type { Database } from '../../src/shared/services/database';
import type { Services } from '../../src/shared/services/services';
import { createFakeFileServices } from '../fakes/createFakeFileServices';
import { createFakeNotifier, type FakeNotifier } from '../fakes/createFakeNotifier';
import { buildScenario } from '../scenarios/buildScenario';
import { seedDatabase } from '../scenarios/seedDatabase';
import { createBrowserFileDialogs } from './createBrowserFileDialogs';
import { clearPersistentDatabase, openPersistentDatabase } from './openPersistentDatabase';
import type { PreviewOptions } from './previewOptions';

export type PreviewServices = Services & { notifier: FakeNotifier };

declare global {
  interface Window {
    /** For the toolbar, the browser tests and the screenshot script. */
    previewServices?: PreviewServices;
  }
}

/** Affects only the next query, so that a retry succeeds. */
const injectQueryFault = (database: Database, fault: string) => {
  const { query } = database;
  database.query = () => {
    database.query = query;
    return fault === 'stalled'
      ? new Promise(() => undefined)
      : Promise.reject(new Error(`Injected database fault: ${fault}`));
  };
};

export const createPreviewServices = async (options: PreviewOptions): Promise<PreviewServices> => {
  const clockOffsetMs = options.now ? Date.parse(options.now) - Date.now() : 0;
  const clock = { now: () => new Date(Date.now() + clockOffsetMs) };

  const dataset =
    options.scenario && buildScenario(options.scenario, toCalendarDate(clock.now()), options.seed);
  if (options.scenario) {
    await clearPersistentDatabase();
  }
  const database = await openPersistentDatabase();
  if (dataset) {
    await seedDatabase(database, dataset);
    await database.compact();
  }
  if (options.databaseFault) {
    injectQueryFault(database, options.databaseFault);
  }

  const fileServices = createFakeFileServices();
  return {
    ...fileServices,
    ...createBrowserFileDialogs(fileServices.fileStorage.files),
    database,
    clock,
    notifier: createFakeNotifier(clock, options.isPermissionDenied ? 'denied' : 'granted'),
    drugSearch: bundledDrugSearch,
    locale: { getLanguageTag: () => navigator.language },
  };
};
