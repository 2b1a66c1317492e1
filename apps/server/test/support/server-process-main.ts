import { createDiskPhotoStore } from '../../src/adapters/disk-photo-store';
import { buildApp } from '../../src/app';
import { createDatabase } from '../../src/db/database';
import { createLogger } from '../../src/lib/logger';
import { createTestClock } from './test-clock';
import { createTestPushSender } from './test-push-sender';

process.once('disconnect', () => process.exit());

const { config, photoDirectory } = JSON.parse(process.argv[2]);
const logger = createLogger('error');
const app = await buildApp({
  config,
  db: createDatabase(config.databaseUrl, logger),
  mailer: { sendMail: () => Promise.reject(new Error('A test server process has no mailer.')) },
  push: createTestPushSender([]),
  photos: await createDiskPhotoStore(photoDirectory),
  clock: createTestClock(),
  logger,
});
process.send?.(await app.listen({ host: '127.0.0.1', port: 0 }));
