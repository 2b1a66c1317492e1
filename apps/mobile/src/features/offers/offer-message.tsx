import type { Message } from '@onhand/core/contract/chat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/ui/card';
import { ErrorBanner } from '@/ui/error-banner';
import { Skeleton, SkeletonGroup } from '@/ui/skeleton';
import { Text } from '@/ui/text';

import { InvitationTag } from './invitation-tag';
import { OfferCard } from './offer-card';
import { useOffer } from './offer-queries';

interface OfferMessageProps {
  offerId: string;
  message: Message;
}

/** An offer in a thread. If it fails to load, the summary in the sender's language is shown. */
export function OfferMessage({ offerId, message }: OfferMessageProps): ReactNode {
  const { t } = useTranslation('offers');
  const { data: offer, error, refetch } = useOffer(offerId);

  if (!offer) {
    return (
      <Card className="gap-3">
        <Text>{error ? t('preview', { text: message.text }) : t('shiftOffer')}</Text>
        {error ? (
          <ErrorBanner error={error} onRetry={() => void refetch()} />
        ) : (
          <SkeletonGroup>
            <Skeleton className="h-36" />
          </SkeletonGroup>
        )}
      </Card>
    );
  }

  const invitee = offer.invitees.find((item) => item.conversation_id === message.conversation_id);
  return (
    <OfferCard offer={offer} overline={t('shiftOffer')}>
      {invitee && <InvitationTag offer={offer} invitation={invitee} />}
    </OfferCard>
  );
}
