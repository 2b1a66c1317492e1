export const messagePushesMigration = `
  -- No foreign key: a row lasts about a second, and is ignored if its message has been erased.
  -- Truncating the table's empty pages would block every send.
  create table pending_message_pushes (
    due_at timestamptz(3) not null,
    conversation_id text not null,
    seq integer not null,
    primary key (due_at, conversation_id, seq)
  ) with (vacuum_truncate = false);
`;
