import { EVENTS_PATH } from '@onhand/core/contract/events';
import { useEffect } from 'react';

import { resolveApiUrl } from '../api/api-url';
import { useIsOnline } from '../connectivity';
import { useIsForeground } from '../query/use-is-foreground';
import { credentials } from '../session/credentials';
import { expireSession, useUser } from '../session/session-store';
import { EventSocket } from './event-socket';
import { serverEvents } from './server-events';

const socket = new EventSocket({
  openSocket: () => new WebSocket(resolveApiUrl(EVENTS_PATH).replace(/^http/, 'ws')),
  getToken: () => credentials.getToken(),
  onEvent: serverEvents.emit,
  onSessionEnd: () => void expireSession(),
});

/** Keeps the app's only socket connected while a user is signed in and the app is in the foreground. */
export function useServerEventsConnection(): void {
  const userId = useUser()?.id;
  const isOnline = useIsOnline();
  const shouldConnect = useIsForeground() && userId !== undefined;

  useEffect(() => {
    if (!shouldConnect) return;
    socket.connect();
    return () => socket.disconnect();
  }, [shouldConnect, userId]);

  // Skips the remaining backoff once the server answers again.
  useEffect(() => {
    if (shouldConnect && isOnline) socket.connect();
  }, [isOnline, shouldConnect]);
}
