import type { Offer } from '@onhand/core/contract/offer';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { queryClient } from '@/lib/query/query-client';
import { Card } from '@/ui/card';
import { Touchable } from '@/ui/touchable';

import { offerKeys } from './offer-cache';
import { OfferSummary } from './offer-summary';
import { SeekerAnswer } from './seeker-answer';

function openShift(offer: Offer): void {
  // The screen shows this copy at once, also offline. `updatedAt` makes it refetch.
  queryClient.setQueryData(offerKeys.offer(offer.id), offer, { updatedAt: 0 });
  router.navigate(`/shift/${offer.id}`);
}

interface OfferCardProps {
  offer: Offer;
  overline?: string;
  /** Read-only content below the summary. */
  children?: ReactNode;
}

/** Opens the shift's screen. A seeker can also answer in place. */
export function OfferCard({ offer, overline, children }: OfferCardProps): ReactNode {
  return (
    <Card testID="offer-card" className="gap-3.5">
      <Touchable onPress={() => openShift(offer)} className="gap-3.5">
        <OfferSummary offer={offer} overline={overline} />
        {children}
      </Touchable>
      {/* The key keeps a pending answer from following a recycled list row. */}
      {offer.invitation && (
        <SeekerAnswer key={offer.id} offer={offer} invitation={offer.invitation} />
      )}
    </Card>
  );
}
