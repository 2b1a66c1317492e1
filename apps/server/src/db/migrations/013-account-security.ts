export const accountSecurityMigration = `
  alter table users
    add last_used_at timestamptz(3) not null default now(),
    add deletion_warned_at timestamptz(3);
  create index on users (last_used_at);

  alter table sessions
    add client_name text,
    add system_name text,
    add is_mobile boolean not null default false;

  -- A signed token whose id is neither here nor in sessions was revoked.
  create table expired_sessions (
    id uuid primary key,
    user_id uuid not null references users on delete cascade
  );
  create index on expired_sessions (user_id);

  -- For a change of email, which looks rows up by the hash of the previous address.
  create index on blocks (blocked_email_hash) where blocked_email_hash is not null;
  create index on rate_limit_events (split_part(key, ':', 2));

  create table legal_versions (
    version text primary key,
    terms text not null,
    privacy text not null
  );

  create table legal_acceptances (
    user_id uuid primary key references users on delete cascade,
    version text not null references legal_versions,
    minimum_age integer not null,
    accepted_at timestamptz(3) not null
  );
`;
