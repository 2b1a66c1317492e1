import type { List } from '@onhand/core/contract/endpoint';
import type { Offer } from '@onhand/core/contract/offer';
import { MINUTE_MS } from '@onhand/core/durations';
import {
  queryOptions,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { callApi } from '@/lib/api/call-api';
import { ApiError } from '@/lib/api/errors';
import { cacheResponse } from '@/lib/query/cache-response';
import { refreshQueries } from '@/lib/query/refresh-queries';
import { showErrorToast } from '@/ui/toast';

import { offerKeys, refreshOffer, type OfferPeriod } from './offer-cache';

/** The end of a shift is the only change that has no event. */
const POLL_INTERVAL_MS = MINUTE_MS;

/** Requests nothing without `id`. */
export function getOfferQuery(id: string | undefined): UseQueryOptions<Offer> {
  return {
    queryKey: offerKeys.offer(id),
    queryFn: id
      ? ({ signal }) => callApi('GET /offers/:id', { params: { id }, signal })
      : skipToken,
    meta: { persist: true },
  };
}

export function useOffer(id: string): UseQueryResult<Offer> {
  return useQuery({
    ...getOfferQuery(id),
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) => state.data?.has_ended === false && POLL_INTERVAL_MS,
  });
}

function flattenPages({ pages }: InfiniteData<List<Offer>>): Offer[] {
  return pages.flatMap((page) => page.items);
}

export function useOffers(period: OfferPeriod): UseInfiniteQueryResult<Offer[]> {
  return useInfiniteQuery({
    queryKey: offerKeys.list(period),
    queryFn: ({ pageParam: cursor, signal }) =>
      callApi('GET /offers', { query: { period, cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    select: flattenPages,
    subscribed: useIsFocused(),
    refetchInterval: POLL_INTERVAL_MS,
    meta: { persist: true },
  });
}

async function fetchLatestOffer(): Promise<Offer | null> {
  const [upcoming, past] = await Promise.all([
    callApi('GET /offers', { query: { period: 'upcoming' } }),
    callApi('GET /offers', { query: { period: 'past' } }),
  ]);
  const offers = [...upcoming.items, ...past.items];
  return offers.sort((left, right) => right.created_at.localeCompare(left.created_at))[0] ?? null;
}

/** The offer that the recruiter sent last, or null before their first. */
export const latestOfferQuery = queryOptions({
  queryKey: offerKeys.latest,
  queryFn: fetchLatestOffer,
});

/** Stores the offer that `request` creates or changes. */
export async function storeOffer(request: Promise<Offer>): Promise<Offer> {
  const offer = await cacheResponse(request, ({ id }) => offerKeys.offer(id));
  // The event of a later change may have arrived before this response.
  refreshOffer(offer.id);
  return offer;
}

/** Sends a request that changes an offer. A refusal means that the cached offers are outdated. */
export function useOfferMutation(
  changeOffer: () => Promise<Offer>,
  showError: (error: Error) => void = showErrorToast,
): UseMutationResult<Offer, Error, void> {
  return useMutation({
    mutationFn: () => storeOffer(changeOffer()),
    onError(error) {
      showError(error);
      if (error instanceof ApiError) void refreshQueries(offerKeys.all);
    },
  });
}
