import { type RawBuilder, sql } from 'kysely';
import type { Search } from './search';
import { SORT_KEY } from './stack-order';

/** The expression of the index `stack_entries_skills`. */
const SCOPED_SKILL_HASHES = sql`scope_skill_hashes(activity_id, city_id, skill_hashes)`;

/** Selects the sort key and city of up to `limit` matching entries of one city. */
export function sampleCityMatches(
  { activityId, uncommonSkillHashes, conditions }: Search,
  cityId: number | RawBuilder<number>,
  limit: number,
): RawBuilder<{ city_id: number }> {
  // A subquery hides the values from the planner, so that it reuses one plan.
  const requiredHashes = sql`(
    select scope_skill_hashes(${activityId}, ${cityId}, ${uncommonSkillHashes}))`;
  // The scoped hashes imply the stack. Naming it too would let the planner scan the whole stack.
  const isInStack =
    uncommonSkillHashes.length > 0
      ? sql`${SCOPED_SKILL_HASHES} @> ${requiredHashes}`
      : sql`activity_id = ${activityId} and city_id = ${cityId}`;
  return sql`(
    select ${SORT_KEY}, city_id from stack_entries
    where ${sql.join([isInStack, ...conditions], sql` and `)}
    limit ${sql.lit(limit)})`;
}

/** Like `sampleCityMatches` for the whole area, nearest cities first. */
export function sampleMatches(search: Search, limit: number): RawBuilder<{ city_id: number }> {
  if (!search.hasRadius) return sampleCityMatches(search, search.center.id, limit);
  return sql`(
    select matches.*
    from unnest(${search.cityIds}::integer[]) as city (id),
      lateral ${sampleCityMatches(search, sql`city.id`, limit)} as matches
    limit ${sql.lit(limit)})`;
}
