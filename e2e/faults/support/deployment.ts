import { randomBytes } from 'node:crypto';
import { startPushServer } from '../../../apps/server/dev/local-push-server';
import { LOOPBACK_ADDRESS, probeFreePort } from '../../../apps/server/dev/local-servers';
import { startSmtpServer } from '../../../apps/server/dev/local-smtp-server';
import {
  createNamedDatabase,
  dropNamedDatabase,
  getDatabaseUrl,
} from '../../../apps/server/dev/postgres-server';
import { createDatabase } from '../../../apps/server/src/db/database';
import { createLogger } from '../../../apps/server/src/lib/logger';
import { startFaultProxy } from '../../../apps/server/test/support/fault-proxy';
import { type ServerProcess, spawnServer } from '../../support/built-programs';
import { BUILD_DIRECTORY, SETTINGS } from './settings';

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;

interface Upstream {
  /** Bypasses nginx. */
  url: string;
  metricsUrl: string;
  kill: ServerProcess['kill'];
  start(): Promise<void>;
}

export async function startUpstream(settings: NodeJS.ProcessEnv, port: string): Promise<Upstream> {
  const metricsPort = String(await probeFreePort());
  const spawnProcess = () =>
    spawnServer({ ...settings, PORT: port, METRICS_PORT: metricsPort }, BUILD_DIRECTORY);
  let serverProcess = await spawnProcess();
  return {
    url: `http://${LOOPBACK_ADDRESS}:${port}`,
    metricsUrl: `http://${LOOPBACK_ADDRESS}:${metricsPort}/metrics`,
    kill: (signal) => serverProcess.kill(signal),
    async start() {
      serverProcess = await spawnProcess();
    },
  };
}

/** Starts the processes behind nginx at the same time, on an empty database. */
export async function startDeployment() {
  const databaseName = `onhand_faults_${randomBytes(4).toString('hex')}`;
  await createNamedDatabase(databaseName);
  const smtpServer = await startSmtpServer();
  const pushServer = await startPushServer();
  const proxies = {
    smtp: await startFaultProxy(smtpServer.url),
    push: await startFaultProxy(pushServer.url),
    photos: await startFaultProxy(SETTINGS.S3_URL),
  };
  const settings = {
    DATABASE_URL: getDatabaseUrl(databaseName),
    PUBLIC_URL: SETTINGS.PROXY_URL,
    TRUST_PROXY: LOOPBACK_ADDRESS,
    SESSION_SECRET: randomBytes(32).toString('base64'),
    SMTP_URL: proxies.smtp.url,
    MAIL_FROM: 'no-reply@example.com',
    PUSH_URL: proxies.push.url,
    S3_URL: proxies.photos.url,
    S3_ACCESS_KEY_ID: SETTINGS.S3_ACCESS_KEY_ID,
    S3_SECRET_ACCESS_KEY: SETTINGS.S3_SECRET_ACCESS_KEY,
  };
  const upstreams = await Promise.all([
    startUpstream(settings, SETTINGS.FIRST_UPSTREAM_PORT),
    startUpstream(settings, SETTINGS.SECOND_UPSTREAM_PORT),
  ]);
  const db = createDatabase(settings.DATABASE_URL, createLogger('silent'));

  return {
    url: SETTINGS.PROXY_URL,
    settings,
    db,
    upstreams,
    proxies,
    listMails: smtpServer.listMails,
    pushMessages: pushServer.messages,
    async stop() {
      await Promise.all(upstreams.map((upstream) => upstream.kill()));
      for (const proxy of Object.values(proxies)) proxy.close();
      await Promise.all([smtpServer.close(), pushServer.close(), db.destroy()]);
      await dropNamedDatabase(databaseName);
    },
  };
}
