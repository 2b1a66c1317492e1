import { DAY_MS } from '@onhand/core/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { noop, type InfiniteData } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client';

import { getUser, useSessionStore } from '../session/session-store';
import { getAccountStorageKey } from '../storage';
import { queryClient } from './query-client';
import { refreshQueries } from './refresh-queries';

/** Increase when a persisted response changes shape, to discard the caches of older releases. */
const CACHE_VERSION = '1';
const MAX_CACHE_AGE_MS = 30 * DAY_MS;
/** Keeps the cache well under the 2 MB that Android can read as one value. */
const MAX_PERSISTED_QUERY_COUNT = 60;

function getCacheKey(): string {
  return getAccountStorageKey(getUser()?.id ?? 'visitor', 'query-cache');
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function keepFirstPage(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/** Keeps the most recently updated queries, each as its last successful result. */
function serializeCache(cache: PersistedClient): string {
  const queries = [...cache.clientState.queries]
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_QUERY_COUNT)
    .map(({ state, ...query }) => ({
      ...query,
      state: { ...state, data: keepFirstPage(state.data), status: 'success', error: null },
    }));
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

function createPersister(key: string): Persister {
  // Reads are asynchronous and writes throttled, so either can finish after the account changed.
  const isCurrentAccount = (): boolean => key === getCacheKey();
  return createAsyncStoragePersister({
    key,
    serialize: serializeCache,
    storage: {
      async getItem() {
        const json = await AsyncStorage.getItem(key);
        return isCurrentAccount() ? json : null;
      },
      async setItem(_key, json) {
        if (isCurrentAccount()) await AsyncStorage.setItem(key, json);
      },
      removeItem: () => AsyncStorage.removeItem(key),
    },
  });
}

/** Loads the current account's persisted queries. An unreadable cache is discarded. */
export function restoreCache(): Promise<void> {
  return persistQueryClientRestore({
    queryClient,
    persister: createPersister(getCacheKey()),
    buster: CACHE_VERSION,
    maxAge: MAX_CACHE_AGE_MS,
  }).catch(noop);
}

function persistCacheChanges(): () => void {
  return persistQueryClientSubscribe({
    queryClient,
    persister: createPersister(getCacheKey()),
    buster: CACHE_VERSION,
    dehydrateOptions: {
      // Unlike the default predicate, this keeps a query whose last refetch failed.
      shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
    },
  });
}

/** Persists the cache under the current account, and returns a function that stops doing so. */
export function startCachePersistence(): () => void {
  let stopPersisting = persistCacheChanges();

  const unsubscribeFromSession = useSessionStore.subscribe((session, previousSession) => {
    if (session.generation === previousSession.generation) return;
    stopPersisting();
    if (previousSession.user) {
      queryClient.getMutationCache().clear();
      queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
      void queryClient.resetQueries();
    } else {
      // A visitor's data is public, so it stays on screen while it is refetched.
      void refreshQueries();
    }
    void restoreCache();
    stopPersisting = persistCacheChanges();
  });

  return () => {
    unsubscribeFromSession();
    stopPersisting();
  };
}
