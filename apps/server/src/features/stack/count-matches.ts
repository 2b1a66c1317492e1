import { FILTERED_TOTAL_CAP, type StackTotal } from '@onhand/core/contract/stack';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../db/database';
import { sampleMatches } from './sample-matches';
import type { Search } from './search';

export const COUNT_ABOVE_CAP = FILTERED_TOTAL_CAP + 1;

function isWholeStack(search: Search): boolean {
  return !search.hasRadius && search.conditions.length === 0;
}

/** A scalar expression. Except for a whole stack, it stops counting one above the cap. */
export function selectMatchCount(search: Search): RawBuilder<number> {
  const largestStackSize = sql<number>`(
    select coalesce(sum(entry_count), 0) from stack_counts
    where activity_id = ${search.activityId} and city_id = ${search.largestCityId})`;
  if (isWholeStack(search)) return largestStackSize;

  const sample = sampleMatches(search, COUNT_ABOVE_CAP);
  const sampleSize = sql<number>`(select count(*) from ${sample} as sample)`;
  if (search.conditions.length > 0) return sampleSize;
  return sql`case
    when ${largestStackSize} > ${sql.lit(FILTERED_TOTAL_CAP)} then ${sql.lit(COUNT_ABOVE_CAP)}
    else ${sampleSize} end`;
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
