import type { TransactionContext } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';
import { releaseBookings } from '../availability/bookings';
import { notifyOfferUsers } from './offer-notifications';
import {
  getOfferStatus,
  type InvitationRow,
  listInviteeIds,
  publishOfferChange,
  type StoredOffer,
  updateInvitations,
} from './stored-offer';

// These functions take a locked offer as it was before the change. Callers finish with one
// `releaseInvitationBookings`, because candidates are locked last and in id order.

export function isInvitationActive({ status }: InvitationRow): boolean {
  return status === 'pending' || status === 'accepted';
}

/** A shift that has ended cannot be cancelled. */
export function checkShiftNotEnded(offer: StoredOffer, now: Date): void {
  if (offer.ends_at <= now) throw new ApiError('offer_closed');
}

export function releaseInvitationBookings(
  context: TransactionContext,
  invitations: InvitationRow[],
): Promise<void> {
  const bookingIds = invitations.flatMap((invitation) => invitation.booking_id ?? []);
  return releaseBookings(context, bookingIds);
}

/** The caller notifies the recruiter, since it decides whether the seeker may be named. */
export function closeAsSeeker(
  context: TransactionContext,
  offer: StoredOffer,
  invitation: InvitationRow,
): Promise<void> {
  const status = invitation.status === 'accepted' ? 'withdrawn' : 'declined';
  return closeInvitation(context, offer, invitation, status);
}

export async function closeAsRecruiter(
  context: TransactionContext,
  offer: StoredOffer,
  invitation: InvitationRow,
): Promise<void> {
  await closeInvitation(context, offer, invitation, 'cancelled');
  if (invitation.status === 'accepted') {
    await notifyOfferUsers(context, offer, [invitation.candidate_id], { kind: 'cancelled' });
  }
}

export async function closeWholeOffer(
  context: TransactionContext,
  offer: StoredOffer,
): Promise<void> {
  const { db, now } = context;
  const activeIds = offer.invitations.filter(isInvitationActive).map((row) => row.candidate_id);
  await db.updateTable('offers').set({ cancelled_at: now }).where('id', '=', offer.id).execute();
  await updateInvitations(db, offer.id, activeIds, { status: 'cancelled', booking_id: null });
  await notifyOfferUsers(context, offer, listInviteeIds(offer, 'accepted'), { kind: 'cancelled' });
  publishOfferChange(context, offer);
}

async function closeInvitation(
  context: TransactionContext,
  offer: StoredOffer,
  invitation: InvitationRow,
  status: 'declined' | 'withdrawn' | 'cancelled',
): Promise<void> {
  const { db, now } = context;
  await updateInvitations(db, offer.id, [invitation.candidate_id], { status, booking_id: null });
  if (invitation.status !== 'accepted') {
    publishOfferChange(context, offer, [invitation.candidate_id]);
    return;
  }

  publishOfferChange(context, offer);
  const isReopened = getOfferStatus(offer, now) === 'filled' && offer.expires_at > now;
  if (isReopened) {
    const notice = { kind: 'reopened', senderId: offer.recruiter_id } as const;
    await notifyOfferUsers(context, offer, listInviteeIds(offer, 'pending'), notice);
  }
}
