import type { List } from '@onhand/core/contract/endpoint';
import type * as z from 'zod';
import { createFieldError } from './api-error';

/** A cursor is the sort key of a page's last row, opaque to clients. */
export function encodeCursor(sortKey: (string | number)[]): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

export function decodeCursor<SortKey>(cursor: string, schema: z.ZodType<SortKey>): SortKey {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError('cursor', 'invalid');
  }
}

/** For a list that is short enough to need no cursor. */
export function toSinglePage<Item>(items: Item[]): List<Item> {
  return { items, next_cursor: null };
}
