import { advanceTime, fillField } from './renderApp';

const SEARCH_DEBOUNCE_MS = 400;

/** Fills the drug name, and advances the timers until its search has started. */
export const typeDrugName = async (text: string) => {
  await fillField('Drug name', text);
  await advanceTime(SEARCH_DEBOUNCE_MS);
};
