import { CLOSE_CODES } from '@onhand/core/contract/events';
import { DAY_MS, HOUR_MS } from '@onhand/core/durations';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createUnsubscribeUrl } from '../../src/features/notifications/unsubscribe-token';
import {
  type Account,
  changeEmail,
  createVisibleSeeker,
  readLatestCode,
  signIn,
} from '../support/accounts';
import { createConversation, sendText } from '../support/chat';
import { runDueJobs, runScheduledJob } from '../support/jobs';
import { deliverMails } from '../support/notifications';
import { createAcceptedOffer } from '../support/offers';
import { listenOnLoopback, openAuthenticatedSocket } from '../support/sockets';
import { listStackIds } from '../support/stack';
import { fileReport, signInStaff } from '../support/staff';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
const origin = await listenOnLoopback(server);
const REASON = 'You asked candidates for money.';

async function suspendAccount({ id }: Account) {
  const admin = await signInStaff(server, 'admin');
  await admin.submitForm(`/staff/users/${id}/suspend`, { reason: REASON });
  return {
    liftSuspension: () => admin.submitForm(`/staff/users/${id}/lift-suspension`),
    deleteAccount: () => admin.submitForm(`/staff/users/${id}/delete`),
  };
}

async function suspendReportedAuthor(reportUrl: string) {
  const agent = await signInStaff(server);
  await agent.submitForm(`${reportUrl}/resolve`, { outcome: 'suspended', reason: REASON });
}

/** Resolves to the error code, or to undefined if the sign-in succeeds. */
async function attemptSignIn({ email }: Account) {
  await server.anonymous.post('/auth/request-code', { email });
  const code = readLatestCode(server, email);
  return (await server.anonymous.post('/auth/verify', { email, code, role: 'seeker' })).body.code;
}

describe('a suspension', () => {
  test('ends sessions and sockets', async () => {
    const recruiter = await signIn(server, 'recruiter');
    const { closeCode } = await openAuthenticatedSocket(origin, recruiter);
    await suspendAccount(recruiter);
    expect(await closeCode).toBe(CLOSE_CODES.sessionEnded);
    expect((await recruiter.get('/me')).status).toBe(401);
  });

  test('mails its reason even with notifications off', async () => {
    const recruiter = await signIn(server, 'recruiter');
    await recruiter.put('/me/settings', { notifications_enabled: false });
    await suspendAccount(recruiter);
    await runDueJobs(server);
    expect(server.mails.at(-1)).toMatchObject({
      to: recruiter.email,
      text: expect.stringContaining(REASON),
    });
  });

  test('is revealed at sign-in only by a right code', async () => {
    const recruiter = await signIn(server, 'recruiter');
    await suspendAccount(recruiter);
    const { body } = await server.anonymous.post('/auth/verify', {
      email: recruiter.email,
      code: '000000',
    });
    expect([body.code, await attemptSignIn(recruiter)]).toEqual([
      'invalid_code',
      'account_suspended',
    ]);
  });

  test('removes a seeker from the stack', async () => {
    await suspendAccount(await createVisibleSeeker(server));
    expect(await listStackIds(server)).toEqual([]);
  });

  test.each(['', '/phone'])(
    'hides /candidates/:id%s even from a recruiter who was answered',
    async (suffix) => {
      const { recruiter, seeker, id } = await createConversation(server);
      await sendText(seeker, id);
      await suspendAccount(seeker);
      expect((await recruiter.get(`/candidates/${seeker.id}${suffix}`)).status).toBe(404);
    },
  );

  test('closes threads for the other member, live', async () => {
    const { recruiter, seeker, id } = await createConversation(server);
    const { expectFrame } = await openAuthenticatedSocket(origin, seeker);
    await suspendAccount(recruiter);
    await expectFrame({ type: 'conversation.changed', conversation_id: id });
    expect((await sendText(seeker, id)).body.code).toBe('conversation_closed');
  });

  test('stops queued pushes and mails in both directions', async () => {
    const { recruiter, seeker, id } = await createConversation(server);
    for (const account of [recruiter, seeker]) {
      const { status } = await account.put('/me/device', {
        push_token: `ExponentPushToken[${account.id}]`,
      });
      expect(status).toBe(204);
    }
    for (const account of [recruiter, seeker]) await sendText(account, id);
    await suspendAccount(recruiter);
    server.clock.advanceTime(HOUR_MS);
    await runScheduledJob(server, 'mail_unread_messages');
    const mails = [
      ...(await deliverMails(server, recruiter)),
      ...(await deliverMails(server, seeker)),
    ];
    expect([...server.pushes, ...mails]).toEqual([]);
  });

  test('cancels future shifts and tells the other side', async () => {
    const { recruiter, seeker } = await createAcceptedOffer(server);
    await suspendAccount(recruiter);
    expect((await deliverMails(server, seeker)).at(-1)?.subject).toBe('Your shift is cancelled');
  });

  test('reaches an author who deleted their account after the report', async () => {
    const { recruiter, seeker, id } = await createConversation(server);
    const reportUrl = await fileReport(seeker, 'thread', id);
    await recruiter.delete('/me');
    await suspendReportedAuthor(reportUrl);
    expect(await attemptSignIn(recruiter)).toBe('account_suspended');
  });

  test('reaches an author who has already signed up again', async () => {
    const { recruiter, seeker, id } = await createConversation(server);
    const reportUrl = await fileReport(seeker, 'thread', id);
    await recruiter.delete('/me');
    const newAccount = await signIn(server, 'recruiter', recruiter.email);
    await suspendReportedAuthor(reportUrl);
    expect((await newAccount.get('/me')).status).toBe(401);
  });

  test('reaches an author who signed up again with their previous address', async () => {
    const { recruiter, seeker, id } = await createConversation(server);
    const reportUrl = await fileReport(seeker, 'thread', id);
    await changeEmail(server, recruiter);
    await recruiter.delete('/me');
    const newAccount = await signIn(server, 'recruiter', recruiter.email);
    await suspendReportedAuthor(reportUrl);
    expect((await newAccount.get('/me')).status).toBe(401);
  });

  test("stops a sign-up with the account's previous address", async () => {
    const recruiter = await signIn(server, 'recruiter');
    await suspendAccount(await changeEmail(server, recruiter));
    expect(await attemptSignIn(recruiter)).toBe('account_suspended');
  });

  test('stops a sign-in after SESSION_SECRET changes', async () => {
    const recruiter = await signIn(server, 'recruiter');
    await suspendAccount(recruiter);
    const { config } = server.services;
    server.services.config = { ...config, sessionSecret: 'b'.repeat(64) };
    onTestFinished(() => {
      server.services.config = config;
    });
    expect(await attemptSignIn(recruiter)).toBe('account_suspended');
  });

  test.each([
    [1094, 'account_suspended'],
    [1095, undefined],
  ])(
    "%i days after the account's deletion, makes sign-up answer %s",
    async (dayCount, expectedCode) => {
      const seeker = await createVisibleSeeker(server);
      await (await suspendAccount(seeker)).deleteAccount();
      server.clock.advanceTime(dayCount * DAY_MS);
      await runScheduledJob(server, 'delete_expired_suspensions');
      expect(await attemptSignIn(seeker)).toBe(expectedCode);
    },
  );
});

describe('lifting a suspension', () => {
  test('restores sign-in, notifications, the stack entry and threads', async () => {
    const { seeker, id } = await createConversation(server);
    await (await suspendAccount(seeker)).liftSuspension();
    const restoredSeeker = await signIn(server, 'seeker', seeker.email);
    expect((await restoredSeeker.get('/me')).body.notifications_enabled).toBe(true);
    expect(await listStackIds(server)).toEqual([seeker.id]);
    expect((await sendText(restoredSeeker, id)).status).toBe(200);
  });

  test("keeps the user's own blocks", async () => {
    const { recruiter, seeker, id } = await createConversation(server);
    await seeker.put(`/me/blocks/${recruiter.id}`);
    await (await suspendAccount(seeker)).liftSuspension();
    expect((await sendText(recruiter, id)).body.code).toBe('conversation_closed');
  });
});

test('deletion erases the reason of a suspension hashed under a previous secret', async () => {
  const { deleteAccount } = await suspendAccount(await createVisibleSeeker(server));
  await server.db.updateTable('suspensions').set({ email_hash: 'previous-hash' }).execute();
  await deleteAccount();
  const suspensions = await server.db.selectFrom('suspensions').select('reason').execute();
  expect(suspensions).toEqual([{ reason: '' }]);
});

test('an admin cannot delete an account that is not suspended', async () => {
  const seeker = await signIn(server, 'seeker');
  await (await signInStaff(server, 'admin')).post(`/staff/users/${seeker.id}/delete`);
  expect((await seeker.get('/me')).status).toBe(200);
});

test('unsubscribing during a suspension still holds once it is lifted', async () => {
  const seeker = await createVisibleSeeker(server);
  const { liftSuspension } = await suspendAccount(seeker);
  await server.anonymous.post(createUnsubscribeUrl(server.services.config, seeker.id));
  await liftSuspension();
  const account = await signIn(server, 'seeker', seeker.email);
  expect((await account.get('/me')).body.notifications_enabled).toBe(false);
});

test('lifting a suspension restores a thread whose other member left meanwhile', async () => {
  const { recruiter, seeker, url } = await createConversation(server);
  const { liftSuspension } = await suspendAccount(seeker);
  await recruiter.delete('/me');
  await liftSuspension();
  const account = await signIn(server, 'seeker', seeker.email);
  expect((await account.get(url)).body).toMatchObject({ is_closed: true, counterpart: null });
});
