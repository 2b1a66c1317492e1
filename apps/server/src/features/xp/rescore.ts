import { scoreItemCounts, type XpRules } from '@onhand/core/cv/xp';
import { isAnyOf } from '../../db/bulk';
import type { Transaction } from '../../db/transaction';
import { XP_EVENTS_SUBQUERY } from '../candidates/load-candidates';
import { updateEntryXp } from '../stack/update-entry-xp';
import { applyScore } from './recalculate';
import { loadXpRules } from './rules';
import { type CandidateXp, storeXp } from './store-xp';

/**
 * Applies the current rules to locked candidates whose CV has not changed. The result is that of
 * `recalculateCandidates`, but it comes from the stored award counts, so no CV is loaded.
 */
export async function rescoreCandidates(
  db: Transaction,
  candidateIds: string[],
  now: Date,
): Promise<void> {
  const rules = await loadXpRules(db);
  const storedCandidates = await db
    .selectFrom('candidates')
    .select([
      'user_id as id',
      'xp',
      'completion_pct as completionPct',
      XP_EVENTS_SUBQUERY.as('xpEvents'),
    ])
    .where(isAnyOf('user_id', candidateIds))
    .execute();
  const changes = storedCandidates.map((before) => ({
    before,
    after: rescoreCandidate(before, rules),
  }));
  await storeXp(db, changes, now);
  await updateEntryXp(
    db,
    changes.filter(({ before, after }) => before.xp !== after.xp).map(({ after }) => after),
  );
}

function rescoreCandidate(candidate: CandidateXp, rules: XpRules): CandidateXp {
  const sectionEvents = candidate.xpEvents.filter((event) => event.reason === 'section_complete');
  const awardCounts = Object.fromEntries(
    sectionEvents.map((event) => [event.key, event.award_count]),
  );
  return applyScore(candidate, scoreItemCounts(awardCounts, rules));
}
