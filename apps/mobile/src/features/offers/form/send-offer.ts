import type { Offer } from '@onhand/core/contract/offer';
import type * as z from 'zod';

import { callApi } from '@/lib/api/call-api';
import { cacheResponse } from '@/lib/query/cache-response';

import { latestOfferQuery, storeOffer } from '../offer-queries';
import type { offerFormSchema } from './offer-values';

/** A repeated `clientId` returns the original offer, so a retry never sends a second one. */
export async function sendOffer(
  clientId: string,
  { date, start_time, end_time, ...fields }: z.output<typeof offerFormSchema>,
): Promise<Offer> {
  const { starts_at, ends_at } = await callApi('GET /period', {
    query: { city_id: fields.city_id, date, start_time, end_time },
  });
  const request = callApi('POST /offers', {
    body: { ...fields, starts_at, ends_at, client_id: clientId },
  });
  return cacheResponse(storeOffer(request), () => latestOfferQuery.queryKey);
}
