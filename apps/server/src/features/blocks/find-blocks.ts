import type { Block } from '@onhand/core/contract/block';
import { getHireConversationId } from '@onhand/core/contract/chat';
import { isAnyOf } from '../../db/bulk';
import type { Database } from '../../db/database';
import { hashEmail } from '../../lib/keyed-hash';
import type { Services } from '../../lib/services';
import { selectLinkedEmails } from '../auth/linked-emails';
import { isAnyUserSuspended } from '../auth/suspensions';
import { isCandidateVisible } from '../candidates/candidate';
import { loadCandidates } from '../candidates/load-candidates';
import { loadDisplayNames } from '../recruiters/display-names';

/** Returns those of `userIds` who are hidden seekers and have no conversation with `viewerId`. */
async function listUnnamedSeekerIds(
  db: Database,
  viewerId: string,
  userIds: string[],
): Promise<string[]> {
  const conversationIds = userIds.map((id) => getHireConversationId(viewerId, id));
  const members = await db
    .selectFrom('conversation_members')
    .select('user_id')
    .where(isAnyOf('conversation_id', conversationIds))
    .execute();
  const memberIds = new Set(members.map((member) => member.user_id));
  const uncontactedIds = userIds.filter((id) => !memberIds.has(id));
  const candidates = await loadCandidates(db, uncontactedIds);
  return candidates.filter((candidate) => !isCandidateVisible(candidate)).map(({ id }) => id);
}

export async function listBlocks(db: Database, blockerId: string): Promise<Block[]> {
  const rows = await db
    .selectFrom('blocks')
    .select(['blocked_id', 'created_at'])
    .where('blocker_id', '=', blockerId)
    .orderBy('created_at', 'desc')
    .execute();
  const blockedIds = rows.map((row) => row.blocked_id);
  const names = await loadDisplayNames(db, blockedIds);
  for (const id of await listUnnamedSeekerIds(db, blockerId, blockedIds)) names.set(id, '');
  return rows.map((row) => ({
    user_id: row.blocked_id,
    name: names.get(row.blocked_id) ?? null,
    created_at: row.created_at.toISOString(),
  }));
}

/**
 * True if a block in either direction separates `userId` from any of `otherIds`, including a block
 * against another account with the same or a linked email. A suspension blocks everyone.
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
        directions.map(({ blockerIds, blockedIds }) => {
          const emailHashes = getEmailHashes(blockedIds);
          const linkedEmails = selectLinkedEmails(db, emailHashes);
          return builder.and([
            isAnyOf('blocker_id', blockerIds),
            builder.or([
              isAnyOf('blocked_id', blockedIds),
              isAnyOf('blocked_email_hash', emailHashes),
              builder('blocked_id', 'in', linkedEmails.select('user_id')),
              builder('blocked_email_hash', 'in', linkedEmails.select('email_hash')),
            ]),
          ]);
        }),
      ),
    )
    .executeTakeFirst();
  return block !== undefined;
}
