import type { Rank } from '@onhand/core/contract/stack';
import { sql } from 'kysely';
import type { Database } from '../../db/database';

/**
 * Counts who is ahead in each stack: higher XP from `stack_counts`, then the tie from the index.
 * It needs no entry of the candidate's own, so a hidden seeker gets the rank they would have.
 */
export async function listRanks(db: Database, candidateId: string): Promise<Rank[]> {
  const { rows } = await sql<Rank>`
    select
      activity.activity_id,
      location.city_id,
      1 + higher.entry_count + tied.entry_count as position,
      case when tied.entry_count > 0 then 0 else higher.lowest_xp - candidate.xp end as xp_gap,
      exists (select from stack_entries where candidate_id = ${candidateId}) as is_visible
    from candidates as candidate
    join candidate_activities as activity on activity.candidate_id = candidate.user_id
    join candidate_locations as location on location.candidate_id = candidate.user_id
    cross join lateral (
      select coalesce(sum(entry_count), 0) as entry_count, min(xp) as lowest_xp
      from stack_counts
      where activity_id = activity.activity_id and city_id = location.city_id
        and xp > candidate.xp and entry_count > 0
    ) as higher
    cross join lateral (
      select count(*) as entry_count
      from stack_entries
      where activity_id = activity.activity_id and city_id = location.city_id
        and negated_xp = -candidate.xp
        and (negated_active_ms, candidate_id)
          < ((extract(epoch from candidate.last_active_at) * -1000)::bigint, candidate.user_id)
    ) as tied
    where candidate.user_id = ${candidateId}
    order by activity.position, location.position`.execute(db);
  return rows;
}
