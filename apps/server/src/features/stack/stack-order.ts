import { STACK_PAGE_SIZE } from '@onhand/core/contract/stack';
import { uuidSchema } from '@onhand/core/validation/primitives';
import { type RawBuilder, sql } from 'kysely';
import * as z from 'zod';
import type { StackEntry } from '../../db/tables/ranking';
import { decodeCursor, encodeCursor } from '../../lib/cursor';

/** Stack order. XP and time are negated so that every key ascends and a cursor is one comparison. */
const SORT_COLUMNS = ['negated_xp', 'negated_active_ms', 'candidate_id'] as const;
export const SORT_KEY = sql.raw(SORT_COLUMNS.join(', '));

export interface PageRow extends Pick<StackEntry, (typeof SORT_COLUMNS)[number] | 'card_json'> {
  /** Of the whole search, and the same in every row. It saves a second statement. */
  match_count: number;
}

export interface PageRequest {
  cursor: string | undefined;
  offset: number;
}

/** One row past the page tells whether another page follows. */
export const PAGE_ROW_COUNT = STACK_PAGE_SIZE + 1;

const sortKeySchema = z.tuple([z.int32(), z.int(), uuidSchema]);

export function encodeStackCursor(row: PageRow): string {
  return encodeCursor(SORT_COLUMNS.map((column) => row[column]));
}

/** Without a cursor, every entry passes. */
export function compareToCursor(
  operator: '>' | '<=',
  cursor: string | null | undefined,
): RawBuilder<boolean> {
  if (!cursor) return sql`true`;
  const sortKey = decodeCursor(cursor, sortKeySchema);
  return sql`(${SORT_KEY}) ${sql.raw(operator)} (${sql.join(sortKey)})`;
}

/** PostgreSQL cannot cost a parameter in these clauses, and would plan each execution again. */
export function limitToPage(offset: number): RawBuilder<unknown> {
  const limit = sql`limit ${sql.lit(PAGE_ROW_COUNT)}`;
  return offset > 0 ? sql`${limit} offset ${offset}` : limit;
}

export function isFirstPage({ cursor, offset }: Partial<PageRequest>): boolean {
  return !cursor && !offset;
}
