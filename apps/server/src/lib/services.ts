import type { Logger } from 'pino';
import type { Database } from '../db/database';
import type { Config } from './config';
import type { Clock, Mailer, PhotoStore, PushSender } from './ports';

/** Everything that an entry point passes to the application. */
export interface Services {
  config: Config;
  db: Database;
  mailer: Mailer;
  push: PushSender;
  photos: PhotoStore;
  clock: Clock;
  logger: Logger;
}
