import type { PhotoSize } from '@onhand/core/contract/candidates';
import type { CvContent, CvSection } from '@onhand/core/cv/content';
import type { Streak } from '@onhand/core/cv/streak';
import { isCvVisible } from '@onhand/core/cv/visibility';
import type { XpEvent } from '../../db/tables/ranking';

/** Everything stored about a seeker's CV. Responses expose only views of it. */
export interface Candidate {
  id: string;
  content: CvContent;
  photoId: string | null;
  isAvailable: boolean;
  lastActiveAt: Date;
  xp: number;
  completionPct: number;
  xpEvents: XpEvent[];
  streak: Streak;
  revisions: Record<CvSection, number>;
}

export function isCandidateVisible(candidate: Candidate): boolean {
  return isCvVisible({ ...candidate.content, is_available: candidate.isAvailable });
}

export function getPhotoUrl(photoId: string | null, size: PhotoSize): string | null {
  if (photoId === null) return null;
  return size === 'full' ? `/photos/${photoId}` : `/photos/${photoId}?size=${size}`;
}
