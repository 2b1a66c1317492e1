import { sql } from 'kysely';

/**
 * Moves `stack_counts` from the statement's `old_entries` to its `new_entries`. It is one upsert in
 * key order, because separate decrements and increments would deadlock.
 */
export const UPDATE_COUNTS = sql`
  insert into stack_counts (activity_id, city_id, xp, entry_count)
  select activity_id, city_id, -negated_xp as xp, sum(change)
  from (
    select activity_id, city_id, negated_xp, -1 as change from old_entries
    union all
    select activity_id, city_id, negated_xp, 1 from new_entries
  ) as changes
  group by activity_id, city_id, xp
  having sum(change) <> 0
  order by activity_id, city_id, xp
  on conflict (activity_id, city_id, xp)
    do update set entry_count = stack_counts.entry_count + excluded.entry_count`;
