import { hash } from 'node:crypto';
import type { User } from '@onhand/core/contract/account';
import { SAVED_SEARCH_LIMITS, type SavedSearch } from '@onhand/core/contract/saved-search';
import type { SearchQuery } from '@onhand/core/contract/stack';
import { HOUR_MS } from '@onhand/core/durations';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { TransactionContext } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';
import { lockUsers } from '../auth/user-locks';
import { consumeRateLimits, type RateLimit } from '../rate-limits/rate-limits';
import { loadCards } from '../stack/load-cards';
import { buildSearch } from '../stack/search';

const SAVE_LIMIT: RateLimit = {
  name: 'search_saves',
  maxCount: SAVED_SEARCH_LIMITS.savesPerHour,
  windowMs: HOUR_MS,
};

export async function listSavedSearches(
  db: Database,
  recruiterId: string,
  now: Date,
): Promise<SavedSearch[]> {
  const latestMatchIds = sql<string[]>`array(
    select candidate_id from saved_search_matches
    where saved_search_id = saved_searches.id and alerted_at = saved_searches.alerted_at)`;
  const rows = await db
    .selectFrom('saved_searches')
    .select(['id', 'query', 'alerted_at', 'created_at', latestMatchIds.as('match_ids')])
    .where('recruiter_id', '=', recruiterId)
    .where(sql<boolean>`(expires_at is null or expires_at > ${now})`)
    .orderBy('created_at', 'desc')
    .orderBy('id')
    .execute();
  const matchIds = rows.flatMap((row) => row.match_ids);
  const cards = await loadCards(db, matchIds);

  return rows.map((row) => ({
    id: row.id,
    query: row.query,
    alerted_at: row.alerted_at?.toISOString() ?? null,
    new_matches: row.match_ids.flatMap((id) => cards.get(id) ?? []).sort((a, b) => b.xp - a.xp),
    created_at: row.created_at.toISOString(),
  }));
}

/** Saving an equal query again returns the existing search. */
export async function saveSearch(
  context: TransactionContext,
  recruiter: User,
  requestedQuery: SearchQuery,
): Promise<SavedSearch> {
  const { db, now } = context;
  const query = normalizeQuery(requestedQuery);
  const { period } = buildSearch(query, now);
  const expires_at = period && !query.when ? new Date(period.ends_at) : null;
  const query_hash = hash('sha256', JSON.stringify(query));

  await lockUsers(db, recruiter.id);
  // The bucket's lock also keeps concurrent saves from exceeding searchCount together.
  await consumeRateLimits(context, [{ limit: SAVE_LIMIT, subject: [recruiter.email] }]);
  const { id } = await db
    .insertInto('saved_searches')
    .values({ recruiter_id: recruiter.id, query, query_hash, created_at: now, expires_at })
    .onConflict((conflict) =>
      conflict.columns(['query_hash', 'recruiter_id']).doUpdateSet({ expires_at }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();

  const searches = await listSavedSearches(db, recruiter.id, now);
  if (searches.length > SAVED_SEARCH_LIMITS.searchCount) throw new ApiError('list_full');
  const savedSearch = searches.find((search) => search.id === id);
  if (!savedSearch) throw new Error(`Saved search ${id} was not reloaded.`);
  return savedSearch;
}

/** Makes equal searches serialize equally. The contract's schema has already fixed the key order. */
function normalizeQuery({
  radius_km,
  min_xp,
  max_salary,
  salary_period,
  ...query
}: SearchQuery): SearchQuery {
  return {
    ...query,
    contract_type: query.contract_type.toSorted(),
    skill: query.skill.toSorted(),
    weekday: query.weekday.toSorted((a, b) => a - b),
    radius_km: radius_km === 0 ? undefined : radius_km,
    min_xp: min_xp === 0 ? undefined : min_xp,
    max_salary,
    salary_period: max_salary === undefined ? undefined : salary_period,
  };
}
