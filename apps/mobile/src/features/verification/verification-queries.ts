import type { VerificationRequest } from '@onhand/core/contract/verification';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/call-api';
import { ignoreNotFound } from '@/lib/api/errors';
import { cacheResponse } from '@/lib/query/cache-response';

/** A request holds for one name, since renaming the business deletes it. */
function getQueryKey(companyName: string): QueryKey {
  return ['verification', companyName];
}

/** The data is null when the business has made no request. */
export function useVerificationRequest(
  companyName: string,
): UseQueryResult<VerificationRequest | null> {
  return useQuery({
    queryKey: getQueryKey(companyName),
    queryFn: ({ signal }) => callApi('GET /me/verification', { signal }).catch(ignoreNotFound),
    staleTime: 0,
  });
}

export async function requestVerification(
  body: Pick<VerificationRequest, 'company_number' | 'website'>,
): Promise<void> {
  const request = callApi('PUT /me/verification', { body });
  await cacheResponse(request, ({ company_name }) => getQueryKey(company_name));
}
