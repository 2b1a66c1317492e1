import type { TransactionContext } from '../../db/transaction';
import { publishChatEvent } from './chat-events';
import { lockMembership, type Member } from './memberships';
import { getMailDueAt } from './unread-mails';

/** Moves the member's read position forward, to the last message at most. */
export async function markRead(
  context: TransactionContext,
  member: Member,
  conversationId: string,
  requestedSeq: number,
): Promise<void> {
  const { db } = context;
  const reader = await lockMembership(db, member, conversationId);
  const seq = Math.min(requestedSeq, reader.last_seq);
  if (seq <= reader.read_seq) return;

  const unread = await db
    .selectFrom('messages')
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.min<Date | null>('created_at').as('oldestAt'),
    ])
    .where('conversation_id', '=', conversationId)
    .where('seq', '>', seq)
    .where('sender_role', '!=', reader.role)
    .executeTakeFirstOrThrow();
  await db
    .updateTable('conversation_members')
    .set({
      read_seq: seq,
      unread_count: unread.count,
      mail_due_at: reader.mail_due_at && unread.oldestAt ? getMailDueAt(unread.oldestAt) : null,
    })
    .where('conversation_id', '=', conversationId)
    .where('role', '=', reader.role)
    .execute();
  publishChatEvent(context, reader, {
    type: 'message.read',
    conversation_id: conversationId,
    reader_role: reader.role,
    seq,
  });
}
