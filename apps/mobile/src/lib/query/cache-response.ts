import type { QueryKey } from '@tanstack/react-query';

import { getSessionGeneration } from '../session/session-store';
import { queryClient } from './query-client';

/** Also cancels the query's fetch in flight, whose older response would overwrite `data`. */
export function replaceQueryData(queryKey: QueryKey, data: unknown): void {
  void queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData(queryKey, data);
}

/** Caches the response to `request`, unless the account changed while it was in flight. */
export async function cacheResponse<Data>(
  request: Promise<Data>,
  getQueryKey: (data: Data) => QueryKey,
): Promise<Data> {
  const sessionGeneration = getSessionGeneration();
  const data = await request;
  if (sessionGeneration === getSessionGeneration()) replaceQueryData(getQueryKey(data), data);
  return data;
}
