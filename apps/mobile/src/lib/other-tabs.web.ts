/** Calls `listener` when another tab changes a key under `keyPrefix`, until unsubscribed. */
export function subscribeToOtherTabs(keyPrefix: string, listener: () => void): () => void {
  function handleStorageEvent(event: StorageEvent): void {
    if (event.key?.startsWith(keyPrefix)) listener();
  }
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
}
