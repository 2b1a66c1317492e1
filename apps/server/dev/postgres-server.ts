import { sql } from 'kysely';
import * as z from 'zod';
import { checkConnection } from '../src/db/check-connection';
import { createDatabase, type Database } from '../src/db/database';
import { readSettings, settingsSchema } from '../src/lib/config';
import { createLogger } from '../src/lib/logger';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/onhand_dev';

/** Tests and benchmarks use only this URL's server and login, with databases of their own. */
export function readDevelopmentDatabaseUrl(): string {
  const DATABASE_URL = settingsSchema.shape.DATABASE_URL.default(DEFAULT_DATABASE_URL);
  return readSettings(z.object({ DATABASE_URL })).DATABASE_URL;
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(readDevelopmentDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function runOnMaintenanceDatabase<Result>(
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = createDatabase(getDatabaseUrl('postgres'), createLogger('silent'));
  try {
    await checkConnection(db);
    return await work(db);
  } finally {
    await db.destroy();
  }
}

export async function createNamedDatabase(name: string, templateName = 'template0'): Promise<void> {
  await runOnMaintenanceDatabase((db) =>
    sql`create database ${sql.id(name)} template ${sql.id(templateName)} encoding 'UTF8'`.execute(
      db,
    ),
  );
}

export async function dropNamedDatabase(name: string): Promise<void> {
  await runOnMaintenanceDatabase((db) =>
    sql`drop database if exists ${sql.id(name)} with (force)`.execute(db),
  );
}
