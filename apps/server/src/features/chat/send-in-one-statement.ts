import type { User } from '@onhand/core/contract/account';
import type { Message } from '@onhand/core/contract/chat';
import { sql } from 'kysely';
import type { CompleteRow } from '../../db/bulk';
import type { WriteContext } from '../../db/transaction';
import { buildEventInsert, buildLockedEventCount } from '../rate-limits/rate-limits';
import { type EventMembership, publishChatEvent } from './chat-events';
import { selectLockedMembership } from './memberships';
import { buildMessageWrites } from './message-writes';
import { toMessage } from './read-messages';
import { SEND_LIMIT } from './send-message';

/**
 * The fast path of `sendMessage`, with the same locks in one round trip. It writes nothing and
 * returns undefined for a first message, a retry, or any refusal.
 */
export async function trySendInOneStatement(
  context: WriteContext,
  user: User,
  conversationId: string,
  content: Pick<Message, 'client_id' | 'text'>,
): Promise<Message | undefined> {
  const { db, now } = context;
  const bucket = { limit: SEND_LIMIT, subject: [user.email] };
  const membership = selectLockedMembership(db, user, conversationId).where(
    'conversations.last_seq',
    '>',
    0,
  );
  const { rows } = await sql<CompleteRow<'messages'> & { sender: EventMembership }>`
    with membership as materialized ${membership},
    sender as (
      select * from membership
      where not is_closed and ${buildLockedEventCount(context, bucket)} < ${SEND_LIMIT.maxCount}
    ),
    ${buildMessageWrites({ ...content, kind: 'text' }, now)},
    rate_limit_event as (${buildEventInsert(context, bucket, sql`message`)})
    select message.*, to_json(sender) as sender from message, sender`.execute(db);
  if (!rows[0]) return undefined;

  const { sender, ...row } = rows[0];
  const { conversation_id, seq } = row;
  publishChatEvent(context, sender, { type: 'message.new', conversation_id, seq });
  return toMessage(row);
}
