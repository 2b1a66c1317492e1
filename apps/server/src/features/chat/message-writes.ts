import type { Message } from '@onhand/core/contract/chat';
import { type RawBuilder, sql } from 'kysely';
import { buildPushInsert } from './message-pushes';
import { getMailDueAt } from './unread-mails';

export type MessageContent = Omit<
  Message,
  'conversation_id' | 'seq' | 'sender_role' | 'created_at'
>;

/**
 * Builds the CTEs that insert `message` for the locked membership in the CTE `sender`, advance the
 * conversation and both members, and queue a text's push. A repeated `client_id` leaves `message`
 * empty and changes nothing.
 */
export function buildMessageWrites(
  { client_id, kind, text, offer_id }: MessageContent,
  now: Date,
): RawBuilder<unknown> {
  // Only the first of consecutive unread messages schedules a mail.
  return sql`
    message as (
      insert into messages
        (conversation_id, seq, sender_role, client_id, kind, text, offer_id, created_at)
      select conversation_id, last_seq + 1, role, ${client_id}, ${kind}, ${text}, ${offer_id ?? null}, ${now}
      from sender
      on conflict (conversation_id, client_id, sender_role) do nothing
      returning *
    ),
    updated_conversation as (
      update conversations set last_seq = seq from message where id = conversation_id
    ),
    updated_sender as (
      update conversation_members as member set listed_at = created_at, has_written = true
      from message where member.conversation_id = message.conversation_id and role = sender_role
    ),
    updated_counterpart as (
      update conversation_members as member set
        listed_at = created_at,
        unread_count = unread_count + 1,
        mail_due_at = case when unread_count = 0 then ${getMailDueAt(now)} else mail_due_at end
      from message where member.conversation_id = message.conversation_id and role <> sender_role
    ),
    queued_push as (${buildPushInsert(now)})`;
}
