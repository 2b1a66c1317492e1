import type { AvailabilityException, ExceptionList } from '@onhand/core/contract/availability';
import { queryOptions } from '@tanstack/react-query';

import { OWN_CV_KEY, refreshOwnCv } from '@/features/own-cv/queries';
import { callApi } from '@/lib/api/call-api';
import { queryClient } from '@/lib/query/query-client';
import { getSessionGeneration } from '@/lib/session/session-store';

export const exceptionsQuery = queryOptions({
  queryKey: [OWN_CV_KEY, 'exceptions'],
  queryFn: ({ signal }) => callApi('GET /me/availability/exceptions', { signal }),
  meta: { persist: true },
});

async function storeResponse(request: Promise<ExceptionList>): Promise<void> {
  const sessionGeneration = getSessionGeneration();
  try {
    const list = await request;
    if (sessionGeneration !== getSessionGeneration()) return;
    queryClient.setQueryData(exceptionsQuery.queryKey, list);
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
