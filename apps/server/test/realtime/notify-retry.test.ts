import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createDatabase } from '../../src/db/database';
import { runWrite } from '../../src/db/transaction';
import { publishUserEvent } from '../../src/features/realtime/user-events';
import type { Services } from '../../src/lib/services';
import { signIn } from '../support/accounts';
import { listenOnLoopback, openAuthenticatedSocket } from '../support/sockets';
import { setUpTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const EVENT = { type: 'conversation.changed', conversation_id: 'conversation' } as const;

const server = await setUpTestServer();
const origin = await listenOnLoopback(server);

function createSingleConnectionServices(): Services {
  const logger = server.services.logger.child({});
  const poolOptions = { max: 1, connectionTimeoutMillis: 1000 };
  const db = createDatabase(server.services.config.databaseUrl, logger, poolOptions);
  onTestFinished(() => db.destroy());
  return { ...server.services, db, logger };
}

function publishEvent(services: Services, userId: string): Promise<void> {
  return runWrite(services, (context) =>
    Promise.resolve(publishUserEvent(context, [userId], EVENT)),
  );
}

test('an event is delivered although its first NOTIFY timed out waiting for a connection', async () => {
  const seeker = await signIn(server, 'seeker');
  const client = await openAuthenticatedSocket(origin, seeker);
  const services = createSingleConnectionServices();
  const logWarning = vi.spyOn(services.logger, 'warn');

  const blockingTransaction = await services.db.startTransaction().execute();
  const publication = publishEvent(services, seeker.id);
  await waitUntil(() => expect(logWarning).toHaveBeenCalled());
  await blockingTransaction.rollback().execute();
  await publication;
  await client.expectFrame(EVENT);
});

test('a write succeeds and logs an error when every NOTIFY attempt fails', async () => {
  const seeker = await signIn(server, 'seeker');
  const services = createSingleConnectionServices();
  const logError = vi.spyOn(services.logger, 'error').mockImplementation(() => undefined);
  // Kysely destroys only a pool that it has used.
  await sql`select`.execute(services.db);
  await services.db.destroy();

  await publishEvent(services, seeker.id);
  expect(logError).toHaveBeenCalledOnce();
});
