import { sql } from 'kysely';
import { expect } from 'vitest';
import type { Database } from '../../src/db/database';

const MIN_BLOCKED_TRANSACTION_COUNT = 4;

export async function countBlockedTransactions(db: Database): Promise<number> {
  const { rows } = await sql`
    select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`.execute(db);
  return rows.length;
}

/** Runs `work` while the locks of `lockStatement` are held. `work` may restart PostgreSQL. */
async function runWithLocks(db: Database, lockStatement: string, work: () => Promise<unknown>) {
  await db.connection().execute(async (connection) => {
    await sql.raw(`begin; ${lockStatement}`).execute(connection);
    await work().finally(() => sql`rollback`.execute(connection).catch(() => undefined));
  });
}

/** Runs `injectFault` while several requests are in the middle of their transactions. */
export function runDuringWrites(db: Database, injectFault: () => Promise<unknown>) {
  return runWithLocks(db, 'lock table messages, stack_entries in share mode', async () => {
    await expect
      .poll(() => countBlockedTransactions(db))
      .toBeGreaterThanOrEqual(MIN_BLOCKED_TRANSACTION_COUNT);
    await injectFault();
  });
}

/** Runs `work` while a recalculation cannot get past its last chunk. */
export function runWithLastCandidateLocked(db: Database, work: () => Promise<unknown>) {
  return runWithLocks(db, 'select from candidates order by user_id desc limit 1 for update', work);
}

export async function terminateListenConnections(db: Database) {
  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database()
      and (application_name = 'onhand-listener' or query ilike 'listen %')`.execute(db);
}
