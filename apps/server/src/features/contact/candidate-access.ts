import type { User } from '@onhand/core/contract/account';
import type { Services } from '../../lib/services';
import { type Candidate, isCandidateVisible } from '../candidates/candidate';
import { loadRelationships, NO_RELATIONSHIP, type Relationship } from './relationships';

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
  const relationships = await loadRelationships(services, viewer.id, [candidate.id]);
  return getCandidateAccess(candidate, relationships.get(candidate.id) ?? NO_RELATIONSHIP);
}
