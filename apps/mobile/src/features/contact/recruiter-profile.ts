import type { RecruiterProfileInput } from '@onhand/core/contract/recruiter';
import { queryOptions } from '@tanstack/react-query';

import { callApi } from '@/lib/api/call-api';
import { ignoreNotFound } from '@/lib/api/errors';
import { cacheResponse } from '@/lib/query/cache-response';
import { queryClient } from '@/lib/query/query-client';

/** The data is null before the first save. */
export const recruiterProfileQuery = queryOptions({
  queryKey: ['recruiter-profile'],
  queryFn: () => callApi('GET /me/recruiter-profile').catch(ignoreNotFound),
  meta: { persist: true },
});

/** A profile cannot be removed, so only its absence is checked with the server. */
export async function hasRecruiterProfile(): Promise<boolean> {
  const profile =
    queryClient.getQueryData(recruiterProfileQuery.queryKey) ??
    (await queryClient.fetchQuery({ ...recruiterProfileQuery, staleTime: 0 }));
  return profile !== null;
}

export async function saveRecruiterProfile(body: RecruiterProfileInput): Promise<void> {
  const request = callApi('PUT /me/recruiter-profile', { body });
  await cacheResponse(request, () => recruiterProfileQuery.queryKey);
}
