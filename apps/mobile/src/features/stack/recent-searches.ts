import { deduplicateBy } from '@onhand/core/collections';
import { noop, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { refreshQueries } from '@/lib/query/refresh-queries';
import { getUser, useUser } from '@/lib/session/session-store';
import { createStoredValue, getAccountStorageKey } from '@/lib/storage';

import {
  isCompleteSearch,
  NO_PERIOD,
  parseSearch,
  type CompleteSearch,
  type StackSearch,
} from './stack-search';

const MAX_RECENT_SEARCH_COUNT = 4;

function getStorageKey(userId = 'visitor'): string {
  return getAccountStorageKey(userId, 'recent-searches');
}

async function readRecentSearches(storageKey: string): Promise<CompleteSearch[]> {
  const searches = await createStoredValue<CompleteSearch[]>(storageKey).read();
  return (searches ?? []).map(parseSearch).filter(isCompleteSearch);
}

/** Keeps the latest search of each activity and city. A fixed date is dropped, since it expires. */
async function saveRecentSearch(search: CompleteSearch): Promise<void> {
  const storageKey = getStorageKey(getUser()?.id);
  const latestSearch = search.date ? { ...search, ...NO_PERIOD } : search;
  const searches = deduplicateBy(
    [latestSearch, ...(await readRecentSearches(storageKey))],
    ({ activity_id, city_id }) => `${activity_id}:${city_id}`,
  );
  await createStoredValue(storageKey).write(searches.slice(0, MAX_RECENT_SEARCH_COUNT));
  await refreshQueries(['recent-searches']);
}

/** The current account's searches on this device, latest first. */
export function useRecentSearches(): CompleteSearch[] {
  const storageKey = getStorageKey(useUser()?.id);
  const { data = [] } = useQuery({
    queryKey: ['recent-searches', storageKey],
    queryFn: () => readRecentSearches(storageKey),
  });
  return data;
}

export function useSaveRecentSearch(search: StackSearch): void {
  useEffect(() => {
    // A failed write loses only the history, so it does not interrupt the search.
    if (isCompleteSearch(search)) saveRecentSearch(search).catch(noop);
  }, [search]);
}
