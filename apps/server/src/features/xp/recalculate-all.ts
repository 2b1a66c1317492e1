import { XP_RULE_KEYS, type XpRules } from '@onhand/core/cv/xp';
import type { CompleteRow } from '../../db/bulk';
import type { Database } from '../../db/database';
import type { Transaction } from '../../db/transaction';
import { splitIntoChunks } from '../../lib/chunks';
import { enqueueJob, type Job } from '../../lib/jobs';
import type { Services } from '../../lib/services';
import { lockCandidates } from '../candidates/load-candidates';
import { rescoreCandidates } from './rescore';
import { loadXpRules, updateXpRules } from './rules';

/** Small enough that no request waits long for a chunk's locks, or for the event loop. */
const CHUNK_SIZE = 100;
/** A batch's chunks run concurrently. More of them would take the CPU time that requests need. */
const BATCH_SIZE = 2 * CHUNK_SIZE;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

export type Recalculation = CompleteRow<'xp_recalculation'>;

async function restartRecalculation(db: Database): Promise<void> {
  const { count } = await db
    .selectFrom('candidates')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  const row = {
    last_candidate_id: NIL_UUID,
    processed_count: 0,
    total_count: count,
    finished_at: null,
  };
  await db
    .insertInto('xp_recalculation')
    .values(row)
    .onConflict((conflict) => conflict.column('is_singleton').doUpdateSet(row))
    .execute();
}

/**
 * Applies `changes` and restarts the recalculation from the first CV. Returns a summary of the
 * changes, such as "skills: 40 → 30".
 */
export async function retuneXpRules(db: Transaction, changes: Partial<XpRules>): Promise<string> {
  await restartRecalculation(db);
  const previousRules = await loadXpRules(db);
  const rules = { ...previousRules, ...changes };
  await updateXpRules(db, changes);
  return XP_RULE_KEYS.filter((key) => rules[key] !== previousRules[key])
    .map((key) => `${key}: ${previousRules[key]} → ${rules[key]}`)
    .join(', ');
}

export function findRecalculation(db: Database): Promise<Recalculation | undefined> {
  return db.selectFrom('xp_recalculation').selectAll().executeTakeFirst();
}

/** Each chunk commits on its own connection of `pool`. Repeating one changes nothing. */
async function recalculateInChunks(
  pool: Database,
  candidateIds: string[],
  now: Date,
): Promise<void> {
  await Promise.all(
    splitIntoChunks(candidateIds, CHUNK_SIZE).map((chunk) =>
      pool.transaction().execute(async (db) => {
        await lockCandidates(db, chunk);
        await rescoreCandidates(db, chunk, now);
      }),
    ),
  );
}

/**
 * Commits one batch, then the new position, so the stack stays up and any process can
 * resume. Resolves to the count of CVs done so far, or to null if no recalculation was in progress.
 */
function recalculateNextBatch(services: Pick<Services, 'db' | 'clock'>): Promise<number | null> {
  return services.db.transaction().execute(async (db) => {
    const position = await db
      .selectFrom('xp_recalculation')
      .selectAll()
      .where('finished_at', 'is', null)
      .forUpdate()
      .executeTakeFirst();
    if (!position) return null;

    const rows = await db
      .selectFrom('candidates')
      .select('user_id')
      .where('user_id', '>', position.last_candidate_id)
      .orderBy('user_id')
      .limit(BATCH_SIZE)
      .execute();
    const candidateIds = rows.map((row) => row.user_id);
    const now = services.clock.now();
    await recalculateInChunks(services.db, candidateIds, now);

    const processedCount = position.processed_count + rows.length;
    await db
      .updateTable('xp_recalculation')
      .set({
        last_candidate_id: candidateIds.at(-1),
        processed_count: processedCount,
        finished_at: rows.length < BATCH_SIZE ? now : null,
      })
      .execute();
    return processedCount;
  });
}

/** Each run queues the next. The schedule resumes a recalculation whose process has stopped. */
export const recalculateXpJob: Job = {
  name: 'recalculate_xp',
  schedule: '*/5 * * * *',
  async run(services) {
    const processedCount = await recalculateNextBatch(services);
    if (processedCount !== null) await queueRecalculation(services.db, services.clock.now());
  },
};

export function queueRecalculation(db: Database, now: Date): Promise<void> {
  return enqueueJob(db, recalculateXpJob, {}, { runAt: now, key: recalculateXpJob.name });
}

/** Runs every batch in this process instead of the job queue. */
export async function recalculateAllCandidates(
  services: Pick<Services, 'db' | 'clock'>,
  reportProgress?: (processedCount: number) => void,
): Promise<void> {
  await restartRecalculation(services.db);
  for (;;) {
    const processedCount = await recalculateNextBatch(services);
    if (processedCount === null) return;
    reportProgress?.(processedCount);
  }
}
