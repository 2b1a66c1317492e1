import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribeToFocus(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

/** False while the app is in the background, or its browser tab is hidden. */
export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
}
