import { randomUUID } from 'node:crypto';

import type { CandidateSummary, PublicCv } from '@onhand/core/contract/candidates';
import { offerEndpoints, type Invitation, type Offer } from '@onhand/core/contract/offer';

import { ApiError } from '@/lib/api/errors';

import { CONVERSATION_ID } from './chat';
import { api } from './in-memory-api';
import { recruiter, recruiterProfile } from './users';

export const SHIFT_PERIOD = {
  starts_at: '2030-03-08T17:00:00.000Z',
  ends_at: '2030-03-09T00:00:00.000Z',
  date: '2030-03-08',
  start_time: '18:00',
  end_date: '2030-03-09',
  end_time: '01:00',
  today: '2030-03-08',
};

export function createOffer(fields: Partial<Offer> = {}): Offer {
  return {
    id: randomUUID(),
    status: 'open',
    recruiter: { id: recruiter.id, ...recruiterProfile },
    activity_id: 1,
    city_id: 2996944,
    ...SHIFT_PERIOD,
    has_ended: false,
    hourly_rate: 15,
    address: 'Place des Terreaux',
    note: '',
    places: 1,
    accepted_count: 0,
    invitation: null,
    invitees: [],
    expires_at: SHIFT_PERIOD.starts_at,
    created_at: '2030-03-08T12:00:00.000Z',
    ...fields,
  };
}

export function createInvitation(status: Invitation['status']): Invitation {
  return {
    status,
    conversation_id: CONVERSATION_ID,
    is_confirmed_by_recruiter: false,
    is_confirmed_by_seeker: false,
  };
}

export function toCandidateSummary({ id, first_name, is_available }: PublicCv): CandidateSummary {
  return {
    id,
    first_name,
    is_available,
    can_view_cv: is_available,
    can_call: false,
    photo_url: null,
    main_activity_id: is_available ? 1 : null,
  };
}

/** Serves the reading endpoints from `offers`, which a test may then mutate. */
export function serveOffers(offers: Offer[]) {
  api.setHandler(offerEndpoints.listOffers, ({ query }) => ({
    items: offers.filter((offer) => offer.has_ended === (query.period === 'past')),
    next_cursor: null,
  }));
  api.setHandler(offerEndpoints.getOffer, ({ params }) => {
    const offer = offers.find(({ id }) => id === params.id);
    if (!offer) throw new ApiError('not_found');
    return offer;
  });
}
