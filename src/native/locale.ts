import { getLocales } from 'react-native-localize';
import type { LocaleProvider } from '../shared/services/services';

const FALLBACK_LANGUAGE_TAG = 'en-US';

export const locale: LocaleProvider = {
  getLanguageTag: () => getLocales()[0]?.languageTag ?? FALLBACK_LANGUAGE_TAG,
};
