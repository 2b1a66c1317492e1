import { findCity } from '@onhand/core/catalog/cities';
import { MARKET } from '@onhand/core/catalog/market';
import type { AvailabilityException } from '@onhand/core/contract/availability';
import type { PhotoSize } from '@onhand/core/contract/candidates';
import type { CvContent, CvSection } from '@onhand/core/cv/content';
import type { Streak } from '@onhand/core/cv/streak';
import { isCvVisible } from '@onhand/core/cv/visibility';
import { type CvScore, scoreCv, type XpRules } from '@onhand/core/cv/xp';
import { addMilliseconds, MINUTE_MS } from '@onhand/core/durations';
import type { XpEvent } from '../../db/tables/ranking';
import type { Period } from '../periods/local-time';

/** Each move of `last_active_at` rewrites the candidate's stack entries. */
const LAST_ACTIVE_RESOLUTION_MS = 5 * MINUTE_MS;

/** Everything stored about a seeker's CV. Responses expose only views of it. */
export interface Candidate {
  id: string;
  content: CvContent;
  photoId: string | null;
  isAvailable: boolean;
  isSuspended: boolean;
  isOffForIdleness: boolean;
  exceptions: AvailabilityException[];
  bookings: Period[];
  lastActiveAt: Date;
  xp: number;
  completionPct: number;
  xpEvents: XpEvent[];
  streak: Streak;
  revisions: Record<CvSection, number>;
}

export function isCandidateVisible(candidate: Candidate): boolean {
  if (candidate.isSuspended) return false;
  return isCvVisible({ ...candidate.content, is_available: candidate.isAvailable });
}

export function isLastActiveStale(candidate: Candidate, now: Date): boolean {
  return now >= addMilliseconds(candidate.lastActiveAt, LAST_ACTIVE_RESOLUTION_MS);
}

/** A seeker's calendar days follow their first city. */
export function getHomeTimeZone(candidate: Candidate): string {
  const [firstCity] = candidate.content.city_ids.map(findCity);
  return firstCity?.timeZone ?? MARKET.timeZone;
}

export function scoreCandidate(candidate: Candidate, rules: XpRules): CvScore {
  const photo_url = getPhotoUrl(candidate.photoId, 'full');
  return scoreCv({ ...candidate.content, photo_url }, rules);
}

export function getPhotoUrl(photoId: string | null, size: PhotoSize): string | null {
  if (photoId === null) return null;
  return size === 'full' ? `/photos/${photoId}` : `/photos/${photoId}?size=${size}`;
}
