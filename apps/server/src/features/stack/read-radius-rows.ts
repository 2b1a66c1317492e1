import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../db/database';
import { readWithCards } from './read-with-cards';
import type { Search } from './search';
import {
  compareToCursor,
  limitToPage,
  PAGE_ROW_COUNT,
  type PageRequest,
  type PageRow,
  SORT_KEY,
} from './stack-order';

/**
 * Merges the stacks of many cities. If the largest city alone can fill the page, the others are
 * read only up to its last row. A candidate has the same sort key in every city, so UNION keeps
 * one row for each.
 */
export function readRadiusRows(
  db: Database,
  search: Search,
  { cursor, offset }: PageRequest,
  matchCount: RawBuilder<number>,
): Promise<PageRow[]> {
  const { activityId, cityIds, largestCityId, conditions } = search;
  const otherCityIds = cityIds.filter((cityId) => cityId !== largestCityId);
  const rowCount = offset > 0 ? offset + PAGE_ROW_COUNT : sql.lit(PAGE_ROW_COUNT);
  const matches = sql`
    select ${SORT_KEY} from stack_entries
    where activity_id = ${activityId}
      and ${sql.join([compareToCursor('>', cursor), ...conditions], sql` and `)}`;

  const pageQuery = sql`
    with largest_city_rows as (
      ${matches} and city_id = ${largestCityId} order by ${SORT_KEY} limit ${rowCount}
    ),
    last_row as (
      (select negated_xp, negated_active_ms from largest_city_rows order by 1, 2 offset ${rowCount} - 1)
      union all values (0, 0)
      order by 1, 2 limit 1
    ),
    other_city_rows as (
      ${matches} and city_id = any(${otherCityIds})
        and (negated_xp, negated_active_ms) <= (table last_row)
    )
    select *, ${matchCount} as match_count
    from (table largest_city_rows union table other_city_rows) as merged
    order by ${SORT_KEY}
    ${limitToPage(offset)}`;
  return readWithCards(db, search, pageQuery);
}
