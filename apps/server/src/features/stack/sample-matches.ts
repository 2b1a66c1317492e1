import { type RawBuilder, sql } from 'kysely';
import type { Search } from './search';
import { SORT_KEY } from './stack-order';

/** The expression of the index `stack_entries_skills`. */
const SCOPED_SKILL_KEYS = sql`scope_skill_keys(activity_id, city_id, skill_keys) collate "C"`;

/** Selects the sort key and city of up to `limit` matching entries, nearest cities first. */
export function sampleMatches(search: Search, limit: number): RawBuilder<{ city_id: number }> {
  const { activityId, skillKeys, conditions } = search;
  const cityId = search.hasRadius ? sql`city.id` : search.center.id;
  // A subquery hides the values from the planner, so that it reuses one plan.
  const requiredKeys = sql`(select scope_skill_keys(${activityId}, ${cityId}, ${skillKeys}))`;
  // The scoped keys imply the stack. Naming it too would let the planner scan the whole stack.
  const isInStack =
    skillKeys.length > 0
      ? sql`${SCOPED_SKILL_KEYS} @> ${requiredKeys}`
      : sql`activity_id = ${activityId} and city_id = ${cityId}`;
  const cityMatches = sql<{ city_id: number }>`(
    select ${SORT_KEY}, city_id from stack_entries
    where ${sql.join([isInStack, ...conditions], sql` and `)}
    limit ${sql.lit(limit)})`;
  if (!search.hasRadius) return cityMatches;
  return sql`(
    select matches.*
    from unnest(${search.cityIds}::integer[]) as city (id), lateral ${cityMatches} as matches
    limit ${sql.lit(limit)})`;
}
