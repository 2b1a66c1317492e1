import type { XpRules } from '@onhand/core/cv/xp';
import { sql } from 'kysely';
import { isAnyOf, selectJsonRows } from '../../db/bulk';
import type { XpEvent } from '../../db/tables/ranking';
import type { Transaction } from '../../db/transaction';
import { type Candidate, scoreCandidate } from '../candidates/candidate';
import { loadCandidates } from '../candidates/load-candidates';
import { recordArrivals } from '../stack/arrivals';
import { buildStackEntries } from '../stack/build-entries';
import { replaceStackEntries } from '../stack/replace-entries';
import { loadXpRules } from './rules';

/**
 * The only writer of derived data: rewrites XP and stack entries from CV content and the current
 * rules. Call it once, last, in any transaction that changes a CV, after `lockCandidates`.
 */
export async function recalculateCandidates(
  db: Transaction,
  candidateIds: string[],
  now: Date,
): Promise<Candidate[]> {
  // Read under the lock: a retune either committed before this, or recalculates after this commit.
  const rules = await loadXpRules(db);
  const candidates: Candidate[] = [];
  const changedCandidates: Candidate[] = [];
  for (const storedCandidate of await loadCandidates(db, candidateIds)) {
    const candidate = applyXpRules(storedCandidate, rules);
    candidates.push(candidate);
    if (!hasSameXp(candidate, storedCandidate)) changedCandidates.push(candidate);
  }

  await storeXp(db, changedCandidates, now);
  const entries = candidates.flatMap(buildStackEntries);
  const addedEntries = await replaceStackEntries(db, candidateIds, entries);
  await recordArrivals(db, addedEntries, 'listing', now);
  return candidates;
}

function applyXpRules(candidate: Candidate, rules: XpRules): Candidate {
  const score = scoreCandidate(candidate, rules);
  const sectionEvents = score.sections
    .filter(({ awardCount }) => awardCount > 0)
    .map(({ section, awardCount, pointsPerAward }): XpEvent => ({
      reason: 'section_complete',
      key: section,
      points: awardCount * pointsPerAward,
    }));
  const rewardEvents = candidate.xpEvents.filter((event) => event.reason === 'reward');
  const xpEvents = [...sectionEvents, ...rewardEvents];
  const xp = xpEvents.reduce((sum, event) => sum + event.points, 0);
  return { ...candidate, xp, completionPct: score.completionPct, xpEvents };
}

function hasSameXp(first: Candidate, second: Candidate): boolean {
  const pointsByKey = new Map(first.xpEvents.map((event) => [event.key, event.points]));
  return (
    first.xp === second.xp &&
    first.completionPct === second.completionPct &&
    first.xpEvents.length === second.xpEvents.length &&
    second.xpEvents.every((event) => pointsByKey.get(event.key) === event.points)
  );
}

async function storeXp(db: Transaction, candidates: Candidate[], now: Date): Promise<void> {
  if (candidates.length === 0) return;
  const candidateIds = candidates.map((candidate) => candidate.id);
  const sectionEvents = candidates.flatMap(({ id, xpEvents }) =>
    xpEvents
      .filter((event) => event.reason === 'section_complete')
      .map((event) => ({ ...event, candidate_id: id, created_at: now })),
  );

  await sql`
    with current_events as (${selectJsonRows('xp_events', sectionEvents)}),
    deleted_events as (
      delete from xp_events
      where ${isAnyOf('candidate_id', candidateIds)} and reason = 'section_complete'
        and (candidate_id, key) not in (select candidate_id, key from current_events)
    )
    insert into xp_events select * from current_events
    on conflict (candidate_id, key) do update set points = excluded.points
      where xp_events.points <> excluded.points`.execute(db);

  await sql`
    update candidates set xp = totals.xp, completion_pct = totals.completion_pct
    from unnest(
      ${candidateIds}::uuid[],
      ${candidates.map((candidate) => candidate.xp)}::integer[],
      ${candidates.map((candidate) => candidate.completionPct)}::integer[]
    ) as totals (user_id, xp, completion_pct)
    where candidates.user_id = totals.user_id`.execute(db);
}
