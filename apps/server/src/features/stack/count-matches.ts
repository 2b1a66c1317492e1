import { FILTERED_TOTAL_CAP, type StackTotal } from '@onhand/core/contract/stack';
import { CV_LIMITS } from '@onhand/core/cv/limits';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../db/database';
import { sampleCityMatches, sampleMatches } from './sample-matches';
import type { Search } from './search';

export const COUNT_ABOVE_CAP = FILTERED_TOTAL_CAP + 1;
/** DISTINCT before LIMIT would read every match. This many entries always exceed the cap. */
const MAX_COUNTED_ENTRIES = FILTERED_TOTAL_CAP * CV_LIMITS.cityCount + 1;

function isWholeStack(search: Search): boolean {
  return !search.hasRadius && search.conditions.length === 0;
}

/** A scalar expression. Except for a whole stack, it stops counting somewhere above the cap. */
export function selectMatchCount(search: Search): RawBuilder<number> {
  if (isWholeStack(search)) {
    return sql`(
      select coalesce(sum(entry_count), 0) from stack_counts
      where activity_id = ${search.activityId} and city_id = ${search.center.id})`;
  }
  const largestCitySample = sampleCityMatches(search, search.largestCityId, COUNT_ABOVE_CAP);
  const largestCityCount = sql<number>`(select count(*) from ${largestCitySample} as sample)`;
  if (!search.hasRadius) return largestCityCount;

  // A large city reaches the cap alone, and is much cheaper to count.
  return sql`case
    when ${largestCityCount} > ${sql.lit(FILTERED_TOTAL_CAP)} then ${sql.lit(COUNT_ABOVE_CAP)}
    else (
      select count(distinct candidate_id)
      from ${sampleMatches(search, MAX_COUNTED_ENTRIES)} as sample
    ) end`;
}

export function toStackTotal(search: Search, matchCount: number): StackTotal {
  const isCapped = !isWholeStack(search) && matchCount > FILTERED_TOTAL_CAP;
  return { total: isCapped ? FILTERED_TOTAL_CAP : matchCount, is_total_capped: isCapped };
}

export async function countMatches(db: Database, search: Search): Promise<StackTotal> {
  const { count } = await db
    .selectNoFrom(selectMatchCount(search).as('count'))
    .executeTakeFirstOrThrow();
  return toStackTotal(search, count);
}
