import type { User } from '@onhand/core/contract/account';
import { CHAT_LIMITS, type Message } from '@onhand/core/contract/chat';
import { MINUTE_MS } from '@onhand/core/durations';
import { sql } from 'kysely';
import type { CompleteRow } from '../../db/bulk';
import type { TransactionContext } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';
import { consumeRateLimits, type RateLimit } from '../rate-limits/rate-limits';
import { publishChatEvent } from './chat-events';
import { lockMembership, type Membership, type SUPPORT_MEMBER } from './memberships';
import { buildMessageWrites, type MessageContent } from './message-writes';
import { checkCandidatesVisible } from './open-conversations';
import { toMessage } from './read-messages';

export const SEND_LIMIT: RateLimit = {
  name: 'messages',
  maxCount: CHAT_LIMITS.messagesPerMinute,
  windowMs: MINUTE_MS,
};

type MessageRow = CompleteRow<'messages'>;

/** Sends a text message within its limit. A repeated `client_id` returns the original message. */
export async function sendMessage(
  context: TransactionContext,
  member: User | typeof SUPPORT_MEMBER,
  conversationId: string,
  content: Pick<Message, 'client_id' | 'text'>,
): Promise<Message> {
  const sender = await lockMembership(context.db, member, conversationId);
  const message = await appendMessage(context, sender, { ...content, kind: 'text' });
  const isRetry = message.seq <= sender.last_seq;
  if (isRetry) return message;

  // A refusal rolls the message back.
  if (member.role !== 'support') {
    await consumeRateLimits(context, [{ limit: SEND_LIMIT, subject: [member.email] }]);
  }
  return message;
}

/**
 * Stores and publishes a message of any kind. `sender` comes from `lockMembership`,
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

async function insertMessage(
  { db, now }: TransactionContext,
  { conversation_id, role, last_seq, counterpart_id }: Membership,
  content: MessageContent,
): Promise<MessageRow | undefined> {
  const { rows } = await sql<MessageRow>`
    with sender (conversation_id, role, last_seq, counterpart_id) as (
      values (${conversation_id}, ${role}, ${last_seq}::integer, ${counterpart_id}::uuid)
    ),
    ${buildMessageWrites(content, now)}
    select * from message`.execute(db);
  return rows[0];
}
