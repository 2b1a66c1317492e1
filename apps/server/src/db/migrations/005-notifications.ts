export const notificationsMigration = `
  create table devices (
    session_id uuid primary key references sessions on delete cascade,
    push_token text not null unique,
    receipt_id text,
    receipt_due_at timestamptz(3)
  );
  create index on devices (receipt_due_at) where receipt_due_at is not null;

  -- Job payloads hold only this id, so deleting either account erases the text at once.
  create table pending_notifications (
    id bigint primary key generated always as identity,
    user_id uuid not null references users on delete cascade,
    sender_id uuid references users on delete cascade,
    title text not null,
    body text not null,
    data jsonb not null,
    created_at timestamptz(3) not null
  );
  create index on pending_notifications (user_id);
  create index on pending_notifications (sender_id);
`;
