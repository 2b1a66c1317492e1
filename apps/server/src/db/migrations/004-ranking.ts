export const rankingMigration = `
  create table xp_rules (
    key text primary key,
    points integer not null check (points >= 0)
  );
  insert into xp_rules (key, points) values
    ('identity', 50), ('activities', 20), ('locations', 20), ('contracts', 20), ('salary', 20),
    ('skills', 40), ('experiences', 30), ('education', 20), ('motivation', 50), ('slots', 40),
    ('streak', 10);

  create table xp_events (
    candidate_id uuid not null references candidates on delete cascade,
    key text not null,
    reason text not null check (reason in ('section_complete', 'reward')),
    points integer not null,
    created_at timestamptz(3) not null,
    primary key (candidate_id, key)
  );

  -- No cascade: entries must be removed together with their share of stack_counts.
  -- Index-only scans slow down long before the default autovacuum thresholds are reached.
  create table stack_entries (
    candidate_id uuid not null references candidates,
    negated_active_ms bigint not null,
    comparable_salary bigint not null,
    activity_id integer not null,
    city_id integer not null,
    negated_xp integer not null,
    contract_mask smallint not null,
    weekday_mask smallint not null,
    has_dated_minutes boolean not null,
    weekly_minutes int4multirange not null,
    free_exception_minutes int4multirange not null,
    free_local_minutes int4multirange not null,
    blocked_local_minutes int4multirange not null,
    booked_utc_minutes int4multirange not null,
    skill_keys text[] not null,
    card_json text not null,
    primary key (candidate_id, activity_id, city_id)
  ) with (autovacuum_vacuum_scale_factor = 0.002, autovacuum_vacuum_insert_scale_factor = 0.002);
  create index stack_entries_order
    on stack_entries (activity_id, city_id, negated_xp, negated_active_ms, candidate_id)
    include (contract_mask, weekday_mask, comparable_salary,
      has_dated_minutes, weekly_minutes, free_exception_minutes);

  -- Prefixes each key with its stack, so that a lookup reads no entry of another stack.
  create function scope_skill_keys(activity_id integer, city_id integer, skill_keys text[])
    returns text[] language plpgsql immutable parallel safe as $$
    begin
      for index in 1..cardinality(skill_keys) loop
        skill_keys[index] := activity_id || ':' || city_id || ':' || skill_keys[index];
      end loop;
      return skill_keys;
    end
  $$;
  -- With fastupdate, every lookup would also scan the pending list.
  create index stack_entries_skills on stack_entries
    using gin ((scope_skill_keys(activity_id, city_id, skill_keys) collate "C"))
    with (fastupdate = off);

  create table stack_counts (
    activity_id integer not null,
    city_id integer not null,
    xp integer not null,
    entry_count integer not null,
    primary key (activity_id, city_id, xp)
  ) with (fillfactor = 70);
`;
