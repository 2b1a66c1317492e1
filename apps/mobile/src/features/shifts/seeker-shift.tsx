import type { Invitation, Offer } from '@onhand/core/contract/offer';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateToThread } from '@/features/chat/open-thread';
import { getInvitationState } from '@/features/offers/offer-rules';
import { OfferSummary } from '@/features/offers/offer-summary';
import { SeekerAnswer } from '@/features/offers/seeker-answer';
import { ReportRow } from '@/features/report/report-row';
import { ReportSheet, type ReportTarget } from '@/features/report/report-sheet';
import { VerifiedMark } from '@/features/verification/verified-mark';
import { callApi } from '@/lib/api/call-api';
import { joinDetails } from '@/lib/i18n/format';
import { Card } from '@/ui/card';
import { ListGroup, ListRow } from '@/ui/list';

import { CalendarRow } from './calendar-row';
import { CancelRow } from './cancel-row';

interface SeekerShiftProps {
  offer: Offer;
  invitation: Invitation;
}

export function SeekerShift({ offer, invitation }: SeekerShiftProps): ReactNode {
  const { t } = useTranslation(['offers', 'chat']);
  const [reportTarget, setReportTarget] = useState<ReportTarget>();
  const { id, recruiter } = offer;
  const isBooked = getInvitationState(offer, invitation) === 'accepted';

  return (
    <>
      <Card className="gap-3.5">
        <OfferSummary
          offer={offer}
          overline={recruiter?.company_name ?? t('chat:names.deletedAccount')}
        />
        <VerifiedMark business={recruiter} />
        <SeekerAnswer offer={offer} invitation={invitation} />
      </Card>
      {recruiter && (
        <ListGroup>
          <ListRow
            icon={MessageCircle}
            title={t('shift.message')}
            subtitle={joinDetails([recruiter.contact_name, recruiter.company_name])}
            onPress={() => navigateToThread(invitation.conversation_id)}
          />
          {isBooked && <CalendarRow offer={offer} />}
          {isBooked && (
            <CancelRow
              title={t('cancel.ownTitle')}
              message={t('cancel.ownMessage')}
              requestCancellation={() => callApi('POST /offers/:id/decline', { params: { id } })}
            />
          )}
        </ListGroup>
      )}
      <ListGroup>
        <ReportRow target={{ kind: 'offer', target_id: id }} onSelect={setReportTarget} />
      </ListGroup>
      {reportTarget && (
        <ReportSheet target={reportTarget} onClose={() => setReportTarget(undefined)} />
      )}
    </>
  );
}
