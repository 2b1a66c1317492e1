import { getHireConversationId } from '@onhand/core/contract/chat';
import type { CandidateMarks } from '@onhand/core/contract/shortlist';
import { isAnyOf } from '../../db/bulk';
import type { Database } from '../../db/database';

/** Reads primary keys only, so the cost follows `candidateIds` and not the recruiter's history. */
export async function loadCandidateMarks(
  db: Database,
  recruiterId: string,
  candidateIds: string[],
): Promise<CandidateMarks> {
  const conversationIds = candidateIds.map((id) => getHireConversationId(recruiterId, id));
  const conversations = await db
    .selectFrom('conversations')
    .select('id')
    .where(isAnyOf('id', conversationIds))
    .where('last_seq', '>', 0)
    .execute();
  const startedConversationIds = new Set(conversations.map(({ id }) => id));
  const revealedIds = await listRelatedIds(db, 'phone_reveals', recruiterId, candidateIds);

  return {
    shortlisted_ids: await listRelatedIds(db, 'shortlist_entries', recruiterId, candidateIds),
    contacted_ids: candidateIds.filter(
      (id) =>
        revealedIds.includes(id) ||
        startedConversationIds.has(getHireConversationId(recruiterId, id)),
    ),
  };
}

async function listRelatedIds(
  db: Database,
  table: 'shortlist_entries' | 'phone_reveals',
  recruiterId: string,
  candidateIds: string[],
): Promise<string[]> {
  const rows = await db
    .selectFrom(table)
    .select('candidate_id')
    .where('recruiter_id', '=', recruiterId)
    .where(isAnyOf('candidate_id', candidateIds))
    .execute();
  return rows.map((row) => row.candidate_id);
}
