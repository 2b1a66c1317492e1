import type { Invitation, Offer } from '@onhand/core/contract/offer';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { callApi } from '@/lib/api/call-api';
import { formatHours } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';

import { InvitationTag } from './invitation-tag';
import { useOfferMutation, useOffers } from './offer-queries';
import { findConflictingShift, getInvitationState, type InvitationState } from './offer-rules';

const ACCEPTABLE_STATES: InvitationState[] = ['pending', 'declined', 'withdrawn'];

function AnswerButtons({
  offer,
  isUnanswered,
}: {
  offer: Offer;
  isUnanswered: boolean;
}): ReactNode {
  const { t } = useTranslation('offers');
  const locale = useLocale();
  const params = { id: offer.id };
  const accept = useOfferMutation(() => callApi('POST /offers/:id/accept', { params }));
  const decline = useOfferMutation(() => callApi('POST /offers/:id/decline', { params }));
  const conflictingShift = findConflictingShift(offer, useOffers('upcoming').data ?? []);

  return (
    <>
      {conflictingShift && (
        <Banner
          icon={CalendarX}
          message={t('answer.conflict', { hours: formatHours(conflictingShift, locale) })}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        {isUnanswered && (
          <Button
            variant="soft"
            label={t('answer.decline')}
            isLoading={decline.isPending}
            isDisabled={accept.isPending}
            onPress={() => decline.mutate()}
            className="grow"
          />
        )}
        <Button
          variant={isUnanswered ? 'primary' : 'soft'}
          label={t(isUnanswered ? 'answer.accept' : 'answer.acceptAfterAll')}
          isLoading={accept.isPending}
          isDisabled={decline.isPending || conflictingShift !== undefined}
          onPress={() => accept.mutate()}
          className="grow-[4]"
        />
      </View>
    </>
  );
}

interface SeekerAnswerProps {
  offer: Offer;
  invitation: Invitation;
}

/** The state of a seeker's own invitation, and the answers that they can give now. */
export function SeekerAnswer({ offer, invitation }: SeekerAnswerProps): ReactNode {
  const { t } = useTranslation('offers');
  const state = getInvitationState(offer, invitation);
  const canAccept = offer.status === 'open' && ACCEPTABLE_STATES.includes(state);
  const confirm = useOfferMutation(() =>
    callApi('POST /offers/:id/confirm', { params: { id: offer.id } }),
  );

  return (
    <>
      {state !== 'pending' && <InvitationTag offer={offer} invitation={invitation} />}
      {canAccept && <AnswerButtons offer={offer} isUnanswered={state === 'pending'} />}
      {state === 'ended' && (
        <Button
          label={t('answer.confirmWorked')}
          isLoading={confirm.isPending}
          onPress={() => confirm.mutate()}
        />
      )}
    </>
  );
}
