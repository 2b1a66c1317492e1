export const linkedEmailsMigration = `
  create table linked_emails (
    email_hash text primary key,
    rate_limit_hash text not null,
    group_id uuid not null,
    user_id uuid references users on delete set null,
    expires_at timestamptz(3) not null
  );
  create index on linked_emails (group_id);
  create index on linked_emails (user_id);
`;
