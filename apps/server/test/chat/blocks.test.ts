import { DAY_MS } from '@onhand/core/durations';
import { describe, expect, test } from 'vitest';
import { createVisibleSeeker } from '../support/accounts';
import { createConversation, createRecruiter, openConversation, sendText } from '../support/chat';
import { runScheduledJob } from '../support/jobs';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

async function createBlockedConversation() {
  const conversation = await createConversation(server);
  await conversation.seeker.put(`/me/blocks/${conversation.recruiter.id}`);
  return conversation;
}

test('a block hides the conversation and its unread messages from the blocker', async () => {
  const { seeker, url } = await createBlockedConversation();
  expect((await seeker.get('/conversations')).body.items).toEqual([]);
  expect((await seeker.get('/me/unread-count')).body.unread_count).toBe(0);
  expect((await seeker.get(url)).status).toBe(404);
});

test('the blocked member sees a closed conversation', async () => {
  const { recruiter, url } = await createBlockedConversation();
  expect((await recruiter.get(url)).body).toMatchObject({ is_closed: true, can_call: false });
});

test('a block stops messages both ways', async () => {
  const { recruiter, seeker, id } = await createBlockedConversation();
  expect((await sendText(recruiter, id)).body.code).toBe('conversation_closed');
  expect((await sendText(seeker, id)).body.code).toBe('not_found');
});

test('the list names each blocked user once', async () => {
  const { recruiter, seeker } = await createBlockedConversation();
  expect((await seeker.put(`/me/blocks/${recruiter.id}`)).status).toBe(204);
  expect((await seeker.get('/me/blocks')).body.items).toMatchObject([
    { user_id: recruiter.id, name: 'Chez Paul' },
  ]);
});

test.each([
  [true, 'Inès'],
  [false, ''],
])('an uncontacted seeker with is_available %s is listed as "%s"', async (is_available, name) => {
  const recruiter = await createRecruiter(server);
  const seeker = await createVisibleSeeker(server);
  await seeker.put('/me/availability', { is_available });
  await recruiter.put(`/me/blocks/${seeker.id}`);
  const expectedBlocks = [{ user_id: seeker.id, name }];
  expect((await recruiter.get('/me/blocks')).body.items).toMatchObject(expectedBlocks);
  expect((await recruiter.get('/me/export')).body.blocks).toMatchObject(expectedBlocks);
});

test('the list names a hidden seeker to a recruiter who has a conversation with them', async () => {
  const { recruiter, seeker } = await createConversation(server);
  await seeker.put('/me/availability', { is_available: false });
  await recruiter.put(`/me/blocks/${seeker.id}`);
  expect((await recruiter.get('/me/blocks')).body.items).toMatchObject([{ name: 'Inès' }]);
});

test('unblocking reopens the conversation', async () => {
  const { recruiter, seeker, id } = await createBlockedConversation();
  await seeker.delete(`/me/blocks/${recruiter.id}`);
  expect((await sendText(recruiter, id)).status).toBe(200);
});

test("unblocking leaves the other side's block in force", async () => {
  const { recruiter, seeker, id } = await createBlockedConversation();
  await recruiter.put(`/me/blocks/${seeker.id}`);
  await recruiter.delete(`/me/blocks/${seeker.id}`);
  expect((await sendText(recruiter, id)).body.code).toBe('conversation_closed');
});

describe('after the blocked account is deleted and created again', () => {
  async function recreateBlockedAccount() {
    const { recruiter, seeker } = await createBlockedConversation();
    await recruiter.delete('/me');
    return { seeker, recruiter: await createRecruiter(server, recruiter.email) };
  }

  test('the block still stops contact', async () => {
    const { recruiter, seeker } = await recreateBlockedAccount();
    expect((await openConversation(recruiter, seeker)).body.code).toBe('conversation_closed');
    expect((await recruiter.get(`/candidates/${seeker.id}/phone`)).status).toBe(404);
  });

  test('the old conversation stays hidden', async () => {
    const { seeker } = await recreateBlockedAccount();
    expect((await seeker.get('/conversations')).body.items).toEqual([]);
  });

  test('the blocker can remove the nameless block', async () => {
    const { recruiter, seeker } = await recreateBlockedAccount();
    const [block] = (await seeker.get('/me/blocks')).body.items;
    expect(block.name).toBeNull();
    await seeker.delete(`/me/blocks/${block.user_id}`);
    expect((await openConversation(recruiter, seeker)).status).toBe(200);
  });

  test('the block is erased after a year', async () => {
    await recreateBlockedAccount();
    server.clock.advanceTime(365 * DAY_MS);
    await runScheduledJob(server, 'delete_expired_blocks');
    expect(await server.db.selectFrom('blocks').selectAll().execute()).toEqual([]);
  });
});
