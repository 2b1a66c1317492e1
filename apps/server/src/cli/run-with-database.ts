import { checkConnection } from '../db/check-connection';
import { createDatabase, type Database } from '../db/database';
import { readSettings, settingsSchema } from '../lib/config';
import { createLogger } from '../lib/logger';

/** Runs a command that needs no setting but DATABASE_URL. */
export async function runWithDatabase(
  work: (db: Database, databaseUrl: string) => Promise<void>,
): Promise<void> {
  const { DATABASE_URL } = readSettings(settingsSchema.pick({ DATABASE_URL: true }));
  const db = createDatabase(DATABASE_URL, createLogger('warn'));
  try {
    await checkConnection(db);
    await work(db, DATABASE_URL);
  } finally {
    await db.destroy();
  }
}
