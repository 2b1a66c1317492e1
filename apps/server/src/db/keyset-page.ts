import type { List } from '@onhand/core/contract/endpoint';
import { type SelectQueryBuilder, sql } from 'kysely';
import * as z from 'zod';
import { decodeCursor, encodeCursor } from '../lib/cursor';

export const DEFAULT_PAGE_SIZE = 30;

const cursorTimeSchema = z.int().min(0).max(Date.UTC(9999, 0)).pipe(z.coerce.date());

interface PageRequest {
  /** With `idColumn`, a unique sort key that an index covers. */
  timeColumn?: string;
  idColumn?: string;
  idSchema: z.ZodType<string | number>;
  direction: 'asc' | 'desc';
  cursor: string | undefined;
  pageSize?: number;
}

/** Orders `query` and reads the page that follows `cursor`. */
export async function loadKeysetPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  {
    timeColumn = 'created_at',
    idColumn = 'id',
    idSchema,
    direction,
    cursor,
    pageSize = DEFAULT_PAGE_SIZE,
  }: PageRequest,
): Promise<List<Row>> {
  const time = sql.ref<Date>(timeColumn);
  const id = sql.ref<string | number>(idColumn);
  let pageQuery = query.orderBy(time, direction).orderBy(id, direction);
  if (cursor) {
    const [cursorTime, cursorId] = decodeCursor(cursor, z.tuple([cursorTimeSchema, idSchema]));
    const operator = direction === 'asc' ? '>' : '<';
    pageQuery = pageQuery.where(sql`(${time}, ${id})`, operator, sql`(${cursorTime}, ${cursorId})`);
  }

  const rows = await pageQuery
    .select([time.as('sortTime'), id.as('sortId')])
    .$castTo<Row & { sortTime: Date; sortId: string | number }>()
    .limit(pageSize + 1)
    .execute();
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    items: rows.slice(0, pageSize),
    next_cursor: lastRow ? encodeCursor([lastRow.sortTime.getTime(), lastRow.sortId]) : null,
  };
}
