import { STACK_PAGE_SIZE, type StackPage, type StackQuery } from '@onhand/core/contract/stack';
import type { Database } from '../../db/database';
import { SerializedJson } from '../../http/route';
import { createFieldError } from '../../lib/api-error';
import type { Services } from '../../lib/services';
import { recordEmptySearch } from '../staff-metrics/empty-searches';
import { countMatches } from './count-matches';
import { readRadiusRows } from './read-radius-rows';
import { buildSearch, type Search, selectMatches } from './search';
import {
  compareToCursor,
  encodeStackCursor,
  type PageRequest,
  type PageRow,
  SORT_COLUMNS,
  SORT_KEY,
} from './stack-order';

export async function readStackPage(
  services: Services,
  query: StackQuery,
): Promise<SerializedJson> {
  const { db, clock } = services;
  const { cursor, offset = 0 } = query;
  const search = buildSearch(query, clock.now());
  if (cursor && offset) throw createFieldError('offset', 'invalid');

  // One row past the page tells whether another page follows.
  const pageRequest = { cursor, offset, rowCount: STACK_PAGE_SIZE + 1 };
  const readRows = search.hasRadius ? readRadiusRows : readCityRows;
  const rows = await readRows(db, search, pageRequest);
  const lastRow = rows.length > STACK_PAGE_SIZE ? rows[STACK_PAGE_SIZE - 1] : undefined;
  const isOnlyPage = !lastRow && !cursor && offset === 0;
  if (isOnlyPage && rows.length === 0) recordEmptySearch(services, query);
  const total = isOnlyPage
    ? { total: rows.length, is_total_capped: false }
    : await countMatches(db, search);
  return serializePage(rows.slice(0, STACK_PAGE_SIZE), {
    next_cursor: lastRow ? encodeStackCursor(lastRow) : null,
    ...total,
    period: search.period,
  });
}

async function readCityRows(
  db: Database,
  search: Search,
  { cursor, offset, rowCount }: PageRequest,
): Promise<PageRow[]> {
  return selectMatches(db, search)
    .where(compareToCursor('>', cursor))
    .select([...SORT_COLUMNS, 'card_json'])
    .orderBy(SORT_KEY)
    .offset(offset)
    .limit(rowCount)
    .execute();
}

/** Cards are stored as JSON, so they are joined without being parsed. */
function serializePage(rows: PageRow[], otherFields: Omit<StackPage, 'items'>): SerializedJson {
  const cards = rows.map((row) => row.card_json).join(',');
  const fieldsWithoutBraces = JSON.stringify(otherFields).slice(1, -1);
  return new SerializedJson(`{"items":[${cards}],${fieldsWithoutBraces}}`);
}
