import { getDistanceKm } from '@onhand/core/catalog/geography';
import type { Card } from '@onhand/core/contract/stack';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { getRequestedCity, type Search, selectMatchesInAnyCity } from './search';
import {
  compareToCursor,
  type PageRequest,
  type PageRow,
  SORT_COLUMNS,
  SORT_KEY,
} from './stack-order';

type RadiusRow = PageRow & { city_id: number };

/**
 * Merges the stacks of many cities. It reads each city's first match, then reads on only in the
 * cities whose first match can reach the page. A candidate has the same sort key in every city,
 * so DISTINCT ON keeps one entry, the nearest.
 */
export async function readRadiusRows(
  db: Database,
  search: Search,
  { cursor, offset, rowCount }: PageRequest,
): Promise<PageRow[]> {
  const lastPosition = offset + rowCount;
  const cityMatches = selectMatchesInAnyCity(db, search)
    .where(sql<boolean>`city_id = city.id`)
    .where(compareToCursor('>', cursor))
    .select(SORT_COLUMNS)
    .orderBy(SORT_KEY);

  const { rows } = await sql<RadiusRow>`
    with ranked_cities as (
      select city.id, city.distance_rank, dense_rank() over (order by ${SORT_KEY}) as best_position
      from unnest(${search.cityIds}::integer[]) with ordinality as city (id, distance_rank)
      cross join lateral ${cityMatches.limit(1)} as first_match
    ),
    page as (
      select distinct on (${SORT_KEY}) ${SORT_KEY}, city.id as city_id
      from ranked_cities as city
      cross join lateral ${cityMatches.limit(lastPosition)} as matches
      where city.best_position <= ${lastPosition}
      order by ${SORT_KEY}, city.distance_rank
      offset ${offset} limit ${rowCount}
    )
    select ${SORT_KEY}, city_id,
      (select card_json from stack_entries where candidate_id = page.candidate_id limit 1)
    from page
    order by ${SORT_KEY}`.execute(db);
  return rows.map((row) => ({ ...row, card_json: buildCardJson(row, search) }));
}

/** A candidate's cards differ only in `city_id`, so `card_json` may be from any of their entries. */
function buildCardJson({ card_json, city_id }: RadiusRow, { center }: Search): string {
  const card = JSON.parse(card_json) as Card;
  const distance_km = Math.round(getDistanceKm(center, getRequestedCity(city_id)) * 10) / 10;
  return JSON.stringify({ ...card, city_id, distance_km } satisfies Card);
}
