import { weakMapMemoize } from '@reduxjs/toolkit';
import { createInstance } from 'i18next';
import { appeals } from './en/appeals';
import { backup } from './en/backup';
import { common } from './en/common';
import { deadlines } from './en/deadlines';
import { home } from './en/home';
import { letters } from './en/letters';
import { payments } from './en/payments';
import { plans } from './en/plans';
import { prescriptions } from './en/prescriptions';
import { reminders } from './en/reminders';
import { settings } from './en/settings';
import { wizard } from './en/wizard';

const translation = {
  appeals,
  backup,
  common,
  deadlines,
  home,
  letters,
  payments,
  plans,
  prescriptions,
  reminders,
  settings,
  wizard,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

// Hermes has no Intl.PluralRules. For a language code without a region, i18next then applies its
// built-in one/other rule, which is correct for English. Another language needs a polyfill.
const i18n = createInstance();
i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders strings as text, and HTML documents escape their own content.
  interpolation: { escapeValue: false },
});

/** Caches the results of calls without options. The language never changes at run time. */
export const t: typeof i18n.t = weakMapMemoize(i18n.t);
