import type { Rank } from '@onhand/core/contract/stack';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../db/database';

const RANKED_TIME = sql`(extract(epoch from ranked.last_active_at) * -1000)::bigint`;
const IS_IN_STACK = sql`activity_id = ranked.activity_id and city_id = ranked.city_id`;
const TIED_ENTRIES = sql`stack_entries where ${IS_IN_STACK} and negated_xp = -ranked.xp`;

function selectFirstTiedTime(direction: 'asc' | 'desc'): RawBuilder<number> {
  return sql`(select negated_active_ms from ${TIED_ENTRIES} order by 1 ${sql.raw(direction)} limit 1)`;
}

/** Two ranges, because one row comparison costs more for each entry. */
function countTiedEntries(timeOperator: '<' | '>', idOperator: '<' | '>='): RawBuilder<number> {
  const count = sql`select count(*) from ${TIED_ENTRIES} and negated_active_ms`;
  return sql`(
    (${count} ${sql.raw(timeOperator)} ${RANKED_TIME})
    + (${count} = ${RANKED_TIME} and candidate_id ${sql.raw(idOperator)} ranked.user_id))`;
}

/** A tie can hold thousands of entries, so it is counted from the end that is nearer in time. */
const TIED_AHEAD_COUNT = sql`case
  when 2 * ${RANKED_TIME} > ${selectFirstTiedTime('asc')} + ${selectFirstTiedTime('desc')}
  then (select entry_count from stack_counts where ${IS_IN_STACK} and xp = ranked.xp)
    - ${countTiedEntries('>', '>=')}
  else ${countTiedEntries('<', '<')} end`;

/**
 * A lateral subquery that ranks a row named `ranked`: higher XP comes from `stack_counts`, and the
 * tie from the index. It needs no entry of the candidate's own, so it also ranks a hidden seeker,
 * or one with more XP than they have. OFFSET keeps the tie from being counted for each reference.
 */
const RANK_SUBQUERY: RawBuilder<unknown> = sql`(
  select
    1 + higher.entry_count + tied.entry_count as position,
    case when tied.entry_count > 0 then 0 else higher.lowest_xp - ranked.xp end as xp_gap
  from (
    select coalesce(sum(entry_count), 0) as entry_count, min(xp) as lowest_xp
    from stack_counts
    where ${IS_IN_STACK} and xp > ranked.xp and entry_count > 0
  ) as higher
  cross join (select ${TIED_AHEAD_COUNT} as entry_count offset 0) as tied
)`;

export async function listRanks(db: Database, candidateId: string): Promise<Rank[]> {
  const { rows } = await sql<Rank>`
    select
      ranked.activity_id, ranked.city_id, rank.position, rank.xp_gap,
      exists (select from stack_entries where candidate_id = ${candidateId}) as is_visible
    from (
      select user_id, xp, last_active_at, activity_id, city_id,
        activity.position as activity_index, location.position as city_index
      from candidates
      join candidate_activities as activity on activity.candidate_id = user_id
      join candidate_locations as location on location.candidate_id = user_id
      where user_id = ${candidateId}
    ) as ranked
    cross join lateral ${RANK_SUBQUERY} as rank
    order by ranked.activity_index, ranked.city_index`.execute(db);
  return rows;
}

interface RankProjection {
  candidateId: string;
  activityId: number;
  cityId: number;
  lastActiveAt: Date;
  /** Each must exceed the current XP, or the candidate's own entry would be counted. */
  xpValues: number[];
}

/** Returns the position that the candidate would have with each of `xpValues`. */
export async function projectPositions(
  db: Database,
  { candidateId, activityId, cityId, lastActiveAt, xpValues }: RankProjection,
): Promise<Map<number, number>> {
  const { rows } = await sql<{ xp: number; position: number }>`
    select ranked.xp, rank.position
    from (
      select distinct xp, ${candidateId}::uuid as user_id,
        ${lastActiveAt}::timestamptz as last_active_at,
        ${activityId}::integer as activity_id, ${cityId}::integer as city_id
      from unnest(${xpValues}::integer[]) as xp
    ) as ranked
    cross join lateral ${RANK_SUBQUERY} as rank`.execute(db);
  return new Map(rows.map(({ xp, position }) => [xp, position]));
}
