import { STACK_PAGE_SIZE, type StackPage, type StackQuery } from '@onhand/core/contract/stack';
import { SerializedJson } from '../../http/route';
import { createFieldError } from '../../lib/api-error';
import type { Services } from '../../lib/services';
import { recordEmptySearch } from '../staff-metrics/empty-searches';
import { countMatches, toStackTotal } from './count-matches';
import { readRows } from './read-rows';
import { getCurrentResponse, type StackResponse } from './response-cache';
import { buildSearch } from './search';
import { encodeStackCursor, isFirstPage, type PageRow } from './stack-order';

export async function getStackPage(
  services: Services,
  query: StackQuery,
  url: string,
): Promise<SerializedJson> {
  const { json, total } = await getCurrentResponse(services, { query, requestKey: url }, () =>
    readPage(services, query),
  );
  if (total === 0 && isFirstPage(query)) recordEmptySearch(services, query);
  return json;
}

async function readPage({ db, clock }: Services, query: StackQuery): Promise<StackResponse> {
  const { cursor, offset = 0 } = query;
  const search = buildSearch(query, clock.now());
  if (cursor && offset) throw createFieldError('offset', 'invalid');

  const page = { cursor, offset };
  const rows = await readRows(db, search, page);
  const lastRow = rows.length > STACK_PAGE_SIZE ? rows[STACK_PAGE_SIZE - 1] : undefined;
  const isSearchEmpty = rows.length === 0 && isFirstPage(page);

  // A page past the end has no row to carry the count.
  const matchCount = isSearchEmpty ? 0 : rows[0]?.match_count;
  const total =
    matchCount === undefined ? await countMatches(db, search) : toStackTotal(search, matchCount);
  const json = serializePage(rows.slice(0, STACK_PAGE_SIZE), {
    next_cursor: lastRow ? encodeStackCursor(lastRow) : null,
    ...total,
    period: search.period,
  });
  return { json, total: total.total, hasPeriod: Boolean(search.period) };
}

/** Cards are stored as JSON, so they are joined without being parsed. */
function serializePage(rows: PageRow[], otherFields: Omit<StackPage, 'items'>): SerializedJson {
  const cards = rows.map((row) => row.card_json).join(',');
  const fieldsWithoutBraces = JSON.stringify(otherFields).slice(1, -1);
  return new SerializedJson(`{"items":[${cards}],${fieldsWithoutBraces}}`);
}
