import type { CandidateSummary } from '@onhand/core/contract/candidates';
import type { Services } from '../../lib/services';
import { type Candidate, getPhotoUrl, isCandidateVisible } from '../candidates/candidate';
import { loadCandidates } from '../candidates/load-candidates';
import { maskContactDetails } from '../candidates/mask-contact-details';
import { getCandidateAccess } from './candidate-access';
import { loadRelationships, NO_RELATIONSHIP, type Relationship } from './relationships';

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
  const relationships = await loadRelationships(services, recruiterId, candidateIds);
  const candidates = await loadCandidates(services.db, candidateIds);
  return new Map(
    candidates.map((candidate) => [
      candidate.id,
      toCandidateSummary(candidate, relationships.get(candidate.id) ?? NO_RELATIONSHIP),
    ]),
  );
}
