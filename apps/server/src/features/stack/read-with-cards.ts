import type { City } from '@onhand/core/catalog/cities';
import { getDistanceKm } from '@onhand/core/catalog/geography';
import type { Card } from '@onhand/core/contract/stack';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../db/database';
import { getRequestedCity, type Search } from './search';
import { type PageRow, SORT_KEY } from './stack-order';

/** Runs `pageQuery`, which selects no `card_json`, and adds each candidate's nearest card. */
export async function readWithCards(
  db: Database,
  { hasRadius, center, cityIds }: Search,
  pageQuery: RawBuilder<unknown>,
): Promise<PageRow[]> {
  // A city outside the area has no position, so it sorts last.
  const nearestCity = hasRadius
    ? sql`order by array_position(${cityIds}::integer[], city_id)`
    : sql`and city_id = ${center.id}`;
  // A card is the same for each activity. Naming one would let the planner scan its stack.
  const { rows } = await sql<PageRow>`
    select *, (
      select card_json from stack_entries
      where candidate_id = page.candidate_id ${nearestCity} limit 1
    )
    from (${pageQuery}) as page
    order by ${SORT_KEY}`.execute(db);
  if (!hasRadius) return rows;
  return rows.map((row) => ({ ...row, card_json: addDistance(row.card_json, center) }));
}

function addDistance(cardJson: string, center: City): string {
  const card = JSON.parse(cardJson) as Card;
  card.distance_km = Math.round(getDistanceKm(center, getRequestedCity(card.city_id)) * 10) / 10;
  return JSON.stringify(card);
}
