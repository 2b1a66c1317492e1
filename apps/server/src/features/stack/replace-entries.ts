import { sql } from 'kysely';
import { isAnyOf, selectJsonRows } from '../../db/bulk';
import type { StackEntry } from '../../db/tables/ranking';
import type { Transaction } from '../../db/transaction';
import { insertArrivals } from './arrivals';
import { UPDATE_COUNTS } from './update-counts';
import { renewVersions } from './versions';

type KeyColumn = 'candidate_id' | 'activity_id' | 'city_id';

const KEY_COLUMNS = sql`candidate_id, activity_id, city_id`;
/** The type makes the compiler report a missing column. */
const VALUE_COLUMNS: Record<Exclude<keyof StackEntry, KeyColumn>, true> = {
  negated_xp: true,
  negated_active_ms: true,
  contract_mask: true,
  weekday_mask: true,
  comparable_salary: true,
  skill_hashes: true,
  card_json: true,
  weekly_minutes: true,
  has_dated_minutes: true,
  free_exception_minutes: true,
  free_local_minutes: true,
  blocked_local_minutes: true,
  booked_utc_minutes: true,
};
const VALUE_ASSIGNMENTS = sql.raw(
  Object.keys(VALUE_COLUMNS)
    .map((column) => `${column} = excluded.${column}`)
    .join(', '),
);

/**
 * Replaces all entries of the locked candidates, and updates the counts, versions and arrivals of
 * their stacks. Unchanged rows are not rewritten.
 */
export async function replaceStackEntries(
  db: Transaction,
  candidateIds: string[],
  entries: StackEntry[],
  now: Date,
): Promise<void> {
  const isReplaced = isAnyOf('candidate_id', candidateIds);
  const changedStacks = sql`table deleted_entries union all table written_entries`;
  const addedEntries = sql`
    select ${KEY_COLUMNS} from new_entries except select ${KEY_COLUMNS} from old_entries`;
  await sql`
    with old_entries as (select ${KEY_COLUMNS}, negated_xp from stack_entries where ${isReplaced}),
    new_entries as (${selectJsonRows('stack_entries', entries)}),
    updated_counts as (${UPDATE_COUNTS}),
    deleted_entries as (
      delete from stack_entries
      where ${isReplaced} and (${KEY_COLUMNS}) not in (select ${KEY_COLUMNS} from new_entries)
      returning activity_id, city_id
    ),
    written_entries as (
      insert into stack_entries select * from new_entries
      on conflict (${KEY_COLUMNS}) do update set ${VALUE_ASSIGNMENTS}
        where stack_entries is distinct from excluded
      returning activity_id, city_id
    ),
    renewed_versions as (${renewVersions(changedStacks)})
    ${insertArrivals(addedEntries, 'listing', now)}`.execute(db);
}
