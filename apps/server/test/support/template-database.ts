import { randomBytes } from 'node:crypto';
import type { XpRules } from '@onhand/core/cv/xp';
import { sql } from 'kysely';
import type { TestProject } from 'vitest/node';
import {
  createNamedDatabase,
  dropNamedDatabase,
  getDatabaseUrl,
  runOnDatabase,
} from '../../dev/postgres-server';
import { createDatabase } from '../../src/db/database';
import { migrateDatabase } from '../../src/db/migrate';
import { loadXpRules } from '../../src/features/xp/rules';
import { createLogger } from '../../src/lib/logger';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
    defaultXpRules: XpRules;
  }
}

async function dropTemplateAndClones(templateName: string) {
  const { rows } = await runOnDatabase(templateName, (db) =>
    sql<{ name: string }>`
      select datname as name from pg_database
      where starts_with(datname, ${templateName})`.execute(db),
  );
  for (const { name } of rows) await dropNamedDatabase(name);
}

/** Migrates one database per run. The workers clone it, which is much faster. */
export default async function createTemplateDatabase(project: TestProject) {
  const name = `onhand_test_${randomBytes(4).toString('hex')}`;
  await createNamedDatabase(name);
  const db = createDatabase(getDatabaseUrl(name), createLogger('silent'));
  await migrateDatabase(db, getDatabaseUrl(name));
  project.provide('defaultXpRules', await loadXpRules(db));
  await db.destroy();

  project.provide('templateDatabaseName', name);
  return () => dropTemplateAndClones(name);
}
