import { DAY_MS } from '@onhand/core/durations';
import { expect, test } from 'vitest';
import { signIn } from '../support/accounts';
import {
  createConversation,
  createRecruiter,
  openConversation,
  RECRUITER_PROFILE,
  sendText,
} from '../support/chat';
import { runScheduledJob } from '../support/jobs';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

function listStoredMessages() {
  return server.db.selectFrom('messages').selectAll().execute();
}

test('the export holds the profile, messages, reveals, blocks and push tokens', async () => {
  const { recruiter, seeker, id } = await createConversation(server);
  await recruiter.get(`/candidates/${seeker.id}/phone`);
  await recruiter.put(`/me/blocks/${seeker.id}`);
  await recruiter.put('/me/device', { push_token: 'ExpoPushToken[a]' });
  expect((await recruiter.get('/me/export')).body).toMatchObject({
    recruiter_profile: RECRUITER_PROFILE,
    conversations: [{ id }],
    messages: [{ text: 'Hello' }],
    phone_reveals: [{ candidate_id: seeker.id }],
    blocks: [{ user_id: seeker.id }],
    push_tokens: ['ExpoPushToken[a]'],
  });
});

test('deletion leaves the other member a closed, nameless conversation', async () => {
  const { recruiter, seeker, id, url } = await createConversation(server);
  await recruiter.delete('/me');
  expect((await seeker.get(url)).body).toMatchObject({
    counterpart: null,
    is_closed: true,
    last_message: { text: 'Hello' },
  });
  expect((await sendText(seeker, id)).body.code).toBe('conversation_closed');
});

test.each([
  [29, 1],
  [30, 0],
])('%i days after a deletion, %i messages remain', async (dayCount, expectedCount) => {
  const { recruiter } = await createConversation(server);
  await recruiter.delete('/me');
  server.clock.advanceTime(dayCount * DAY_MS);
  await runScheduledJob(server, 'delete_closed_conversations');
  expect(await listStoredMessages()).toHaveLength(expectedCount);
});

test('a conversation is erased when both members delete their accounts at once', async () => {
  const { recruiter, seeker } = await createConversation(server);
  await Promise.all([recruiter.delete('/me'), seeker.delete('/me')]);
  expect(await listStoredMessages()).toEqual([]);
});

test('members who block each other can delete their accounts at once', async () => {
  const { recruiter, seeker } = await createConversation(server);
  await recruiter.put(`/me/blocks/${seeker.id}`);
  await seeker.put(`/me/blocks/${recruiter.id}`);
  const responses = await Promise.all([recruiter.delete('/me'), seeker.delete('/me')]);
  expect(responses).toMatchObject([{ status: 204 }, { status: 204 }]);
  expect(server.logLines.join()).not.toContain('deadlock');
});

test('deletion erases the support conversation', async () => {
  const seeker = await signIn(server, 'seeker');
  const { body } = await seeker.post('/conversations', { kind: 'support' });
  expect((await sendText(seeker, body.id)).status).toBe(200);
  await seeker.delete('/me');
  expect(await listStoredMessages()).toEqual([]);
});

test.each(['recruiter', 'seeker'] as const)(
  'deleting the %s during concurrent writes causes no deadlock or server error',
  async (role) => {
    const otherRecruiter = await createRecruiter(server);
    for (let deletionIndex = 0; deletionIndex < 8; deletionIndex += 1) {
      const conversation = await createConversation(server);
      const { recruiter, seeker, id, url } = conversation;
      await seeker.put('/me/device', { push_token: 'ExpoPushToken[seeker]' });
      const requests = [
        () => sendText(recruiter, id),
        () => sendText(seeker, id),
        () => seeker.post(`${url}/read`, { seq: 1 }),
        () => recruiter.get(`/candidates/${seeker.id}/phone`),
        () => openConversation(otherRecruiter, seeker),
        () => recruiter.put('/me/device', { push_token: 'ExpoPushToken[recruiter]' }),
        () => conversation[role].post('/conversations', { kind: 'support' }),
        () => seeker.put(`/me/blocks/${recruiter.id}`),
      ].toSpliced(deletionIndex, 0, () => conversation[role].delete('/me'));

      const responses = await Promise.all(requests.map((sendRequest) => sendRequest()));
      expect(responses[deletionIndex].status).toBe(204);
      expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
    }
    expect(server.logLines.join()).not.toContain('deadlock');
  },
);
