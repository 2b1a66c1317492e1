import { sql } from 'kysely';
import { isAnyOf } from '../../db/bulk';
import type { Transaction } from '../../db/transaction';
import type { Candidate } from '../candidates/candidate';
import { UPDATE_COUNTS } from './update-counts';
import { renewVersions } from './versions';

/** Like `replaceStackEntries`, for locked candidates of whom only the XP has changed. */
export async function updateEntryXp(
  db: Transaction,
  candidates: Pick<Candidate, 'id' | 'xp'>[],
): Promise<void> {
  if (candidates.length === 0) return;
  const candidateIds = candidates.map(({ id }) => id);
  const totals = candidates.map(({ xp }) => xp);
  // JSON escapes the quotes inside a string, so no first name can match the replaced text.
  // Counts and versions keep the order of `replaceStackEntries`, which decides their lock order.
  await sql`
    with old_entries as (
      select activity_id, city_id, negated_xp from stack_entries
      where ${isAnyOf('candidate_id', candidateIds)}
    ),
    new_entries as (
      update stack_entries set
        negated_xp = -xp,
        card_json = replace(card_json, ',"xp":' || -negated_xp, ',"xp":' || xp)
      from unnest(${candidateIds}::uuid[], ${totals}::integer[]) as totals (id, xp)
      where candidate_id = totals.id
      returning activity_id, city_id, negated_xp
    ),
    updated_counts as (${UPDATE_COUNTS}),
    renewed_versions as (${renewVersions(sql`table new_entries`)})
    select`.execute(db);
}
