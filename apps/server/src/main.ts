import { fileURLToPath } from 'node:url';
import { createDiskPhotoStore } from './adapters/disk-photo-store';
import { createExpoPushSender } from './adapters/expo-push-sender';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { systemClock } from './adapters/system-clock';
import { ALL_JOBS } from './all-features';
import { buildApp } from './app';
import { createDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { serveWebApp } from './http/web-app';
import { registerWebAppPolicy } from './http/web-app-policy';
import { readSettings, settingsSchema, toConfig } from './lib/config';
import { startJobRunner } from './lib/jobs';
import { createLogger } from './lib/logger';
import { exitWithError, OperatorError } from './lib/operator-error';
import type { Services } from './lib/services';

/** The build copies the exported web app next to this bundle. */
const WEB_DIRECTORY = fileURLToPath(new URL('web', import.meta.url));

async function startServer(): Promise<void> {
  const settings = readSettings(settingsSchema);
  const logger = createLogger('info');
  const services: Services = {
    config: toConfig(settings),
    db: createDatabase(settings.DATABASE_URL, logger),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    push: createExpoPushSender({
      pushUrl: settings.PUSH_URL,
      accessToken: settings.EXPO_ACCESS_TOKEN,
    }),
    photos: await createDiskPhotoStore(settings.PHOTO_DIR),
    clock: systemClock,
    logger,
  };
  await migrateDatabase(services.db, settings.DATABASE_URL);

  const app = await buildApp(services);
  await registerWebAppPolicy(app, services.config, WEB_DIRECTORY);
  await serveWebApp(app, WEB_DIRECTORY);
  await app.listen({ host: settings.HOST, port: settings.PORT }).catch((error: Error) => {
    throw new OperatorError(`Cannot listen on HOST and PORT: ${error.message}`);
  });
  const jobRunner = await startJobRunner(services, ALL_JOBS);

  async function stopServer(): Promise<void> {
    await Promise.all([app.close(), jobRunner.stop()]);
    await services.db.destroy();
  }
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void stopServer().catch(exitWithError));
  }
}

startServer().catch(exitWithError);
