import type { DrugSearch, DrugSearchResult } from '../../src/shared/services/drugSearch';

type FakeDrugSearchOptions = {
  results?: DrugSearchResult[];
  /** A delay above the app's 3,000 ms limit is a timeout. */
  delayMs?: number;
  error?: Error;
};

/** Returns the same `results` for every query. Assign its `search` to `services.drugSearch`. */
export const createFakeDrugSearch = ({
  results = [{ name: 'semaglutide', rxcui: '1991302' }],
  delayMs = 0,
  error,
}: FakeDrugSearchOptions = {}): DrugSearch & { queries: string[] } => {
  const queries: string[] = [];
  return {
    queries,
    search: async query => {
      queries.push(query);
      await new Promise<void>(resolve => setTimeout(resolve, delayMs));
      if (error) {
        throw error;
      }
      return results;
    },
  };
};
