import type { User } from '@onhand/core/contract/account';
import { getHireConversationId } from '@onhand/core/contract/chat';
import { addMilliseconds, DAY_MS } from '@onhand/core/durations';
import { isAnyOf } from '../../db/bulk';
import type { TransactionContext } from '../../db/transaction';
import type { BlockChange } from '../../lib/feature';
import type { Job } from '../../lib/jobs';
import { publishUserEvent } from '../realtime/user-events';
import { publishSupportEvent } from './chat-events';

/** Leaves the other member time to report abuse. */
export const CLOSED_RETENTION_MS = 30 * DAY_MS;

/** Publishes an event to each member who lists one of `conversationIds`. */
async function publishChanges(
  context: TransactionContext,
  conversationIds: string[],
): Promise<void> {
  const members = await context.db
    .selectFrom('conversation_members')
    .select(['conversation_id', 'role', 'user_id'])
    .where(isAnyOf('conversation_id', conversationIds))
    .where('listed_at', 'is not', null)
    .execute();
  for (const { conversation_id, role, user_id } of members) {
    const event = { type: 'conversation.changed', conversation_id } as const;
    if (role === 'support') publishSupportEvent(context, event);
    if (user_id) publishUserEvent(context, [user_id], event);
  }
}

export async function applyBlockChange(
  context: TransactionContext,
  change: BlockChange,
): Promise<void> {
  const conversationId = getHireConversationId(change.recruiterId, change.candidateId);
  await context.db
    .updateTable('conversation_members')
    .set({ is_blocking: change.isBlocking })
    .where('conversation_id', '=', conversationId)
    .where('role', '=', change.blockerRole)
    .execute();
  await publishChanges(context, [conversationId]);
}

/** Closes the hire conversations that the other member can still read, and deletes the rest. */
export async function closeUserConversations(
  context: TransactionContext,
  user: User,
): Promise<void> {
  const { db, now } = context;
  const conversations = await db
    .selectFrom('conversations')
    .innerJoin('conversation_members', 'conversation_id', 'conversations.id')
    .selectAll('conversations')
    .where('user_id', '=', user.id)
    .orderBy('conversations.id')
    .forUpdate('conversations')
    .execute();
  const keptIds: string[] = [];
  const deletedIds: string[] = [];
  for (const { id, kind, last_seq, closed_at } of conversations) {
    if (kind === 'hire' && last_seq > 0 && closed_at === null) keptIds.push(id);
    else deletedIds.push(id);
  }

  const allIds = [...keptIds, ...deletedIds];
  await publishChanges(context, allIds);
  await db.deleteFrom('pending_message_pushes').where(isAnyOf('conversation_id', allIds)).execute();
  await db
    .updateTable('conversations')
    .set({ closed_at: now })
    .where(isAnyOf('id', keptIds))
    .execute();
  await db.deleteFrom('conversations').where(isAnyOf('id', deletedIds)).execute();
}

export const deleteClosedConversationsJob: Job = {
  name: 'delete_closed_conversations',
  schedule: '30 * * * *',
  async run({ db, clock }) {
    const cutoff = addMilliseconds(clock.now(), -CLOSED_RETENTION_MS);
    await db.deleteFrom('conversations').where('closed_at', '<=', cutoff).execute();
  },
};
