import type { Invitation } from '@onhand/core/contract/offer';
import type { Generated } from 'kysely';

export interface OfferTables {
  offers: {
    id: Generated<string>;
    /** Null for a deleted account. */
    recruiter_id: string | null;
    client_id: string | null;
    activity_id: number;
    city_id: number;
    starts_at: Date;
    ends_at: Date;
    time_zone: string;
    hourly_rate_cents: number;
    address: string;
    note: string;
    places: number;
    created_at: Date;
    expires_at: Date;
    /** Set by the job that announces the expiry. `expires_at` alone decides the status. */
    is_expiry_handled: Generated<boolean>;
    cancelled_at: Date | null;
    recruiter_deleted_at: Date | null;
  };
  offer_invitations: {
    offer_id: string;
    candidate_id: string;
    status: Invitation['status'];
    /** With `message_seq`, identifies the offer's card. */
    conversation_id: string;
    message_seq: number;
    /** Set exactly while the status is `accepted`. */
    booking_id: string | null;
    is_confirmed_by_recruiter: Generated<boolean>;
    is_confirmed_by_seeker: Generated<boolean>;
    created_at: Date;
  };
}
