import { randomUUID } from 'node:crypto';
import { CLOSE_CODES } from '@onhand/core/contract/events';
import { DAY_MS } from '@onhand/core/durations';
import { describe, expect, test } from 'vitest';
import { runTransaction } from '../../src/db/transaction';
import { publishUserEvent } from '../../src/features/realtime/user-events';
import { signIn } from '../support/accounts';
import { createConversation, createRecruiter, openConversation, sendText } from '../support/chat';
import { listenOnLoopback, openAuthenticatedSocket, openSocket } from '../support/sockets';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
const origin = await listenOnLoopback(server);

test("a message reaches the recipient and the sender's other devices", async () => {
  const { recruiter, seeker, id } = await createConversation(server);
  const clients = await Promise.all(
    [seeker, seeker, recruiter].map((account) => openAuthenticatedSocket(origin, account)),
  );
  const { body: message } = await sendText(recruiter, id, '😀'.repeat(2000));
  for (const client of clients) {
    await client.expectFrame({ type: 'message.new', message });
  }
});

test('concurrent messages of two conversations each reach their own recipient', async () => {
  const conversations = [await createConversation(server), await createConversation(server)];
  const clients = await Promise.all(
    conversations.map(({ seeker }) => openAuthenticatedSocket(origin, seeker)),
  );
  const responses = await Promise.all(
    conversations.map(({ recruiter, id }) => sendText(recruiter, id, id)),
  );
  for (const [index, { body: message }] of responses.entries()) {
    await clients[index].expectFrame({ type: 'message.new', message });
    expect(clients[index].frames.map(({ type }) => type)).toEqual(['ready', 'message.new']);
  }
});

test('a read position reaches the sender', async () => {
  const { recruiter, seeker, id, url } = await createConversation(server);
  const client = await openAuthenticatedSocket(origin, recruiter);
  await seeker.post(`${url}/read`, { seq: 1 });
  await client.expectFrame({
    type: 'message.read',
    conversation_id: id,
    reader_role: 'seeker',
    seq: 1,
  });
});

test("a user receives no event of others' conversations", async () => {
  const { recruiter, seeker, id } = await createConversation(server);
  const otherRecruiter = await createRecruiter(server);
  const client = await openAuthenticatedSocket(origin, otherRecruiter);
  await sendText(recruiter, id);
  const { body: ownConversation } = await openConversation(otherRecruiter, seeker);
  await client.expectFrame({ type: 'conversation.changed', conversation_id: ownConversation.id });
  expect(client.frames.map(({ type }) => type)).toEqual(['ready', 'conversation.changed']);
});

test('a block reports the conversation as changed', async () => {
  const { recruiter, seeker, id } = await createConversation(server);
  const client = await openAuthenticatedSocket(origin, seeker);
  await recruiter.put(`/me/blocks/${seeker.id}`);
  await client.expectFrame({ type: 'conversation.changed', conversation_id: id });
});

test('a deletion reports the conversation as changed', async () => {
  const { recruiter, seeker, id } = await createConversation(server);
  const client = await openAuthenticatedSocket(origin, seeker);
  await recruiter.delete('/me');
  await client.expectFrame({ type: 'conversation.changed', conversation_id: id });
});

test('an event reaches more users than one NOTIFY payload can name', async () => {
  const seeker = await signIn(server, 'seeker');
  const client = await openAuthenticatedSocket(origin, seeker);
  const userIds = [...Array.from({ length: 500 }, () => randomUUID()), seeker.id];
  const event = { type: 'conversation.changed', conversation_id: 'any' } as const;
  await runTransaction(server.services, async (context) =>
    publishUserEvent(context, userIds, event),
  );
  await client.expectFrame(event);
});

describe('sessions', () => {
  test("a cookie authenticates a socket from the app's origin", async () => {
    const { token } = await signIn(server, 'seeker');
    const client = await openSocket(origin, { cookie: `session=${token}`, origin });
    await client.expectFrame({ type: 'ready' });
  });

  test('a cookie from another origin is refused', async () => {
    const { token } = await signIn(server, 'seeker');
    const headers = { cookie: `session=${token}`, origin: 'https://other.test' };
    await expect(openSocket(origin, headers)).rejects.toThrow('403');
  });

  test('an invalid token closes the socket', async () => {
    const client = await openSocket(origin);
    client.sendFrame({ type: 'authenticate', token: 'invalid' });
    expect(await client.closeCode).toBe(CLOSE_CODES.sessionEnded);
  });

  test("signing out closes that session's sockets only", async () => {
    const phone = await signIn(server, 'seeker');
    const laptop = await signIn(server, 'seeker', phone.email);
    const phoneClient = await openAuthenticatedSocket(origin, phone);
    const laptopClient = await openAuthenticatedSocket(origin, laptop);
    await phone.post('/auth/sign-out');
    expect(await phoneClient.closeCode).toBe(CLOSE_CODES.sessionEnded);
    laptopClient.sendFrame({ type: 'ping' });
    await laptopClient.expectFrame({ type: 'pong' });
  });

  test('deleting the account closes its sockets', async () => {
    const seeker = await signIn(server, 'seeker');
    const client = await openAuthenticatedSocket(origin, seeker);
    await seeker.delete('/me');
    expect(await client.closeCode).toBe(CLOSE_CODES.sessionEnded);
  });

  test('session expiry closes the socket', async () => {
    const client = await openAuthenticatedSocket(origin, await signIn(server, 'seeker'));
    server.clock.advanceTime(30 * DAY_MS);
    expect(await client.closeCode).toBe(CLOSE_CODES.sessionEnded);
  });
});
