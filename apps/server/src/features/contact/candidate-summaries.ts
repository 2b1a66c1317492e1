import type { CandidateSummary } from '@onhand/core/contract/candidates';
import { getHireConversationId } from '@onhand/core/contract/chat';
import { isAnyOf } from '../../db/bulk';
import type { Services } from '../../lib/services';
import { type Candidate, getPhotoUrl, isCandidateVisible } from '../candidates/candidate';
import { loadCandidates } from '../candidates/load-candidates';
import { maskContactDetails } from '../candidates/mask-contact-details';
import { listBlockedCandidateIds } from './blocked-candidates';
import { getCandidateAccess, type Relationship } from './candidate-access';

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

/** Maps each existing candidate to what `recruiterId` may see of them. */
export async function loadCandidateSummaries(
  services: Services,
  recruiterId: string,
  candidateIds: string[],
): Promise<Map<string, CandidateSummary>> {
  const conversationIds = candidateIds.map((id) => getHireConversationId(recruiterId, id));
  const answers = await services.db
    .selectFrom('conversation_members')
    .select('user_id')
    .where(isAnyOf('conversation_id', conversationIds))
    .where('role', '=', 'seeker')
    .where('has_written', '=', true)
    .execute();
  const answeringIds = new Set(answers.map((row) => row.user_id));
  const blockedIds = await listBlockedCandidateIds(services, recruiterId, [
    ...new Set(candidateIds),
  ]);

  const summaries = new Map<string, CandidateSummary>();
  for (const candidate of await loadCandidates(services.db, candidateIds)) {
    const summary = toCandidateSummary(candidate, {
      hasCandidateAnswered: answeringIds.has(candidate.id),
      isBlocked: blockedIds.includes(candidate.id),
    });
    summaries.set(candidate.id, summary);
  }
  return summaries;
}
