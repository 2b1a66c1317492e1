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

type SampleRow = PageRow & { sample_size: number };

/**
 * Skills are not in the ordered index, so reading it for a rare skill would fetch a whole stack
 * from the table. The skill index is tried first, and gives way where the skills prove common.
 */
export async function readRows(
  db: Database,
  search: Search,
  page: PageRequest,
): Promise<PageRow[]> {
  if (search.skillKeys.length > 0) {
    const rows = await readSortedSample(db, search, page);
    const [firstRow] = rows;
    const isSampleComplete = firstRow ? firstRow.sample_size < COUNT_ABOVE_CAP : isFirstPage(page);
    if (isSampleComplete) return rows;
    if (firstRow && !search.hasRadius)
      return readCityRows(db, search, page, sql.lit(COUNT_ABOVE_CAP));
  }
  if (search.hasRadius) return readRadiusRows(db, search, page);
  return readCityRows(db, search, page, selectMatchCount(search));
}

async function readCityRows(
  db: Database,
  search: Search,
  { cursor, offset }: PageRequest,
  matchCount: RawBuilder<number>,
): Promise<PageRow[]> {
  const selectPage = (column: 'city_id' | 'card_json'): RawBuilder<PageRow> => sql`
    select ${SORT_KEY}, ${sql.ref(column)}, ${matchCount} as match_count
    from stack_entries
    where activity_id = ${search.activityId} and city_id = ${search.center.id}
      and ${sql.join([compareToCursor('>', cursor), ...search.conditions], sql` and `)}
    order by ${SORT_KEY}
    ${limitToPage(offset)}`;
  // A scan that selects the card is not index-only, and fetches even the entries that it rejects.
  if (search.conditions.length > 0) return readWithCards(db, search, selectPage('city_id'));
  return (await selectPage('card_json').execute(db)).rows;
}

function readSortedSample(
  db: Database,
  search: Search,
  { cursor, offset }: PageRequest,
): Promise<SampleRow[]> {
  const pageQuery = sql<SampleRow>`
    with nearest_entries as (
      select distinct on (${SORT_KEY}) *, count(*) over () as sample_size
      from ${sampleMatches(search, COUNT_ABOVE_CAP)} as sample
      order by ${SORT_KEY}, array_position(${search.cityIds}::integer[], city_id)
    )
    select * from (select *, count(*) over () as match_count from nearest_entries) as matches
    where ${compareToCursor('>', cursor)}
    order by ${SORT_KEY}
    ${limitToPage(offset)}`;
  return readWithCards(db, search, pageQuery);
}
