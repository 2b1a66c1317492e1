import { sql } from 'kysely';
import { type CompleteRow, selectJsonRows } from '../../db/bulk';
import type { StackEntry } from '../../db/tables/ranking';
import type { Transaction } from '../../db/transaction';

// `stack_arrivals` records recently listed candidates, so that alerts need not read whole stacks.

export type EntryKey = Pick<StackEntry, 'candidate_id' | 'activity_id' | 'city_id'>;

export async function recordArrivals(
  db: Transaction,
  entryKeys: EntryKey[],
  kind: CompleteRow<'stack_arrivals'>['kind'],
  now: Date,
): Promise<void> {
  if (entryKeys.length === 0) return;
  const rows = entryKeys.map(({ candidate_id, activity_id, city_id }) => ({
    candidate_id,
    activity_id,
    city_id,
    kind,
    arrived_at: now,
  }));
  await sql`
    insert into stack_arrivals ${selectJsonRows('stack_arrivals', rows)}
    on conflict (candidate_id, activity_id, city_id, kind)
      do update set arrived_at = excluded.arrived_at`.execute(db);
}

/** New hours make a locked candidate new to the searches that have a period or weekdays. */
export async function recordNewHours(
  db: Transaction,
  candidateId: string,
  now: Date,
): Promise<void> {
  const entryKeys = await db
    .selectFrom('stack_entries')
    .select(['candidate_id', 'activity_id', 'city_id'])
    .where('candidate_id', '=', candidateId)
    .execute();
  await recordArrivals(db, entryKeys, 'hours', now);
}
