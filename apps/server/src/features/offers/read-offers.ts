import type { User } from '@onhand/core/contract/account';
import type { CandidateSummary } from '@onhand/core/contract/candidates';
import type { List } from '@onhand/core/contract/endpoint';
import {
  type Invitation,
  type Offer,
  OFFER_LIMITS,
  type OfferListQuery,
} from '@onhand/core/contract/offer';
import type { RecruiterProfile } from '@onhand/core/contract/recruiter';
import { fromCents } from '@onhand/core/cv/salary';
import { addMilliseconds, HOUR_MS } from '@onhand/core/durations';
import { uuidSchema } from '@onhand/core/validation/primitives';
import { loadKeysetPage } from '../../db/keyset-page';
import type { Services } from '../../lib/services';
import { loadCandidateSummaries } from '../contact/candidate-summaries';
import { describePeriod } from '../periods/resolve-period';
import { loadRecruiterProfiles } from '../recruiters/profiles';
import {
  addInvitations,
  countAccepted,
  getInvitation,
  getOfferStatus,
  type InvitationRow,
  loadUserOffer,
  type OfferQuery,
  selectUserOffers,
  type StoredOffer,
} from './stored-offer';

interface OfferViewData {
  viewer: User;
  now: Date;
  profiles: Map<string, RecruiterProfile>;
  /** Empty for a seeker. */
  candidates: Map<string, CandidateSummary>;
}

export async function readOffer(services: Services, viewer: User, offerId: string): Promise<Offer> {
  const offer = await loadUserOffer(services.db, viewer, offerId);
  return toOffer(offer, await loadViewData(services, viewer, [offer]));
}

export async function listOffers(
  services: Services,
  viewer: User,
  { period, cursor }: OfferListQuery,
): Promise<List<Offer>> {
  const isUpcoming = period === 'upcoming';
  const selectOffers = isUpcoming ? selectUpcomingOffers : selectPastOffers;
  const { items, next_cursor } = await loadKeysetPage(selectOffers(services, viewer), {
    timeColumn: 'starts_at',
    idSchema: uuidSchema,
    direction: isUpcoming ? 'asc' : 'desc',
    cursor,
    pageSize: OFFER_LIMITS.pageSize,
  });
  const offers = await addInvitations(services.db, items);
  const viewData = await loadViewData(services, viewer, offers);
  return { items: offers.map((offer) => toOffer(offer, viewData)), next_cursor };
}

function selectUpcomingOffers({ db, clock }: Services, viewer: User): OfferQuery {
  const now = clock.now();
  // The bound on starts_at lets the index skip a recruiter's history.
  const earliestStart = addMilliseconds(now, -OFFER_LIMITS.durationHours * HOUR_MS);
  return selectUserOffers(db, viewer, ['pending', 'accepted', 'cancelled'])
    .where('starts_at', '>', earliestStart)
    .where('ends_at', '>', now);
}

function selectPastOffers({ db, clock }: Services, viewer: User): OfferQuery {
  return selectUserOffers(db, viewer, ['accepted']).where('ends_at', '<=', clock.now());
}

async function loadViewData(
  services: Services,
  viewer: User,
  offers: StoredOffer[],
): Promise<OfferViewData> {
  const recruiterIds = offers.flatMap((offer) => offer.recruiter_id ?? []);
  const candidateIds = offers.flatMap((offer) => offer.invitations).map((row) => row.candidate_id);
  return {
    viewer,
    now: services.clock.now(),
    profiles: await loadRecruiterProfiles(services.db, recruiterIds),
    candidates:
      viewer.role === 'recruiter'
        ? await loadCandidateSummaries(services, viewer.id, candidateIds)
        : new Map<string, CandidateSummary>(),
  };
}

function toOffer(offer: StoredOffer, { viewer, now, profiles, candidates }: OfferViewData): Offer {
  const { recruiter_id: recruiterId } = offer;
  const profile = recruiterId && profiles.get(recruiterId);
  return {
    id: offer.id,
    status: getOfferStatus(offer, now),
    recruiter: profile ? { id: recruiterId, ...profile } : null,
    activity_id: offer.activity_id,
    city_id: offer.city_id,
    ...describePeriod({ startsAt: offer.starts_at, endsAt: offer.ends_at }, offer.time_zone, now),
    has_ended: offer.ends_at <= now,
    hourly_rate: fromCents(offer.hourly_rate_cents),
    address: offer.address,
    note: offer.note,
    places: offer.places,
    accepted_count: countAccepted(offer),
    invitation: viewer.role === 'seeker' ? toInvitation(getInvitation(offer, viewer.id)) : null,
    invitees: offer.invitations.flatMap((row) => {
      const candidate = candidates.get(row.candidate_id);
      return candidate ? { ...toInvitation(row), candidate } : [];
    }),
    expires_at: offer.expires_at.toISOString(),
    created_at: offer.created_at.toISOString(),
  };
}

function toInvitation(row: InvitationRow): Invitation {
  const { status, conversation_id, is_confirmed_by_recruiter, is_confirmed_by_seeker } = row;
  return { status, conversation_id, is_confirmed_by_recruiter, is_confirmed_by_seeker };
}
