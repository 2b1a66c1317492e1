import type { User } from '@onhand/core/contract/account';
import { getHireConversationId } from '@onhand/core/contract/chat';
import type { Services } from '../../lib/services';
import { isContactBlocked } from '../blocks/find-blocks';
import { type Candidate, isCandidateVisible } from '../candidates/candidate';

export interface Relationship {
  hasCandidateAnswered: boolean;
  isBlocked: boolean;
}

const NO_RELATIONSHIP: Relationship = { hasCandidateAnswered: false, isBlocked: false };

interface CandidateAccess {
  canViewCv: boolean;
  canCall: boolean;
}

export function isPhoneShared({ content }: Candidate): boolean {
  return content.allow_phone && content.phone !== null;
}

/** A hidden candidate stays reachable only by a recruiter whom they have answered. */
export function getCandidateAccess(
  candidate: Candidate,
  { hasCandidateAnswered, isBlocked }: Relationship,
): CandidateAccess {
  const canViewCv = isCandidateVisible(candidate) || (hasCandidateAnswered && !isBlocked);
  return { canViewCv, canCall: canViewCv && !isBlocked && isPhoneShared(candidate) };
}

export async function loadCandidateAccess(
  services: Services,
  candidate: Candidate,
  viewer: User | undefined,
): Promise<CandidateAccess> {
  if (viewer?.role !== 'recruiter') {
    return getCandidateAccess(candidate, NO_RELATIONSHIP);
  }
  const member = await services.db
    .selectFrom('conversation_members')
    .select('has_written')
    .where('conversation_id', '=', getHireConversationId(viewer.id, candidate.id))
    .where('role', '=', 'seeker')
    .executeTakeFirst();
  return getCandidateAccess(candidate, {
    hasCandidateAnswered: member?.has_written ?? false,
    isBlocked: await isContactBlocked(services, viewer.id, [candidate.id]),
  });
}
