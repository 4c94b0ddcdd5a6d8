import { useEffect } from 'react';
import { useAppSelector } from '../features/store/hooks';
import { selectLocale } from '../features/store/selectors';
import { getDateInputPattern } from '../shared/dateInput';

/** Fills the cache of `getDateInputPattern`, whose first call would otherwise delay the first form. */
export const usePreloadedDatePattern = (): void => {
  const locale = useAppSelector(selectLocale);
  useEffect(() => {
    getDateInputPattern(locale);
  }, [locale]);
};
