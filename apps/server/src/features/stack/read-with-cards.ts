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
  // A candidate's cards differ only in `city_id`, so the query reads any one entry.
  const { rows } = await sql<Row & { city_id: number }>`
    select *, (select card_json from stack_entries where candidate_id = page.candidate_id limit 1)
    from (${pageQuery}) as page
    order by ${SORT_KEY}`.execute(db);
  return rows.map((row) => ({
    ...row,
    card_json: setCardCity(row.card_json, row.city_id, search),
  }));
}

function setCardCity(cardJson: string, cityId: number, { center, hasRadius }: Search): string {
  const card = JSON.parse(cardJson) as Card;
  card.city_id = cityId;
  if (hasRadius) {
    card.distance_km = Math.round(getDistanceKm(center, getRequestedCity(cityId)) * 10) / 10;
  }
  return JSON.stringify(card);
}
