import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { Message } from '@onhand/core/contract/chat';
import { CLOSE_CODES } from '@onhand/core/contract/events';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { type Account, signIn } from '../support/accounts';
import { createEmptyConversation } from '../support/chat';
import { type ServerProcess, startServerProcess } from '../support/server-process';
import { openAuthenticatedSocket } from '../support/sockets';
import { setUpTestServer } from '../support/test-server';

const CONVERSATION_COUNT = 20;
/** Within one sender's limit for a minute. */
const TEXTS = Array.from({ length: 50 }, (_, index) => `Message ${index + 1}`);

const server = await setUpTestServer();

interface Participant {
  serverProcess: ServerProcess;
  account: Account;
  messagesUrl: string;
  /** The message indexes at which this participant's connection fails. */
  faultIndexes: Set<number>;
}

function pickFaultIndexes(seed: number) {
  return new Set(fc.sample(fc.nat(TEXTS.length - 1), { seed, numRuns: 5, unbiased: true }));
}

/** A fault is a lost response, so the request is repeated. */
async function sendAllMessages({ serverProcess, account, messagesUrl, faultIndexes }: Participant) {
  for (const [index, text] of TEXTS.entries()) {
    const body = { client_id: randomUUID(), text };
    if (faultIndexes.has(index)) await serverProcess.sendRequest(account, messagesUrl, body);
    const response = await serverProcess.sendRequest(account, messagesUrl, body);
    expect(response.body).toMatchObject({ seq: index + 1 });
  }
}

/** Follows the client protocol: it fetches only after connecting or at a gap in `seq`. */
async function receiveAllMessages({
  serverProcess,
  account,
  messagesUrl,
  faultIndexes,
}: Participant) {
  const messages: Message[] = [];
  async function fetchMissedMessages() {
    const response = await serverProcess.sendRequest(
      account,
      `${messagesUrl}?after_seq=${messages.length}`,
    );
    // A seeker cannot see the conversation before its first message.
    if (response.status === 404) return;
    messages.push(...response.body.items);
  }
  async function connectSocket() {
    const newClient = await openAuthenticatedSocket(serverProcess.origin, account);
    await fetchMissedMessages();
    return newClient;
  }

  let client = await connectSocket();
  while (messages.length < TEXTS.length) {
    if (client.frames.length === 0) await once(client.socket, 'message');
    const frame = client.frames.shift();
    if (frame?.type !== 'message.new') continue;

    const index = frame.message.seq - 1;
    if (faultIndexes.has(index)) {
      client.socket.terminate();
      client = await connectSocket();
    } else if (index === messages.length) {
      messages.push(frame.message);
    } else if (index > messages.length) {
      await fetchMissedMessages();
    }
  }
  return messages;
}

test(
  '1,000 messages cross processes once each and in order, despite terminated sockets',
  { timeout: 180_000 },
  async () => {
    const [senderProcess, receiverProcess] = await Promise.all([
      startServerProcess(server),
      startServerProcess(server),
    ]);

    async function runConversation(seed: number) {
      const { recruiter, seeker, url } = await createEmptyConversation(server);
      const messagesUrl = `${url}/messages`;
      const [messages] = await Promise.all([
        receiveAllMessages({
          serverProcess: receiverProcess,
          account: seeker,
          messagesUrl,
          faultIndexes: pickFaultIndexes(seed),
        }),
        sendAllMessages({
          serverProcess: senderProcess,
          account: recruiter,
          messagesUrl,
          faultIndexes: pickFaultIndexes(seed + CONVERSATION_COUNT),
        }),
      ]);
      expect(messages.map(({ text }) => text)).toEqual(TEXTS);
    }
    await Promise.all(
      Array.from({ length: CONVERSATION_COUNT }, (_, seed) => runConversation(seed)),
    );
  },
);

test('a sign-out closes the socket on another process', async () => {
  const seeker = await signIn(server, 'seeker');
  const { origin } = await startServerProcess(server);
  const client = await openAuthenticatedSocket(origin, seeker);
  await seeker.post('/auth/sign-out');
  expect(await client.closeCode).toBe(CLOSE_CODES.sessionEnded);
});
