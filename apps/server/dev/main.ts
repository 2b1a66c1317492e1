import { rm } from 'node:fs/promises';
import { Command } from 'commander';
import { ALL_JOBS } from '../src/all-features';
import { buildApp } from '../src/app';
import { startJobRunner } from '../src/lib/jobs';
import { exitWithError, OperatorError } from '../src/lib/operator-error';
import { dropDemoDatabase, prepareDemoDatabase } from './demo-database';
import { seedDemoData } from './demo/seed-demo-data';
import { createDevelopmentServices } from './development-services';
import { createGateway } from './gateway';
import { listenOnPort, LOOPBACK_ADDRESS, probeFreePort } from './local-servers';
import { listAuthenticatorCodes } from './mailbox/authenticator-codes';
import { renderMailboxPage } from './mailbox/mailbox-page';
import { startMetro } from './metro';
import { getDatabaseName } from './postgres-server';
import { loadDevelopmentSettings } from './settings';
import { printAddresses, printProgress } from './terminal-output';

const options = new Command('npm run dev --')
  .option('--lan', 'open the app to phones on the local network', false)
  .option('--reset', 'erase the demo database and its photos, then seed again', false)
  .parse()
  .opts<{ lan: boolean; reset: boolean }>();

async function startDevelopment(): Promise<void> {
  const { config, host, port, photoDirectory } = await loadDevelopmentSettings(options.lan);
  await probeFreePort(port, host).catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `Port ${port} is not free (${error.code}). Stop what uses it, or set PORT to another.`,
    );
  });

  const databaseName = getDatabaseName(config.databaseUrl);
  if (options.reset) {
    await dropDemoDatabase(databaseName);
    await rm(photoDirectory, { recursive: true, force: true });
  }
  await prepareDemoDatabase(databaseName);

  const services = await createDevelopmentServices(config, photoDirectory);
  await seedDemoData(services, { reportProgress: printProgress });

  const app = await buildApp(services);
  const jobRunner = startJobRunner(services, ALL_JOBS);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    // A job that is interrupted stays locked for five minutes, so running jobs finish first.
    process.once(signal, () => void jobRunner.stop().finally(() => process.exit()));
  }

  const gateway = createGateway({
    serverUrl: await app.listen({ host: LOOPBACK_ADDRESS, port: 0 }),
    metroUrl: await startMetro(config.publicUrl),
    renderMailbox: async () =>
      renderMailboxPage(services.mailer.listMails(), await listAuthenticatorCodes(services)),
  });
  await listenOnPort(gateway, port, host);
  printAddresses(port, options.lan ? config.publicUrl : null);
}

startDevelopment().catch(exitWithError);
