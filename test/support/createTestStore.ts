import { loadRecords, refreshEnvironment } from '../../src/features/store/sessionThunks';
import { createAppStore } from '../../src/features/store/store';
import { createTestServices, type TestOptions } from './createTestServices';

/** A loaded store on real SQLite, for testing thunks and selectors without screens. */
export const createTestStore = async (options?: TestOptions) => {
  const services = await createTestServices(options);
  const store = createAppStore(services);
  store.dispatch(refreshEnvironment());
  await store.dispatch(loadRecords());
  return { store, services };
};
