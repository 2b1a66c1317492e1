import type { List } from '@onhand/core/contract/endpoint';
import { type SelectQueryBuilder, sql } from 'kysely';
import * as z from 'zod';
import { decodeCursor, encodeCursor } from '../../../lib/cursor';

export const PAGE_SIZE = 30;

interface PageRequest {
  /** With `idColumn`, a unique sort key that an index covers. */
  timeColumn?: string;
  idColumn?: string;
  idSchema: z.ZodType<string | number>;
  direction: 'asc' | 'desc';
  cursor: string | undefined;
}

/** Orders `query` and reads the page that follows `cursor`. */
export async function loadKeysetPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { timeColumn = 'created_at', idColumn = 'id', idSchema, direction, cursor }: PageRequest,
): Promise<List<Row>> {
  const time = sql.ref<Date>(timeColumn);
  const id = sql.ref<string | number>(idColumn);
  let pageQuery = query.orderBy(time, direction).orderBy(id, direction);
  if (cursor) {
    const timeSchema = z.int().min(0).pipe(z.coerce.date());
    const [cursorTime, cursorId] = decodeCursor(cursor, z.tuple([timeSchema, idSchema]));
    const operator = direction === 'asc' ? '>' : '<';
    pageQuery = pageQuery.where(sql`(${time}, ${id})`, operator, sql`(${cursorTime}, ${cursorId})`);
  }

  const rows = await pageQuery
    .select([time.as('sortTime'), id.as('sortId')])
    .$castTo<Row & { sortTime: Date; sortId: string | number }>()
    .limit(PAGE_SIZE + 1)
    .execute();
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE),
    next_cursor: lastRow ? encodeCursor([lastRow.sortTime.getTime(), lastRow.sortId]) : null,
  };
}
