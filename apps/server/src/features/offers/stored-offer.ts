import type { User } from '@onhand/core/contract/account';
import type { Invitation, Offer } from '@onhand/core/contract/offer';
import type { SelectQueryBuilder, Updateable } from 'kysely';
import { type CompleteRow, isAnyOf } from '../../db/bulk';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { Transaction, TransactionContext } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';
import { lockUsers } from '../auth/user-locks';
import { publishUserEvent } from '../realtime/user-events';

export type InvitationRow = CompleteRow<'offer_invitations'>;

/** Holds every invitation, so responses expose only views of it. */
export interface StoredOffer extends CompleteRow<'offers'> {
  invitations: InvitationRow[];
}

export type OfferQuery = SelectQueryBuilder<Tables, 'offers', CompleteRow<'offers'>>;

/** Selects the offers that `user` sent, or received with one of `statuses` (by default, any). */
export function selectUserOffers(
  db: Database,
  user: Pick<User, 'id' | 'role'>,
  statuses?: Invitation['status'][],
): OfferQuery {
  const offers = db.selectFrom('offers').selectAll();
  if (user.role === 'recruiter') return offers.where('recruiter_id', '=', user.id);
  const offerIds = db
    .selectFrom('offer_invitations')
    .select('offer_id')
    .where('candidate_id', '=', user.id);
  return offers.where('id', 'in', statuses ? offerIds.where('status', 'in', statuses) : offerIds);
}

/** Invitations get their own statement, so they are current once `query` has taken its locks. */
export async function loadOffers(db: Database, query: OfferQuery): Promise<StoredOffer[]> {
  return addInvitations(db, await query.execute());
}

export async function addInvitations(
  db: Database,
  offers: CompleteRow<'offers'>[],
): Promise<StoredOffer[]> {
  const offerIds = offers.map((offer) => offer.id);
  const invitations = await db
    .selectFrom('offer_invitations')
    .selectAll()
    .where(isAnyOf('offer_id', offerIds))
    .orderBy('created_at')
    .orderBy('candidate_id')
    .execute();
  return offers.map((offer) => ({
    ...offer,
    invitations: invitations.filter((invitation) => invitation.offer_id === offer.id),
  }));
}

/** Throws `not_found` unless `user` sent or received the offer. */
export async function loadUserOffer(
  db: Database,
  user: User,
  offerId: string,
): Promise<StoredOffer> {
  const [offer] = await loadOffers(db, selectUserOffers(db, user).where('id', '=', offerId));
  if (!offer) throw new ApiError('not_found');
  return offer;
}

/**
 * Every write to an offer or its invitations holds the offer's row lock, which is what makes places
 * first come, first served. `user`, the recruiter and `otherUserIds` are locked before it.
 */
export async function lockUserOffer(
  db: Transaction,
  user: User,
  offerId: string,
  otherUserIds: string[] = [],
): Promise<StoredOffer> {
  const { recruiter_id } = await loadUserOffer(db, user, offerId);
  await lockUsers(db, user.id, recruiter_id ? [recruiter_id, ...otherUserIds] : otherUserIds);
  await db.selectFrom('offers').select('id').where('id', '=', offerId).forNoKeyUpdate().execute();
  return loadUserOffer(db, user, offerId);
}

export function getInvitation(offer: StoredOffer, candidateId: string): InvitationRow {
  const invitation = offer.invitations.find(({ candidate_id }) => candidate_id === candidateId);
  if (!invitation) throw new ApiError('not_found');
  return invitation;
}

export function listInviteeIds(offer: StoredOffer, status: Invitation['status']): string[] {
  return offer.invitations
    .filter((invitation) => invitation.status === status)
    .map((invitation) => invitation.candidate_id);
}

export function countAccepted(offer: StoredOffer): number {
  return listInviteeIds(offer, 'accepted').length;
}

export function getOfferStatus(offer: StoredOffer, now: Date): Offer['status'] {
  if (offer.cancelled_at) return 'cancelled';
  if (countAccepted(offer) >= offer.places) return 'filled';
  return offer.expires_at <= now ? 'expired' : 'open';
}

export function checkOfferOpen(offer: StoredOffer, now: Date): void {
  const status = getOfferStatus(offer, now);
  if (status !== 'open') throw new ApiError(status === 'filled' ? 'offer_full' : 'offer_closed');
}

export async function updateInvitations(
  db: Transaction,
  offerId: string,
  candidateIds: string[],
  columns: Updateable<Tables['offer_invitations']>,
): Promise<void> {
  await db
    .updateTable('offer_invitations')
    .set(columns)
    .where('offer_id', '=', offerId)
    .where(isAnyOf('candidate_id', candidateIds))
    .execute();
}

/** Publishes to the recruiter and `candidateIds`, which default to every invitee. */
export function publishOfferChange(
  context: TransactionContext,
  offer: StoredOffer,
  candidateIds = offer.invitations.map((invitation) => invitation.candidate_id),
): void {
  const userIds = [offer.recruiter_id, ...candidateIds].filter((id) => id !== null);
  publishUserEvent(context, userIds, { type: 'offer.changed', offer_id: offer.id });
}
