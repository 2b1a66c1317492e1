import pg from 'pg';
import type { Logger } from 'pino';

/** Without a pool that outlives it, each `runDueJobs` would open its own connections. */
export function createJobQueuePool(databaseUrl: string, logger: Logger) {
  const logConnectionError = (err: Error) => logger.warn({ err }, 'connection lost');
  return new pg.Pool({ connectionString: databaseUrl, max: 4 })
    .on('error', logConnectionError)
    .on('connect', (client) => client.on('error', logConnectionError));
}
