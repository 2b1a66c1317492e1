import type { ReactNode } from 'react';

import { ChatSync } from '@/features/chat/chat-sync';
import { PushSync } from '@/features/notifications/push-sync';
import { OfferSync } from '@/features/offers/offer-sync';
import { SeekerSync } from '@/features/own-cv/seeker-sync';
import { useServerEventsConnection } from '@/lib/events/use-server-events-connection';

/** Keeps an account's data in step with the server, whichever screen is open. */
export function AccountSync(): ReactNode {
  useServerEventsConnection();
  return (
    <>
      <SeekerSync />
      <ChatSync />
      <OfferSync />
      <PushSync />
    </>
  );
}
