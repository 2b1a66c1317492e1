import { MINUTE_MS } from '@onhand/core/durations';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { runTransaction } from '../../src/db/transaction';
import { notifyUser } from '../../src/features/notifications/notify-user';
import { RecipientRejectedError } from '../../src/lib/ports';
import { signIn } from '../support/accounts';
import { createConversation, sendText } from '../support/chat';
import { runScheduledJob } from '../support/jobs';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
afterEach(() => vi.restoreAllMocks());

/** Advances the clock, and lists every notification mail sent so far. */
async function listMailsAfter(minuteCount: number) {
  server.clock.advanceTime(minuteCount * MINUTE_MS);
  await runScheduledJob(server, 'mail_unread_messages');
  return server.mails.filter((mail) => mail.headers?.['List-Unsubscribe']);
}

test('a message left unread for ten minutes brings a mail that links to its thread', async () => {
  const { seeker, id } = await createConversation(server);
  expect(await listMailsAfter(9)).toEqual([]);
  expect(await listMailsAfter(1)).toMatchObject([
    {
      to: seeker.email,
      subject: 'Chez Paul sent you a message',
      text: expect.stringContaining(`https://onhand.test/thread/${id}`),
    },
  ]);
});

test("the mail is in the recipient's language", async () => {
  const { seeker } = await createConversation(server);
  await seeker.put('/me/settings', { locale: 'fr' });
  expect(await listMailsAfter(10)).toMatchObject([{ subject: 'Chez Paul vous a écrit' }]);
});

test('further unread messages bring no further mail', async () => {
  const { recruiter, id } = await createConversation(server);
  await sendText(recruiter, id);
  await listMailsAfter(10);
  await sendText(recruiter, id);
  expect(await listMailsAfter(10)).toHaveLength(1);
});

test('a new message after reading brings a new mail', async () => {
  const { recruiter, seeker, id, url } = await createConversation(server);
  await listMailsAfter(10);
  await seeker.post(`${url}/read`, { seq: 1 });
  await sendText(recruiter, id);
  expect(await listMailsAfter(10)).toHaveLength(2);
});

test('after a partial read, the delay runs from the oldest unread message', async () => {
  const { recruiter, seeker, id, url } = await createConversation(server);
  server.clock.advanceTime(5 * MINUTE_MS);
  await sendText(recruiter, id);
  await seeker.post(`${url}/read`, { seq: 1 });
  expect(await listMailsAfter(9)).toHaveLength(0);
  expect(await listMailsAfter(1)).toHaveLength(1);
});

test.each([
  ['reading', ({ seeker, url }) => seeker.post(`${url}/read`, { seq: 1 })],
  ['the toggle', ({ seeker }) => seeker.put('/me/settings', { notifications_enabled: false })],
  ['a block', ({ seeker, recruiter }) => seeker.put(`/me/blocks/${recruiter.id}`)],
  ["the sender's deletion", ({ recruiter }) => recruiter.delete('/me')],
])('%s cancels the mail', async (_name, cancelMail) => {
  await cancelMail(await createConversation(server));
  expect(await listMailsAfter(10)).toEqual([]);
});

test.each([
  ['a temporary failure', 1, new Error('451')],
  ['a rejected recipient', 0, new RecipientRejectedError()],
])('%s leaves %i mails to retry', async (_name, expectedCount, error) => {
  await createConversation(server);
  vi.spyOn(server.services.mailer, 'sendMail').mockRejectedValue(error);
  await listMailsAfter(10);
  const pendingRows = await server.db.selectFrom('pending_notifications').select('id').execute();
  expect(pendingRows).toHaveLength(expectedCount);
});

test('push_or_mail mails only a user who has no device', async () => {
  const webUser = await signIn(server, 'seeker');
  const phoneUser = await signIn(server, 'seeker');
  await phoneUser.put('/me/device', { push_token: 'ExpoPushToken[a]' });
  const text = { title: 'Title', body: 'Body' };
  await runTransaction(server.services, async (context) => {
    for (const { id } of [webUser, phoneUser]) {
      await notifyUser(context, {
        userId: id,
        channel: 'push_or_mail',
        texts: { en: text, fr: text },
        data: { path: '/home' },
      });
    }
  });
  expect(await listMailsAfter(0)).toMatchObject([{ to: webUser.email }]);
  expect(server.pushes).toHaveLength(1);
});

describe('the unsubscribe link', () => {
  async function receiveLink() {
    const conversation = await createConversation(server);
    const [mail] = await listMailsAfter(10);
    const link = mail.text.split('\n').at(-1) ?? '';
    expect(mail.headers?.['List-Unsubscribe']).toBe(`<${link}>`);
    return { ...conversation, link };
  }

  test('GET shows a form and changes nothing', async () => {
    const { seeker, link } = await receiveLink();
    expect(String((await server.anonymous.get(link)).body)).toContain('<form method="post">');
    expect((await seeker.get('/me')).body.notifications_enabled).toBe(true);
  });

  test('a one-click POST turns notifications off', async () => {
    const { seeker, link } = await receiveLink();
    await server.anonymous.sendRequest({
      method: 'POST',
      url: link,
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      body: 'List-Unsubscribe=One-Click',
    });
    expect((await seeker.get('/me')).body.notifications_enabled).toBe(false);
  });

  test("one user's link does not work with another user's id", async () => {
    const { seeker, recruiter, link } = await receiveLink();
    expect((await server.anonymous.post(link.replace(seeker.id, recruiter.id))).status).toBe(404);
    expect((await recruiter.get('/me')).body.notifications_enabled).toBe(true);
  });
});

test("the unsubscribe page can load the product's font", async () => {
  const { body, headers } = await server.anonymous.get('/unsubscribe');
  const [, fontUrl] = /url\((.+?)\)/.exec(String(body));
  expect(headers['content-security-policy']).toContain("font-src 'self'");
  expect((await server.anonymous.get(fontUrl)).headers['content-type']).toBe('font/ttf');
});
