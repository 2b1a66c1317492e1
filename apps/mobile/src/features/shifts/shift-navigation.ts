import type { Offer } from '@onhand/core/contract/offer';
import { router } from 'expo-router';

import { startSelection } from '@/features/offers/selection-store';
import { getSearchHref, NO_FILTERS, type StackPeriod } from '@/features/stack/stack-search';

function openStack({ activity_id, city_id }: Offer, period: StackPeriod): void {
  router.dismissTo(getSearchHref('/search', { activity_id, city_id, ...period, ...NO_FILTERS }));
}

/** Opens the Stack in selection mode, on the people who are free for the hours of `offer`. */
export function selectMoreInvitees(offer: Offer): void {
  const { date, start_time, end_time } = offer;
  startSelection({ type: 'invite', offer });
  openStack(offer, { date, start_time, end_time });
}

/** Opens the Stack in selection mode, with those who accepted `offer` and are available selected. */
export function repeatOffer(offer: Offer): void {
  const recipients = offer.invitees
    .filter(({ status, candidate }) => status === 'accepted' && candidate.is_available)
    .map(({ candidate }) => candidate);
  startSelection({ type: 'repeat', offer }, recipients);
  openStack(offer, {});
}
