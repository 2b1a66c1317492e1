import { DEFAULT_LOCALE, LOCALES, type Locale } from '@onhand/core/locale';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { create } from 'zustand';

import { createStoredValue } from '../storage';
import { i18n, loadTranslations } from './i18n';

interface LocaleState {
  locale: Locale;
  /** False while the app follows the device's language. */
  isUserChoice: boolean;
}

const storedLocale = createStoredValue<Locale>('locale');
let lastChosenLocale: Locale | undefined;

export const useLocaleStore = create<LocaleState>(() => ({
  locale: DEFAULT_LOCALE,
  isUserChoice: false,
}));

export function useLocale(): Locale {
  return useLocaleStore((state) => state.locale);
}

export function getLocale(): Locale {
  return useLocaleStore.getState().locale;
}

function getDeviceLocale(): Locale {
  const [preferredLocale = DEFAULT_LOCALE] = getLocales().flatMap(({ languageCode }) =>
    LOCALES.filter((locale) => locale === languageCode),
  );
  return preferredLocale;
}

async function applyLocale(state: LocaleState): Promise<void> {
  useLocaleStore.setState(state);
  if (Platform.OS === 'web') document.documentElement.lang = state.locale;
  await i18n.changeLanguage(state.locale);
}

/** Rejects only when the translations fail to load. */
export async function restoreLocale(): Promise<void> {
  const chosenLocale = await storedLocale.read().catch(() => null);
  const locale = chosenLocale ?? getDeviceLocale();
  await loadTranslations(locale);
  await applyLocale({ locale, isUserChoice: chosenLocale !== null });
}

export async function setLocale(locale: Locale): Promise<void> {
  lastChosenLocale = locale;
  await loadTranslations(locale);
  // The user may have chosen another language during the download.
  if (locale !== lastChosenLocale) return;
  await applyLocale({ locale, isUserChoice: true });
  await storedLocale.write(locale);
}
