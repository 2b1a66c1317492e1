import { randomUUID } from 'node:crypto';
import { CLOSE_CODES, HEARTBEAT_INTERVAL_MS } from '@onhand/core/contract/events';
import { SECOND_MS } from '@onhand/core/durations';
import { expect, test } from 'vitest';
import { runTransaction } from '../../src/db/transaction';
import { publishUserEvent } from '../../src/features/realtime/user-events';
import { signIn } from '../support/accounts';
import { createEmptyConversation, sendText } from '../support/chat';
import { listenOnLoopback, openAuthenticatedSocket, openSocket } from '../support/sockets';
import { setUpTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const ABNORMAL_CLOSE_CODE = 1006;
const FRAME_TOO_LARGE_CLOSE_CODE = 1009;

const server = await setUpTestServer();
const origin = await listenOnLoopback(server);

async function connectNewUser() {
  return openAuthenticatedSocket(origin, await signIn(server, 'seeker'));
}

test('a socket that does not authenticate in 10 seconds is closed', async () => {
  const client = await openSocket(origin);
  server.clock.advanceTime(10 * SECOND_MS);
  expect(await client.closeCode).toBe(CLOSE_CODES.authenticationTimeout);
});

test.each(['{', 'null', '{"type":"unknown"}'])('the frame %s closes the socket', async (text) => {
  const client = await connectNewUser();
  client.socket.send(text);
  expect(await client.closeCode).toBe(CLOSE_CODES.invalidFrame);
});

test('a frame over 1,024 bytes closes the socket', async () => {
  const client = await connectNewUser();
  client.socket.send('a'.repeat(1025));
  expect(await client.closeCode).toBe(FRAME_TOO_LARGE_CLOSE_CODE);
});

test('more than 30 frames between heartbeats close the socket', async () => {
  const client = await connectNewUser();
  for (let index = 0; index < 30; index += 1) client.sendFrame({ type: 'ping' });
  expect(await client.closeCode).toBe(CLOSE_CODES.frameRateExceeded);
});

test("a user's 21st socket closes their oldest", async () => {
  const seeker = await signIn(server, 'seeker');
  const oldestClient = await openAuthenticatedSocket(origin, seeker);
  await Promise.all(Array.from({ length: 20 }, () => openAuthenticatedSocket(origin, seeker)));
  expect(await oldestClient.closeCode).toBe(CLOSE_CODES.tooManySockets);
});

test('a client that does not answer the heartbeat is dropped', async () => {
  const client = await connectNewUser();
  server.clock.advanceTime(HEARTBEAT_INTERVAL_MS);
  await client.expectFrame({ type: 'ping' });
  server.clock.advanceTime(HEARTBEAT_INTERVAL_MS);
  expect(await client.closeCode).toBe(ABNORMAL_CLOSE_CODE);
});

test('a client that answers the heartbeat gets the next one', async () => {
  const client = await connectNewUser();
  server.clock.advanceTime(HEARTBEAT_INTERVAL_MS);
  await client.expectFrame({ type: 'ping' });
  client.sendFrame({ type: 'pong' });
  // The answer to this ping shows that the server has read the pong.
  client.sendFrame({ type: 'ping' });
  await client.expectFrame({ type: 'pong' });
  server.clock.advanceTime(HEARTBEAT_INTERVAL_MS);
  await waitUntil(() => expect(client.frames.at(-1)).toEqual({ type: 'ping' }));
});

test('a client that stops reading is dropped', async () => {
  const { recruiter, seeker, id } = await createEmptyConversation(server);
  await sendText(recruiter, id, '😀'.repeat(2000));
  const client = await openAuthenticatedSocket(origin, seeker);
  client.socket.pause();

  await waitUntil(async () => {
    await runTransaction(server.services, async (context) => {
      for (let index = 0; index < 100; index += 1) {
        // PostgreSQL delivers equal payloads of one transaction once, so each names another user.
        publishUserEvent(context, [seeker.id, randomUUID()], {
          type: 'message.new',
          conversation_id: id,
          seq: 1,
        });
      }
    });
    expect(server.app.websocketServer.clients.size).toBe(0);
  });
});
