import { sql } from 'kysely';
import pg from 'pg';
import { checkConnection } from '../src/db/check-connection';
import type { Database } from '../src/db/database';
import { migrateDatabase } from '../src/db/migrate';
import { OperatorError } from '../src/lib/operator-error';
import {
  createNamedDatabase,
  dropNamedDatabase,
  runOnDatabase,
  getDatabaseUrl,
} from './postgres-server';

/** An empty schema that marks a database as disposable. */
const MARKER_SCHEMA = 'onhand_demo';
const UNKNOWN_DATABASE = '3D000';

/** Tries the database itself first, so an existing one needs no further privilege. */
async function createDatabaseIfMissing(name: string): Promise<void> {
  await runOnDatabase(name, checkConnection).catch((error: Error) => {
    const isMissing =
      error.cause instanceof pg.DatabaseError && error.cause.code === UNKNOWN_DATABASE;
    if (!isMissing) throw error;
    return createNamedDatabase(name);
  });
}

async function hasForeignData(db: Database): Promise<boolean> {
  const schemas = await db.introspection.getSchemas();
  if (schemas.some((schema) => schema.name === MARKER_SCHEMA)) return false;

  const tables = await db.introspection.getTables();
  const isMigrated = tables.some((table) => table.name === 'stack_entries');
  if (!isMigrated) return tables.length > 0;
  const users = await db.selectFrom('users').select('id').limit(1).execute();
  return users.length > 0;
}

async function markDemoDatabase(name: string): Promise<void> {
  await createDatabaseIfMissing(name);
  await runOnDatabase(name, async (db) => {
    if (await hasForeignData(db)) {
      throw new OperatorError(
        `The database ${name} holds users or tables that npm run dev did not seed. Name another one in DATABASE_URL.`,
      );
    }
    await sql`create schema if not exists ${sql.id(MARKER_SCHEMA)}`.execute(db);
  });
}

/** Creates and migrates the database. One that holds real data is refused before any write. */
export async function prepareDemoDatabase(name: string): Promise<void> {
  await markDemoDatabase(name);
  await runOnDatabase(name, (db) => migrateDatabase(db, getDatabaseUrl(name)));
}

/** Refuses the same databases as `prepareDemoDatabase`. */
export async function dropDemoDatabase(name: string): Promise<void> {
  await markDemoDatabase(name);
  await dropNamedDatabase(name);
}
