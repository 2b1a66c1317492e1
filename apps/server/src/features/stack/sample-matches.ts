import { type RawBuilder, sql } from 'kysely';
import type { Search } from './search';
import { SORT_KEY } from './stack-order';

/** The expression of the index `stack_entries_skills`. */
const SCOPED_SKILL_HASHES = sql`scope_skill_hashes(activity_id, city_id, skill_hashes)`;

/** Selects the sort key and city of up to `limit` matching entries in each city, nearest first. */
export function sampleEntriesByCity(
  search: Search,
  limit: number,
): RawBuilder<{ city_id: number }> {
  const { activityId, uncommonSkillHashes, conditions } = search;
  const cityId = search.hasRadius ? sql`city.id` : search.center.id;
  // A subquery hides the values from the planner, so that it reuses one plan.
  const requiredHashes = sql`(
    select scope_skill_hashes(${activityId}, ${cityId}, ${uncommonSkillHashes}))`;
  // Scoped hashes can collide across stacks. With `=`, the planner might scan the whole stack.
  const isInStack =
    uncommonSkillHashes.length > 0
      ? sql`${SCOPED_SKILL_HASHES} @> ${requiredHashes}
          and (activity_id, city_id) is not distinct from (${activityId}, ${cityId})`
      : sql`activity_id = ${activityId} and city_id = ${cityId}`;
  const cityMatches = sql`(
    select ${SORT_KEY}, city_id from stack_entries
    where ${sql.join([isInStack, ...conditions], sql` and `)}
    limit ${sql.lit(limit)})`;
  if (!search.hasRadius) return sql`select * from ${cityMatches} as matches`;
  return sql`
    select matches.*
    from unnest(${search.cityIds}::integer[]) as city (id), lateral ${cityMatches} as matches`;
}

/** Selects the sort key of up to `limit` different matching candidates. */
export function sampleMatches(search: Search, limit: number): RawBuilder<unknown> {
  const entries = sql`(select ${SORT_KEY} from (${sampleEntriesByCity(search, limit)}) as entries)`;
  if (!search.hasRadius) return entries;
  // DISTINCT would read every entry first. A recursive UNION drops duplicates as it reads.
  return sql`(
    with recursive people as (${entries} union select * from people where false)
    select * from people limit ${sql.lit(limit)})`;
}
