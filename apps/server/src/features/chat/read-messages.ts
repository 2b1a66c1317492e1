import { CHAT_LIMITS, type Message, type MessageRange } from '@onhand/core/contract/chat';
import type { List } from '@onhand/core/contract/endpoint';
import { sql } from 'kysely';
import type { CompleteRow } from '../../db/bulk';
import type { Database } from '../../db/database';
import { loadMembership, type Member } from './memberships';

export function toMessage({ offer_id, ...row }: CompleteRow<'messages'>): Message {
  return { ...row, ...(offer_id && { offer_id }), created_at: row.created_at.toISOString() };
}

/** Does not check membership. */
export async function loadMessages(
  db: Database,
  keys: Pick<Message, 'conversation_id' | 'seq'>[],
): Promise<Message[]> {
  if (keys.length === 0) return [];
  const { rows } = await sql<CompleteRow<'messages'>>`
    select messages.* from unnest(
      ${keys.map((key) => key.conversation_id)}::text[],
      ${keys.map((key) => key.seq)}::integer[]
    ) as message_key (conversation_id, seq)
    join messages using (conversation_id, seq)`.execute(db);
  return rows.map(toMessage);
}

export async function listMessages(
  db: Database,
  member: Member,
  conversationId: string,
  { after_seq, before_seq }: MessageRange,
): Promise<List<Message>> {
  const { last_seq } = await loadMembership(db, member, conversationId);
  const { messagePageSize } = CHAT_LIMITS;
  const isForward = after_seq !== undefined;

  // `seq` has no gaps, so a page is a range of it.
  const requestedEndSeq = isForward ? after_seq + messagePageSize : (before_seq ?? Infinity) - 1;
  const endSeq = Math.min(requestedEndSeq, last_seq);
  const afterSeq = after_seq ?? endSeq - messagePageSize;
  const rows = await db
    .selectFrom('messages')
    .selectAll()
    .where('conversation_id', '=', conversationId)
    .where('seq', '>', afterSeq)
    .where('seq', '<=', endSeq)
    .orderBy('seq')
    .execute();

  const hasMore = isForward ? endSeq < last_seq : afterSeq > 0;
  const cursorSeq = isForward ? endSeq : afterSeq + 1;
  return { items: rows.map(toMessage), next_cursor: hasMore ? String(cursorSeq) : null };
}
