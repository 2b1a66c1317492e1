import { randomUUID } from 'node:crypto';
import type { User } from '@onhand/core/contract/account';
import { getHireConversationId, type Message } from '@onhand/core/contract/chat';
import { isAnyOf } from '../../db/bulk';
import type { TransactionContext } from '../../db/transaction';
import { markRead } from './mark-read';
import { lockMembership } from './memberships';
import { appendMessage } from './send-message';

interface CardKey {
  conversation_id: string;
  message_seq: number;
}

/** The conversation must exist. Call it in `candidateId` order, which is the lock order. */
export async function appendOfferCard(
  context: TransactionContext,
  recruiter: User,
  candidateId: string,
  content: Pick<Message, 'offer_id' | 'text'>,
): Promise<CardKey> {
  const conversationId = getHireConversationId(recruiter.id, candidateId);
  const sender = await lockMembership(context.db, recruiter, conversationId);
  const { seq } = await appendMessage(context, sender, {
    ...content,
    kind: 'offer',
    client_id: randomUUID(),
  });
  return { conversation_id: conversationId, message_seq: seq };
}

/** An offer can be answered outside its thread. Earlier unread messages stay unread. */
export async function markOfferCardRead(
  context: TransactionContext,
  seeker: User,
  { conversation_id, message_seq }: CardKey,
): Promise<void> {
  const { unread_count } = await lockMembership(context.db, seeker, conversation_id);
  if (unread_count === 1) await markRead(context, seeker, conversation_id, message_seq);
}

/** Gives the recruiter the access that a written answer gives: the CV and the phone, while hidden. */
export async function recordSeekerAnswer(
  { db }: TransactionContext,
  conversationId: string,
): Promise<void> {
  await db
    .updateTable('conversation_members')
    .set({ has_written: true })
    .where('conversation_id', '=', conversationId)
    .where('role', '=', 'seeker')
    .execute();
}

/** For candidates who were just mailed about this conversation. */
export async function cancelUnreadMails(
  { db }: TransactionContext,
  recruiterId: string,
  candidateIds: string[],
): Promise<void> {
  const conversationIds = candidateIds.map((id) => getHireConversationId(recruiterId, id));
  await db
    .updateTable('conversation_members')
    .set({ mail_due_at: null })
    .where(isAnyOf('conversation_id', conversationIds))
    .where('role', '=', 'seeker')
    .execute();
}
