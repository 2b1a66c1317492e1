// Run by jest against the in-memory client, and by Playwright against the live one.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { CHAT_LIMITS, type Message } from '@onhand/core/contract/chat';

import type { ChatClient, ChatEvent } from '../../src/features/chat/client/chat-client';

interface ChatClients {
  recruiter: ChatClient;
  otherRecruiter: ChatClient;
  seeker: ChatClient;
  seekerId: string;
}

function sendText(client: ChatClient, conversationId: string, text: string) {
  return client.send(conversationId, { client_id: randomUUID(), text });
}

async function startConversation(recruiter: ChatClient, seekerId: string, texts: string[] = []) {
  const { id } = await recruiter.openConversation({ kind: 'hire', candidate_id: seekerId });
  for (const text of texts) await sendText(recruiter, id, text);
  return id;
}

async function listConversationIds(client: ChatClient) {
  return (await client.listConversations()).items.map(({ id }) => id);
}

function getSeqs({ items }: { items: Message[] }) {
  return items.map(({ seq }) => seq);
}

function waitForEvent(client: ChatClient, type: ChatEvent['type']) {
  return new Promise<ChatEvent>((resolve) => {
    client.subscribe((event) => event.type === type && resolve(event));
  });
}

const PAGE_PLUS_TWO_TEXTS = Array<string>(CHAT_LIMITS.messagePageSize + 2).fill('Hello');

export const CHAT_CLIENT_CASES: Record<string, (clients: ChatClients) => Promise<void>> = {
  async 'opening twice gives one conversation'({ recruiter, seekerId }) {
    const id = await startConversation(recruiter, seekerId);
    await startConversation(recruiter, seekerId);
    assert.deepEqual(await listConversationIds(recruiter), [id]);
  },

  async 'a seeker lists no conversation without a message'({ recruiter, seeker, seekerId }) {
    await startConversation(recruiter, seekerId);
    await seeker.openConversation({ kind: 'support' });
    assert.deepEqual(await listConversationIds(seeker), []);
  },

  async 'the latest activity is listed first'({ recruiter, otherRecruiter, seeker, seekerId }) {
    const firstId = await startConversation(recruiter, seekerId, ['Hello']);
    const secondId = await startConversation(otherRecruiter, seekerId, ['Hello']);
    await sendText(seeker, firstId, 'Hi');
    assert.deepEqual(await listConversationIds(seeker), [firstId, secondId]);
  },

  async 'a repeated client_id returns the original message'({ recruiter, seekerId }) {
    const id = await startConversation(recruiter, seekerId);
    const outgoing = { client_id: randomUUID(), text: 'Hello' };
    const original = await recruiter.send(id, outgoing);
    assert.deepEqual(await recruiter.send(id, outgoing), original);
    assert.deepEqual(getSeqs(await recruiter.listMessages(id)), [1]);
  },

  async 'the counterpart is told of a new message'({ recruiter, seeker, seekerId }) {
    const id = await startConversation(recruiter, seekerId);
    const event = waitForEvent(seeker, 'message.new');
    const message = await sendText(recruiter, id, 'Hello');
    assert.deepEqual(await event, { type: 'message.new', message });
  },

  async 'the sender is told that a message was read'({ recruiter, seeker, seekerId }) {
    const id = await startConversation(recruiter, seekerId, ['Hello']);
    const event = waitForEvent(recruiter, 'message.read');
    await seeker.markRead(id, 1);
    const expected = { type: 'message.read', conversation_id: id, reader_role: 'seeker', seq: 1 };
    assert.deepEqual(await event, expected);
  },

  async 'the unread count follows a forward-only position'({ recruiter, seeker, seekerId }) {
    const id = await startConversation(recruiter, seekerId, ['One', 'Two', 'Three']);
    await seeker.markRead(id, 2);
    await seeker.markRead(id, 1);
    assert.equal(await seeker.getUnreadCount(), 1);
    assert.equal((await recruiter.getConversation(id)).counterpart_read_seq, 2);
  },

  async 'history pages backwards from the latest message'({ recruiter, seekerId }) {
    const id = await startConversation(recruiter, seekerId, PAGE_PLUS_TWO_TEXTS);
    const { next_cursor } = await recruiter.listMessages(id);
    const olderPage = await recruiter.listMessages(id, { before_seq: Number(next_cursor) });
    assert.deepEqual(getSeqs(olderPage), [1, 2]);
    assert.equal(olderPage.next_cursor, null);
  },

  async 'catch-up pages forwards from a seq'({ recruiter, seekerId }) {
    const id = await startConversation(recruiter, seekerId, PAGE_PLUS_TWO_TEXTS);
    const { next_cursor } = await recruiter.listMessages(id, { after_seq: 1 });
    const newerPage = await recruiter.listMessages(id, { after_seq: Number(next_cursor) });
    assert.deepEqual(getSeqs(newerPage), [PAGE_PLUS_TWO_TEXTS.length]);
    assert.equal(newerPage.next_cursor, null);
  },

  async 'a non-member can neither read nor write'({ recruiter, otherRecruiter, seekerId }) {
    const id = await startConversation(recruiter, seekerId, ['Hello']);
    await assert.rejects(otherRecruiter.listMessages(id), /not_found/);
    await assert.rejects(sendText(otherRecruiter, id, 'Hi'), /not_found/);
  },
};
