import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { confirmAction } from '@/ui/confirm';

import { i18n } from '../i18n/i18n';

/** Asks whether to drop unsaved changes. A form inside a `Sheet` calls it before closing. */
export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('discard.cancel'),
    isDestructive: true,
  });
}

/**
 * While `hasChanges`, asks before the screen is removed or the browser tab is closed.
 * Call `allowLeave` after a save, before navigating away.
 */
export function useLeaveGuard(hasChanges: boolean): { allowLeave: () => void } {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const decision = isLeaveAllowed.current ? Promise.resolve(true) : confirmDiscard();
    void decision.then((shouldLeave) => {
      if (shouldLeave) navigation.dispatch(data.action);
    });
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasChanges) return;
    const preventUnload = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [hasChanges]);

  return {
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
  };
}
