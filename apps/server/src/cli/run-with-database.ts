import { checkConnection } from '../db/check-connection';
import { createDatabase, type Database } from '../db/database';
import { checkSchemaIsCurrent } from '../db/migrate';
import { readSettings, settingsSchema } from '../lib/config';
import { createLogger } from '../lib/logger';

type DatabaseWork = (db: Database, databaseUrl: string) => Promise<void>;

/** Runs `work` on any schema, with no statement timeout and no setting but DATABASE_URL. */
export async function runWithConnection(work: DatabaseWork): Promise<void> {
  const { DATABASE_URL } = readSettings(settingsSchema.pick({ DATABASE_URL: true }));
  const db = createDatabase(DATABASE_URL, createLogger('warn'));
  try {
    await checkConnection(db);
    await work(db, DATABASE_URL);
  } finally {
    await db.destroy();
  }
}

/** Like `runWithConnection`, but refuses a schema other than that of this release. */
export function runWithDatabase(work: DatabaseWork): Promise<void> {
  return runWithConnection(async (db, databaseUrl) => {
    await checkSchemaIsCurrent(db);
    await work(db, databaseUrl);
  });
}
