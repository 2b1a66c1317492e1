import { getHireConversationId } from '@onhand/core/contract/chat';
import { isAnyOf } from '../../db/bulk';
import type { Services } from '../../lib/services';
import { listBlockedUserIds } from '../blocks/find-blocks';

/** Between a recruiter and a candidate. */
export interface Relationship {
  hasCandidateAnswered: boolean;
  isBlocked: boolean;
}

export const NO_RELATIONSHIP: Relationship = { hasCandidateAnswered: false, isBlocked: false };

export async function loadRelationships(
  services: Services,
  recruiterId: string,
  candidateIds: string[],
): Promise<Map<string, Relationship>> {
  const conversationIds = candidateIds.map((id) => getHireConversationId(recruiterId, id));
  const answers = await services.db
    .selectFrom('conversation_members')
    .select('user_id')
    .where(isAnyOf('conversation_id', conversationIds))
    .where('role', '=', 'seeker')
    .where('has_written', '=', true)
    .execute();
  const answeringIds = new Set(answers.map((row) => row.user_id));
  const blockedIds = new Set(await listBlockedUserIds(services, recruiterId, candidateIds));
  return new Map(
    candidateIds.map((id) => [
      id,
      { hasCandidateAnswered: answeringIds.has(id), isBlocked: blockedIds.has(id) },
    ]),
  );
}
