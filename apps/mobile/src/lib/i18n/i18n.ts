import './polyfills';

import { DEFAULT_LOCALE, type Locale } from '@onhand/core/locale';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { BUNDLED_RESOURCES, RESOURCE_LOADERS } from './resources';

/** For code outside components. Components call `useTranslation`, to follow language changes. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: BUNDLED_RESOURCES,
  lng: DEFAULT_LOCALE,
  fallbackLng: DEFAULT_LOCALE,
  defaultNS: 'common',
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

/** Adds the texts of `locale` that are not bundled. In a browser this is a download, which can fail. */
export async function loadTranslations(locale: Locale): Promise<void> {
  const namespaces = (await RESOURCE_LOADERS[locale]?.()) ?? {};
  for (const [namespace, texts] of Object.entries(namespaces)) {
    i18n.addResourceBundle(locale, namespace, texts);
  }
}
