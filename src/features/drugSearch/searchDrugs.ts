import pTimeout from 'p-timeout';
import type { DrugSearchResult } from '../../shared/services/drugSearch';
import type { AppThunk } from '../store/store';

const SEARCH_TIMEOUT_MS = 3000;

/** Never rejects. A slow or failed search has no results, which leaves the name as free text. */
export const searchDrugs =
  (query: string): AppThunk<Promise<DrugSearchResult[]>> =>
  async (_dispatch, _getState, { drugSearch }) => {
    try {
      return await pTimeout(drugSearch.search(query), { milliseconds: SEARCH_TIMEOUT_MS });
    } catch {
      return [];
    }
  };
