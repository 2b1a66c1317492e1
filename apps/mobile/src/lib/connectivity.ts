import { MINUTE_MS, SECOND_MS } from '@onhand/core/durations';
import { focusManager, noop, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { callApi } from './api/call-api';
import { setSlowRequestListener } from './api/send-request';
import { subscribeToNetwork } from './network';
import { queryClient } from './query/query-client';

const HEALTH_CHECK_INTERVAL_MS = 3 * SECOND_MS;
/** Each reconnection sends requests, which on a slow connection would cause the next one. */
const SLOW_REQUEST_COOLDOWN_MS = MINUTE_MS;

function subscribeToOnlineState(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

/** False when the device has no network, and also when the server becomes slow or is down. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}

/**
 * Drives TanStack Query's focus and online managers, and returns a function that stops doing so.
 * Only a response from the server ends the offline state, so the app polls `/health` meanwhile.
 */
export function startConnectivityMonitor(): () => void {
  let isCheckPending = false;
  let cooldownEndMs = 0;

  function handleSlowRequest(): void {
    // No reconnection starts a mutation, and the user is waiting for its result.
    if (Date.now() < cooldownEndMs && queryClient.isMutating() === 0) return;
    cooldownEndMs = Date.now() + SLOW_REQUEST_COOLDOWN_MS;
    onlineManager.setOnline(false);
  }

  async function checkHealthIfOffline(): Promise<void> {
    if (isCheckPending || onlineManager.isOnline() || !focusManager.isFocused()) return;
    isCheckPending = true;
    await callApi('GET /health').catch(noop);
    isCheckPending = false;
  }

  setSlowRequestListener(handleSlowRequest);
  const pollTimer = setInterval(() => void checkHealthIfOffline(), HEALTH_CHECK_INTERVAL_MS);
  const unsubscribeFromNetwork = subscribeToNetwork((isConnected) => {
    if (isConnected) void checkHealthIfOffline();
    else onlineManager.setOnline(false);
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    void checkHealthIfOffline();
  });

  return () => {
    setSlowRequestListener(undefined);
    clearInterval(pollTimer);
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
