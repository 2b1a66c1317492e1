import { SAVED_SEARCH_LIMITS } from '@onhand/core/contract/saved-search';
import type { SearchQuery } from '@onhand/core/contract/stack';
import { expressionBuilder, sql } from 'kysely';
import { isAnyOf } from '../../db/bulk';
import type { TransactionContext } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';
import { getLocalDateTime } from '../periods/local-time';
import { buildSearch, isInSearchArea, type Search } from '../stack/search';

/** Local to the search's city. */
const ALERT_HOURS = { start: '08:00', end: '22:00' };
/** Bounds the work for one query in a large stack. */
const MAX_ARRIVAL_COUNT = 100;

/**
 * Evaluates `query` once for all of `searchIds`, and stores for each the best ranked people who
 * arrived after it was saved and whom it has not reported. Maps a search that gained any to their count.
 */
export async function recordNewMatches(
  { db, now }: TransactionContext,
  query: SearchQuery,
  searchIds: string[],
): Promise<Map<string, number>> {
  const search = buildSearchIfValid(query, now);
  if (!search || !isWithinAlertHours(search, now)) return new Map();

  const kinds = search.period || query.weekday.length > 0 ? ['listing', 'hours'] : ['listing'];
  // With an equality on activity_id, the planner can scan a whole stack for each arrival.
  const matchingEntry = sql`(
    select negated_xp from stack_entries
    where (candidate_id, city_id) = (arrival.candidate_id, arrival.city_id)
      and activity_id is not distinct from ${search.activityId}
      and ${expressionBuilder().and(search.conditions)}
    limit 1
  )`;
  const { rows } = await sql<{ saved_search_id: string; match_count: number }>`
    with matching_arrivals as (
      select arrival.candidate_id, arrived_at, negated_xp
      from (
        select candidate_id, city_id, arrived_at from stack_arrivals
        where activity_id = ${search.activityId} and ${isInSearchArea(search)}
          and ${isAnyOf('kind', kinds)}
        order by arrived_at desc
      ) as arrival, lateral ${matchingEntry} as entry
      order by arrived_at desc
      limit ${MAX_ARRIVAL_COUNT}
    ),
    people as materialized (
      select candidate_id, negated_xp, max(arrived_at) as arrived_at
      from matching_arrivals group by candidate_id, negated_xp
    ),
    new_matches as (
      insert into saved_search_matches (saved_search_id, candidate_id, alerted_at)
      select saved_searches.id, person.candidate_id, ${now}
      from saved_searches, lateral (
        select candidate_id from people
        where arrived_at > saved_searches.created_at and not exists (
          select from saved_search_matches as reported
          where (reported.saved_search_id, reported.candidate_id)
            = (saved_searches.id, people.candidate_id)
        )
        order by negated_xp, candidate_id
        limit ${SAVED_SEARCH_LIMITS.matchesPerAlert}
      ) as person
      where ${isAnyOf('saved_searches.id', searchIds)}
      returning saved_search_id
    )
    select saved_search_id, count(*) as match_count
    from new_matches group by saved_search_id`.execute(db);
  return new Map(rows.map((row) => [row.saved_search_id, row.match_count]));
}

/** A stored query can become invalid: its city leaves the catalogue, or a clock change skips its hours. */
function buildSearchIfValid(query: SearchQuery, now: Date): Search | null {
  try {
    return buildSearch(query, now);
  } catch (error) {
    if (error instanceof ApiError) return null;
    throw error;
  }
}

function isWithinAlertHours(search: Search, now: Date): boolean {
  const { time } = getLocalDateTime(now, search.center.timeZone);
  return time >= ALERT_HOURS.start && time < ALERT_HOURS.end;
}
