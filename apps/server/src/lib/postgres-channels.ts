import { setTimeout as delay } from 'node:timers/promises';
import { SECOND_MS } from '@onhand/core/durations';
import { sql } from 'kysely';
import pRetry from 'p-retry';
import pg from 'pg';
import { createPerDatabaseCache } from '../db/database';
import type { WriteContext } from '../db/transaction';
import { createBatcher } from './batcher';
import type { Services } from './services';

const DEFAULT_PROBE_INTERVAL_MS = 5 * SECOND_MS;
const RECONNECT_DELAY_MS = 500;
/** Each NOTIFY statement signals every listener, so a busy process sends them in batches. */
const NOTIFY_INTERVAL_MS = 10;
const MAX_NOTIFY_RETRIES = 3;
/** Doubles for each further retry. */
const NOTIFY_RETRY_DELAY_MS = 250;

interface ListenerOptions {
  /** Payload handlers, keyed by channel name. */
  handlers: Record<string, (payload: string) => Promise<void> | void>;
  /** Called once LISTEN works again. NOTIFY has no replay, so payloads may have been lost. */
  onRecover: () => void;
  /** The time between probe queries, and the timeout of each. */
  probeIntervalMs?: number;
}

export interface Listener {
  stop(): Promise<void>;
}

const getNotifier = createPerDatabaseCache((db) =>
  createBatcher<{ channel: string; payload: object }>(NOTIFY_INTERVAL_MS, async (notifications) => {
    await sql`
      select count(pg_notify(channel, payload::text))
      from json_to_recordset(${JSON.stringify(notifications)})
        as notification (channel text, payload json)`.execute(db);
  }),
);

/** NOTIFY inside the transaction would serialise commits. `payload` must be under 8,000 bytes. */
export function notifyAfterCommit(context: WriteContext, channel: string, payload: object): void {
  // A failed statement may still have run, so a listener can receive `payload` twice.
  context.runAfterCommit(({ db, logger }) =>
    pRetry(() => getNotifier(db)({ channel, payload }), {
      retries: MAX_NOTIFY_RETRIES,
      minTimeout: NOTIFY_RETRY_DELAY_MS,
      onFailedAttempt: ({ error }) => logger.warn({ err: error, channel }, 'NOTIFY failed'),
    }),
  );
}

/** Keeps a dedicated LISTEN connection open. Resolves after the first attempt, even a failed one. */
export async function startListener(
  { config, logger }: Pick<Services, 'config' | 'logger'>,
  { handlers, onRecover, probeIntervalMs = DEFAULT_PROBE_INTERVAL_MS }: ListenerOptions,
): Promise<Listener> {
  let isStopped = false;
  /** Aborting it ends the current delay early. */
  let delayController = new AbortController();

  async function waitForDelay(durationMs: number): Promise<void> {
    delayController = new AbortController();
    await delay(durationMs, undefined, { signal: delayController.signal }).catch(() => undefined);
  }

  async function handleNotification({ channel, payload = '' }: pg.Notification): Promise<void> {
    try {
      await handlers[channel]?.(payload);
    } catch (err) {
      logger.error({ err, channel }, 'notification handler failed');
    }
  }

  async function discardClient(client: pg.Client, err: unknown): Promise<null> {
    logger.warn({ err }, 'LISTEN connection failed');
    await client.end();
    return null;
  }

  async function connectClient(): Promise<pg.Client | null> {
    const client = new pg.Client({
      connectionString: config.databaseUrl,
      application_name: 'onhand-listener',
      connectionTimeoutMillis: probeIntervalMs,
      query_timeout: probeIntervalMs,
    });
    client.on('error', () => delayController.abort());
    client.on('notification', (notification) => void handleNotification(notification));
    try {
      await client.connect();
      for (const channel of Object.keys(handlers)) {
        await client.query(`listen ${pg.escapeIdentifier(channel)}`);
      }
      return client;
    } catch (err) {
      return discardClient(client, err);
    }
  }

  /** A connection lost without a TCP reset raises no error until a query times out. */
  async function probeClient(client: pg.Client): Promise<pg.Client | null> {
    try {
      await client.query('select');
      return client;
    } catch (err) {
      return discardClient(client, err);
    }
  }

  async function maintainConnection(initialClient: pg.Client | null): Promise<void> {
    let client = initialClient;
    while (!isStopped) {
      await waitForDelay(client ? probeIntervalMs : RECONNECT_DELAY_MS);
      if (isStopped) break;
      if (client) {
        client = await probeClient(client);
      } else {
        client = await connectClient();
        if (client) onRecover();
      }
    }
    await client?.end();
  }

  const completion = maintainConnection(await connectClient());
  return {
    stop() {
      isStopped = true;
      delayController.abort();
      return completion;
    },
  };
}
