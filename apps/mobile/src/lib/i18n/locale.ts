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
  await loadTranslations(state.locale);
  useLocaleStore.setState(state);
  if (Platform.OS === 'web') document.documentElement.lang = state.locale;
  await i18n.changeLanguage(state.locale);
}

/** Rejects only when the translations fail to load. */
export async function restoreLocale(): Promise<void> {
  const locale = await storedLocale.read().catch(() => null);
  await applyLocale({ locale: locale ?? getDeviceLocale(), isUserChoice: locale !== null });
}

export async function setLocale(locale: Locale): Promise<void> {
  await applyLocale({ locale, isUserChoice: true });
  await storedLocale.write(locale);
}
