import { FILTERED_TOTAL_CAP, type StackTotal } from '@onhand/core/contract/stack';
import { CV_LIMITS } from '@onhand/core/cv/limits';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { type Search, selectMatches } from './search';

const CAPPED_TOTAL: StackTotal = { total: FILTERED_TOTAL_CAP, is_total_capped: true };

export async function countMatches(db: Database, search: Search): Promise<StackTotal> {
  if (!search.hasRadius && search.conditions.length === 0) {
    const { total } = await db
      .selectFrom('stack_counts')
      .select(sql<number>`coalesce(sum(entry_count), 0)`.as('total'))
      .where('activity_id', '=', search.activityId)
      .where('city_id', '=', search.center.id)
      .executeTakeFirstOrThrow();
    return { total, is_total_capped: false };
  }

  if (search.hasRadius) {
    // A large city reaches the cap alone, and is much cheaper to count.
    const centerSearch = { ...search, hasRadius: false, cityIds: [search.center.id] };
    const centerTotal = await countMatches(db, centerSearch);
    if (centerTotal.is_total_capped || centerTotal.total > FILTERED_TOTAL_CAP) return CAPPED_TOTAL;
  }

  // DISTINCT before LIMIT would read every match. This many entries always exceed the cap.
  const maxEntriesPerCandidate = Math.min(search.cityIds.length, CV_LIMITS.cityCount);
  const cappedMatches = selectMatches(db, search)
    .select('candidate_id')
    .limit(FILTERED_TOTAL_CAP * maxEntriesPerCandidate + 1);
  const { count } = await db
    .selectFrom(cappedMatches.as('matches'))
    .select(sql<number>`count(distinct candidate_id)`.as('count'))
    .executeTakeFirstOrThrow();
  return count > FILTERED_TOTAL_CAP ? CAPPED_TOTAL : { total: count, is_total_capped: false };
}
