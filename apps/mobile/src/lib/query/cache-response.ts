import type { QueryKey } from '@tanstack/react-query';

import { getSessionGeneration } from '../session/session-store';
import { queryClient } from './query-client';

/** Caches the response to `request`, unless the account changed while it was in flight. */
export async function cacheResponse<Data>(
  request: Promise<Data>,
  getQueryKey: (data: Data) => QueryKey,
): Promise<Data> {
  const sessionGeneration = getSessionGeneration();
  const data = await request;
  if (sessionGeneration !== getSessionGeneration()) return data;

  const queryKey = getQueryKey(data);
  // A fetch that started before `request` would otherwise overwrite `data`.
  await queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData(queryKey, data);
  return data;
}
