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
import { getMailDueAt, queueMessagePush } from './message-notifications';
import { checkCandidatesVisible } from './open-conversations';
import { toMessage } from './read-messages';

const SEND_LIMIT: RateLimit = {
  name: 'messages',
  maxCount: CHAT_LIMITS.messagesPerMinute,
  windowMs: MINUTE_MS,
};

type MessageContent = Omit<Message, 'conversation_id' | 'seq' | 'sender_role' | 'created_at'>;

function publishMessage(context: TransactionContext, sender: Membership, seq: number): void {
  const { conversation_id } = sender;
  publishChatEvent(context, sender, { type: 'message.new', conversation_id, seq });
}

/** Sends a text message and its push. A repeated `client_id` returns the original message. */
export async function sendMessage(
  context: TransactionContext,
  member: User | typeof SUPPORT_MEMBER,
  conversationId: string,
  content: Pick<Message, 'client_id' | 'text'>,
): Promise<Message> {
  const sender = await lockMembership(context.db, member, conversationId);
  const original = await context.db
    .selectFrom('messages')
    .selectAll()
    .where('conversation_id', '=', conversationId)
    .where('client_id', '=', content.client_id)
    .where('sender_role', '=', sender.role)
    .executeTakeFirst();
  if (original) {
    // The first attempt's process may have stopped between its commit and its NOTIFY.
    publishMessage(context, sender, original.seq);
    return toMessage(original);
  }

  if (member.role !== 'support') {
    await consumeRateLimits(context, [{ limit: SEND_LIMIT, subject: [member.email] }]);
  }
  const message = await appendMessage(context, sender, { ...content, kind: 'text' });
  await queueMessagePush(context, sender, message.text);
  return message;
}

/** Stores and publishes a message of any kind, with no push. `sender` comes from `lockMembership`. */
export async function appendMessage(
  context: TransactionContext,
  sender: Membership,
  content: MessageContent,
): Promise<Message> {
  const { counterpart_id } = sender;
  if (sender.is_closed) throw new ApiError('conversation_closed');
  if (sender.kind === 'hire' && sender.last_seq === 0 && counterpart_id) {
    await checkCandidatesVisible(context.db, [counterpart_id]);
  }

  const row = await insertMessage(context, sender, content);
  publishMessage(context, sender, row.seq);
  return toMessage(row);
}

/** Also advances the conversation and both members, in the same statement. */
function insertMessage(
  { db, now }: TransactionContext,
  sender: Membership,
  content: MessageContent,
): Promise<CompleteRow<'messages'>> {
  const { conversation_id } = sender;
  const conversationUpdate = db
    .updateTable('conversations')
    .set({ last_seq: sql`last_seq + 1` })
    .where('id', '=', conversation_id)
    .returning('last_seq');
  const members = db
    .updateTable('conversation_members')
    .set({ listed_at: now })
    .where('conversation_id', '=', conversation_id);
  const senderUpdate = members.set({ has_written: true }).where('role', '=', sender.role);
  const counterpartUpdate = members
    .set({
      unread_count: sql`unread_count + 1`,
      // Only the first of consecutive unread messages schedules a mail.
      mail_due_at: sql`case when unread_count = 0 then ${getMailDueAt(now)} else mail_due_at end`,
    })
    .where('role', '=', sender.counterpart_role);

  const seq = sql<number>`(select last_seq from conversation)`;
  return db
    .with('conversation', () => conversationUpdate)
    .with('sender', () => senderUpdate)
    .with('counterpart', () => counterpartUpdate)
    .insertInto('messages')
    .values({ ...content, conversation_id, seq, sender_role: sender.role, created_at: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}
