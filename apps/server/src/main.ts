import { fileURLToPath } from 'node:url';
import { createDiskPhotoStore } from './adapters/disk-photo-store';
import { createExpoPushSender } from './adapters/expo-push-sender';
import { createS3PhotoStore } from './adapters/s3-photo-store';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { systemClock } from './adapters/system-clock';
import { ALL_JOBS } from './all-features';
import { buildApp } from './app';
import { runWithConnection } from './cli/run-with-database';
import { createDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { JOB_POOL_OPTIONS, REQUEST_POOL_OPTIONS } from './db/timeouts';
import { startListening, stopListening } from './http/listener';
import { buildMetricsApp } from './http/metrics';
import { serveWebApp } from './http/web-app';
import { registerWebAppPolicy } from './http/web-app-policy';
import { toConfig } from './lib/config';
import { startJobRunner } from './lib/jobs';
import { createLogger } from './lib/logger';
import { exitWithError } from './lib/operator-error';
import { readServerSettings, type ServerSettings } from './lib/server-settings';
import type { Services } from './lib/services';
import { waitForShutdownSignal } from './lib/shutdown';

/** The build copies the exported web app next to this bundle. */
const WEB_DIRECTORY = fileURLToPath(new URL('web', import.meta.url));

async function createServices(settings: ServerSettings): Promise<Services> {
  const logger = createLogger('info');
  return {
    config: toConfig(settings),
    db: createDatabase(settings.DATABASE_URL, logger, REQUEST_POOL_OPTIONS),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    push: createExpoPushSender({
      pushUrl: settings.PUSH_URL,
      accessToken: settings.EXPO_ACCESS_TOKEN,
    }),
    photos:
      'S3_URL' in settings
        ? await createS3PhotoStore(settings, logger)
        : await createDiskPhotoStore(settings.PHOTO_DIR),
    clock: systemClock,
    logger,
  };
}

async function runServer(): Promise<void> {
  const settings = readServerSettings();
  const { DATABASE_URL, HOST, PORT, METRICS_HOST, METRICS_PORT } = settings;
  const services = await createServices(settings);
  await runWithConnection(migrateDatabase);

  const app = await buildApp(services);
  const metricsApp = buildMetricsApp(app, services.db);
  await registerWebAppPolicy(app, services.config, WEB_DIRECTORY);
  await serveWebApp(app, WEB_DIRECTORY);

  const shutdownSignal = waitForShutdownSignal();
  if (METRICS_PORT) {
    const address = { host: METRICS_HOST, port: METRICS_PORT };
    await startListening(metricsApp, address, 'METRICS_HOST and METRICS_PORT');
  }
  await startListening(app, { host: HOST, port: PORT }, 'HOST and PORT');
  // Jobs get longer timeouts, and cannot take the connections that requests need.
  const jobDb = createDatabase(DATABASE_URL, services.logger, JOB_POOL_OPTIONS);
  const jobRunner = startJobRunner({ ...services, db: jobDb }, ALL_JOBS);

  await shutdownSignal;
  services.logger.info('shutting down');
  await Promise.all([stopListening(app), metricsApp.close(), jobRunner.stop()]);
  await Promise.all([services.db.destroy(), jobDb.destroy()]);
}

runServer().catch(exitWithError);
