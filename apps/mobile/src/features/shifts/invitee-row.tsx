import type { Offer } from '@onhand/core/contract/offer';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileUser from 'lucide-react-native/icons/file-user';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CallButton } from '@/features/call/call-button';
import { navigateToThread } from '@/features/chat/open-thread';
import { InvitationTag } from '@/features/offers/invitation-tag';
import { openOfferForm } from '@/features/offers/offer-prefill';
import { useOfferMutation } from '@/features/offers/offer-queries';
import { getInvitationState } from '@/features/offers/offer-rules';
import { callApi } from '@/lib/api/call-api';
import { Avatar } from '@/ui/avatar';
import { Button, IconButton } from '@/ui/button';
import { ListGroup, ListRow } from '@/ui/list';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { CancelRow } from './cancel-row';

interface InviteeProps {
  offer: Offer;
  invitee: Offer['invitees'][number];
}

function InviteeMenu({ offer, invitee, name }: InviteeProps & { name: string }): ReactNode {
  const { t } = useTranslation(['offers', 'chat']);
  const [isOpen, setIsOpen] = useState(false);
  const { candidate } = invitee;
  const state = getInvitationState(offer, invitee);

  function openConversation(): void {
    setIsOpen(false);
    navigateToThread(invitee.conversation_id);
  }

  function openCv(): void {
    setIsOpen(false);
    router.navigate(`/cv/${candidate.id}`);
  }

  async function cancelInvitation(): Promise<Offer> {
    const params = { id: offer.id, candidate_id: candidate.id };
    const changedOffer = await callApi('POST /offers/:id/invitees/:candidate_id/cancel', {
      params,
    });
    setIsOpen(false);
    return changedOffer;
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('invitee.options', { name })}
        onPress={() => setIsOpen(true)}
        className="-mx-2"
      />
      <Sheet title={name} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ListGroup>
          <ListRow icon={MessageCircle} title={t('shift.message')} onPress={openConversation} />
          {candidate.can_view_cv && (
            <ListRow icon={FileUser} title={t('chat:thread.viewCv')} onPress={openCv} />
          )}
          {(state === 'pending' || state === 'accepted') && (
            <CancelRow
              title={t('cancel.inviteeTitle', { name })}
              message={t('cancel.inviteeMessage', { name })}
              requestCancellation={cancelInvitation}
            />
          )}
        </ListGroup>
      </Sheet>
    </>
  );
}

export function InviteeRow({ offer, invitee }: InviteeProps): ReactNode {
  const { t } = useTranslation('offers');
  const { candidate } = invitee;
  const name = candidate.first_name || t('unnamedCandidate');
  const state = getInvitationState(offer, invitee);
  const params = { id: offer.id, candidate_id: candidate.id };
  const confirm = useOfferMutation(() =>
    callApi('POST /offers/:id/invitees/:candidate_id/confirm', { params }),
  );

  return (
    <View className="gap-3 py-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} photoUrl={candidate.photo_url} size={48} />
        <View className="flex-1 gap-0.5">
          <Text variant="bodyStrong">{name}</Text>
          <InvitationTag offer={offer} invitation={invitee} />
        </View>
        {candidate.can_call && <CallButton candidateId={candidate.id} />}
        <InviteeMenu offer={offer} invitee={invitee} name={name} />
      </View>
      {state === 'ended' && (
        <Button
          label={t('invitee.confirmWorked', { name })}
          isLoading={confirm.isPending}
          onPress={() => confirm.mutate()}
        />
      )}
      {state === 'worked' && candidate.is_available && (
        <Button
          variant="soft"
          label={t('invitee.bookAgain', { name })}
          onPress={() => openOfferForm([candidate], { repeat: offer.id, places: 1 })}
        />
      )}
    </View>
  );
}
