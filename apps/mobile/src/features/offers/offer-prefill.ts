import type { Offer } from '@onhand/core/contract/offer';
import { router } from 'expo-router';

import { queryClient } from '@/lib/query/query-client';

import { cacheRecipients, type Recipient } from './recipients';

export interface OfferPrefill extends Partial<
  Pick<Offer, 'activity_id' | 'city_id' | 'date' | 'start_time' | 'end_time' | 'places'>
> {
  /** The id of an offer that supplies the remaining fields. */
  repeat?: string;
}

const SEARCH_PREFILL_KEY = ['search-prefill'];

/** The address holds the recipients and `prefill`, so both survive sign-in and a reload. */
export function openOfferForm(recipients: readonly Recipient[], prefill: OfferPrefill): void {
  cacheRecipients(recipients);
  const to = recipients.map(({ id }) => id).join(',');
  router.navigate({ pathname: '/new-offer', params: { to, ...prefill } });
}

/** Records the open search, for an offer that starts from one of its CVs. */
export function cacheSearchPrefill(prefill: OfferPrefill): void {
  queryClient.setQueryData(SEARCH_PREFILL_KEY, prefill);
}

/** The latest search if it is for one of a candidate's `activityIds`, or else their main activity. */
export function getCandidatePrefill(activityIds: readonly number[]): OfferPrefill {
  const prefill = queryClient.getQueryData<OfferPrefill>(SEARCH_PREFILL_KEY);
  const isRelevant = prefill?.activity_id && activityIds.includes(prefill.activity_id);
  return isRelevant ? prefill : { activity_id: activityIds[0] };
}
