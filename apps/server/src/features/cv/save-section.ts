import { isDeepStrictEqual } from 'node:util';
import { type CvSection, pickSection, type SectionContents } from '@onhand/core/cv/content';
import { ApiError } from '../../lib/api-error';
import type { Services } from '../../lib/services';
import type { Candidate } from '../candidates/candidate';
import { updateCandidateRow } from '../candidates/update-candidate';
import { recordNewHours } from '../stack/arrivals';
import { editCandidate } from './edit-candidate';
import { SECTION_WRITERS } from './section-writers';

export function saveSection<Section extends CvSection>(
  services: Services,
  candidateId: string,
  section: Section,
  body: SectionContents[Section] & { base_revision?: number },
): Promise<Candidate> {
  const { base_revision: baseRevision, ...content } = body;
  return editCandidate(services, candidateId, async ({ db, now }, candidate) => {
    const revision = candidate.revisions[section];
    const isUnchanged = isDeepStrictEqual(content, pickSection(candidate.content, section));
    // Repeating a save whose response was lost is no conflict.
    if (isUnchanged && baseRevision !== revision) return;
    if (baseRevision !== undefined && baseRevision !== revision) {
      throw new ApiError('revision_conflict');
    }

    if (!isUnchanged) {
      await SECTION_WRITERS[section](db, candidateId, body);
      if (section === 'slots') await recordNewHours(db, candidateId, now);
    }
    // Also for unchanged content: it may revert a save that is still in flight, which must fail.
    await updateCandidateRow(db, candidateId, {
      section_revisions: { ...candidate.revisions, [section]: revision + 1 },
      updated_at: now,
    });
  });
}
