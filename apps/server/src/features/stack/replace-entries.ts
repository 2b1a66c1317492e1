import { sql } from 'kysely';
import { isAnyOf, selectJsonRows } from '../../db/bulk';
import type { RankingTables, StackEntry } from '../../db/tables/ranking';
import type { Transaction } from '../../db/transaction';
import type { EntryKey } from './arrivals';

type CountedEntry = Pick<StackEntry, 'activity_id' | 'city_id' | 'negated_xp'>;
type CountChange = RankingTables['stack_counts'];

/**
 * Replaces all entries of the locked candidates, and keeps `stack_counts` equal to them. Returns
 * those of `entries` whose candidate was not in that stack before.
 */
export async function replaceStackEntries(
  db: Transaction,
  candidateIds: string[],
  entries: StackEntry[],
): Promise<StackEntry[]> {
  const deletedEntries = await db
    .deleteFrom('stack_entries')
    .where(isAnyOf('candidate_id', candidateIds))
    .returning(['candidate_id', 'activity_id', 'city_id', 'negated_xp'])
    .execute();
  if (entries.length > 0) {
    await sql`insert into stack_entries ${selectJsonRows('stack_entries', entries)}`.execute(db);
  }
  await applyCountChanges(db, [
    ...deletedEntries.map((entry) => toCountChange(entry, -1)),
    ...entries.map((entry) => toCountChange(entry, 1)),
  ]);
  const deletedKeys = new Set(deletedEntries.map(formatEntryKey));
  return entries.filter((entry) => !deletedKeys.has(formatEntryKey(entry)));
}

function formatEntryKey({ candidate_id, activity_id, city_id }: EntryKey): string {
  return `${candidate_id}:${activity_id}:${city_id}`;
}

function toCountChange(entry: CountedEntry, entryCount: number): CountChange {
  const { activity_id, city_id, negated_xp } = entry;
  return { activity_id, city_id, xp: -negated_xp, entry_count: entryCount };
}

/** One upsert in key order: separate decrements and increments would deadlock. */
async function applyCountChanges(db: Transaction, changes: CountChange[]): Promise<void> {
  if (changes.length === 0) return;
  await sql`
    insert into stack_counts (activity_id, city_id, xp, entry_count)
    select activity_id, city_id, xp, sum(entry_count)
    from (${selectJsonRows('stack_counts', changes)}) as changes
    group by activity_id, city_id, xp
    having sum(entry_count) <> 0
    order by activity_id, city_id, xp
    on conflict (activity_id, city_id, xp)
      do update set entry_count = stack_counts.entry_count + excluded.entry_count`.execute(db);
}
