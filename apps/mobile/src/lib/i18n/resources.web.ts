import type { Locale } from '@onhand/core/locale';
import type { Resource, ResourceLanguage } from 'i18next';

import { common as englishCommon } from './en/common';
import { common as frenchCommon } from './fr/common';

/** The crash screen needs these when a language fails to download. */
export const BUNDLED_RESOURCES: Resource = {
  en: { common: englishCommon },
  fr: { common: frenchCommon },
};

export const RESOURCE_LOADERS: Record<Locale, () => Promise<ResourceLanguage>> = {
  en: async () => (await import('./en')).en,
  fr: async () => (await import('./fr')).fr,
};
