import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { runTransaction } from '../../src/db/transaction';
import { lockUsersExclusively } from '../../src/features/auth/user-locks';
import { applyBlockChange } from '../../src/features/chat/close-conversations';
import { lockMembership } from '../../src/features/chat/memberships';
import { appendMessage } from '../../src/features/chat/send-message';
import type { Account } from '../support/accounts';
import { createConversation, createEmptyConversation, sendText } from '../support/chat';
import { setUpTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const server = await setUpTestServer();

function createRange(first: number, last: number) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function sendConcurrently(sender: Account, conversationId: string, messageCount: number) {
  return Promise.all(createRange(1, messageCount).map(() => sendText(sender, conversationId)));
}

test('concurrent retries of one client_id all return the one stored message', async () => {
  const { recruiter, url } = await createEmptyConversation(server);
  const message = { client_id: randomUUID(), text: 'Free tonight?' };
  const responses = await Promise.all(
    createRange(1, 5).map(() => recruiter.post(`${url}/messages`, message)),
  );
  const { items } = (await recruiter.get(`${url}/messages`)).body;
  for (const { body } of responses) expect([body]).toEqual(items);
});

describe('a retry', () => {
  async function sendOriginal() {
    const conversation = await createEmptyConversation(server);
    const content = { client_id: randomUUID(), text: 'Free tonight?' };
    const sendMessage = () => conversation.recruiter.post(`${conversation.url}/messages`, content);
    return { ...conversation, original: (await sendMessage()).body, sendRetry: sendMessage };
  }

  test('adds nothing to the unread total', async () => {
    const { seeker, sendRetry } = await sendOriginal();
    await sendRetry();
    expect((await seeker.get('/me/unread-count')).body).toEqual({ unread_count: 1 });
  });

  test('returns the original after the conversation has closed', async () => {
    const { recruiter, seeker, original, sendRetry } = await sendOriginal();
    await seeker.put(`/me/blocks/${recruiter.id}`);
    expect((await sendRetry()).body).toEqual(original);
  });

  test('returns the original after the sender has reached the rate limit', async () => {
    const { recruiter, id, original, sendRetry } = await sendOriginal();
    await sendConcurrently(recruiter, id, 59);
    expect((await sendRetry()).body).toEqual(original);
  });
});

// A message to push takes a transaction, and any other after the first takes one statement.
describe.each([
  ['with push devices', true],
  ['without push devices', false],
])('between members %s', (_name, hasDevices) => {
  async function createOngoingConversation() {
    const conversation = await createConversation(server);
    for (const { id, put } of hasDevices ? [conversation.recruiter, conversation.seeker] : []) {
      expect((await put('/me/device', { push_token: `ExponentPushToken[${id}]` })).status).toBe(
        204,
      );
    }
    return conversation;
  }

  test('concurrent messages from both members get consecutive seqs', async () => {
    const { recruiter, seeker, id } = await createOngoingConversation();
    const responses = await Promise.all([
      sendConcurrently(recruiter, id, 10),
      sendConcurrently(seeker, id, 10),
    ]);
    const seqs = responses.flat().map(({ body }) => body.seq);
    expect(seqs.sort((left, right) => left - right)).toEqual(createRange(2, 21));
  });

  test('each concurrent message adds to the unread total', async () => {
    const { recruiter, seeker, id } = await createOngoingConversation();
    await sendConcurrently(seeker, id, 10);
    expect((await recruiter.get('/me/unread-count')).body).toEqual({ unread_count: 10 });
  });

  test('concurrent retries of a reply all return the one stored message', async () => {
    const { seeker, url } = await createOngoingConversation();
    const message = { client_id: randomUUID(), text: 'Yes' };
    const responses = await Promise.all(
      createRange(1, 5).map(() => seeker.post(`${url}/messages`, message)),
    );
    const { items } = (await seeker.get(`${url}/messages?after_seq=1`)).body;
    for (const { body } of responses) expect([body]).toEqual(items);
  });

  test('the 61st concurrent reply is refused', async () => {
    const { seeker, id } = await createOngoingConversation();
    const responses = await sendConcurrently(seeker, id, 61);
    expect(responses.filter(({ status }) => status !== 200)).toMatchObject([{ status: 429 }]);
  });

  test('a message that waits for the locks of a block is refused once it commits', async () => {
    const { recruiter, seeker, id } = await createOngoingConversation();
    const { response } = await runTransaction(server.services, async (context) => {
      await lockUsersExclusively(context.db, seeker.id, [recruiter.id]);
      const pendingResponse = sendText(recruiter, id);
      await waitUntil(async () => {
        const { rows: waitingBackends } = await sql`
        select from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`.execute(server.db);
        expect(waitingBackends).toHaveLength(1);
      });
      await applyBlockChange(context, {
        recruiterId: recruiter.id,
        candidateId: seeker.id,
        blockerRole: 'seeker',
        isBlocking: true,
      });
      return { response: pendingResponse };
    });
    expect((await response).body.code).toBe('conversation_closed');
  });
});

test('a message appended in a transaction that rolls back leaves no gap in seq', async () => {
  const { recruiter, id } = await createEmptyConversation(server);
  const transaction = runTransaction(server.services, async (context) => {
    const sender = await lockMembership(context.db, { id: recruiter.id, role: 'recruiter' }, id);
    await appendMessage(context, sender, { client_id: randomUUID(), kind: 'text', text: 'Hello' });
    throw new Error('Rollback');
  });
  await expect(transaction).rejects.toThrow('Rollback');
  expect((await sendText(recruiter, id)).body.seq).toBe(1);
});

test.each([
  [' \n ', 'required'],
  ['a'.repeat(2001), 'too_long'],
  ['a\u0000', 'invalid_characters'],
])('invalid text %# is refused with a field error', async (text, expectedCode) => {
  const { recruiter, id } = await createEmptyConversation(server);
  expect((await sendText(recruiter, id, text)).body.fields.text.code).toBe(expectedCode);
});

test('the 61st message in a minute is refused', async () => {
  const { recruiter, id } = await createEmptyConversation(server);
  const responses = await sendConcurrently(recruiter, id, 61);
  expect(responses.filter(({ status }) => status !== 200)).toMatchObject([
    { status: 429, headers: { 'retry-after': '60' } },
  ]);
});

test('history pages in both directions', async () => {
  const { recruiter, id, url } = await createEmptyConversation(server);
  await sendConcurrently(recruiter, id, 55);
  async function readPage(query: string) {
    const { body } = await recruiter.get(`${url}/messages?${query}`);
    return [body.items.map(({ seq }) => seq), body.next_cursor];
  }
  expect(await readPage('')).toEqual([createRange(6, 55), '6']);
  expect(await readPage('before_seq=6')).toEqual([createRange(1, 5), null]);
  expect(await readPage('after_seq=0')).toEqual([createRange(1, 50), '50']);
  expect(await readPage('after_seq=50')).toEqual([createRange(51, 55), null]);
  expect(await readPage('after_seq=2147483647')).toEqual([[], null]);
});

test('logs hold no message text', async () => {
  const { recruiter, id } = await createEmptyConversation(server);
  await sendText(recruiter, id, 'A private sentence');
  expect(server.logLines.join()).not.toContain('private sentence');
});

describe('read state', () => {
  test("the unread total counts the counterpart's messages after the read position", async () => {
    const { recruiter, seeker, id, url } = await createConversation(server);
    await sendText(seeker, id);
    await sendConcurrently(recruiter, id, 2);
    await seeker.post(`${url}/read`, { seq: 1 });
    expect((await seeker.get('/me/unread-count')).body).toEqual({ unread_count: 2 });
  });

  test('the position never moves back', async () => {
    const { recruiter, seeker, url } = await createConversation(server);
    await seeker.post(`${url}/read`, { seq: 1 });
    await seeker.post(`${url}/read`, { seq: 0 });
    expect((await recruiter.get(url)).body.counterpart_read_seq).toBe(1);
  });

  test('the position stops at the last message', async () => {
    const { seeker, url } = await createConversation(server);
    await seeker.post(`${url}/read`, { seq: 99 });
    expect((await seeker.get(url)).body.read_seq).toBe(1);
  });
});
