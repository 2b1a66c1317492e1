import { noop, type Query, type QueryKey } from '@tanstack/react-query';

import { queryClient } from './query-client';

async function refreshQuery(query: Query): Promise<void> {
  await query.promise?.catch(noop);
  await queryClient.invalidateQueries(
    { predicate: (cachedQuery) => cachedQuery === query },
    // The calls that waited for the same fetch share one refetch.
    { cancelRefetch: false },
  );
}

/**
 * Refetches the queries under `queryKey`, or all of them, after a change. A fetch in flight may
 * predate the change, so a new one follows it. If it were cancelled instead, changes that arrive
 * faster than responses would keep a screen from ever updating.
 */
export async function refreshQueries(queryKey?: QueryKey): Promise<void> {
  await Promise.all(queryClient.getQueryCache().findAll({ queryKey }).map(refreshQuery));
}

/** Refetches after a reconnection, when a fetch in flight may never get its response. */
export async function restartQueries(queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await refreshQueries(queryKey);
}
