import type { Block } from '@onhand/core/contract/block';
import { isAnyOf } from '../../db/bulk';
import type { Database } from '../../db/database';
import { hashEmail } from '../../lib/keyed-hash';
import type { Services } from '../../lib/services';
import { isAnyUserSuspended } from '../auth/suspensions';
import { loadDisplayNames } from '../recruiters/display-names';

export async function listBlocks(db: Database, blockerId: string): Promise<Block[]> {
  const rows = await db
    .selectFrom('blocks')
    .select(['blocked_id', 'created_at'])
    .where('blocker_id', '=', blockerId)
    .orderBy('created_at', 'desc')
    .execute();
  const blockedIds = rows.map((row) => row.blocked_id);
  const names = await loadDisplayNames(db, blockedIds);
  return rows.map((row) => ({
    user_id: row.blocked_id,
    name: names.get(row.blocked_id) ?? null,
    created_at: row.created_at.toISOString(),
  }));
}

/**
 * True if a block in either direction separates `userId` from any of `otherIds`, including a block
 * against a deleted account that had the same email. A suspension counts as a block of everyone.
 */
export async function isContactBlocked(
  { db, config }: Services,
  userId: string,
  otherIds: string[],
): Promise<boolean> {
  if (await isAnyUserSuspended(db, [userId, ...otherIds])) return true;
  const users = await db
    .selectFrom('users')
    .select(['id', 'email'])
    .where(isAnyOf('id', [userId, ...otherIds]))
    .execute();
  const getEmailHashes = (ids: string[]): string[] =>
    users.filter(({ id }) => ids.includes(id)).map(({ email }) => hashEmail(config, email));
  const directions = [
    { blockerIds: [userId], blockedIds: otherIds },
    { blockerIds: otherIds, blockedIds: [userId] },
  ];

  const block = await db
    .selectFrom('blocks')
    .select('blocker_id')
    .where((builder) =>
      builder.or(
        directions.map(({ blockerIds, blockedIds }) =>
          builder.and([
            isAnyOf('blocker_id', blockerIds),
            builder.or([
              isAnyOf('blocked_id', blockedIds),
              isAnyOf('blocked_email_hash', getEmailHashes(blockedIds)),
            ]),
          ]),
        ),
      ),
    )
    .executeTakeFirst();
  return block !== undefined;
}
