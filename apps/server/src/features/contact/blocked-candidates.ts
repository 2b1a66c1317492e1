import type { Services } from '../../lib/services';
import { isContactBlocked } from '../blocks/find-blocks';

/** Returns those of `candidateIds` that `isContactBlocked` applies to. Blocks are rare, so it bisects. */
export async function listBlockedCandidateIds(
  services: Services,
  recruiterId: string,
  candidateIds: string[],
): Promise<string[]> {
  if (!(await isContactBlocked(services, recruiterId, candidateIds))) return [];
  if (candidateIds.length <= 1) return candidateIds;
  const middleIndex = Math.floor(candidateIds.length / 2);
  return [
    ...(await listBlockedCandidateIds(services, recruiterId, candidateIds.slice(0, middleIndex))),
    ...(await listBlockedCandidateIds(services, recruiterId, candidateIds.slice(middleIndex))),
  ];
}
