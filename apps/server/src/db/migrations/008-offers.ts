export const offersMigration = `
  create table offers (
    id uuid primary key default gen_random_uuid(),
    recruiter_id uuid references users on delete set null,
    client_id uuid,
    activity_id integer not null references activities,
    city_id integer not null references cities,
    starts_at timestamptz(3) not null,
    ends_at timestamptz(3) not null check (ends_at > starts_at),
    time_zone text not null,
    hourly_rate_cents integer not null check (hourly_rate_cents > 0),
    address text not null,
    note text not null,
    places integer not null check (places > 0),
    created_at timestamptz(3) not null,
    expires_at timestamptz(3) not null,
    is_expiry_handled boolean not null default false,
    cancelled_at timestamptz(3),
    recruiter_deleted_at timestamptz(3),
    unique (recruiter_id, client_id)
  );
  create index on offers (recruiter_id, starts_at, id);
  create index on offers (expires_at) where not is_expiry_handled;
  create index on offers (recruiter_deleted_at) where recruiter_deleted_at is not null;

  -- Jobs delete ended bookings and closed conversations, so those two ids are not foreign keys.
  create table offer_invitations (
    offer_id uuid not null references offers on delete cascade,
    candidate_id uuid not null references users on delete cascade,
    status text not null
      check (status in ('pending', 'accepted', 'declined', 'withdrawn', 'cancelled')),
    conversation_id text not null,
    message_seq integer not null,
    booking_id uuid check ((booking_id is not null) = (status = 'accepted')),
    is_confirmed_by_recruiter boolean not null default false,
    is_confirmed_by_seeker boolean not null default false,
    created_at timestamptz(3) not null,
    primary key (offer_id, candidate_id)
  );
  create index on offer_invitations (candidate_id);

  alter table messages add offer_id uuid;

  -- Deleting an account notifies the other side of its shifts. A foreign key would lock that user,
  -- and deadlock with their own deletion.
  alter table pending_notifications
    drop constraint pending_notifications_user_id_fkey,
    drop constraint pending_notifications_sender_id_fkey;
`;
