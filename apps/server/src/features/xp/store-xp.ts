import { sql } from 'kysely';
import { isAnyOf, selectJsonRows } from '../../db/bulk';
import type { XpEvent } from '../../db/tables/ranking';
import type { Transaction } from '../../db/transaction';
import type { Candidate } from '../candidates/candidate';

export type CandidateXp = Pick<Candidate, 'id' | 'xp' | 'completionPct' | 'xpEvents'>;

interface XpChange {
  before: CandidateXp;
  after: CandidateXp;
}

/** Writes only the events and totals that differ. */
export async function storeXp(db: Transaction, changes: XpChange[], now: Date): Promise<void> {
  await deleteLostEvents(db, changes);
  await upsertChangedEvents(db, changes, now);
  await updateChangedTotals(db, changes);
}

function findEvent({ xpEvents }: CandidateXp, key: string): XpEvent | undefined {
  return xpEvents.find((event) => event.key === key);
}

function hasEqualEvent(candidate: CandidateXp, { key, award_count, points }: XpEvent): boolean {
  const event = findEvent(candidate, key);
  return event?.award_count === award_count && event.points === points;
}

async function deleteLostEvents(db: Transaction, changes: XpChange[]): Promise<void> {
  for (const { before, after } of changes) {
    const keys = before.xpEvents.map(({ key }) => key);
    const lostKeys = keys.filter((key) => !findEvent(after, key));
    if (lostKeys.length === 0) continue;
    await db
      .deleteFrom('xp_events')
      .where('candidate_id', '=', after.id)
      .where(isAnyOf('key', lostKeys))
      .execute();
  }
}

async function upsertChangedEvents(db: Transaction, changes: XpChange[], now: Date): Promise<void> {
  const events = changes.flatMap(({ before, after }) =>
    after.xpEvents
      .filter((event) => !hasEqualEvent(before, event))
      .map((event) => ({ ...event, candidate_id: after.id, created_at: now })),
  );
  if (events.length === 0) return;
  await sql`
    insert into xp_events ${selectJsonRows('xp_events', events)}
    on conflict (candidate_id, key)
      do update set award_count = excluded.award_count, points = excluded.points`.execute(db);
}

async function updateChangedTotals(db: Transaction, changes: XpChange[]): Promise<void> {
  const candidates = changes
    .filter(
      ({ before, after }) => before.xp !== after.xp || before.completionPct !== after.completionPct,
    )
    .map(({ after }) => after);
  if (candidates.length === 0) return;
  await sql`
    update candidates set xp = totals.xp, completion_pct = totals.completion_pct
    from unnest(
      ${candidates.map((candidate) => candidate.id)}::uuid[],
      ${candidates.map((candidate) => candidate.xp)}::integer[],
      ${candidates.map((candidate) => candidate.completionPct)}::integer[]
    ) as totals (user_id, xp, completion_pct)
    where candidates.user_id = totals.user_id`.execute(db);
}
