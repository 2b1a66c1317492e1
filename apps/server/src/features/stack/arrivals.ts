import { type RawBuilder, sql } from 'kysely';
import type { CompleteRow } from '../../db/bulk';
import type { Transaction } from '../../db/transaction';

// `stack_arrivals` records recently listed candidates, so that alerts need not read whole stacks.

/** Records an arrival for each entry that `entries` selects. */
export function insertArrivals(
  entries: RawBuilder<unknown>,
  kind: CompleteRow<'stack_arrivals'>['kind'],
  now: Date,
): RawBuilder<unknown> {
  return sql`
    insert into stack_arrivals (candidate_id, activity_id, city_id, kind, arrived_at)
    select candidate_id, activity_id, city_id, ${kind}, ${now} from (${entries}) as entries
    on conflict (candidate_id, activity_id, city_id, kind)
      do update set arrived_at = excluded.arrived_at`;
}

/** New hours make a locked candidate new to the searches that have a period or weekdays. */
export async function recordNewHours(
  db: Transaction,
  candidateId: string,
  now: Date,
): Promise<void> {
  const entries = sql`select * from stack_entries where candidate_id = ${candidateId}`;
  await insertArrivals(entries, 'hours', now).execute(db);
}
