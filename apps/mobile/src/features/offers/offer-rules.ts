import type { Invitation, Offer } from '@onhand/core/contract/offer';
import { fromCents, toCents } from '@onhand/core/cv/salary';
import { HOUR_MS } from '@onhand/core/durations';

type Period = Pick<Offer, 'starts_at' | 'ends_at'>;

export type InvitationState = Invitation['status'] | 'filled' | 'expired' | 'ended' | 'worked';

/** Combines the status of an offer with that of one invitation to it. */
export function getInvitationState(offer: Offer, invitation: Invitation): InvitationState {
  const { status, is_confirmed_by_recruiter, is_confirmed_by_seeker } = invitation;
  if (offer.status === 'cancelled') return 'cancelled';
  if (status === 'pending' && offer.status !== 'open') return offer.status;
  if (status !== 'accepted' || !offer.has_ended) return status;
  const isConfirmedByViewer = offer.invitation ? is_confirmed_by_seeker : is_confirmed_by_recruiter;
  return isConfirmedByViewer ? 'worked' : 'ended';
}

/** Counts elapsed time, so a clock change during the shift adds or removes an hour. */
export function calculateGrossPay({ starts_at, ends_at }: Period, hourlyRate: number): number {
  const durationMs = Date.parse(ends_at) - Date.parse(starts_at);
  return fromCents(Math.round((toCents(hourlyRate) * durationMs) / HOUR_MS));
}

/** Finds a shift that the seeker has accepted and whose hours overlap those of `offer`. */
export function findConflictingShift(offer: Offer, ownOffers: readonly Offer[]): Offer | undefined {
  return ownOffers.find(
    ({ id, invitation, starts_at, ends_at }) =>
      id !== offer.id &&
      invitation?.status === 'accepted' &&
      starts_at < offer.ends_at &&
      offer.starts_at < ends_at,
  );
}
