export const availabilityMigration = `
  -- Devices generate id, so it identifies a row only with candidate_id.
  create table availability_exceptions (
    candidate_id uuid not null references candidates on delete cascade,
    id uuid not null,
    kind text not null check (kind in ('free', 'blocked', 'away')),
    date date not null,
    start_time time,
    end_time time,
    ends_at timestamptz(3) not null,
    primary key (candidate_id, id),
    check ((start_time is null) = (end_time is null))
  );
  create index availability_exceptions_end on availability_exceptions (ends_at);
  create unique index availability_exceptions_away
    on availability_exceptions (candidate_id) where kind = 'away';

  create table bookings (
    id uuid primary key default gen_random_uuid(),
    candidate_id uuid not null references candidates on delete cascade,
    starts_at timestamptz(3) not null,
    ends_at timestamptz(3) not null check (ends_at > starts_at)
  );
  create index bookings_candidate on bookings (candidate_id);
  create index bookings_end on bookings (ends_at);
`;
