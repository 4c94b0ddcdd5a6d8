import { loadRecords, refreshEnvironment } from '../../src/features/store/sessionThunks';
import { createAppStore } from '../../src/features/store/store';
import type { Services } from '../../src/shared/services/services';
import { createTestServices, type TestOptions } from './createTestServices';

/** Creates and loads a store on existing `services`, as a launch of the app does. */
export const launchStore = async (services: Services) => {
  const store = createAppStore(services);
  store.dispatch(refreshEnvironment());
  await store.dispatch(loadRecords());
  return store;
};

/** A loaded store on real SQLite, for testing thunks and selectors without screens. */
export const createTestStore = async (options?: TestOptions) => {
  const services = await createTestServices(options);
  return { store: await launchStore(services), services };
};
