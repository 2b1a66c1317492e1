import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeEach, inject } from 'vitest';
import { createNamedDatabase, dropNamedDatabase, getDatabaseUrl } from '../../dev/postgres-server';
import { createDiskPhotoStore } from '../../src/adapters/disk-photo-store';
import { buildApp } from '../../src/app';
import { createDatabase } from '../../src/db/database';
import { loadXpRules } from '../../src/features/xp/rules';
import { createLogger } from '../../src/lib/logger';
import type { Mail, PushMessage } from '../../src/lib/ports';
import type { Services } from '../../src/lib/services';
import { createApiClient } from './api-client';
import { createJobQueuePool } from './job-queue-pool';
import { resetDatabase } from './reset-database';
import { createTestClock } from './test-clock';
import { createTestPushSender } from './test-push-sender';

export type TestServer = Awaited<ReturnType<typeof setUpTestServer>>;

/** Call once at the top of a test file. Every test starts with no users, mails or photos. */
export async function setUpTestServer() {
  const templateName = inject('templateDatabaseName');
  const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
  await createNamedDatabase(databaseName, templateName);
  const databaseUrl = getDatabaseUrl(databaseName);
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'onhand-photos-'));

  const mails: Mail[] = [];
  const pushes: PushMessage[] = [];
  const logLines: string[] = [];
  const clock = createTestClock();
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const db = createDatabase(databaseUrl, logger);
  const jobQueuePool = createJobQueuePool(databaseUrl, logger);
  const services: Services = {
    config: {
      databaseUrl,
      publicUrl: 'https://onhand.test',
      sessionSecret: randomBytes(32).toString('hex'),
      trustedProxies: [],
    },
    db,
    mailer: { sendMail: async (mail) => void mails.push(mail) },
    push: createTestPushSender(pushes),
    photos: await createDiskPhotoStore(photoDirectory),
    clock,
    logger,
  };
  const app = await buildApp(services);
  const defaultXpRules = await loadXpRules(db);

  async function resetState() {
    await resetDatabase(db, defaultXpRules);
    await rm(photoDirectory, { recursive: true, force: true });
    await createDiskPhotoStore(photoDirectory);
    clock.setTime();
    mails.length = 0;
    pushes.length = 0;
    logLines.length = 0;
  }

  beforeEach(resetState);
  afterAll(async () => {
    await app.close();
    await db.destroy();
    await jobQueuePool.end();
    await dropNamedDatabase(databaseName);
    await rm(photoDirectory, { recursive: true, force: true });
  });

  const anonymous = createApiClient(app);
  return {
    app,
    services,
    db,
    jobQueuePool,
    clock,
    mails,
    pushes,
    logLines,
    photoDirectory,
    anonymous,
    resetState,
  };
}
