export const moderationMigration = `
  alter table recruiter_profiles
    add column verified_at timestamptz(3),
    add column is_verified boolean not null generated always as (verified_at is not null) stored;

  create table verification_requests (
    id uuid primary key default gen_random_uuid(),
    recruiter_id uuid not null unique references recruiter_profiles on delete cascade,
    status text not null check (status in ('pending', 'approved', 'rejected')),
    company_name text not null,
    company_number text not null,
    website text not null,
    rejection_reason text,
    created_at timestamptz(3) not null
  );
  create index on verification_requests (created_at, id) where status = 'pending';

  create table reports (
    id uuid primary key default gen_random_uuid(),
    kind text not null check (kind in ('cv', 'business', 'thread', 'offer')),
    target_id text not null,
    reason text not null,
    details text not null,
    reporter_id uuid references users on delete set null,
    author_id uuid references users on delete set null,
    author_email_hash text,
    author_name text not null,
    content jsonb not null,
    photo bytea,
    outcome text check (outcome in ('dismissed', 'content_removed', 'suspended')),
    created_at timestamptz(3) not null
  );
  create index on reports (created_at, id);
  create index on reports (created_at, id) where outcome is null;
  create index on reports (reporter_id);
  create index on reports (author_id);
  create index on reports (author_email_hash) where author_id is null;

  create table suspensions (
    id bigint primary key generated always as identity,
    email_hash text not null unique,
    user_id uuid unique references users on delete set null,
    reason text not null,
    created_at timestamptz(3) not null,
    expires_at timestamptz(3)
  );
`;
