import type { User } from '@onhand/core/contract/account';
import type { Conversation, MemberRole } from '@onhand/core/contract/chat';
import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { CompleteRow } from '../../db/bulk';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { Transaction } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';

/** All agents act as this one member, which belongs to support conversations only. */
export const SUPPORT_MEMBER = { role: 'support' } as const;

export type Member = Pick<User, 'id' | 'role'> | typeof SUPPORT_MEMBER;

/** A conversation from the side of one member. */
export interface Membership extends CompleteRow<'conversation_members'> {
  kind: Conversation['kind'];
  last_seq: number;
  created_at: Date;
  is_closed: boolean;
  counterpart_role: MemberRole;
  counterpart_id: string | null;
  counterpart_read_seq: number;
  has_counterpart_written: boolean;
}

type MembershipQuery = SelectQueryBuilder<
  Tables & Record<'own' | 'counterpart', Tables['conversation_members']>,
  'own' | 'counterpart' | 'conversations',
  Membership
>;

export const IS_CLOSED = sql<boolean>`conversations.closed_at is not null or counterpart.is_blocking`;

/** Excludes what is hidden from a member: a blocked conversation, or a seeker's empty one. */
export function selectAllMemberships(db: Database): MembershipQuery {
  return db
    .selectFrom('conversation_members as own')
    .innerJoin('conversations', 'conversations.id', 'own.conversation_id')
    .innerJoin('conversation_members as counterpart', (join) =>
      join
        .onRef('counterpart.conversation_id', '=', 'own.conversation_id')
        .onRef('counterpart.role', '!=', 'own.role'),
    )
    .selectAll('own')
    .select([
      'conversations.kind',
      'conversations.last_seq',
      'conversations.created_at',
      IS_CLOSED.as('is_closed'),
      'counterpart.role as counterpart_role',
      'counterpart.user_id as counterpart_id',
      'counterpart.read_seq as counterpart_read_seq',
      'counterpart.has_written as has_counterpart_written',
    ])
    .where('own.is_blocking', '=', false)
    .where(sql<boolean>`(own.listed_at is not null or conversations.kind = 'support')`);
}

/** Conversation ids can be guessed, so every read and write on a member's behalf starts here. */
export function selectMemberships(db: Database, member: Member): MembershipQuery {
  const query = selectAllMemberships(db).where('own.role', '=', member.role);
  return member.role === 'support' ? query : query.where('own.user_id', '=', member.id);
}

export function loadMembership(
  db: Database,
  member: Member,
  conversationId: string,
): Promise<Membership> {
  return selectMemberships(db, member)
    .where('own.conversation_id', '=', conversationId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
}

/**
 * Always true. A condition is evaluated before its row is locked, so one statement locks the
 * members' users, then the conversation: the order that account deletion uses.
 */
function buildUserLockCondition(conversationId: string): Expression<SqlBool> {
  return sql`array(
    select id from users
    where id in (select user_id from conversation_members where conversation_id = ${conversationId})
    order by id for key share
  ) is not null`;
}

export async function lockConversation(db: Transaction, conversationId: string): Promise<void> {
  await db
    .selectFrom('conversations')
    .select('id')
    .where('id', '=', conversationId)
    .where(buildUserLockCondition(conversationId))
    .forNoKeyUpdate()
    .execute();
}

/** Also locks the members, because after a lock wait PostgreSQL rereads only the locked rows. */
export function selectLockedMembership(
  db: Database,
  member: Member,
  conversationId: string,
): MembershipQuery {
  return selectMemberships(db, member)
    .where('own.conversation_id', '=', conversationId)
    .where(buildUserLockCondition(conversationId))
    .forNoKeyUpdate(['conversations', 'own', 'counterpart']);
}

export function lockMembership(
  db: Transaction,
  member: Member,
  conversationId: string,
): Promise<Membership> {
  return selectLockedMembership(db, member, conversationId).executeTakeFirstOrThrow(
    () => new ApiError('not_found'),
  );
}
