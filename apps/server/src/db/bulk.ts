import { type Expression, type RawBuilder, type Selectable, sql, type SqlBool } from 'kysely';
import type { Tables } from './tables';

export type CompleteRow<Table extends keyof Tables> = Selectable<Tables[Table]>;

/**
 * Selects complete `rows` of `table` from one JSON parameter. A VALUES list would be slower to
 * build, and is limited to 65,535 parameters.
 */
export function selectJsonRows<Table extends keyof Tables>(
  table: Table,
  rows: CompleteRow<Table>[],
): RawBuilder<unknown> {
  return sql`select * from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})`;
}

/** Like `in`, but valid for an empty list and with one parameter for any length. */
export function isAnyOf(column: string, values: readonly (string | number)[]): Expression<SqlBool> {
  // A generic plan assumes ten array elements, so PostgreSQL would plan each single lookup again.
  if (values.length === 1) return sql`${sql.ref(column)} = ${values[0]}`;
  return sql`${sql.ref(column)} = any(${values})`;
}
