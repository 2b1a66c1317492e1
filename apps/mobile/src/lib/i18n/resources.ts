import type { Locale } from '@onhand/core/locale';
import type { Resource, ResourceLanguage } from 'i18next';

import { en } from './en';
import { fr } from './fr';

/** Phones have a single bundle, which holds every language. */
export const BUNDLED_RESOURCES: Resource = { en, fr };

export const RESOURCE_LOADERS: Partial<Record<Locale, () => Promise<ResourceLanguage>>> = {};
