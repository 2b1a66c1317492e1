const listColumns = `
  candidate_id uuid not null references candidates on delete cascade,
  position smallint not null,
  primary key (candidate_id, position)`;

export const candidatesMigration = `
  create table candidates (
    user_id uuid primary key references users on delete cascade,
    first_name text not null default '',
    photo_id uuid unique,
    phone text,
    allow_phone boolean not null default false,
    salary_cents integer check (salary_cents > 0),
    salary_period text check (salary_period in ('hour', 'month', 'year')),
    motivation text not null default '',
    is_available boolean not null default true,
    section_revisions jsonb not null default '{}',
    streak_day_count integer not null default 0,
    streak_last_date date,
    xp integer not null default 0,
    completion_pct integer not null default 0,
    last_active_at timestamptz(3) not null,
    updated_at timestamptz(3) not null,
    check ((salary_cents is null) = (salary_period is null))
  ) with (fillfactor = 90);

  create table candidate_activities (
    ${listColumns},
    activity_id integer not null references activities
  );

  create table candidate_locations (
    ${listColumns},
    city_id integer not null references cities
  );

  create table contract_preferences (
    ${listColumns},
    type text not null
      check (type in ('long_term', 'short_term', 'freelance', 'seasonal', 'internship'))
  );

  create table skills (
    ${listColumns},
    label text not null
  );

  -- Devices generate the ids below, so they identify a row only within its CV.
  create table experiences (
    ${listColumns},
    id uuid not null,
    title text not null,
    employer text not null,
    start_month date not null,
    end_month date check (end_month >= start_month),
    description text not null
  );

  create table educations (
    ${listColumns},
    id uuid not null,
    title text not null,
    school text not null,
    year smallint not null
  );

  create table availability_slots (
    ${listColumns},
    id uuid not null,
    weekday smallint not null check (weekday between 0 and 6),
    start_time time not null,
    end_time time not null,
    ends_next_day boolean not null check (ends_next_day = (end_time <= start_time))
  );
`;
