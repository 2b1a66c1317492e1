import type { CandidateSummary } from '@onhand/core/contract/candidates';
import { getHireConversationId } from '@onhand/core/contract/chat';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/bulk';
import type { Database } from '../../db/database';
import { type Candidate, getPhotoUrl, isCandidateVisible } from '../candidates/candidate';
import { loadCandidates } from '../candidates/load-candidates';
import { maskContactDetails } from '../candidates/mask-contact-details';
import { getCandidateAccess, NO_RELATIONSHIP, type Relationship } from './candidate-access';

export function toCandidateSummary(
  candidate: Candidate,
  relationship: Relationship,
): CandidateSummary {
  const { canViewCv, canCall } = getCandidateAccess(candidate, relationship);
  return {
    id: candidate.id,
    first_name: maskContactDetails(candidate.content.first_name),
    is_available: isCandidateVisible(candidate),
    can_view_cv: canViewCv,
    can_call: canCall,
    photo_url: canViewCv ? getPhotoUrl(candidate.photoId, 'thumbnail') : null,
    main_activity_id: canViewCv ? (candidate.content.activity_ids[0] ?? null) : null,
  };
}

/** Maps each existing candidate to what `recruiterId` may see of them, in two statements. */
export async function loadCandidateSummaries(
  db: Database,
  recruiterId: string,
  candidateIds: string[],
): Promise<Map<string, CandidateSummary>> {
  const conversationIds = candidateIds.map((id) => getHireConversationId(recruiterId, id));
  const rows = await db
    .selectFrom('conversation_members')
    .select([
      'conversation_id',
      sql<boolean>`bool_or(role = 'seeker' and has_written)`.as('hasCandidateAnswered'),
      sql<boolean>`bool_or(is_blocking)`.as('isBlocked'),
    ])
    .where(isAnyOf('conversation_id', conversationIds))
    .groupBy('conversation_id')
    .execute();
  const relationships = new Map(rows.map((row) => [row.conversation_id, row]));

  const summaries = new Map<string, CandidateSummary>();
  for (const candidate of await loadCandidates(db, candidateIds)) {
    const relationship = relationships.get(getHireConversationId(recruiterId, candidate.id));
    summaries.set(candidate.id, toCandidateSummary(candidate, relationship ?? NO_RELATIONSHIP));
  }
  return summaries;
}
