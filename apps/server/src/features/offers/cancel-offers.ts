import type { User } from '@onhand/core/contract/account';
import type { Role } from '@onhand/core/contract/endpoint';
import type { TransactionContext } from '../../db/transaction';
import type { BlockChange } from '../../lib/feature';
import {
  checkShiftNotEnded,
  closeAsRecruiter,
  closeAsSeeker,
  closeWholeOffer,
  isInvitationActive,
  releaseInvitationBookings,
} from './close-invitations';
import { notifyRecruiter } from './offer-notifications';
import {
  getInvitation,
  loadOffers,
  lockUserOffer,
  type OfferQuery,
  selectUserOffers,
  type StoredOffer,
} from './stored-offer';

export async function cancelOffer(
  context: TransactionContext,
  recruiter: User,
  offerId: string,
): Promise<void> {
  const offer = await lockUserOffer(context.db, recruiter, offerId);
  if (offer.cancelled_at) return;
  checkShiftNotEnded(offer, context.now);
  await cancelWholeOffers(context, [offer]);
}

export async function cancelInvitation(
  context: TransactionContext,
  recruiter: User,
  offerId: string,
  candidateId: string,
): Promise<void> {
  const offer = await lockUserOffer(context.db, recruiter, offerId);
  const invitation = getInvitation(offer, candidateId);
  if (!isInvitationActive(invitation)) return;
  checkShiftNotEnded(offer, context.now);
  await cancelCandidateInvitations(context, [offer], candidateId, 'recruiter');
}

/** For an account that is being deleted or suspended. */
export async function cancelUserShifts(context: TransactionContext, user: User): Promise<void> {
  const offers = await lockUpcomingOffers(context, selectUserOffers(context.db, user));
  if (user.role === 'recruiter') await cancelWholeOffers(context, offers);
  else await cancelCandidateInvitations(context, offers, user.id, 'seeker');
}

/** A block reads as a cancellation by the blocker. Removing it restores nothing. */
export async function cancelBlockedShifts(
  context: TransactionContext,
  { recruiterId, candidateId, blockerRole, isBlocking }: BlockChange,
): Promise<void> {
  if (!isBlocking) return;
  const receivedOffers = selectUserOffers(context.db, { id: candidateId, role: 'seeker' });
  const offers = await lockUpcomingOffers(
    context,
    receivedOffers.where('recruiter_id', '=', recruiterId),
  );
  await cancelCandidateInvitations(context, offers, candidateId, blockerRole);
}

function lockUpcomingOffers(
  { db, now }: TransactionContext,
  query: OfferQuery,
): Promise<StoredOffer[]> {
  const upcomingOffers = query.where('ends_at', '>', now).where('cancelled_at', 'is', null);
  return loadOffers(db, upcomingOffers.orderBy('id').forNoKeyUpdate());
}

/** `offers` must be locked. */
export async function cancelWholeOffers(
  context: TransactionContext,
  offers: StoredOffer[],
): Promise<void> {
  for (const offer of offers) await closeWholeOffer(context, offer);
  const invitations = offers.flatMap((offer) => offer.invitations);
  await releaseInvitationBookings(context, invitations);
}

async function cancelCandidateInvitations(
  context: TransactionContext,
  offers: StoredOffer[],
  candidateId: string,
  cancellingRole: Role,
): Promise<void> {
  for (const offer of offers) {
    const invitation = getInvitation(offer, candidateId);
    if (!isInvitationActive(invitation)) continue;
    if (cancellingRole === 'recruiter') {
      await closeAsRecruiter(context, offer, invitation);
    } else {
      await closeAsSeeker(context, offer, invitation);
      if (invitation.status === 'accepted') {
        await notifyRecruiter(context, offer, { kind: 'withdrawn' });
      }
    }
  }
  const invitations = offers.map((offer) => getInvitation(offer, candidateId));
  await releaseInvitationBookings(context, invitations);
}
