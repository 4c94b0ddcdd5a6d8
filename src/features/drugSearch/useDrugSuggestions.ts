import { useEffect, useState } from 'react';
import type { DrugSearchResult } from '../../shared/services/drugSearch';
import { useAppDispatch } from '../store/hooks';
import { searchDrugs } from './searchDrugs';

const MIN_QUERY_LENGTH = 3;
export const SEARCH_DEBOUNCE_MS = 400;

/** The suggestions stay during the debounce, so that the list does not flicker on each key. */
export const useDrugSuggestions = () => {
  const dispatch = useAppDispatch();
  const [query, setQuery] = useState<string | null>(null);
  const [suggestions, setSuggestions] = useState<DrugSearchResult[]>([]);

  useEffect(() => {
    if (query === null) {
      return undefined;
    }
    let isStale = false;
    const timer = setTimeout(async () => {
      const results = await dispatch(searchDrugs(query));
      if (!isStale) {
        setSuggestions(results);
      }
    }, SEARCH_DEBOUNCE_MS);
    return () => {
      isStale = true;
      clearTimeout(timer);
    };
  }, [dispatch, query]);

  const clearSuggestions = () => {
    setQuery(null);
    setSuggestions([]);
  };

  const requestSuggestions = (text: string) => {
    const trimmedText = text.trim();
    if (trimmedText.length < MIN_QUERY_LENGTH) {
      clearSuggestions();
    } else {
      setQuery(trimmedText);
    }
  };

  return { suggestions, requestSuggestions, clearSuggestions };
};
