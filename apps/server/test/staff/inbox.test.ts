import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DEFAULT_PAGE_SIZE } from '../../src/db/keyset-page';
import { signIn } from '../support/accounts';
import {
  createCallableSeeker,
  createConversation,
  createRecruiter,
  sendText,
} from '../support/chat';
import { askSupport, findNextPageUrl, signInStaff } from '../support/staff';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

async function createTicket() {
  const agent = await signInStaff(server, 'agent', 'Sam');
  const seeker = await createCallableSeeker(server);
  return { agent, seeker, ...(await askSupport(seeker)) };
}

test('a question appears in the open list', async () => {
  const { agent } = await createTicket();
  expect(await agent.readPage('/staff/inbox')).toContain('How to write motivations?');
});

test("a seeker's thread shows the CV, without the phone number", async () => {
  const { agent, threadUrl } = await createTicket();
  const html = await agent.readPage(threadUrl);
  expect(html).toMatch(/Waiter.*Lyon/s);
  expect(html).not.toContain('612345678');
});

test("a recruiter's thread shows the business", async () => {
  const agent = await signInStaff(server);
  const { threadUrl } = await askSupport(await createRecruiter(server));
  expect(await agent.readPage(threadUrl)).toMatch(/Chez Paul.*Restaurant/s);
});

test('opening a thread marks it as read for the user', async () => {
  const { agent, seeker, threadUrl, conversationId } = await createTicket();
  await agent.readPage(threadUrl);
  expect((await seeker.get(`/conversations/${conversationId}`)).body.counterpart_read_seq).toBe(1);
});

test('a reply that is submitted twice reaches the user once', async () => {
  const { agent, seeker, threadUrl, conversationId } = await createTicket();
  const fields = { client_id: randomUUID(), text: 'Be brief.\r\nBe specific.' };
  await agent.submitForm(`${threadUrl}/reply`, fields);
  await agent.submitForm(`${threadUrl}/reply`, fields);
  const { body } = await seeker.get(`/conversations/${conversationId}/messages?after_seq=1`);
  expect(body.items).toMatchObject([{ sender_role: 'support', text: 'Be brief.\nBe specific.' }]);
});

test('the list names who answered last', async () => {
  const { agent, threadUrl } = await createTicket();
  for (const member of [agent, await signInStaff(server, 'agent', 'Léa')]) {
    await member.submitForm(`${threadUrl}/reply`, { client_id: randomUUID(), text: 'Hello' });
  }
  expect(await agent.readPage('/staff/inbox')).toContain('Last answered by Léa');
});

test('a refused reply stays in the form, with the cause', async () => {
  const { agent, threadUrl } = await createTicket();
  const text = 'a'.repeat(2001);
  const { html } = await agent.post(`${threadUrl}/reply`, { client_id: randomUUID(), text });
  expect(html).toContain(`${text}</textarea>`);
  expect(html).toContain('Use 2000 characters at most.');
});

test('closing moves a conversation to the closed list', async () => {
  const { agent, threadUrl } = await createTicket();
  await agent.submitForm(`${threadUrl}/status`, { is_open: false, seen_seq: 1 });
  expect(await agent.readPage('/staff/inbox')).not.toContain(threadUrl);
  expect(await agent.readPage('/staff/inbox?status=closed')).toContain(threadUrl);
});

test('a new message from the user reopens a closed conversation', async () => {
  const { agent, seeker, threadUrl } = await createTicket();
  await agent.submitForm(`${threadUrl}/status`, { is_open: false, seen_seq: 1 });
  await askSupport(seeker, 'One more thing');
  expect(await agent.readPage('/staff/inbox')).toContain('One more thing');
});

test('a conversation cannot be closed over a message that the agent has not seen', async () => {
  const { agent, seeker, threadUrl } = await createTicket();
  await askSupport(seeker, 'One more thing');
  expect((await agent.post(`${threadUrl}/status`, { is_open: false, seen_seq: 1 })).status).toBe(
    409,
  );
});

test('paging lists each conversation once, even among equal times', async () => {
  const agent = await signInStaff(server);
  await Promise.all(
    Array.from({ length: DEFAULT_PAGE_SIZE + 1 }, async () =>
      askSupport(await signIn(server, 'recruiter')),
    ),
  );
  const firstPage = await agent.readPage('/staff/inbox');
  const secondPage = await agent.readPage(findNextPageUrl(firstPage));
  const ids = (firstPage + secondPage).match(/support-[\w-]{36}/g);
  expect([ids.length, new Set(ids).size]).toEqual([DEFAULT_PAGE_SIZE + 1, DEFAULT_PAGE_SIZE + 1]);
});

test('no inbox page shows a hire thread', async () => {
  const agent = await signInStaff(server, 'admin');
  const { seeker, id } = await createConversation(server);
  await sendText(seeker, id, 'Private words');
  const { threadUrl } = await askSupport(seeker);
  for (const url of ['/staff/inbox', threadUrl, `/staff/inbox/${id}`]) {
    expect((await agent.get(url)).html).not.toContain('Private words');
  }
});

test('deleting the account removes its conversation from the inbox', async () => {
  const { agent, seeker, threadUrl } = await createTicket();
  await seeker.delete('/me');
  expect(await agent.readPage('/staff/inbox')).not.toContain(threadUrl);
});
