import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../db/database';
import { readWithCards } from './read-with-cards';
import { type Search, selectMatchesInAnyCity } from './search';
import {
  compareToCursor,
  limitToPage,
  PAGE_ROW_COUNT,
  type PageRequest,
  type PageRow,
  SORT_COLUMNS,
  SORT_KEY,
} from './stack-order';

/**
 * Merges the stacks of many cities. If the centre alone can fill the page, its last XP there is a
 * minimum for every city. It reads each city's first match, then reads on only in the cities whose
 * first match can reach the page. A candidate has the same sort key in every city, so DISTINCT ON
 * keeps one entry, the nearest.
 */
export function readRadiusRows(
  db: Database,
  search: Search,
  { cursor, offset }: PageRequest,
  matchCount: RawBuilder<number>,
): Promise<PageRow[]> {
  const lastPosition = offset + PAGE_ROW_COUNT;
  const orderedMatches = selectMatchesInAnyCity(db, search)
    .where(compareToCursor('>', cursor))
    .orderBy(SORT_KEY);
  const centerLastXp = orderedMatches
    .where('city_id', '=', search.center.id)
    .select('negated_xp')
    .offset(lastPosition - 1)
    .limit(sql.lit(1));
  const cityMatches = orderedMatches
    .where(sql<boolean>`city_id = city.id and negated_xp <= (table max_negated_xp)`)
    .select(SORT_COLUMNS);

  const pageQuery = sql<PageRow>`
    with max_negated_xp as materialized (select coalesce(${centerLastXp}, 0)),
    ranked_cities as (
      select city.id, city.distance_rank, dense_rank() over (order by ${SORT_KEY}) as best_position
      from unnest(${search.cityIds}::integer[]) with ordinality as city (id, distance_rank)
      cross join lateral ${cityMatches.limit(sql.lit(1))} as first_match
    )
    select distinct on (${SORT_KEY})
      ${SORT_KEY}, city.id as city_id, ${matchCount} as match_count
    from ranked_cities as city
    cross join lateral ${cityMatches.limit(lastPosition)} as matches
    where city.best_position <= ${lastPosition}
    order by ${SORT_KEY}, city.distance_rank
    ${limitToPage(offset)}`;
  return readWithCards(db, search, pageQuery);
}
