import { randomBytes } from 'node:crypto';
import { inject } from 'vitest';
import { createNamedDatabase, dropNamedDatabase, getDatabaseUrl } from '../../dev/postgres-server';
import { createDatabase, type Database } from '../../src/db/database';
import { createLogger } from '../../src/lib/logger';

interface TestDatabase {
  databaseUrl: string;
  db: Database;
  closeDatabase(): Promise<void>;
}

const silentLogger = createLogger('silent');

/** It stays open until the worker exits. The global teardown drops it. */
let workerDatabase: TestDatabase | undefined;

export async function openNewDatabase(): Promise<TestDatabase> {
  const templateName = inject('templateDatabaseName');
  const name = `${templateName}_${randomBytes(4).toString('hex')}`;
  await createNamedDatabase(name, templateName);
  const databaseUrl = getDatabaseUrl(name);
  // Idle connections stay open, because a new one must prepare every statement again.
  const db = createDatabase(databaseUrl, silentLogger, { idleTimeoutMillis: 0 });
  return {
    databaseUrl,
    db,
    async closeDatabase() {
      await db.destroy();
      await dropNamedDatabase(name);
    },
  };
}

/** The files that one worker runs in turn share a database and its connections. */
export async function openWorkerDatabase(): Promise<TestDatabase> {
  workerDatabase ??= await openNewDatabase();
  let isClosed = false;
  // Keeps a file's late background writes out of the next file's tests.
  const db = workerDatabase.db.withPlugin({
    transformQuery({ node }) {
      if (isClosed) throw new Error('The test file has closed its database.');
      return node;
    },
    transformResult: async ({ result }) => result,
  });
  return {
    databaseUrl: workerDatabase.databaseUrl,
    db,
    async closeDatabase() {
      isClosed = true;
    },
  };
}
