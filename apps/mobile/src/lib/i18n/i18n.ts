import './polyfills';

import { DEFAULT_LOCALE } from '@onhand/core/locale';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { fr } from './fr';

/** For code outside components. Components call `useTranslation`, to follow language changes. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, fr },
  lng: DEFAULT_LOCALE,
  fallbackLng: DEFAULT_LOCALE,
  defaultNS: 'common',
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});
