import { sql } from 'kysely';
import type pg from 'pg';
import * as z from 'zod';
import { checkConnection } from '../src/db/check-connection';
import { createDatabase, type Database } from '../src/db/database';
import { readSettings, settingsSchema } from '../src/lib/config';
import { createLogger } from '../src/lib/logger';
import { OperatorError } from '../src/lib/operator-error';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/onhand_dev';
const MAINTENANCE_DATABASE = 'postgres';
const INSUFFICIENT_PRIVILEGE = '42501';

/** Shared, because each logger keeps a flush timer until the process exits. */
const silentLogger = createLogger('silent');

/** Tests and benchmarks use only this URL's server and login, with databases of their own. */
export function readDevelopmentDatabaseUrl(): string {
  const DATABASE_URL = settingsSchema.shape.DATABASE_URL.refine(
    (text) => URL.canParse(text),
    'is not a valid URL: percent-encode special characters in its password',
  ).default(DEFAULT_DATABASE_URL);
  return readSettings(z.object({ DATABASE_URL })).DATABASE_URL;
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(readDevelopmentDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  const name = decodeURI(new URL(databaseUrl).pathname.slice(1));
  if (name) return name;
  throw new OperatorError('DATABASE_URL must end with a database name, such as /onhand_dev.');
}

export async function runOnDatabase<Result>(
  name: string,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = createDatabase(getDatabaseUrl(name), silentLogger);
  try {
    await checkConnection(db);
    return await work(db);
  } finally {
    await db.destroy();
  }
}

export async function createNamedDatabase(name: string, templateName = 'template0'): Promise<void> {
  await runOnDatabase(MAINTENANCE_DATABASE, (db) =>
    sql`create database ${sql.id(name)} template ${sql.id(templateName)} encoding 'UTF8'`.execute(
      db,
    ),
  ).catch((error: pg.DatabaseError) => {
    if (error.code !== INSUFFICIENT_PRIVILEGE) throw error;
    throw new OperatorError(
      `The user in DATABASE_URL may not create the database ${name}. Run ALTER ROLE <user> CREATEDB as a superuser.`,
    );
  });
}

export async function dropNamedDatabase(name: string): Promise<void> {
  await runOnDatabase(MAINTENANCE_DATABASE, async (db) => {
    // Not WITH (FORCE), which fails for a user who is no superuser while autovacuum is running.
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = ${name} and usename = current_user`.execute(db);
    await sql`drop database if exists ${sql.id(name)}`.execute(db);
  });
}
