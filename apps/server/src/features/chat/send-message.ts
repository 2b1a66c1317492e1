import type { User } from '@onhand/core/contract/account';
import { CHAT_LIMITS, type Message } from '@onhand/core/contract/chat';
import { MINUTE_MS } from '@onhand/core/durations';
import { sql } from 'kysely';
import type { CompleteRow } from '../../db/bulk';
import type { TransactionContext } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';
import { hasActiveDevice } from '../notifications/devices';
import { consumeRateLimits, type RateLimit } from '../rate-limits/rate-limits';
import { publishChatEvent } from './chat-events';
import { type Membership, selectLockedMembership, type SUPPORT_MEMBER } from './memberships';
import { getMailDueAt, queueMessagePush } from './message-notifications';
import { checkCandidatesVisible } from './open-conversations';
import { toMessage } from './read-messages';

const SEND_LIMIT: RateLimit = {
  name: 'messages',
  maxCount: CHAT_LIMITS.messagesPerMinute,
  windowMs: MINUTE_MS,
};

type MessageContent = Omit<Message, 'conversation_id' | 'seq' | 'sender_role' | 'created_at'>;
type MessageRow = CompleteRow<'messages'>;

/** Sends a text message and its push. A repeated `client_id` returns the original message. */
export async function sendMessage(
  context: TransactionContext,
  member: User | typeof SUPPORT_MEMBER,
  conversationId: string,
  content: Pick<Message, 'client_id' | 'text'>,
): Promise<Message> {
  const sender = await selectLockedMembership(context.db, member, conversationId)
    .select(hasActiveDevice('counterpart.user_id', context.now).as('has_counterpart_device'))
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
  const message = await appendMessage(context, sender, { ...content, kind: 'text' });
  const isRetry = message.seq <= sender.last_seq;
  if (isRetry) return message;

  // A refusal rolls the message back.
  if (member.role !== 'support') {
    await consumeRateLimits(context, [{ limit: SEND_LIMIT, subject: [member.email] }]);
  }
  if (sender.has_counterpart_device) await queueMessagePush(context, sender, message.text);
  return message;
}

/**
 * Stores and publishes a message of any kind, with no push. `sender` comes from `lockMembership`,
 * and serves one call. A repeated `client_id` returns the original, even in a closed conversation.
 */
export async function appendMessage(
  context: TransactionContext,
  sender: Membership,
  content: MessageContent,
): Promise<Message> {
  const { conversation_id, counterpart_id, is_closed } = sender;
  if (!is_closed && sender.kind === 'hire' && sender.last_seq === 0 && counterpart_id) {
    await checkCandidatesVisible(context.db, [counterpart_id]);
  }

  const insertedRow = is_closed ? undefined : await insertMessage(context, sender, content);
  const row = insertedRow ?? (await findOriginalMessage(context, sender, content.client_id));
  if (!row) throw new ApiError('conversation_closed');
  // Also for a retry: the first attempt's process may have stopped between its commit and its NOTIFY.
  publishChatEvent(context, sender, { type: 'message.new', conversation_id, seq: row.seq });
  return toMessage(row);
}

function findOriginalMessage(
  { db }: TransactionContext,
  sender: Membership,
  clientId: string,
): Promise<MessageRow | undefined> {
  return db
    .selectFrom('messages')
    .selectAll()
    .where('conversation_id', '=', sender.conversation_id)
    .where('client_id', '=', clientId)
    .where('sender_role', '=', sender.role)
    .executeTakeFirst();
}

/** Also advances the conversation and both members. A repeated `client_id` changes nothing. */
async function insertMessage(
  { db, now }: TransactionContext,
  { conversation_id, last_seq, role, counterpart_role }: Membership,
  { client_id, kind, text, offer_id }: MessageContent,
): Promise<MessageRow | undefined> {
  // Only the first of consecutive unread messages schedules a mail.
  const { rows } = await sql<MessageRow>`
    with message as (
      insert into messages
        (conversation_id, seq, client_id, sender_role, kind, text, offer_id, created_at)
      values (${conversation_id}, ${last_seq + 1}, ${client_id}, ${role},
        ${kind}, ${text}, ${offer_id ?? null}, ${now})
      on conflict (conversation_id, client_id, sender_role) do nothing
      returning *
    ),
    conversation as (
      update conversations set last_seq = message.seq from message where id = ${conversation_id}
    ),
    sender as (
      update conversation_members as member set listed_at = message.created_at, has_written = true
      from message where member.conversation_id = ${conversation_id} and role = ${role}
    ),
    counterpart as (
      update conversation_members as member set
        listed_at = message.created_at,
        unread_count = unread_count + 1,
        mail_due_at = case when unread_count = 0 then ${getMailDueAt(now)} else mail_due_at end
      from message where member.conversation_id = ${conversation_id} and role = ${counterpart_role}
    )
    select * from message`.execute(db);
  return rows[0];
}
