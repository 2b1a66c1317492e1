import { sql } from 'kysely';
import { executeInBackground } from '../../db/background-writes';
import type { CompleteRow } from '../../db/bulk';
import { createPerDatabaseCache, type Database } from '../../db/database';
import type { Services } from '../../lib/services';
import { getPastDate, OVERVIEW_DAY_COUNT } from './dates';

const LISTED_SEARCH_COUNT = 15;
const BATCH_WINDOW_MS = 250;

export type EmptySearch = Omit<CompleteRow<'empty_searches'>, 'date'>;

type SearchedStack = Omit<EmptySearch, 'search_count'>;

const getPendingStacks = createPerDatabaseCache((): SearchedStack[] => []);

/** Counts the search in the background, so the response never waits. No user id is stored. */
export function recordEmptySearch(
  services: Services,
  { activity_id, city_id }: SearchedStack,
): void {
  const pendingCount = getPendingStacks(services.db).push({ activity_id, city_id });
  if (pendingCount === 1) setTimeout(writePendingStacks, BATCH_WINDOW_MS, services).unref();
}

function writePendingStacks({ db, clock, logger }: Services): void {
  // Key order keeps the upserts of two processes from deadlocking.
  const upsert = sql`
    insert into empty_searches (date, activity_id, city_id, search_count)
    select ${getPastDate(clock.now(), 0)}, activity_id, city_id, count(*)
    from json_to_recordset(${JSON.stringify(getPendingStacks(db).splice(0))})
      as stack (activity_id integer, city_id integer)
    group by activity_id, city_id
    order by activity_id, city_id
    on conflict (date, activity_id, city_id)
      do update set search_count = empty_searches.search_count + excluded.search_count`;
  executeInBackground(logger, { execute: () => upsert.execute(db) });
}

export function listFrequentEmptySearches(db: Database, now: Date): Promise<EmptySearch[]> {
  return db
    .selectFrom('empty_searches')
    .select(['activity_id', 'city_id', sql<number>`sum(search_count)`.as('search_count')])
    .where('date', '>', getPastDate(now, OVERVIEW_DAY_COUNT))
    .groupBy(['activity_id', 'city_id'])
    .orderBy('search_count', 'desc')
    .limit(LISTED_SEARCH_COUNT)
    .execute();
}
