import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startPushServer } from '../../apps/server/dev/local-push-server';
import { LOOPBACK_ADDRESS, probeFreePort } from '../../apps/server/dev/local-servers';
import { type LocalSmtpServer, startSmtpServer } from '../../apps/server/dev/local-smtp-server';
import {
  createNamedDatabase,
  dropNamedDatabase,
  getDatabaseUrl,
} from '../../apps/server/dev/postgres-server';
import { createDatabase, type Database } from '../../apps/server/src/db/database';
import { loadXpRules } from '../../apps/server/src/features/xp/rules';
import { type Settings, settingsSchema } from '../../apps/server/src/lib/config';
import { createLogger } from '../../apps/server/src/lib/logger';
import type { PushMessage } from '../../apps/server/src/lib/ports';
import { resetDatabase } from '../../apps/server/test/support/reset-database';
import { runAdminCommand, spawnServer } from './built-programs';

export interface ProductionServer extends Pick<LocalSmtpServer, 'listMails'> {
  url: string;
  settings: Settings;
  db: Database;
  pushMessages: PushMessage[];
  runAdminCommand(...commandArguments: string[]): Promise<string>;
  getLog(): string;
  /** Erases every user, mail and push, and restores the XP rules. */
  resetState(): Promise<void>;
  stop(): Promise<void>;
}

/** Runs the build with a database, a photo directory, and SMTP and push servers of its own. */
export async function startProductionServer(
  templateDatabaseName?: string,
): Promise<ProductionServer> {
  const databaseName = `onhand_e2e_${randomBytes(4).toString('hex')}`;
  await createNamedDatabase(databaseName, templateDatabaseName);
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'onhand-photos-'));
  const smtpServer = await startSmtpServer();
  const pushServer = await startPushServer();

  async function releaseResources(): Promise<void> {
    await Promise.all([
      smtpServer.close(),
      pushServer.close(),
      dropNamedDatabase(databaseName),
      rm(photoDirectory, { recursive: true, force: true }),
    ]);
  }

  const port = await probeFreePort();
  const settings = {
    DATABASE_URL: getDatabaseUrl(databaseName),
    PUBLIC_URL: `http://${LOOPBACK_ADDRESS}:${port}`,
    SESSION_SECRET: randomBytes(32).toString('base64'),
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'no-reply@example.com',
    PHOTO_DIR: photoDirectory,
    PUSH_URL: pushServer.url,
    PORT: String(port),
  };
  const serverProcess = await spawnServer(settings).catch(async (error: unknown) => {
    await releaseResources();
    throw error;
  });

  const db = createDatabase(settings.DATABASE_URL, createLogger('silent'));
  const defaultXpRules = await loadXpRules(db);

  return {
    url: settings.PUBLIC_URL,
    settings: settingsSchema.parse(settings),
    db,
    listMails: smtpServer.listMails,
    pushMessages: pushServer.messages,
    runAdminCommand: (...commandArguments) => runAdminCommand(settings, commandArguments),
    getLog: () => serverProcess.getLog(),
    async resetState() {
      await resetDatabase(db, defaultXpRules);
      smtpServer.clearMails();
      pushServer.messages.length = 0;
    },
    async stop() {
      await serverProcess.kill();
      await db.destroy();
      await releaseResources();
    },
  };
}
