import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';

/** Bounds the memory of each PostgreSQL backend. Further statements run unprepared. */
const MAX_STATEMENT_COUNT = 500;
/** Raised when a migration has changed the result columns of a prepared statement. */
const STALE_STATEMENT_ERROR_CODE = '0A000';

/**
 * Adapts `pool` for Kysely so that each parameterized statement has a name. PostgreSQL then parses
 * it once per connection and can reuse its plan.
 */
export function createPreparingPool(pool: pg.Pool): PostgresPool {
  const namesByText = new Map<string, string>();
  let nextStatementId = 0;

  function getStatementName(text: string): string | undefined {
    if (!namesByText.has(text) && namesByText.size < MAX_STATEMENT_COUNT) {
      namesByText.set(text, `statement_${nextStatementId++}`);
    }
    return namesByText.get(text);
  }

  function adaptClient(client: pg.PoolClient): PostgresPoolClient {
    async function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
      // Text without parameters may hold several statements, which cannot be prepared.
      const name = values.length > 0 ? getStatementName(text) : undefined;
      try {
        return await client.query({ name, text, values });
      } catch (error) {
        const isStale =
          error instanceof pg.DatabaseError && error.code === STALE_STATEMENT_ERROR_CODE;
        // New names make every connection prepare its statements again.
        if (isStale) namesByText.clear();
        throw error;
      }
    }
    // Kysely calls no other overload of `query`, because no cursor is configured.
    return {
      query: query as pg.PoolClient['query'],
      release: (destroy) => client.release(destroy),
    };
  }

  return { connect: async () => adaptClient(await pool.connect()), end: () => pool.end() };
}
