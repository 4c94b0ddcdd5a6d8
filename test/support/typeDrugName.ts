import { SEARCH_DEBOUNCE_MS } from '../../src/features/drugSearch/useDrugSuggestions';
import { advanceTime, fillField } from './renderApp';

/** Fills the drug name, and advances the timers until its search has started. */
export const typeDrugName = async (text: string) => {
  await fillField('Drug name', text);
  await advanceTime(SEARCH_DEBOUNCE_MS);
};
