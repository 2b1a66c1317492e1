import { SECOND_MS } from '@onhand/core/durations';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { createPreparingPool } from './preparing-pool';
import type { Tables } from './tables';

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;

/** Returns a function that calls `create` once for each pool, such as for a batch loader. */
export function createPerDatabaseCache<Value>(
  create: (db: Database) => Value,
): (db: Database) => Value {
  const valuesByDatabase = new WeakMap<Database, Value>();
  return (db) => {
    const value = valuesByDatabase.get(db) ?? create(db);
    valuesByDatabase.set(db, value);
    return value;
  };
}

export function createDatabase(
  databaseUrl: string,
  logger: Logger,
  poolOptions?: pg.PoolConfig,
): Database {
  const types = new pg.TypeOverrides();
  // Every bigint in this schema is below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  // By default a date becomes local midnight, which shifts with the process's time zone.
  types.setTypeParser(pg.types.builtins.DATE, String);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...poolOptions,
    types,
  });
  // Without these listeners, a dropped connection would end the process.
  const logConnectionError = (err: Error): void => logger.warn({ err }, 'connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  const dialect = new PostgresDialect({ pool: createPreparingPool(pool) });
  return new Kysely<Tables>({ dialect });
}
