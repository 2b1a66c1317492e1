import { useFocusEffect, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';

import { guardBrowserNavigation } from './browser-leave-guard';
import { confirmDiscard } from './confirm-discard';

/**
 * While `hasChanges`, asks before the screen is removed or the browser tab is closed.
 * Call `allowLeave` after a save, before navigating away.
 */
export function useLeaveGuard(hasChanges: boolean): { allowLeave: () => void } {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);

  const confirmLeave = useCallback(async () => {
    isLeaveAllowed.current ||= await confirmDiscard();
    return isLeaveAllowed.current;
  }, []);

  usePreventRemove(hasChanges, ({ data }) => {
    void confirmLeave().then((shouldLeave) => {
      if (shouldLeave) navigation.dispatch(data.action);
    });
  });

  useFocusEffect(
    useCallback(
      () => (hasChanges ? guardBrowserNavigation(confirmLeave) : undefined),
      [confirmLeave, hasChanges],
    ),
  );

  return {
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
  };
}
