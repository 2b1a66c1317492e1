import { DAY_MS } from '@onhand/core/durations';
import { describe, expect, test } from 'vitest';
import { runTransaction } from '../../src/db/transaction';
import { suspendDeletedAccount } from '../../src/features/moderation/suspensions';
import { hashEmail } from '../../src/lib/keyed-hash';
import {
  type Account,
  changeEmail,
  readLatestCode,
  requestEmailChange,
  signIn,
} from '../support/accounts';
import { createConversation, createRecruiter, openConversation } from '../support/chat';
import { runDueJobs, runScheduledJob } from '../support/jobs';
import { setUpTestServer } from '../support/test-server';

const NEW_EMAIL = 'new@example.com';
const server = await setUpTestServer();

function requestCodes(account: Account, email = NEW_EMAIL) {
  return requestEmailChange(server, account, email);
}

/** Resolves to the error code. */
async function attemptChange(account: Account) {
  return (await account.put('/me/email', await requestCodes(account))).body.code;
}

function getWrongCode(code: string | undefined) {
  return code === '000000' ? '111111' : '000000';
}

async function countAllowedExports(account: Account, attemptCount: number) {
  const responses = await Promise.all(
    Array.from({ length: attemptCount }, () => account.get('/me/export')),
  );
  return responses.filter(({ status }) => status === 200).length;
}

test('only the new address signs in to the account', async () => {
  const seeker = await signIn(server, 'seeker');
  await changeEmail(server, seeker, NEW_EMAIL);
  expect((await signIn(server, 'seeker', NEW_EMAIL)).id).toBe(seeker.id);
  expect((await signIn(server, 'seeker', seeker.email)).id).not.toBe(seeker.id);
});

test('tells the previous address, even with notifications off', async () => {
  const seeker = await signIn(server, 'seeker');
  await seeker.put('/me/settings', { notifications_enabled: false });
  await changeEmail(server, seeker, NEW_EMAIL);
  await runDueJobs(server);
  expect(server.mails.at(-1)).toMatchObject({
    to: seeker.email,
    subject: 'The email of your OnHand account has changed',
  });
});

test('reveals that an address is taken only for the right code', async () => {
  await signIn(server, 'recruiter', NEW_EMAIL);
  const seeker = await signIn(server, 'seeker');
  const body = await requestCodes(seeker);
  const wrongCode = getWrongCode(body.code);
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
  expect(await attemptChange(seeker)).toBe('account_suspended');
  expect((await seeker.get('/me')).body.email).toBe(seeker.email);
});

test('refuses a fourth change in a day', async () => {
  let seeker = await signIn(server, 'seeker');
  for (let count = 0; count < 3; count++) seeker = await changeEmail(server, seeker);
  expect(await attemptChange(seeker)).toBe('rate_limited');
});

describe.each(['current_email_code', 'code'] as const)('a wrong %s', (field) => {
  async function submitWrongCode(account: Account, attemptCount = 1) {
    const body = await requestCodes(account);
    const wrongBody = { ...body, [field]: getWrongCode(body[field]) };
    const [response] = await Promise.all(
      Array.from({ length: attemptCount }, () => account.put('/me/email', wrongBody)),
    );
    return { error: response.body, validBody: body };
  }

  test('is refused and named', async () => {
    const { error } = await submitWrongCode(await signIn(server, 'seeker'));
    expect(error.fields).toEqual({ [field]: { code: 'invalid_code' } });
  });

  test('leaves both codes valid', async () => {
    const seeker = await signIn(server, 'seeker');
    const { validBody } = await submitWrongCode(seeker);
    expect((await seeker.put('/me/email', validBody)).status).toBe(200);
  });

  test('counts against a limit that new codes do not reset', async () => {
    const seeker = await signIn(server, 'seeker');
    await submitWrongCode(seeker, 15);
    expect(await attemptChange(seeker)).toBe('rate_limited');
  });
});

describe('the code to the current address', () => {
  test('comes in a mail that names the new address', async () => {
    const seeker = await signIn(server, 'seeker');
    await requestCodes(seeker);
    expect(server.mails.at(-1)).toMatchObject({
      to: seeker.email,
      text: expect.stringContaining(NEW_EMAIL),
    });
  });

  test('authorises no other address', async () => {
    const seeker = await signIn(server, 'seeker');
    const otherBody = await requestCodes(seeker, 'other@example.com');
    const { current_email_code } = await requestCodes(seeker);
    const { body } = await seeker.put('/me/email', { ...otherBody, current_email_code });
    expect(body.code).toBe('invalid_code');
  });

  test('does not sign in', async () => {
    const seeker = await signIn(server, 'seeker');
    const body = { email: seeker.email, code: (await requestCodes(seeker)).current_email_code };
    expect((await server.anonymous.post('/auth/verify', body)).body.code).toBe('invalid_code');
  });
});

describe('the code to the new address', () => {
  test('does not sign in', async () => {
    const body = await requestCodes(await signIn(server, 'seeker'));
    expect((await server.anonymous.post('/auth/verify', body)).body.code).toBe('invalid_code');
  });

  test('does not work for another account', async () => {
    const otherUser = await signIn(server, 'seeker');
    const { current_email_code } = await requestCodes(otherUser);
    const body = { ...(await requestCodes(await signIn(server, 'seeker'))), current_email_code };
    expect((await otherUser.put('/me/email', body)).body.code).toBe('invalid_code');
  });

  test('cannot be a sign-in code', async () => {
    const seeker = await signIn(server, 'seeker');
    const validBody = await requestCodes(seeker);
    await server.anonymous.post('/auth/request-code', { email: NEW_EMAIL });
    const body = { ...validBody, code: readLatestCode(server, NEW_EMAIL) };
    expect((await seeker.put('/me/email', body)).body.code).toBe('invalid_code');
  });
});

describe('the account keeps', () => {
  test('its rate limit counts', async () => {
    const recruiter = await signIn(server, 'recruiter');
    await countAllowedExports(recruiter, 8);
    await changeEmail(server, recruiter);
    expect(await countAllowedExports(recruiter, 3)).toBe(2);
  });

  test('the same counts after changing back', async () => {
    const recruiter = await signIn(server, 'recruiter');
    await countAllowedExports(recruiter, 8);
    await changeEmail(server, await changeEmail(server, recruiter), recruiter.email);
    expect(await countAllowedExports(recruiter, 3)).toBe(2);
  });

  test('a block against a deleted account that had its previous email', async () => {
    const { recruiter, seeker } = await createConversation(server);
    await seeker.put(`/me/blocks/${recruiter.id}`);
    await recruiter.delete('/me');
    const newRecruiter = await createRecruiter(server, recruiter.email);
    await changeEmail(server, newRecruiter);
    expect((await openConversation(newRecruiter, seeker)).body.code).toBe('conversation_closed');
  });
});

describe('a sign-up with the previous address', () => {
  async function changeBlockedEmail() {
    const { recruiter, seeker } = await createConversation(server);
    await seeker.put(`/me/blocks/${recruiter.id}`);
    return {
      seeker,
      previousEmail: recruiter.email,
      recruiter: await changeEmail(server, recruiter),
    };
  }

  /** Resolves to the error code, or to undefined if the conversation opens. */
  async function attemptContact(email: string, seeker: Account) {
    return (await openConversation(await createRecruiter(server, email), seeker)).body.code;
  }

  test('is blocked while the blocked account exists', async () => {
    const { seeker, previousEmail } = await changeBlockedEmail();
    expect(await attemptContact(previousEmail, seeker)).toBe('conversation_closed');
  });

  test('is blocked after the blocked account is deleted', async () => {
    const { recruiter, seeker, previousEmail } = await changeBlockedEmail();
    await recruiter.delete('/me');
    expect(await attemptContact(previousEmail, seeker)).toBe('conversation_closed');
  });

  test('is blocked after a second change', async () => {
    const { recruiter, seeker, previousEmail } = await changeBlockedEmail();
    await changeEmail(server, recruiter);
    await recruiter.delete('/me');
    expect(await attemptContact(previousEmail, seeker)).toBe('conversation_closed');
  });

  test('is not blocked a year after the change', async () => {
    const { seeker, previousEmail } = await changeBlockedEmail();
    server.clock.advanceTime(365 * DAY_MS);
    await runScheduledJob(server, 'delete_expired_email_links');
    expect(await attemptContact(previousEmail, seeker)).toBeUndefined();
  });

  test('inherits the rate limit counts of both addresses, each once', async () => {
    const recruiter = await signIn(server, 'recruiter');
    await countAllowedExports(recruiter, 3);
    await changeEmail(server, recruiter);
    await countAllowedExports(recruiter, 5);
    await recruiter.delete('/me');
    const newRecruiter = await signIn(server, 'recruiter', recruiter.email);
    expect(await countAllowedExports(newRecruiter, 3)).toBe(2);
  });
});
