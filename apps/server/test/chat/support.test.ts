import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { runTransaction } from '../../src/db/transaction';
import { subscribeToSupportEvents } from '../../src/features/chat/chat-events';
import { markRead } from '../../src/features/chat/mark-read';
import { SUPPORT_MEMBER } from '../../src/features/chat/memberships';
import { listMessages } from '../../src/features/chat/read-messages';
import { sendMessage } from '../../src/features/chat/send-message';
import { signIn } from '../support/accounts';
import { createConversation, sendText } from '../support/chat';
import { setUpTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const server = await setUpTestServer();

async function sendSupportQuestion() {
  const seeker = await signIn(server, 'seeker');
  const { id } = (await seeker.post('/conversations', { kind: 'support' })).body;
  await sendText(seeker, id, 'How to write motivations?');
  return { seeker, id };
}

test("support reads a user's question", async () => {
  const { id } = await sendSupportQuestion();
  const { items } = await listMessages(server.db, SUPPORT_MEMBER, id, {});
  expect(items).toMatchObject([{ text: 'How to write motivations?' }]);
});

test("the user sees support's reply and read position", async () => {
  const { seeker, id } = await sendSupportQuestion();
  await runTransaction(server.services, async (context) => {
    await markRead(context, SUPPORT_MEMBER, id, 1);
    await sendMessage(context, SUPPORT_MEMBER, id, { client_id: randomUUID(), text: 'Be brief.' });
  });
  expect((await seeker.get(`/conversations/${id}`)).body).toMatchObject({
    last_message: { sender_role: 'support', text: 'Be brief.' },
    counterpart_read_seq: 1,
  });
});

test('support cannot read a hire conversation', async () => {
  const { id } = await createConversation(server);
  await expect(listMessages(server.db, SUPPORT_MEMBER, id, {})).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('a subscriber receives the events of support conversations only', async () => {
  const events: unknown[] = [];
  const listener = await subscribeToSupportEvents(server.services, (event) => events.push(event));
  onTestFinished(() => listener.stop());
  await createConversation(server);
  const { id } = await sendSupportQuestion();
  await waitUntil(() =>
    expect(events).toEqual([{ type: 'message.new', conversation_id: id, seq: 1 }]),
  );
});
