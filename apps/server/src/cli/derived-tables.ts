import { sql } from 'kysely';
import { type CompleteRow, isAnyOf, selectJsonRows } from '../db/bulk';
import type { Database } from '../db/database';
import { lockCandidates } from '../features/candidates/load-candidates';
import { renewVersions } from '../features/stack/versions';
import { recalculateCandidates } from '../features/xp/recalculate';

const BATCH_SIZE = 200;

/** What must be added to each row of `stack_counts` for it to match `stack_entries`. */
const COUNT_CORRECTIONS = sql<CompleteRow<'stack_counts'>>`
  select activity_id, city_id, xp, sum(entry_count) as entry_count
  from (
    select activity_id, city_id, -negated_xp as xp, 1 as entry_count from stack_entries
    union all
    select activity_id, city_id, xp, -entry_count from stack_counts
  ) as counts
  group by activity_id, city_id, xp
  having sum(entry_count) <> 0
  order by activity_id, city_id, xp`;

interface CheckOptions {
  now: Date;
  /** Commits the recalculated rows instead of rolling them back. */
  shouldRebuild: boolean;
}

interface Mismatches {
  candidateIds: string[];
  countRowCount: number;
}

/** Returns a hash of each candidate's derived rows, keyed by candidate id. */
async function hashDerivedRows(db: Database, candidateIds: string[]): Promise<Map<string, string>> {
  const { rows } = await sql<{ user_id: string; hash: string }>`
    select user_id, md5(row(
      xp,
      completion_pct,
      array(
        select (key, award_count, points) from xp_events where candidate_id = user_id order by key
      ),
      array(
        select stack_entries from stack_entries
        where candidate_id = user_id order by activity_id, city_id
      )
    )::text) as hash
    from candidates where ${isAnyOf('user_id', candidateIds)}`.execute(db);
  return new Map(rows.map((row) => [row.user_id, row.hash]));
}

/** Returns those of `candidateIds` whose rows a recalculation changes. */
function checkCandidateBatch(
  db: Database,
  candidateIds: string[],
  { now, shouldRebuild }: CheckOptions,
): Promise<string[]> {
  return db.transaction().execute(async (transaction) => {
    await lockCandidates(transaction, candidateIds);
    const storedHashes = await hashDerivedRows(transaction, candidateIds);
    await sql`savepoint stored_rows`.execute(transaction);
    await recalculateCandidates(transaction, candidateIds, now);
    const expectedHashes = await hashDerivedRows(transaction, candidateIds);
    if (!shouldRebuild) await sql`rollback to stored_rows`.execute(transaction);
    return candidateIds.filter((id) => storedHashes.get(id) !== expectedHashes.get(id));
  });
}

async function checkCandidates(db: Database, options: CheckOptions): Promise<string[]> {
  const firstBatch = db
    .selectFrom('candidates')
    .select('user_id')
    .orderBy('user_id')
    .limit(BATCH_SIZE);
  const mismatchedIds: string[] = [];
  let batchQuery = firstBatch;
  for (;;) {
    const candidateIds = (await batchQuery.execute()).map((row) => row.user_id);
    const lastId = candidateIds.at(-1);
    if (!lastId) return mismatchedIds;
    mismatchedIds.push(...(await checkCandidateBatch(db, candidateIds, options)));
    batchQuery = firstBatch.where('user_id', '>', lastId);
  }
}

/** Corrections are added, not assigned, so that concurrent saves keep their own changes. */
function checkCounts(db: Database, { shouldRebuild }: CheckOptions): Promise<number> {
  return db.transaction().execute(async (transaction) => {
    // Two concurrent rebuilds would add each correction twice.
    await sql`select pg_advisory_xact_lock(hashtext('stack_counts'))`.execute(transaction);
    const { rows } = await COUNT_CORRECTIONS.execute(transaction);
    if (!shouldRebuild) return rows.length;

    const corrections = selectJsonRows('stack_counts', rows);
    await renewVersions(corrections).execute(transaction);
    await sql`
      insert into stack_counts ${corrections}
      on conflict (activity_id, city_id, xp)
        do update set entry_count = stack_counts.entry_count + excluded.entry_count
    `.execute(transaction);
    return rows.length;
  });
}

/** Compares XP, stack entries and counts with a fresh recalculation. Safe under live traffic. */
export async function checkDerivedTables(db: Database, options: CheckOptions): Promise<Mismatches> {
  const candidateIds = await checkCandidates(db, options);
  return { candidateIds, countRowCount: await checkCounts(db, options) };
}
