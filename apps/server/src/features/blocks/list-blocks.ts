import type { Block } from '@onhand/core/contract/block';
import { getHireConversationId } from '@onhand/core/contract/chat';
import { isAnyOf } from '../../db/bulk';
import type { Database } from '../../db/database';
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
