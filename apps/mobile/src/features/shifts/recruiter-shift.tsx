import type { Offer } from '@onhand/core/contract/offer';
import Repeat from 'lucide-react-native/icons/repeat';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfferSummary } from '@/features/offers/offer-summary';
import { callApi } from '@/lib/api/call-api';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ListGroup, ListRow } from '@/ui/list';
import { Section } from '@/ui/section';

import { CalendarRow } from './calendar-row';
import { CancelRow } from './cancel-row';
import { InviteeRow } from './invitee-row';
import { repeatOffer, selectMoreInvitees } from './shift-navigation';
import { StaffingStatus } from './staffing-status';

export function InviteMoreButton({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation('offers');
  return (
    <Button
      icon={UserPlus}
      label={t('shift.inviteMore')}
      onPress={() => selectMoreInvitees(offer)}
    />
  );
}

export function RecruiterShift({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation('offers');
  const isUpcoming = !offer.has_ended && offer.status !== 'cancelled';
  const invitees = [
    ...offer.invitees.filter(({ status }) => status === 'accepted'),
    ...offer.invitees.filter(({ status }) => status !== 'accepted'),
  ];

  return (
    <>
      <Card className="gap-3.5">
        <OfferSummary offer={offer} />
        <StaffingStatus offer={offer} />
      </Card>
      {isUpcoming && <Banner title={t('shift.paperworkTitle')} message={t('shift.paperwork')} />}
      {invitees.length > 0 && (
        <Section title={t('shift.invitees')}>
          <ListGroup>
            {invitees.map((invitee) => (
              <InviteeRow key={invitee.candidate.id} offer={offer} invitee={invitee} />
            ))}
          </ListGroup>
        </Section>
      )}
      <ListGroup>
        {isUpcoming && <CalendarRow offer={offer} />}
        <ListRow icon={Repeat} title={t('shift.repeat')} onPress={() => repeatOffer(offer)} />
        {isUpcoming && (
          <CancelRow
            title={t('cancel.offerTitle')}
            message={t('cancel.offerMessage')}
            requestCancellation={() =>
              callApi('POST /offers/:id/cancel', { params: { id: offer.id } })
            }
          />
        )}
      </ListGroup>
    </>
  );
}
