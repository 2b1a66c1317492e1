import { sql } from 'kysely';
import { executeInBackground } from '../../db/background-writes';
import type { CompleteRow } from '../../db/bulk';
import type { Database } from '../../db/database';
import type { Services } from '../../lib/services';
import { getPastDate, OVERVIEW_DAY_COUNT } from './dates';

const LISTED_SEARCH_COUNT = 15;

export type EmptySearch = Omit<CompleteRow<'empty_searches'>, 'date'>;

/** Counts the search in the background, so the response never waits. No user id is stored. */
export function recordEmptySearch(
  { db, clock, logger }: Services,
  { activity_id, city_id }: Omit<EmptySearch, 'search_count'>,
): void {
  const upsert = db
    .insertInto('empty_searches')
    .values({ date: getPastDate(clock.now(), 0), activity_id, city_id, search_count: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['date', 'activity_id', 'city_id'])
        .doUpdateSet({ search_count: sql`empty_searches.search_count + 1` }),
    );
  executeInBackground(logger, upsert);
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
