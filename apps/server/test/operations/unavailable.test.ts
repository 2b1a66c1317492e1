import { setImmediate } from 'node:timers/promises';
import { MINUTE_MS } from '@onhand/core/durations';
import fastify from 'fastify';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { buildApp } from '../../src/app';
import { createDatabase } from '../../src/db/database';
import { toPoolOptions } from '../../src/db/timeouts';
import { sendError } from '../../src/http/error-handler';
import {
  MAX_ACTIVE_REQUESTS_UNDER_PRESSURE,
  registerOverloadProtection,
} from '../../src/http/overload';
import { createApiClient } from '../support/api-client';
import { startFaultProxy } from '../support/fault-proxy';
import { setUpTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const UNAVAILABLE_RESPONSE = { status: 503, body: { code: 'service_unavailable' } };

const server = await setUpTestServer();

describe('a request gets 503 when', () => {
  /** Builds an application whose pool has one connection, made through a proxy. */
  async function buildProxiedApp({ connectionMs = MINUTE_MS, statementMs = MINUTE_MS } = {}) {
    const { config, logger } = server.services;
    const proxy = await startFaultProxy(config.databaseUrl);
    const poolOptions = { ...toPoolOptions({ connectionMs, statementMs }), max: 1 };
    const db = createDatabase(proxy.url, logger, poolOptions);
    const app = await buildApp({ ...server.services, db });
    onTestFinished(async () => {
      proxy.close();
      await app.close();
      await db.destroy();
    });
    const getRules = () => createApiClient(app).get('/xp-rules');
    await waitUntil(async () => expect((await getRules()).status).toBe(200));
    return { proxy, db, getRules };
  }

  test('PostgreSQL drops the connection, then refuses a new one', async () => {
    const { proxy, getRules } = await buildProxiedApp();
    proxy.close();
    expect(await getRules()).toMatchObject(UNAVAILABLE_RESPONSE);
    expect(await getRules()).toMatchObject(UNAVAILABLE_RESPONSE);
  });

  test('PostgreSQL stops answering on an open connection', async () => {
    const { proxy, getRules } = await buildProxiedApp({ statementMs: 500 });
    proxy.setMode('hang');
    expect(await getRules()).toMatchObject(UNAVAILABLE_RESPONSE);
  });

  test('a statement exceeds its timeout', async () => {
    const { getRules } = await buildProxiedApp({ statementMs: 500 });
    await server.db.transaction().execute(async (transaction) => {
      await sql`lock table xp_rules`.execute(transaction);
      expect(await getRules()).toMatchObject(UNAVAILABLE_RESPONSE);
    });
  });

  test('every pooled connection is in use', async () => {
    const { db, getRules } = await buildProxiedApp({ connectionMs: 500 });
    await db.connection().execute(async () => {
      expect(await getRules()).toMatchObject(UNAVAILABLE_RESPONSE);
    });
  });
});

test.each([
  [MAX_ACTIVE_REQUESTS_UNDER_PRESSURE, 503],
  [MAX_ACTIVE_REQUESTS_UNDER_PRESSURE - 1, 200],
])(
  'a delayed event loop with %i active requests answers %i',
  async (activeCount, expectedStatus) => {
    const app = fastify().setErrorHandler(sendError);
    onTestFinished(() => app.close());
    await registerOverloadProtection(app);
    let startedCount = 0;
    app.get('/pending', () => void (startedCount += 1));
    app.get('/', () => 'ok');
    await app.inject('/');
    for (let index = 0; index < activeCount; index++) void app.inject('/pending').then();
    await waitUntil(() => expect(startedCount).toBe(activeCount));

    while (!app.isUnderPressure()) {
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 300);
      await setImmediate();
    }
    expect((await app.inject('/')).statusCode).toBe(expectedStatus);
  },
);
