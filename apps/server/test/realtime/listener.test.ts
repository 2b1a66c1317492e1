import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { CLOSE_CODES } from '@onhand/core/contract/events';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startListener } from '../../src/lib/postgres-channels';
import { signIn } from '../support/accounts';
import { createEmptyConversation, sendText } from '../support/chat';
import { listenDuringTest } from '../support/local-server';
import { listenOnLoopback, openAuthenticatedSocket } from '../support/sockets';
import { setUpTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const server = await setUpTestServer();
const origin = await listenOnLoopback(server);

async function terminateListenConnections() {
  const { rows } = await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'onhand-listener'`.execute(server.db);
  expect(rows).not.toEqual([]);
}

test('after LISTEN is terminated, sockets are told to resync and events resume', async () => {
  const { recruiter, seeker, id } = await createEmptyConversation(server);
  const client = await openAuthenticatedSocket(origin, seeker);
  await terminateListenConnections();
  await client.expectFrame({ type: 'resync' });
  const { body: message } = await sendText(recruiter, id);
  await client.expectFrame({ type: 'message.new', message });
});

test('a sign-out during a LISTEN outage closes the socket on recovery', async () => {
  const seeker = await signIn(server, 'seeker');
  const client = await openAuthenticatedSocket(origin, seeker);
  await terminateListenConnections();
  await seeker.post('/auth/sign-out');
  expect(await client.closeCode).toBe(CLOSE_CODES.sessionEnded);
});

test('LISTEN recovers from a connection that stops responding without closing', async () => {
  const { config, logger } = server.services;
  const databaseUrl = new URL(config.databaseUrl);
  const { hostname, port } = databaseUrl;
  const databaseSockets: Socket[] = [];
  const proxy = createServer((clientSocket) => {
    const databaseSocket = connect(Number(port || 5432), hostname);
    databaseSockets.push(databaseSocket);
    pipeline(clientSocket, databaseSocket, clientSocket, () => databaseSocket.destroy());
  });
  databaseUrl.host = await listenDuringTest(proxy);

  const handlePayload = vi.fn();
  const onRecover = vi.fn();
  const listener = await startListener(
    { config: { ...config, databaseUrl: databaseUrl.href }, logger },
    { handlers: { test_channel: handlePayload }, onRecover, probeIntervalMs: 500 },
  );
  onTestFinished(() => listener.stop());
  for (const socket of databaseSockets) socket.unpipe();

  await waitUntil(async () => {
    await sql`notify test_channel, 'payload'`.execute(server.db);
    expect(handlePayload).toHaveBeenCalledWith('payload');
  });
  expect(onRecover).toHaveBeenCalled();
});
