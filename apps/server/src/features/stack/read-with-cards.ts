import type { City } from '@onhand/core/catalog/cities';
import { getDistanceKm } from '@onhand/core/catalog/geography';
import type { Card } from '@onhand/core/contract/stack';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../db/database';
import { getRequestedCity, type Search } from './search';
import { type PageRow, SORT_KEY } from './stack-order';

/** Runs `pageQuery`, which selects `city_id` instead of `card_json`, and adds each row's card. */
export async function readWithCards<Row extends PageRow>(
  db: Database,
  search: Search,
  pageQuery: RawBuilder<Row>,
): Promise<Row[]> {
  // A card is the same for each activity. Naming one would let the planner scan its stack.
  const { rows } = await sql<Row & { city_id: number }>`
    select *, (
      select card_json from stack_entries
      where candidate_id = page.candidate_id and city_id = page.city_id limit 1
    )
    from (${pageQuery}) as page
    order by ${SORT_KEY}`.execute(db);
  if (!search.hasRadius) return rows;
  return rows.map((row) => ({ ...row, card_json: addDistance(row.card_json, search.center) }));
}

function addDistance(cardJson: string, center: City): string {
  const card = JSON.parse(cardJson) as Card;
  card.distance_km = Math.round(getDistanceKm(center, getRequestedCity(card.city_id)) * 10) / 10;
  return JSON.stringify(card);
}
