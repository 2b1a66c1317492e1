import type { RecruiterProfile, RecruiterProfileInput } from '@onhand/core/contract/recruiter';
import { queryOptions } from '@tanstack/react-query';

import { callApi } from '@/lib/api/call-api';
import { hasErrorCode } from '@/lib/api/errors';
import { queryClient } from '@/lib/query/query-client';

/** Resolves to null before the first save. */
async function fetchRecruiterProfile(): Promise<RecruiterProfile | null> {
  try {
    return await callApi('GET /me/recruiter-profile');
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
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
    (await queryClient.fetchQuery({ ...recruiterProfileQuery, staleTime: 0 }));
  return profile !== null;
}

export async function saveRecruiterProfile(body: RecruiterProfileInput): Promise<void> {
  const profile = await callApi('PUT /me/recruiter-profile', { body });
  queryClient.setQueryData(recruiterProfileQuery.queryKey, profile);
}
