export const chatMigration = `
  create table recruiter_profiles (
    user_id uuid primary key references users on delete cascade,
    company_name text not null,
    business_type text not null
      check (business_type in ('store', 'restaurant', 'shop', 'company', 'agency', 'other')),
    contact_name text not null
  );

  create table blocks (
    blocker_id uuid not null references users on delete cascade,
    blocked_id uuid not null,
    blocked_email_hash text,
    created_at timestamptz(3) not null,
    expires_at timestamptz(3),
    primary key (blocker_id, blocked_id)
  );
  create index on blocks (blocked_id);

  create table conversations (
    id text primary key,
    kind text not null check (kind in ('hire', 'support')),
    last_seq integer not null default 0,
    created_at timestamptz(3) not null,
    closed_at timestamptz(3)
  ) with (fillfactor = 90);
  create index on conversations (closed_at) where closed_at is not null;

  create table conversation_members (
    conversation_id text not null references conversations on delete cascade,
    role text not null check (role in ('seeker', 'recruiter', 'support')),
    user_id uuid references users on delete set null,
    read_seq integer not null default 0,
    unread_count integer not null default 0,
    has_written boolean not null default false,
    is_blocking boolean not null default false,
    listed_at timestamptz(3),
    mail_due_at timestamptz(3),
    primary key (conversation_id, role)
  );
  create index on conversation_members (user_id, listed_at, conversation_id);
  create index on conversation_members (user_id) where unread_count > 0;
  create index on conversation_members (listed_at, conversation_id) where role = 'support';
  create index on conversation_members (mail_due_at) where mail_due_at is not null;

  create table messages (
    conversation_id text not null references conversations on delete cascade,
    seq integer not null,
    client_id uuid not null,
    sender_role text not null,
    kind text not null,
    text text not null,
    created_at timestamptz(3) not null,
    primary key (conversation_id, seq),
    unique (conversation_id, client_id, sender_role)
  );

  create table phone_reveals (
    recruiter_id uuid not null references users on delete cascade,
    candidate_id uuid not null references users on delete cascade,
    revealed_at timestamptz(3) not null,
    primary key (recruiter_id, candidate_id, revealed_at)
  );
  create index on phone_reveals (candidate_id, revealed_at);
`;
