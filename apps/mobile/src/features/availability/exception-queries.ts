import type { AvailabilityException, ExceptionList } from '@onhand/core/contract/availability';
import { queryOptions } from '@tanstack/react-query';

import { OWN_CV_KEY, refreshOwnCv } from '@/features/own-cv/queries';
import { callApi } from '@/lib/api/call-api';
import { cacheResponse } from '@/lib/query/cache-response';

export const exceptionsQuery = queryOptions({
  queryKey: [OWN_CV_KEY, 'exceptions'],
  queryFn: ({ signal }) => callApi('GET /me/availability/exceptions', { signal }),
  meta: { persist: true },
});

async function storeResponse(request: Promise<ExceptionList>): Promise<void> {
  try {
    await cacheResponse(request, () => exceptionsQuery.queryKey);
  } finally {
    // An away exception moves the switch, and a request whose response was lost may have applied.
    void refreshOwnCv();
  }
}

export function saveException({ id, ...body }: AvailabilityException): Promise<void> {
  return storeResponse(callApi('PUT /me/availability/exceptions/:id', { params: { id }, body }));
}

export function deleteException(id: string): Promise<void> {
  return storeResponse(callApi('DELETE /me/availability/exceptions/:id', { params: { id } }));
}
