import type { SavedSearch } from '@onhand/core/contract/saved-search';
import { hashKey, queryOptions } from '@tanstack/react-query';

import { callApi } from '@/lib/api/call-api';
import { refreshQueries } from '@/lib/query/refresh-queries';

import { parseSearch, type CompleteSearch, type StackSearch } from './stack-search';

export const savedSearchesQuery = queryOptions({
  queryKey: ['saved-searches'],
  queryFn: async ({ signal }) => (await callApi('GET /me/saved-searches', { signal })).items,
  meta: { persist: true },
});

export async function saveSearch(search: CompleteSearch): Promise<void> {
  await callApi('POST /me/saved-searches', { body: search });
  await refreshQueries(savedSearchesQuery.queryKey);
}

export async function deleteSavedSearch(id: string): Promise<void> {
  await callApi('DELETE /me/saved-searches/:id', { params: { id } });
  await refreshQueries(savedSearchesQuery.queryKey);
}

/** Ignores the order within each list, as the server does. */
function hashSearch({ contract_type, skill, weekday, ...criteria }: StackSearch): string {
  return hashKey([criteria, ...[contract_type, skill, weekday].map((list) => [...list].sort())]);
}

export function findSavedSearch(
  savedSearches: readonly SavedSearch[],
  search: StackSearch,
): SavedSearch | undefined {
  return savedSearches.find(({ query }) => hashSearch(parseSearch(query)) === hashSearch(search));
}
