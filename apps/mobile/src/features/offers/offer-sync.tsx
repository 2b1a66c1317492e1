import { useEffect } from 'react';

import { serverEvents, type ServerEvent } from '@/lib/events/server-events';
import { restartQueries } from '@/lib/query/refresh-queries';

import { offerKeys, refreshOffer } from './offer-cache';

function handleServerEvent(event: ServerEvent): void {
  if (event.type === 'resync') void restartQueries(offerKeys.all);
  if (event.type === 'offer.changed') refreshOffer(event.offer_id);
}

/** Applies the server's offer events to every card and list. */
export function OfferSync(): null {
  useEffect(() => serverEvents.subscribe(handleServerEvent), []);
  return null;
}
