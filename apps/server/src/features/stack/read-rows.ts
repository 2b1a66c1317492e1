import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../db/database';
import { COUNT_ABOVE_CAP, selectMatchCount } from './count-matches';
import { readRadiusRows } from './read-radius-rows';
import { readWithCards } from './read-with-cards';
import { sampleMatches } from './sample-matches';
import type { Search } from './search';
import {
  compareToCursor,
  isFirstPage,
  limitToPage,
  type PageRequest,
  type PageRow,
  SORT_KEY,
} from './stack-order';

/**
 * For a rare skill, the ordered index would be read to its end. So an uncommon skill is looked up
 * in the skill index first, and the ordered index is read only if that finds too many to sort.
 */
export async function readRows(
  db: Database,
  search: Search,
  page: PageRequest,
): Promise<PageRow[]> {
  const readOrderedRows = search.hasRadius ? readRadiusRows : readCityRows;
  if (search.uncommonSkillHashes.length === 0) {
    return readOrderedRows(db, search, page, selectMatchCount(search));
  }

  const rows = await readSortedSample(db, search, page);
  const [firstRow] = rows;
  const isSampleComplete = firstRow ? firstRow.match_count < COUNT_ABOVE_CAP : isFirstPage(page);
  if (isSampleComplete) return rows;
  const matchCount = firstRow ? sql.lit(COUNT_ABOVE_CAP) : selectMatchCount(search);
  return readOrderedRows(db, search, page, matchCount);
}

async function readCityRows(
  db: Database,
  search: Search,
  { cursor, offset }: PageRequest,
  matchCount: RawBuilder<number>,
): Promise<PageRow[]> {
  const selectPage = (columns: RawBuilder<unknown>): RawBuilder<PageRow> => sql`
    select ${columns}, ${matchCount} as match_count
    from stack_entries
    where activity_id = ${search.activityId} and city_id = ${search.center.id}
      and ${sql.join([compareToCursor('>', cursor), ...search.conditions], sql` and `)}
    order by ${SORT_KEY}
    ${limitToPage(offset)}`;
  // A scan that selects the card is not index-only, and fetches even the entries that it skips.
  const skipsEntries = search.conditions.length > 0 || offset > 0;
  if (skipsEntries) return readWithCards(db, search, selectPage(SORT_KEY));
  return (await selectPage(sql`${SORT_KEY}, card_json`).execute(db)).rows;
}

function readSortedSample(
  db: Database,
  search: Search,
  { cursor, offset }: PageRequest,
): Promise<PageRow[]> {
  const sample = sampleMatches(search, COUNT_ABOVE_CAP);
  const pageQuery = sql`
    select * from (select *, count(*) over () as match_count from ${sample} as sample) as matches
    where ${compareToCursor('>', cursor)}
    order by ${SORT_KEY}
    ${limitToPage(offset)}`;
  return readWithCards(db, search, pageQuery);
}
