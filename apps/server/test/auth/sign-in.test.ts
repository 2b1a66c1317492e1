import { HOUR_MS, MINUTE_MS } from '@onhand/core/durations';
import { describe, expect, test, vi } from 'vitest';
import { RecipientRejectedError } from '../../src/lib/ports';
import { readLatestCode, signIn } from '../support/accounts';
import { createApiClient } from '../support/api-client';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
const email = 'ines@example.com';

async function requestCode(client = server.anonymous) {
  await client.post('/auth/request-code', { email });
  return readLatestCode(server, email)!;
}

function verifyCode(code: string, client = server.anonymous) {
  return client.post('/auth/verify', { email, code, role: 'seeker' });
}

async function submitWrongCodes(count: number, client = server.anonymous) {
  const wrongCode = readLatestCode(server, email) === '000000' ? '111111' : '000000';
  for (let index = 0; index < count; index++) await verifyCode(wrongCode, client);
}

describe('codes', () => {
  test('a right code creates the account and returns a token', async () => {
    const { body } = await verifyCode(await requestCode());
    expect(body).toMatchObject({ token: expect.any(String), user: { email, role: 'seeker' } });
  });

  test('case and spaces in the email and the code are ignored', async () => {
    await server.anonymous.post('/auth/request-code', { email: ' Ines@Example.COM ' });
    const code = readLatestCode(server, email)!;
    expect((await verifyCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`)).status).toBe(200);
  });

  test.each([
    ['en-GB,en;q=0.9', 'is your OnHand code'],
    ['de-DE,fr-CH;q=0.8,en;q=0.5', 'est votre code OnHand'],
    ['', 'est votre code OnHand'],
  ])('Accept-Language "%s" gives the subject "%s"', async (header, expectedSubject) => {
    await requestCode(createApiClient(server.app, { headers: { 'accept-language': header } }));
    expect(server.mails[0].subject).toContain(expectedSubject);
  });

  test('a code works once, even for concurrent requests', async () => {
    const code = await requestCode();
    const responses = await Promise.all([verifyCode(code), verifyCode(code), verifyCode(code)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test('a code expires after ten minutes', async () => {
    const code = await requestCode();
    server.clock.advanceTime(10 * MINUTE_MS);
    expect((await verifyCode(code)).body.code).toBe('invalid_code');
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong guesses the right code answers %i', async (guessCount, expectedStatus) => {
    const code = await requestCode();
    await submitWrongCodes(guessCount);
    expect((await verifyCode(code)).status).toBe(expectedStatus);
  });

  test('the stored code row holds neither the code nor the email', async () => {
    const code = await requestCode();
    const rows = await server.db.selectFrom('sign_in_codes').selectAll().execute();
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${email}`));
  });

  test('an address that the mail server rejects is a field error', async () => {
    vi.spyOn(server.services.mailer, 'sendMail').mockRejectedValueOnce(
      new RecipientRejectedError(),
    );
    const { body } = await server.anonymous.post('/auth/request-code', { email });
    expect(body.fields).toEqual({ email: { code: 'invalid_email' } });
  });
});

describe('roles', () => {
  test('role_required leaves the code valid', async () => {
    const code = await requestCode();
    const { body } = await server.anonymous.post('/auth/verify', { email, code });
    expect(body.code).toBe('role_required');
    expect((await verifyCode(code)).status).toBe(200);
  });

  test('a later sign-in cannot change the role', async () => {
    await signIn(server, 'recruiter', email);
    expect((await verifyCode(await requestCode())).body.user.role).toBe('recruiter');
  });
});

describe('rate limits', () => {
  const otherNetworkClient = createApiClient(server.app, { remoteAddress: '127.0.0.9' });

  test('the sixth code request in an hour is told when to retry', async () => {
    for (let index = 0; index < 5; index++) await requestCode();
    server.clock.advanceTime(20 * MINUTE_MS);
    const response = await server.anonymous.post('/auth/request-code', { email });
    expect(response).toMatchObject({ status: 429, headers: { 'retry-after': '2400' } });
  });

  test('code requests are allowed again after the window', async () => {
    for (let index = 0; index < 6; index++) await requestCode();
    server.clock.advanceTime(HOUR_MS);
    expect((await server.anonymous.post('/auth/request-code', { email })).status).toBe(204);
  });

  test('requests that fail during a mail outage are not counted', async () => {
    const sendMail = vi.spyOn(server.services.mailer, 'sendMail');
    for (let index = 0; index < 6; index++) {
      sendMail.mockRejectedValueOnce(new Error('connection refused'));
      expect((await server.anonymous.post('/auth/request-code', { email })).status).toBe(503);
    }
    expect((await server.anonymous.post('/auth/request-code', { email })).status).toBe(204);
  });

  test('a new code does not reset the limit on wrong guesses', async () => {
    await submitWrongCodes(15);
    expect((await verifyCode(await requestCode())).status).toBe(429);
  });

  test('one other network cannot lock the owner out', async () => {
    for (let index = 0; index < 25; index++) await requestCode(otherNetworkClient);
    await submitWrongCodes(55, otherNetworkClient);
    expect((await verifyCode(await requestCode())).status).toBe(200);
  });

  test('guesses from many networks reach the limit of the email', async () => {
    for (let index = 10; index < 15; index++) {
      await submitWrongCodes(
        10,
        createApiClient(server.app, { remoteAddress: `127.0.0.${index}` }),
      );
    }
    expect((await verifyCode(await requestCode())).status).toBe(429);
  });
});
