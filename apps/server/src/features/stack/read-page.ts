import { findActivity } from '@onhand/core/catalog/activities';
import { findCity } from '@onhand/core/catalog/cities';
import {
  FILTERED_TOTAL_CAP,
  STACK_PAGE_SIZE,
  type StackPage,
  type StackQuery,
} from '@onhand/core/contract/stack';
import { uuidSchema } from '@onhand/core/validation/primitives';
import { type SelectQueryBuilder, sql } from 'kysely';
import * as z from 'zod';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import { SerializedJson } from '../../http/route';
import { createFieldError } from '../../lib/api-error';
import { decodeCursor, encodeCursor } from '../../lib/cursor';
import type { SortKey } from './entry-columns';
import { buildFilterConditions } from './filters';

type Total = Pick<StackPage, 'total' | 'is_total_capped'>;

const sortKeySchema = z.tuple([z.int32(), z.int(), uuidSchema]);

export async function readStackPage(db: Database, query: StackQuery): Promise<SerializedJson> {
  if (!findActivity(query.activity_id)) throw createFieldError('activity_id', 'unknown_id');
  if (!findCity(query.city_id)) throw createFieldError('city_id', 'unknown_id');
  if (query.cursor && query.offset) throw createFieldError('offset', 'invalid');

  const [rows, total] = await Promise.all([readRows(db, query), countMatches(db, query)]);
  const lastRow = rows.length > STACK_PAGE_SIZE ? rows[STACK_PAGE_SIZE - 1] : undefined;
  const nextCursor = lastRow
    ? encodeCursor([lastRow.negated_xp, lastRow.negated_active_ms, lastRow.candidate_id])
    : null;

  // Cards are stored as JSON, so they are joined without being parsed.
  const cards = rows.slice(0, STACK_PAGE_SIZE).map((row) => row.card_json);
  return new SerializedJson(
    `{"items":[${cards.join(',')}],"next_cursor":${JSON.stringify(nextCursor)},` +
      `"total":${total.total},"is_total_capped":${total.is_total_capped}}`,
  );
}

function selectMatches(
  db: Database,
  query: StackQuery,
): SelectQueryBuilder<Tables, 'stack_entries', object> {
  return db
    .selectFrom('stack_entries')
    .where('activity_id', '=', query.activity_id)
    .where('city_id', '=', query.city_id)
    .where((builder) => builder.and(buildFilterConditions(query)));
}

/** Reads one row past the page, to learn whether another page follows. */
async function readRows(
  db: Database,
  query: StackQuery,
): Promise<(SortKey & { card_json: string })[]> {
  let matches = selectMatches(db, query);
  if (query.cursor) {
    const sortKey = decodeCursor(query.cursor, sortKeySchema);
    matches = matches.where(
      sql<boolean>`(negated_xp, negated_active_ms, candidate_id) > (${sql.join(sortKey)})`,
    );
  }
  return matches
    .select(['negated_xp', 'negated_active_ms', 'candidate_id', 'card_json'])
    .orderBy('negated_xp')
    .orderBy('negated_active_ms')
    .orderBy('candidate_id')
    .offset(query.offset ?? 0)
    .limit(STACK_PAGE_SIZE + 1)
    .execute();
}

async function countMatches(db: Database, query: StackQuery): Promise<Total> {
  if (buildFilterConditions(query).length === 0) {
    const { total } = await db
      .selectFrom('stack_counts')
      .select(sql<number>`coalesce(sum(entry_count), 0)`.as('total'))
      .where('activity_id', '=', query.activity_id)
      .where('city_id', '=', query.city_id)
      .executeTakeFirstOrThrow();
    return { total, is_total_capped: false };
  }

  const cappedMatches = selectMatches(db, query)
    .select('candidate_id')
    .limit(FILTERED_TOTAL_CAP + 1);
  const { count } = await db
    .selectFrom(cappedMatches.as('matches'))
    .select(sql<number>`count(*)`.as('count'))
    .executeTakeFirstOrThrow();
  return {
    total: Math.min(count, FILTERED_TOTAL_CAP),
    is_total_capped: count > FILTERED_TOTAL_CAP,
  };
}
