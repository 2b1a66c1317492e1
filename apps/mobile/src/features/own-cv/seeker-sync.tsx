import { MINUTE_MS } from '@onhand/core/durations';
import { focusManager, noop, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { callApi } from '@/lib/api/call-api';
import { useUser } from '@/lib/session/session-store';

import { getOutbox, startOutbox } from './outbox-store';
import { refreshOwnCv } from './queries';

/** The server moves `last_active_at` no more often than this. */
const APP_USE_INTERVAL_MS = 5 * MINUTE_MS;

function syncWithServer(): void {
  if (!onlineManager.isOnline()) return;
  void getOutbox().flushEntries();
  // A failed report is repeated on reconnection.
  if (focusManager.isFocused()) callApi('POST /me/app-use').then(refreshOwnCv, noop);
}

function startSeekerSync(userId: string): () => void {
  const stopOutbox = startOutbox(userId);
  const unsubscribeFromFocus = focusManager.subscribe(syncWithServer);
  const unsubscribeFromOnline = onlineManager.subscribe(syncWithServer);
  const intervalTimer = setInterval(syncWithServer, APP_USE_INTERVAL_MS);
  syncWithServer();

  return () => {
    clearInterval(intervalTimer);
    unsubscribeFromOnline();
    unsubscribeFromFocus();
    stopOutbox();
  };
}

/** While a seeker is signed in, sends their unsynced edits and reports foreground use. */
export function SeekerSync(): null {
  const user = useUser();
  const seekerId = user?.role === 'seeker' ? user.id : undefined;
  useEffect(() => (seekerId ? startSeekerSync(seekerId) : undefined), [seekerId]);
  return null;
}
