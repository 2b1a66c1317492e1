import { noop } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '../connectivity';
import { useLocaleStore } from '../i18n/locale';
import { updateSettings } from './session-actions';
import { useUser } from './session-store';

/** Saves a chosen language to the account. A failed save repeats on reconnection or next launch. */
export function useLocaleSync(): void {
  const { locale, isUserChoice } = useLocaleStore();
  const accountLocale = useUser()?.locale;
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline && isUserChoice && accountLocale && accountLocale !== locale) {
      updateSettings({ locale }).catch(noop);
    }
  }, [accountLocale, isOnline, isUserChoice, locale]);
}
