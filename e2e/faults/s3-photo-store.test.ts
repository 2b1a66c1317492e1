import { expect, test } from 'vitest';
import { createS3PhotoStore } from '../../apps/server/src/adapters/s3-photo-store';
import { createLogger } from '../../apps/server/src/lib/logger';
import { definePhotoStoreTests } from '../../apps/server/test/adapters/photo-store-suite';
import { SETTINGS } from './support/settings';

const logger = createLogger('silent');

definePhotoStoreTests(await createS3PhotoStore(SETTINGS, logger));

test.each([
  ['a wrong secret key', { S3_SECRET_ACCESS_KEY: 'wrong' }, 403],
  ['a missing bucket', { S3_URL: `${SETTINGS.S3_URL}-missing` }, 404],
])('%s is refused at start', async (_name, overrides, expectedStatus) => {
  await expect(createS3PhotoStore({ ...SETTINGS, ...overrides }, logger)).rejects.toThrow(
    `S3_URL answered with status ${expectedStatus}.`,
  );
});
