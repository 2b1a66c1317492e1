export const recruiterListsMigration = `
  create table shortlist_entries (
    recruiter_id uuid not null references users on delete cascade,
    candidate_id uuid not null references users on delete cascade,
    first_name text not null,
    note text not null,
    created_at timestamptz(3) not null,
    primary key (recruiter_id, candidate_id)
  );
  create index on shortlist_entries (candidate_id);

  create table saved_searches (
    id uuid primary key default gen_random_uuid(),
    recruiter_id uuid not null references users on delete cascade,
    query jsonb not null,
    query_hash text collate "C" not null,
    created_at timestamptz(3) not null,
    expires_at timestamptz(3),
    alerted_at timestamptz(3),
    unique (query_hash, recruiter_id)
  ) with (fillfactor = 80);
  create index on saved_searches (recruiter_id);

  create table saved_search_matches (
    saved_search_id uuid not null references saved_searches on delete cascade,
    candidate_id uuid not null references users on delete cascade,
    alerted_at timestamptz(3) not null,
    primary key (saved_search_id, candidate_id)
  );
  create index on saved_search_matches (candidate_id);

  create table stack_arrivals (
    candidate_id uuid not null references candidates on delete cascade,
    activity_id integer not null,
    city_id integer not null,
    kind text not null check (kind in ('listing', 'hours')),
    arrived_at timestamptz(3) not null,
    primary key (candidate_id, activity_id, city_id, kind)
  );
  create index on stack_arrivals (activity_id, city_id, arrived_at);

  alter table candidates
    add idle_reminded_at timestamptz(3),
    add is_off_for_idleness boolean not null default false;
`;
