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
 * read only up to its last row. A candidate has the same sort key in every city, so DISTINCT ON
 * keeps one entry, the nearest.
 */
export function readRadiusRows(
  db: Database,
  search: Search,
  { cursor, offset }: PageRequest,
  matchCount: RawBuilder<number>,
): Promise<PageRow[]> {
  const { activityId, cityIds, largestCityId, conditions } = search;
  const rowCount = offset > 0 ? offset + PAGE_ROW_COUNT : sql.lit(PAGE_ROW_COUNT);
  const matches = sql`
    select ${SORT_KEY}, city_id from stack_entries
    where activity_id = ${activityId}
      and ${sql.join([compareToCursor('>', cursor), ...conditions], sql` and `)}`;

  const pageQuery = sql<PageRow>`
    with area as (select ${cityIds}::integer[]),
    largest_city_rows as (
      ${matches} and city_id = ${largestCityId} order by ${SORT_KEY} limit ${rowCount}
    ),
    last_row as (
      (select negated_xp, negated_active_ms from largest_city_rows order by 1, 2 offset ${rowCount} - 1)
      union all values (0, 0)
      order by 1, 2 limit 1
    ),
    other_city_rows as (
      ${matches} and city_id = any(array_remove((table area), ${largestCityId}))
        and (negated_xp, negated_active_ms) <= (table last_row)
    )
    select distinct on (${SORT_KEY}) *, ${matchCount} as match_count
    from (table largest_city_rows union all table other_city_rows) as merged
    order by ${SORT_KEY}, array_position((table area), city_id)
    ${limitToPage(offset)}`;
  return readWithCards(db, search, pageQuery);
}
