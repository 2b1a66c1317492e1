import type { PublicCv } from '@onhand/core/contract/candidates';
import type { Card } from '@onhand/core/contract/stack';
import { SECOND_MS } from '@onhand/core/durations';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';

import { callApi } from '@/lib/api/call-api';
import { isUnknownIdError } from '@/lib/api/errors';
import { queryClient } from '@/lib/query/query-client';

const POLL_INTERVAL_MS = 10 * SECOND_MS;

async function fetchPublicCv(id: string, signal: AbortSignal): Promise<PublicCv | null> {
  try {
    return await callApi('GET /candidates/:id', { params: { id }, signal });
  } catch (error) {
    if (isUnknownIdError(error)) return null;
    throw error;
  }
}

/** The data is null for a hidden or unknown CV, which also replaces the copy on the device. */
export function usePublicCv(candidateId: string): UseQueryResult<PublicCv | null> {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['public-cv', candidateId],
    queryFn: ({ signal }) => fetchPublicCv(candidateId, signal),
    staleTime: 0,
    // Polling without data would alternate the error state with the skeleton.
    refetchInterval: ({ state }) => isFocused && state.data !== undefined && POLL_INTERVAL_MS,
    meta: { persist: true },
  });
}

/** Caches `card`, so that the CV's header shows without waiting for the server. */
export function openCvScreen(card: Card): void {
  queryClient.setQueryData(['opened-card'], card);
  router.navigate(`/cv/${card.id}`);
}

export function getCachedCard(candidateId: string): Card | undefined {
  const card = queryClient.getQueryData<Card>(['opened-card']);
  return card?.id === candidateId ? card : undefined;
}
