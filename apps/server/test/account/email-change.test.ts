import { describe, expect, test } from 'vitest';
import { runTransaction } from '../../src/db/transaction';
import { suspendDeletedAccount } from '../../src/features/moderation/suspensions';
import { hashEmail } from '../../src/lib/keyed-hash';
import { type Account, readLatestCode, signIn } from '../support/accounts';
import { createConversation, createRecruiter, openConversation } from '../support/chat';
import { runDueJobs } from '../support/jobs';
import { setUpTestServer } from '../support/test-server';

const NEW_EMAIL = 'new@example.com';
const server = await setUpTestServer();

async function requestCode(account: Account, email = NEW_EMAIL) {
  expect((await account.post('/me/email/request-code', { email })).status).toBe(204);
  return { email, code: readLatestCode(server, email) };
}

async function changeEmail(account: Account, email = NEW_EMAIL) {
  return (await account.put('/me/email', await requestCode(account, email))).body;
}

async function countAllowedExports(account: Account, attemptCount: number) {
  const responses = await Promise.all(
    Array.from({ length: attemptCount }, () => account.get('/me/export')),
  );
  return responses.filter(({ status }) => status === 200).length;
}

test('only the new address signs in to the account', async () => {
  const seeker = await signIn(server, 'seeker');
  await changeEmail(seeker);
  expect((await signIn(server, 'seeker', NEW_EMAIL)).id).toBe(seeker.id);
  expect((await signIn(server, 'seeker', seeker.email)).id).not.toBe(seeker.id);
});

test('tells the previous address, even with notifications off', async () => {
  const seeker = await signIn(server, 'seeker');
  await seeker.put('/me/settings', { notifications_enabled: false });
  await changeEmail(seeker);
  await runDueJobs(server);
  expect(server.mails.at(-1)).toMatchObject({
    to: seeker.email,
    subject: 'The email of your OnHand account has changed',
  });
});

test('reveals that an address is taken only for the right code', async () => {
  await signIn(server, 'recruiter', NEW_EMAIL);
  const seeker = await signIn(server, 'seeker');
  const body = await requestCode(seeker);
  const wrongCode = body.code === '000000' ? '111111' : '000000';
  expect((await seeker.put('/me/email', { ...body, code: wrongCode })).body.code).toBe(
    'invalid_code',
  );
  expect((await seeker.put('/me/email', body)).body.code).toBe('email_taken');
});

test('refuses the address of a suspended, deleted account', async () => {
  await runTransaction(server.services, (context) =>
    suspendDeletedAccount(context, hashEmail(context.config, NEW_EMAIL)),
  );
  const seeker = await signIn(server, 'seeker');
  expect((await changeEmail(seeker)).code).toBe('account_suspended');
  expect((await seeker.get('/me')).body.email).toBe(seeker.email);
});

test('refuses a fourth change in a day', async () => {
  const seeker = await signIn(server, 'seeker');
  for (const index of [1, 2, 3]) await changeEmail(seeker, `address${index}@example.com`);
  expect((await changeEmail(seeker)).code).toBe('rate_limited');
});

describe('the code', () => {
  test('does not sign in', async () => {
    const body = await requestCode(await signIn(server, 'seeker'));
    expect((await server.anonymous.post('/auth/verify', body)).body.code).toBe('invalid_code');
  });

  test('does not work for another account', async () => {
    const body = await requestCode(await signIn(server, 'seeker'));
    const otherUser = await signIn(server, 'seeker');
    expect((await otherUser.put('/me/email', body)).body.code).toBe('invalid_code');
  });

  test('cannot be a sign-in code', async () => {
    const seeker = await signIn(server, 'seeker');
    await server.anonymous.post('/auth/request-code', { email: NEW_EMAIL });
    const body = { email: NEW_EMAIL, code: readLatestCode(server, NEW_EMAIL) };
    expect((await seeker.put('/me/email', body)).body.code).toBe('invalid_code');
  });
});

describe('the account keeps', () => {
  test('its rate limit counts', async () => {
    const recruiter = await signIn(server, 'recruiter');
    await countAllowedExports(recruiter, 8);
    await changeEmail(recruiter);
    expect(await countAllowedExports(recruiter, 3)).toBe(2);
  });

  test('the same counts after changing back', async () => {
    const recruiter = await signIn(server, 'recruiter');
    await countAllowedExports(recruiter, 8);
    await changeEmail(recruiter);
    await changeEmail(recruiter, recruiter.email);
    expect(await countAllowedExports(recruiter, 3)).toBe(2);
  });

  test('a block against a deleted account that had its previous email', async () => {
    const { recruiter, seeker } = await createConversation(server);
    await seeker.put(`/me/blocks/${recruiter.id}`);
    await recruiter.delete('/me');
    const newRecruiter = await createRecruiter(server, recruiter.email);
    expect((await changeEmail(newRecruiter)).email).toBe(NEW_EMAIL);
    expect((await openConversation(newRecruiter, seeker)).body.code).toBe('conversation_closed');
  });
});
