import { DAY_MS, MINUTE_MS, SECOND_MS } from '@onhand/core/durations';
import { sql } from 'kysely';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { runTransaction } from '../../src/db/transaction';
import { type Notification, notifyUsers } from '../../src/features/notifications/notify-user';
import { sendPushJob } from '../../src/features/notifications/push-jobs';
import { signIn } from '../support/accounts';
import { createEmptyConversation, createRecruiter, sendText } from '../support/chat';
import { runDueJobs, runScheduledJob } from '../support/jobs';
import { setUpTestServer } from '../support/test-server';

const PUSH_TOKEN = 'ExponentPushToken[seeker]';

const server = await setUpTestServer();
afterEach(() => vi.restoreAllMocks());

async function createConversationWithDevice() {
  const conversation = await createEmptyConversation(server);
  await conversation.seeker.put('/me/device', { push_token: PUSH_TOKEN });
  return conversation;
}

async function queuePush(text?: string) {
  const conversation = await createConversationWithDevice();
  await sendText(conversation.recruiter, conversation.id, text);
  return conversation;
}

/** Each notification's title is its recipient's id. */
function queueNotifications(userIds: string[], senderId?: string) {
  const notifications = userIds.map((userId): Notification => {
    const text = { title: userId, body: 'Hello' };
    return {
      userId,
      senderId,
      channel: 'push',
      texts: { en: text, fr: text },
      data: { path: '/home' },
    };
  });
  return runTransaction(server.services, (context) => notifyUsers(context, notifications));
}

async function queueRecruiterNotification() {
  const conversation = await createConversationWithDevice();
  await queueNotifications([conversation.seeker.id], conversation.recruiter.id);
  return conversation;
}

function listRows(table: 'devices' | 'pending_notifications' | 'pending_message_pushes') {
  return server.db.selectFrom(table).selectAll().execute();
}

async function deliverPushes() {
  server.clock.advanceTime(SECOND_MS);
  await runDueJobs(server);
  return server.pushes;
}

test('a message is pushed by a job, not by its request', async () => {
  const { id } = await queuePush();
  expect(server.pushes).toEqual([]);
  expect(await deliverPushes()).toEqual([
    {
      to: PUSH_TOKEN,
      title: 'Chez Paul',
      body: 'Hello',
      data: { conversationId: id, path: `/thread/${id}` },
    },
  ]);
});

test('every message of a conversation is pushed', async () => {
  const { recruiter, id } = await queuePush('First');
  await sendText(recruiter, id, 'Second');
  expect((await deliverPushes()).map(({ body }) => body).sort()).toEqual(['First', 'Second']);
});

test('messages that are sent together share one job', async () => {
  const { recruiter, id } = await queuePush();
  await sendText(recruiter, id);
  const { rows } = await sql`select task_identifier from graphile_worker.jobs`.execute(server.db);
  expect(rows).toEqual([{ task_identifier: 'push_messages' }]);
});

test('a later message gets a job of its own', async () => {
  const { recruiter, id } = await queuePush('First');
  await deliverPushes();
  await sendText(recruiter, id, 'Second');
  expect((await deliverPushes()).map(({ body }) => body)).toEqual(['First', 'Second']);
});

test("a message is not pushed to its sender's device", async () => {
  const { recruiter, id } = await createConversationWithDevice();
  await recruiter.put('/me/device', { push_token: 'ExponentPushToken[recruiter]' });
  await sendText(recruiter, id);
  expect(await deliverPushes()).toMatchObject([{ to: PUSH_TOKEN }]);
});

test("the longest message fits the push service's 4,096 bytes", async () => {
  await queuePush('😀'.repeat(2000));
  const [push] = await deliverPushes();
  expect(Buffer.byteLength(JSON.stringify(push))).toBeLessThan(4096);
});

test('pushes that are queued together share requests of at most 100 messages', async () => {
  const phone = await signIn(server, 'seeker');
  const tablet = await signIn(server, 'seeker', phone.email);
  await phone.put('/me/device', { push_token: PUSH_TOKEN });
  await tablet.put('/me/device', { push_token: 'ExponentPushToken[tablet]' });
  await queueNotifications(Array(120).fill(phone.id));
  const sendPushMessages = vi.spyOn(server.services.push, 'sendPushMessages');
  await runDueJobs(server);
  const requestSizes = sendPushMessages.mock.calls.map(([messages]) => messages.length);
  expect(requestSizes.sort((left, right) => left - right)).toEqual([40, 100, 100]);
});

test("in a shared request, each push goes to its own recipient's device", async () => {
  const seekers = [await signIn(server, 'seeker'), await signIn(server, 'seeker')];
  const expectedPushes = seekers.map(({ id }) => ({ to: `ExponentPushToken[${id}]`, title: id }));
  for (const { id, put } of seekers) {
    await put('/me/device', { push_token: `ExponentPushToken[${id}]` });
  }
  await queueNotifications(seekers.map(({ id }) => id));
  expect(await deliverPushes()).toMatchObject(expectedPushes);
});

test('a job with the payload of release 0.1.0 is delivered', async () => {
  const { seeker } = await createConversationWithDevice();
  await queueNotifications([seeker.id]);
  const [{ id }] = await listRows('pending_notifications');
  await sendPushJob.run(server.services, { notificationId: id });
  expect(server.pushes).toHaveLength(1);
});

describe.each([
  ['message', queuePush],
  ['notification', queueRecruiterNotification],
])('the queued push of a %s is cancelled', (_kind, queuePush) => {
  test('by the settings toggle', async () => {
    const { seeker } = await queuePush();
    await seeker.put('/me/settings', { notifications_enabled: false });
    expect(await deliverPushes()).toEqual([]);
  });

  test('by signing out', async () => {
    const { seeker } = await queuePush();
    await seeker.post('/auth/sign-out');
    expect(await deliverPushes()).toEqual([]);
  });

  test('by unregistering the device', async () => {
    const { seeker } = await queuePush();
    await seeker.delete('/me/device');
    expect(await deliverPushes()).toEqual([]);
  });

  test('by a block', async () => {
    const { seeker, recruiter } = await queuePush();
    await seeker.put(`/me/blocks/${recruiter.id}`);
    expect(await deliverPushes()).toEqual([]);
  });

  test('when another account registers the same token', async () => {
    await queuePush();
    const otherSeeker = await signIn(server, 'seeker');
    await otherSeeker.put('/me/device', { push_token: PUSH_TOKEN });
    expect(await deliverPushes()).toEqual([]);
  });

  test("when the sender's account is deleted", async () => {
    const { recruiter } = await queuePush();
    await recruiter.delete('/me');
    expect(await deliverPushes()).toEqual([]);
  });
});

test("a notification's text is erased with its sender's account", async () => {
  const { recruiter } = await queueRecruiterNotification();
  await recruiter.delete('/me');
  expect(await listRows('pending_notifications')).toEqual([]);
});

test('an expired session gets no push', async () => {
  const { recruiter, id } = await createConversationWithDevice();
  server.clock.advanceTime(30 * DAY_MS);
  expect((await sendText(await createRecruiter(server, recruiter.email), id)).status).toBe(200);
  expect(await deliverPushes()).toEqual([]);
});

test('a failed push is dropped and its token is kept', async () => {
  vi.spyOn(server.services.push, 'sendPushMessages').mockRejectedValue(new Error('Status 500'));
  await queuePush();
  await deliverPushes();
  expect(await listRows('pending_message_pushes')).toEqual([]);
  expect(await listRows('devices')).toHaveLength(1);
});

test('a token is deleted when its ticket says unregistered', async () => {
  vi.spyOn(server.services.push, 'sendPushMessages').mockResolvedValue([
    { status: 'unregistered' },
  ]);
  await queuePush();
  await deliverPushes();
  expect(await listRows('devices')).toEqual([]);
});

describe('receipts', () => {
  async function pushAndCheckReceipt() {
    await queuePush();
    await deliverPushes();
    server.clock.advanceTime(15 * MINUTE_MS);
    await runScheduledJob(server, 'check_push_receipts');
  }

  test('an unregistered token is deleted', async () => {
    vi.spyOn(server.services.push, 'findUnregisteredReceiptIds').mockImplementation(
      async (receiptIds) => receiptIds,
    );
    await pushAndCheckReceipt();
    expect(await listRows('devices')).toEqual([]);
  });

  test('a working token is kept', async () => {
    await pushAndCheckReceipt();
    expect(await listRows('devices')).toMatchObject([{ push_token: PUSH_TOKEN, receipt_id: null }]);
  });
});
