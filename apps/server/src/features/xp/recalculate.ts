import type { CvScore } from '@onhand/core/cv/xp';
import type { XpEvent } from '../../db/tables/ranking';
import type { Transaction } from '../../db/transaction';
import { type Candidate, scoreCandidate } from '../candidates/candidate';
import { loadCandidates } from '../candidates/load-candidates';
import { buildStackEntries } from '../stack/build-entries';
import { replaceStackEntries } from '../stack/replace-entries';
import { loadXpRules } from './rules';
import { type CandidateXp, storeXp } from './store-xp';

/**
 * Rewrites XP and stack entries from CV content and the current rules. Call it once, last, in any
 * transaction that changes a CV, after `lockCandidates`.
 */
export async function recalculateCandidates(
  db: Transaction,
  candidateIds: string[],
  now: Date,
): Promise<Candidate[]> {
  return recalculateLoadedCandidates(db, await loadCandidates(db, candidateIds), now);
}

/** Like `recalculateCandidates`, for candidates that were loaded after their last change. */
export async function recalculateLoadedCandidates(
  db: Transaction,
  storedCandidates: Candidate[],
  now: Date,
): Promise<Candidate[]> {
  // Read under the lock: a retune either committed before this, or recalculates after this commit.
  const rules = await loadXpRules(db);
  const changes = storedCandidates.map((before) => ({
    before,
    after: applyScore(before, scoreCandidate(before, rules)),
  }));
  await storeXp(db, changes, now);

  const candidates = changes.map(({ after }) => after);
  const candidateIds = candidates.map(({ id }) => id);
  const entries = candidates.flatMap(buildStackEntries);
  await replaceStackEntries(db, candidateIds, entries, now);
  return candidates;
}

/** Replaces the section events and the totals. Rewards keep their points. */
export function applyScore<Scored extends CandidateXp>(candidate: Scored, score: CvScore): Scored {
  const sectionEvents = score.sections
    .filter(({ awardCount }) => awardCount > 0)
    .map(({ section, awardCount, pointsPerAward }): XpEvent => ({
      reason: 'section_complete',
      key: section,
      award_count: awardCount,
      points: awardCount * pointsPerAward,
    }));
  const rewardEvents = candidate.xpEvents.filter((event) => event.reason === 'reward');
  const xpEvents = [...sectionEvents, ...rewardEvents];
  const xp = xpEvents.reduce((sum, event) => sum + event.points, 0);
  return { ...candidate, xp, completionPct: score.completionPct, xpEvents };
}
