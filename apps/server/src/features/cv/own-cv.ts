import type { OwnCv } from '@onhand/core/contract/own-cv';
import type { Services } from '../../lib/services';
import { type Candidate, getPhotoUrl, isCandidateVisible } from '../candidates/candidate';
import { describeStreak } from '../xp/streak';

export function toOwnCv({ clock }: Services, candidate: Candidate): OwnCv {
  return {
    ...candidate.content,
    id: candidate.id,
    photo_url: getPhotoUrl(candidate.photoId, 'full'),
    is_available: candidate.isAvailable,
    is_off_for_idleness: candidate.isOffForIdleness,
    is_visible: isCandidateVisible(candidate),
    xp: candidate.xp,
    completion_pct: candidate.completionPct,
    last_active_at: candidate.lastActiveAt.toISOString(),
    streak: describeStreak(candidate, clock.now()),
    revisions: candidate.revisions,
  };
}
