import { sql } from 'kysely';
import { isAnyOf } from '../../db/bulk';
import { hashEmail } from '../../lib/keyed-hash';
import type { Services } from '../../lib/services';

/**
 * Returns those of `otherIds` that a block in either direction separates from `userId`, including a
 * block against another account with the same or a linked email. A suspension blocks everyone.
 */
export async function listBlockedUserIds(
  { db, config }: Services,
  userId: string,
  otherIds: string[],
): Promise<string[]> {
  const users = await db
    .selectFrom('users')
    .leftJoin('suspensions', 'suspensions.user_id', 'users.id')
    .select(['users.id', 'email', 'suspensions.id as suspension_id'])
    .where(isAnyOf('users.id', [userId, ...otherIds]))
    .execute();
  const suspendedIds = users.filter((user) => user.suspension_id !== null).map(({ id }) => id);
  if (suspendedIds.includes(userId)) return otherIds;

  const userIds = users.map(({ id }) => id);
  const emailHashes = users.map(({ email }) => hashEmail(config, email));
  const { rows } = await sql<{ blocker_id: string; blocked_id: string }>`
    with accounts (id, email_hash) as (
      select * from unnest(${userIds}::uuid[], ${emailHashes}::text[])
    ),
    aliases as (
      select id, id as alias_id, email_hash from accounts
      union all
      select id, linked.user_id, linked.email_hash
      from accounts
      join linked_emails using (email_hash)
      join linked_emails as linked using (group_id)
    )
    select blocker_id, aliases.id as blocked_id
    from blocks join aliases on blocked_id = alias_id or blocked_email_hash = email_hash
    where ${isAnyOf('blocker_id', userIds)} and ${userId} in (blocker_id, aliases.id)`.execute(db);
  const blockedIds = rows.map((row) =>
    row.blocker_id === userId ? row.blocked_id : row.blocker_id,
  );
  return otherIds.filter((id) => suspendedIds.includes(id) || blockedIds.includes(id));
}

export async function isContactBlocked(
  services: Services,
  userId: string,
  otherIds: string[],
): Promise<boolean> {
  return (await listBlockedUserIds(services, userId, otherIds)).length > 0;
}
