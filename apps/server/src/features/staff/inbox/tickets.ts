import {
  conversationIdSchema,
  getSupportConversationId,
  type Message,
} from '@onhand/core/contract/chat';
import type { List } from '@onhand/core/contract/endpoint';
import { type SelectQueryBuilder, sql } from 'kysely';
import { isAnyOf } from '../../../db/bulk';
import type { Database } from '../../../db/database';
import type { Tables } from '../../../db/tables';
import { runTransaction } from '../../../db/transaction';
import { ApiError } from '../../../lib/api-error';
import type { Services } from '../../../lib/services';
import { publishSupportEvent } from '../../chat/chat-events';
import { markRead } from '../../chat/mark-read';
import { lockMembership, SUPPORT_MEMBER } from '../../chat/memberships';
import { listMessages } from '../../chat/read-messages';
import { sendMessage } from '../../chat/send-message';
import { recordAuditEntry } from '../audit/audit-log';
import { loadKeysetPage } from '../../../db/keyset-page';
import type { ActionContext } from '../http/staff-route';
import { selectUserSummaries } from '../users/user-details';

// Every function here takes a user id and derives the conversation's, so none can name a hire thread.

/** A support conversation, as the inbox lists it. */
export interface Ticket {
  conversation_id: string;
  user_id: string;
  name: string;
  photo_id: string | null;
  is_open: boolean;
  last_message_at: Date;
  last_text: string;
  last_staff_name: string | null;
  unread_count: number;
  user_read_seq: number;
}

export interface Thread {
  ticket: Ticket;
  messages: List<Message & { staff_name: string | undefined }>;
}

function selectTickets(
  db: Database,
): SelectQueryBuilder<Tables & { ticket: Ticket }, 'ticket', Ticket> {
  const tickets = db
    .selectFrom('support_tickets')
    .innerJoin(
      'conversation_members as own',
      'own.conversation_id',
      'support_tickets.conversation_id',
    )
    .innerJoin(
      'conversation_members as counterpart',
      'counterpart.conversation_id',
      'own.conversation_id',
    )
    .innerJoin(selectUserSummaries(db).as('account'), 'account.id', 'counterpart.user_id')
    .where('own.role', '=', 'support')
    .selectAll('support_tickets')
    .select([
      'account.id as user_id',
      'account.name',
      'account.photo_id',
      'own.unread_count',
      'counterpart.read_seq as user_read_seq',
      sql<string>`(
        select text from messages
        where conversation_id = own.conversation_id order by seq desc limit 1
      )`.as('last_text'),
      sql<string | null>`(
        select staff_name from support_replies
        where conversation_id = own.conversation_id order by seq desc limit 1
      )`.as('last_staff_name'),
    ]);
  return db.selectFrom(tickets.as('ticket')).selectAll();
}

export function listTickets(db: Database, isOpen: boolean, cursor?: string): Promise<List<Ticket>> {
  return loadKeysetPage(selectTickets(db).where('is_open', '=', isOpen), {
    timeColumn: 'last_message_at',
    idColumn: 'conversation_id',
    idSchema: conversationIdSchema,
    direction: 'desc',
    cursor,
  });
}

/** Loads one page of messages, and marks them as read. */
export async function readThread(
  services: Services,
  userId: string,
  beforeSeq?: number,
): Promise<Thread> {
  const { db } = services;
  const conversationId = getSupportConversationId(userId);
  const page = await listMessages(db, SUPPORT_MEMBER, conversationId, { before_seq: beforeSeq });
  const seqs = page.items.map((message) => message.seq);
  await runTransaction(services, (context) =>
    markRead(context, SUPPORT_MEMBER, conversationId, seqs.at(-1) ?? 0),
  );

  const ticket = await selectTickets(db)
    .where('conversation_id', '=', conversationId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
  const replies = await db
    .selectFrom('support_replies')
    .select(['seq', 'staff_name'])
    .where('conversation_id', '=', conversationId)
    .where(isAnyOf('seq', seqs))
    .execute();
  const staffNamesBySeq = new Map(replies.map(({ seq, staff_name }) => [seq, staff_name]));
  const items = page.items.map((message) => ({
    ...message,
    staff_name: staffNamesBySeq.get(message.seq),
  }));
  return { ticket, messages: { ...page, items } };
}

/** A form that is submitted twice repeats its `client_id`, and sends one message. */
export async function sendReply(
  context: ActionContext,
  userId: string,
  content: Pick<Message, 'client_id' | 'text'>,
): Promise<void> {
  const conversation_id = getSupportConversationId(userId);
  const { seq } = await sendMessage(context, SUPPORT_MEMBER, conversation_id, content);
  const newReply = await context.db
    .insertInto('support_replies')
    .values({ conversation_id, seq, staff_name: context.staff.name })
    .onConflict((conflict) => conflict.doNothing())
    .returning('seq')
    .executeTakeFirst();
  if (newReply) await recordAuditEntry(context, { action: 'support.replied', user_id: userId });
}

/** Throws `revision_conflict` rather than close over a message that came after `seenSeq`. */
export async function setTicketStatus(
  context: ActionContext,
  userId: string,
  { isOpen, seenSeq }: { isOpen: boolean; seenSeq: number },
): Promise<void> {
  const conversation_id = getSupportConversationId(userId);
  const { last_seq } = await lockMembership(context.db, SUPPORT_MEMBER, conversation_id);
  if (!isOpen && last_seq > seenSeq) throw new ApiError('revision_conflict');
  await context.db
    .updateTable('support_tickets')
    .set({ is_open: isOpen })
    .where('conversation_id', '=', conversation_id)
    .execute();
  publishSupportEvent(context, { type: 'conversation.changed', conversation_id });
  await recordAuditEntry(context, {
    action: isOpen ? 'support.reopened' : 'support.closed',
    user_id: userId,
  });
}
