import { createDiskPhotoStore } from '../src/adapters/disk-photo-store';
import { systemClock } from '../src/adapters/system-clock';
import { createDatabase } from '../src/db/database';
import type { Config } from '../src/lib/config';
import { createLogger } from '../src/lib/logger';
import type { Services } from '../src/lib/services';
import { createMailbox, type Mailbox } from './mailbox/mailbox';
import { terminalPushSender } from './terminal-push-sender';

/** The real database, photo store and clock, with stand-ins for mail and push. */
export async function createDevelopmentServices(
  config: Config,
  photoDirectory: string,
): Promise<Services & { mailer: Mailbox }> {
  const logger = createLogger('warn');
  return {
    config,
    db: createDatabase(config.databaseUrl, logger),
    mailer: createMailbox(systemClock),
    push: terminalPushSender,
    photos: await createDiskPhotoStore(photoDirectory),
    clock: systemClock,
    logger,
  };
}
