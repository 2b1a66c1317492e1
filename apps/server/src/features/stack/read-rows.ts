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

/** A candidate can be in several cities. This many entries usually hold more people than the cap. */
const RADIUS_SAMPLE_SIZE = 1500;

type SampleRow = PageRow & { entry_count: number };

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
  if (search.uncommonSkillHashes.length > 0) {
    const sampleSize = search.hasRadius ? RADIUS_SAMPLE_SIZE : COUNT_ABOVE_CAP;
    const rows = await readSortedSample(db, search, page, sampleSize);
    const [firstRow] = rows;
    const isSampleComplete = firstRow ? firstRow.entry_count < sampleSize : isFirstPage(page);
    if (isSampleComplete) return rows;
    if (firstRow && firstRow.match_count >= COUNT_ABOVE_CAP) {
      return readOrderedRows(db, search, page, sql.lit(COUNT_ABOVE_CAP));
    }
  }
  return readOrderedRows(db, search, page, selectMatchCount(search));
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
  sampleSize: number,
): Promise<SampleRow[]> {
  const pageQuery = sql<SampleRow>`
    with nearest_entries as (
      select distinct on (${SORT_KEY}) *, count(*) over () as entry_count
      from ${sampleMatches(search, sampleSize)} as sample
      order by ${SORT_KEY}, array_position(${search.cityIds}::integer[], city_id)
    )
    select * from (select *, count(*) over () as match_count from nearest_entries) as matches
    where ${compareToCursor('>', cursor)}
    order by ${SORT_KEY}
    ${limitToPage(offset)}`;
  return readWithCards(db, search, pageQuery);
}
