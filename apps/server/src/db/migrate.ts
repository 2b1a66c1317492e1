import { Logger, runMigrations } from 'graphile-worker';
import { DEFAULT_MIGRATION_TABLE, type Migration, Migrator, sql } from 'kysely';
import { OperatorError } from '../lib/operator-error';
import { checkConnection } from './check-connection';
import type { Database } from './database';
import { loadCatalog } from './load-catalog';
import { MIGRATIONS } from './migrations';

const LOCK_KEY = sql`hashtext('migrate_database')`;

/** Brings the schema, the job queue and the catalogue up to date. Concurrent calls serialize. */
export async function migrateDatabase(db: Database, databaseUrl: string): Promise<void> {
  await checkConnection(db);
  await db.connection().execute(async (lockConnection) => {
    await sql`select pg_advisory_lock(${LOCK_KEY})`.execute(lockConnection);
    try {
      if (await hasPendingMigrations(db)) await applyMigrations(db);
      await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
      await loadCatalog(db);
    } finally {
      await sql`select pg_advisory_unlock(${LOCK_KEY})`.execute(lockConnection);
    }
  });
}

export async function checkSchemaIsCurrent(db: Database): Promise<void> {
  if (await hasPendingMigrations(db)) {
    throw new OperatorError(
      'The database at DATABASE_URL is not migrated. Run: npm run admin -- migrate',
    );
  }
}

/** Throws if the database has a migration that this release does not know. */
async function hasPendingMigrations(db: Database): Promise<boolean> {
  const appliedNames = await listAppliedMigrations(db);
  const unknownNames = appliedNames.filter((name) => !(name in MIGRATIONS));
  if (unknownNames.length > 0) {
    throw new OperatorError(
      `The database at DATABASE_URL has migrations that this release does not know (${unknownNames.join(', ')}). Run the release that applied them, or restore an earlier backup.`,
    );
  }
  return appliedNames.length < Object.keys(MIGRATIONS).length;
}

async function listAppliedMigrations(db: Database): Promise<string[]> {
  const tableLookup = sql`select where to_regclass(${DEFAULT_MIGRATION_TABLE}) is not null`;
  if ((await tableLookup.execute(db)).rows.length === 0) return [];
  const { rows } = await sql<{ name: string }>`
    select name from ${sql.table(DEFAULT_MIGRATION_TABLE)} order by name`.execute(db);
  return rows.map(({ name }) => name);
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
