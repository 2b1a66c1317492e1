import { randomBytes } from 'node:crypto';
import type { TestProject } from 'vitest/node';
import { createNamedDatabase, dropNamedDatabase, getDatabaseUrl } from '../../dev/postgres-server';
import { createDatabase } from '../../src/db/database';
import { migrateDatabase } from '../../src/db/migrate';
import { createLogger } from '../../src/lib/logger';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one database per run. Each test file clones it, which is much faster. */
export default async function createTemplateDatabase(project: TestProject) {
  const name = `onhand_test_${randomBytes(4).toString('hex')}`;
  await createNamedDatabase(name);
  const db = createDatabase(getDatabaseUrl(name), createLogger('silent'));
  await migrateDatabase(db, getDatabaseUrl(name));
  await db.destroy();

  project.provide('templateDatabaseName', name);
  return () => dropNamedDatabase(name);
}
