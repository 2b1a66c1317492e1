import { Logger, runMigrations } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';
import { OperatorError } from '../lib/operator-error';
import { checkConnection } from './check-connection';
import type { Database } from './database';
import { loadCatalog } from './load-catalog';
import { MIGRATIONS } from './migrations';

/** Brings the schema, the job queue and the catalogue up to date. Safe to repeat. */
export async function migrateDatabase(db: Database, databaseUrl: string): Promise<void> {
  await checkConnection(db);
  await applyMigrations(db);
  await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
  await loadCatalog(db);
}

async function applyMigrations(db: Database): Promise<void> {
  const migrations: Record<string, Migration> = {};
  for (const [name, script] of Object.entries(MIGRATIONS)) {
    migrations[name] = {
      async up(transaction) {
        await sql.raw(script).execute(transaction);
      },
    };
  }

  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error instanceof Error) {
    throw new OperatorError(`Cannot migrate the database at DATABASE_URL: ${error.message}`);
  }
}
