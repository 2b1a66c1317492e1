import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeEach, inject } from 'vitest';
import { createDiskPhotoStore } from '../../src/adapters/disk-photo-store';
import { buildApp } from '../../src/app';
import { createLogger } from '../../src/lib/logger';
import type { Mail, PushMessage } from '../../src/lib/ports';
import type { Services } from '../../src/lib/services';
import { createApiClient } from './api-client';
import { createJobQueuePool } from './job-queue-pool';
import { resetDatabase } from './reset-database';
import { createTestClock } from './test-clock';
import { openNewDatabase, openWorkerDatabase } from './test-database';
import { createTestPushSender } from './test-push-sender';

export type TestServer = Awaited<ReturnType<typeof setUpTestServer>>;

interface TestServerOptions {
  /** For a file that changes what the reset does not restore: the schema, connections or job locks. */
  hasOwnDatabase?: boolean;
}

/** Call once at the top of a test file. Every test starts with no users, mails or photos. */
export async function setUpTestServer({ hasOwnDatabase = false }: TestServerOptions = {}) {
  const openDatabase = hasOwnDatabase ? openNewDatabase : openWorkerDatabase;
  const { databaseUrl, db, closeDatabase } = await openDatabase();
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'onhand-photos-'));

  const mails: Mail[] = [];
  const pushes: PushMessage[] = [];
  const logLines: string[] = [];
  const clock = createTestClock();
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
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

  async function resetState() {
    await resetDatabase(db, inject('defaultXpRules'));
    await rm(photoDirectory, { recursive: true, force: true });
    await createDiskPhotoStore(photoDirectory);
    clock.setTime();
    mails.length = 0;
    pushes.length = 0;
    logLines.length = 0;
  }

  // Code at the top of a file runs before any hook, and must not see the previous file's rows.
  await resetState();
  beforeEach(resetState);
  afterAll(async () => {
    await app.close();
    await jobQueuePool.end();
    await closeDatabase();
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
