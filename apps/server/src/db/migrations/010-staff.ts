export const staffMigration = `
  create table staff_members (
    id uuid primary key default gen_random_uuid(),
    email text not null unique check (email = lower(email)),
    name text not null,
    role text not null check (role in ('agent', 'admin')),
    encrypted_totp_secret text not null,
    last_totp_counter integer not null,
    enrollment_token_hash text unique,
    enrollment_expires_at timestamptz(3) not null
  );

  create table staff_sessions (
    token_hash text primary key,
    staff_id uuid not null references staff_members on delete cascade,
    expires_at timestamptz(3) not null
  );

  -- A trigger, so that operator commands close the session's sockets too.
  create function notify_staff_session_ended() returns trigger language plpgsql as $$
    begin
      perform pg_notify('support_events', '{"type":"resync"}');
      return null;
    end
  $$;
  create trigger staff_session_ended after delete on staff_sessions
    for each row execute function notify_staff_session_ended();

  -- No foreign keys: an entry outlives the staff member, the user and the report.
  create table audit_entries (
    id bigint primary key generated always as identity,
    staff_email text,
    action text not null,
    user_id uuid,
    report_id uuid,
    details text not null default '',
    created_at timestamptz(3) not null
  );
  create index on audit_entries (created_at, id);

  create table support_tickets (
    conversation_id text primary key references conversations on delete cascade,
    is_open boolean not null,
    last_message_at timestamptz(3) not null
  );
  create index on support_tickets (is_open, last_message_at, conversation_id);

  -- A trigger, so that no writer of messages can leave a question out of the inbox.
  create function update_support_ticket() returns trigger language plpgsql as $$
    begin
      insert into support_tickets values (new.conversation_id, true, new.created_at)
      on conflict (conversation_id) do update set
        is_open = support_tickets.is_open or new.sender_role <> 'support',
        last_message_at = new.created_at;
      return null;
    end
  $$;
  create trigger support_message_added after insert on messages
    for each row when (starts_with(new.conversation_id, 'support-'))
    execute function update_support_ticket();

  create table support_replies (
    conversation_id text not null references conversations on delete cascade,
    seq integer not null,
    staff_name text not null,
    primary key (conversation_id, seq)
  );

  create table xp_recalculation (
    is_singleton boolean primary key default true check (is_singleton),
    last_candidate_id uuid not null,
    processed_count integer not null,
    total_count integer not null,
    finished_at timestamptz(3)
  );

  create table daily_metrics (
    date date not null,
    metric text not null,
    value double precision not null,
    primary key (date, metric)
  );
  create index users_by_creation on users (created_at);
  create index conversations_by_creation on conversations (created_at);
  create index offers_by_creation on offers (created_at);

  create table empty_searches (
    date date not null,
    activity_id integer not null,
    city_id integer not null,
    search_count integer not null,
    primary key (date, activity_id, city_id)
  );

  -- User look-up matches a prefix, without case or accents.
  create function fold_name(name text) returns text language sql immutable parallel safe
    return lower(regexp_replace(normalize(translate(name, '’-', ''' '), nfd), '[\\u0300-\\u036f]', '', 'g'));
  create index users_by_email_prefix on users (email collate "C");
  create index candidates_by_name on candidates ((fold_name(first_name) collate "C"));
  create index recruiters_by_name on recruiter_profiles ((fold_name(company_name) collate "C"));
`;
