export const accountsMigration = `
  create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique check (email = lower(email)),
    role text not null check (role in ('seeker', 'recruiter')),
    locale text not null,
    notifications_enabled boolean not null default true,
    created_at timestamptz(3) not null
  );

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    created_at timestamptz(3) not null,
    last_used_at timestamptz(3) not null
  );
  create index on sessions (user_id);

  -- A trigger, so that cascades and operator commands close the session's sockets too.
  create function notify_session_ended() returns trigger language plpgsql as $$
    begin
      perform pg_notify('session_ended', old.user_id::text);
      return null;
    end
  $$;
  create trigger session_ended after delete on sessions
    for each row execute function notify_session_ended();

  create table sign_in_codes (
    email_hash text primary key,
    code_hash text not null,
    failed_attempt_count integer not null,
    expires_at timestamptz(3) not null
  );

  create table rate_limit_events (
    id bigint primary key generated always as identity,
    key text not null,
    expires_at timestamptz(3) not null
  );
  create index on rate_limit_events (key, expires_at);
`;
