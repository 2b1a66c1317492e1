import type { QueryKey } from '@tanstack/react-query';

import { queryClient } from './query-client';

/**
 * Refetches the queries under `queryKey`, or all of them, after a change. Invalidation alone would
 * reuse a first fetch that is in flight, whose response may predate the change.
 */
export async function refreshQueries(queryKey?: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
