import type { Card } from '@onhand/core/contract/stack';
import { isAnyOf } from '../../db/bulk';
import type { Database } from '../../db/database';

/** Maps each visible candidate to their card for their first city. */
export async function loadCards(db: Database, candidateIds: string[]): Promise<Map<string, Card>> {
  const rows = await db
    .selectFrom('stack_entries as entry')
    .innerJoin('candidate_locations as location', (join) =>
      join
        .onRef('location.candidate_id', '=', 'entry.candidate_id')
        .onRef('location.city_id', '=', 'entry.city_id'),
    )
    .distinctOn('entry.candidate_id')
    .select(['entry.candidate_id', 'card_json'])
    .where(isAnyOf('entry.candidate_id', candidateIds))
    .orderBy('entry.candidate_id')
    .orderBy('position')
    .execute();
  return new Map(rows.map((row) => [row.candidate_id, JSON.parse(row.card_json) as Card]));
}
