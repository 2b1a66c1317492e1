import type { User } from '@onhand/core/contract/account';
import { OFFER_LIMITS } from '@onhand/core/contract/offer';
import { HOUR_MS } from '@onhand/core/durations';
import type { TransactionContext } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';
import { bookPeriod } from '../availability/bookings';
import { isContactBlocked } from '../blocks/find-blocks';
import { markOfferCardRead, recordSeekerAnswer } from '../chat/offer-cards';
import { consumeRateLimits, type RateLimit } from '../rate-limits/rate-limits';
import {
  checkShiftNotEnded,
  closeAsSeeker,
  isInvitationActive,
  releaseInvitationBookings,
} from './close-invitations';
import { notifyRecruiter } from './offer-notifications';
import {
  checkOfferOpen,
  getInvitation,
  lockUserOffer,
  publishOfferChange,
  updateInvitations,
} from './stored-offer';

/** Bounds the notifications that accepting and cancelling in a loop would send. */
const ACCEPTANCE_LIMIT: RateLimit = {
  name: 'offer_acceptances',
  maxCount: OFFER_LIMITS.acceptancesPerHour,
  windowMs: HOUR_MS,
};

export async function acceptOffer(
  context: TransactionContext,
  seeker: User,
  offerId: string,
): Promise<void> {
  const { db, now } = context;
  const offer = await lockUserOffer(db, seeker, offerId);
  const invitation = getInvitation(offer, seeker.id);
  if (invitation.status === 'accepted') return;
  const isBlocked =
    offer.recruiter_id !== null &&
    (await isContactBlocked(context, offer.recruiter_id, [seeker.id]));
  if (invitation.status === 'cancelled' || isBlocked) throw new ApiError('offer_closed');
  checkOfferOpen(offer, now);

  await consumeRateLimits(context, [{ limit: ACCEPTANCE_LIMIT, subject: [seeker.email] }]);
  await markOfferCardRead(context, seeker, invitation);
  await recordSeekerAnswer(context, invitation.conversation_id);
  await notifyRecruiter(context, offer, { kind: 'accepted', senderId: seeker.id });
  const period = { startsAt: offer.starts_at, endsAt: offer.ends_at };
  const bookingId = await bookPeriod(context, seeker.id, period);
  if (!bookingId) throw new ApiError('shift_conflict');

  await updateInvitations(db, offer.id, [seeker.id], { status: 'accepted', booking_id: bookingId });
  publishOfferChange(context, offer);
}

/** Declines a pending invitation, or withdraws an accepted one. */
export async function declineOffer(
  context: TransactionContext,
  seeker: User,
  offerId: string,
): Promise<void> {
  const offer = await lockUserOffer(context.db, seeker, offerId);
  const invitation = getInvitation(offer, seeker.id);
  if (!isInvitationActive(invitation)) return;
  checkShiftNotEnded(offer, context.now);

  await markOfferCardRead(context, seeker, invitation);
  await closeAsSeeker(context, offer, invitation);
  const kind = invitation.status === 'accepted' ? 'withdrawn' : 'declined';
  await notifyRecruiter(context, offer, { kind, senderId: seeker.id });
  await releaseInvitationBookings(context, [invitation]);
}

/** Records, for the role of `user`, that `candidateId` worked the shift. */
export async function confirmShift(
  context: TransactionContext,
  user: User,
  offerId: string,
  candidateId: string,
): Promise<void> {
  const { db, now } = context;
  const offer = await lockUserOffer(db, user, offerId);
  if (getInvitation(offer, candidateId).status !== 'accepted') throw new ApiError('offer_closed');
  if (offer.ends_at > now) throw new ApiError('shift_not_ended');

  const columns =
    user.role === 'seeker' ? { is_confirmed_by_seeker: true } : { is_confirmed_by_recruiter: true };
  await updateInvitations(db, offer.id, [candidateId], columns);
  publishOfferChange(context, offer, [candidateId]);
}
