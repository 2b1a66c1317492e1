import type { OwnCv } from '@onhand/core/contract/own-cv';
import { toXpRules } from '@onhand/core/cv/xp';
import { queryOptions } from '@tanstack/react-query';

import { callApi } from '@/lib/api/call-api';
import { replaceQueryData } from '@/lib/query/cache-response';
import { refreshQueries } from '@/lib/query/refresh-queries';
import { getUser } from '@/lib/session/session-store';

/** The prefix of every query that `refreshOwnCv` refetches. */
export const OWN_CV_KEY = 'own-cv';

export const serverCvQuery = queryOptions({
  queryKey: [OWN_CV_KEY, 'content'],
  queryFn: ({ signal }) => callApi('GET /me/cv', { signal }),
  meta: { persist: true },
});

/** The first item is the main activity in the first city. */
export const ranksQuery = queryOptions({
  queryKey: [OWN_CV_KEY, 'ranks'],
  queryFn: async ({ signal }) => (await callApi('GET /me/ranks', { signal })).items,
  meta: { persist: true },
});

export const nextStepsQuery = queryOptions({
  queryKey: [OWN_CV_KEY, 'next-steps'],
  queryFn: async ({ signal }) => (await callApi('GET /me/next-steps', { signal })).items,
  meta: { persist: true },
});

export const xpRulesQuery = queryOptions({
  queryKey: [OWN_CV_KEY, 'xp-rules'],
  queryFn: async ({ signal }) => toXpRules((await callApi('GET /xp-rules', { signal })).items),
  meta: { persist: true },
});

export function refreshOwnCv(): Promise<void> {
  return refreshQueries([OWN_CV_KEY]);
}

/** Shows the response to a write at once. The refetch corrects responses that arrive reordered. */
export function storeServerCv(cv: OwnCv): void {
  // A response can arrive after its account has signed out.
  if (cv.id !== getUser()?.id) return;
  replaceQueryData(serverCvQuery.queryKey, cv);
  void refreshOwnCv();
}
