import type { OfferListQuery } from '@onhand/core/contract/offer';
import type { QueryKey } from '@tanstack/react-query';

import { refreshQueries } from '@/lib/query/refresh-queries';

export type OfferPeriod = OfferListQuery['period'];

export const offerKeys = {
  all: ['offers'],
  latest: ['offers', 'latest'],
  lists: ['offers', 'list'],
  list: (period: OfferPeriod): QueryKey => ['offers', 'list', period],
  offer: (offerId: string | undefined): QueryKey => ['offers', 'offer', offerId],
};

/** Refetches an offer, and the lists that may hold it. */
export function refreshOffer(offerId: string): void {
  void refreshQueries(offerKeys.offer(offerId));
  void refreshQueries(offerKeys.lists);
}
