import { useFocusEffect } from 'expo-router';
import { startTransition, useCallback, useState } from 'react';

/** Like `useIsFocused`, but the caller renders after the screen that covers it, not before. */
export function useDeferredIsFocused(): boolean {
  const [isFocused, setIsFocused] = useState(true);
  useFocusEffect(
    useCallback(() => {
      startTransition(() => setIsFocused(true));
      return () => startTransition(() => setIsFocused(false));
    }, []),
  );
  return isFocused;
}
