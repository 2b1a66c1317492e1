import type { RecruiterProfile, RecruiterProfileInput } from '@onhand/core/contract/recruiter';
import { queryOptions } from '@tanstack/react-query';

import { callApi } from '@/lib/api/call-api';
import { ignoreNotFound } from '@/lib/api/errors';
import { cacheResponse } from '@/lib/query/cache-response';
import { queryClient } from '@/lib/query/query-client';

/** Resolves to null before the first save. */
function fetchRecruiterProfile(): Promise<RecruiterProfile | null> {
  return callApi('GET /me/recruiter-profile').catch(ignoreNotFound);
}

export const recruiterProfileQuery = queryOptions({
  queryKey: ['recruiter-profile'],
  queryFn: fetchRecruiterProfile,
  meta: { persist: true },
});

/** A profile cannot be removed, so only its absence is checked with the server. */
export async function hasRecruiterProfile(): Promise<boolean> {
  const profile =
    queryClient.getQueryData(recruiterProfileQuery.queryKey) ??
    (await cacheResponse(fetchRecruiterProfile(), () => recruiterProfileQuery.queryKey));
  return profile !== null;
}

export async function saveRecruiterProfile(body: RecruiterProfileInput): Promise<void> {
  const request = callApi('PUT /me/recruiter-profile', { body });
  await cacheResponse(request, () => recruiterProfileQuery.queryKey);
}
