import { noop, type Query, type QueryFilters, type QueryKey } from '@tanstack/react-query';

import { queryClient } from './query-client';

async function refreshQuery(query: Query): Promise<void> {
  // A first fetch finishes, or frequent changes would keep a screen empty on a slow connection.
  if (query.state.data === undefined) await query.promise?.catch(noop);

  const filters: QueryFilters = { predicate: (cachedQuery) => cachedQuery === query };
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/**
 * Refetches the queries under `queryKey`, or all of them, after a change. Invalidation alone can
 * reuse a fetch that is in flight, whose response may predate the change.
 */
export async function refreshQueries(queryKey?: QueryKey): Promise<void> {
  await Promise.all(queryClient.getQueryCache().findAll({ queryKey }).map(refreshQuery));
}
