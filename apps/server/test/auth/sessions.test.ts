import { DAY_MS } from '@onhand/core/durations';
import { describe, expect, test } from 'vitest';
import { readLatestCode, signIn } from '../support/accounts';
import { createApiClient } from '../support/api-client';
import { runScheduledJob } from '../support/jobs';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

test('signing out ends that session only', async () => {
  const phone = await signIn(server, 'seeker');
  const laptop = await signIn(server, 'seeker', phone.email);
  await phone.post('/auth/sign-out');
  expect((await phone.get('/me')).status).toBe(401);
  expect((await laptop.get('/me')).status).toBe(200);
});

test('each use extends a session', async () => {
  const seeker = await signIn(server, 'seeker');
  server.clock.advanceTime(29 * DAY_MS);
  await seeker.get('/me');
  server.clock.advanceTime(29 * DAY_MS);
  expect((await seeker.get('/me')).status).toBe(200);
});

test('a session expires 30 days after its last use', async () => {
  const seeker = await signIn(server, 'seeker');
  server.clock.advanceTime(30 * DAY_MS);
  expect((await seeker.get('/me')).status).toBe(401);
});

test('the cleanup job deletes expired sessions only', async () => {
  await signIn(server, 'seeker');
  server.clock.advanceTime(30 * DAY_MS);
  const activeSeeker = await signIn(server, 'seeker');
  await runScheduledJob(server, 'delete_expired_credentials');
  const sessions = await server.db.selectFrom('sessions').select('user_id').execute();
  expect(sessions).toEqual([{ user_id: activeSeeker.id }]);
});

test('a token with another signature is refused', async () => {
  const { token } = await signIn(server, 'seeker');
  const authorization = `Bearer ${token.replace(/[^.]+$/, 'A'.repeat(43))}`;
  const client = createApiClient(server.app, { headers: { authorization } });
  expect((await client.get('/me')).status).toBe(401);
});

describe('cookies', () => {
  test('sign-in sets a cookie that scripts and other sites cannot use', async () => {
    const email = 'ines@example.com';
    await server.anonymous.post('/auth/request-code', { email });
    const body = { email, code: readLatestCode(server, email), role: 'seeker' };
    const { headers } = await server.anonymous.post('/auth/verify', body);
    expect(headers['set-cookie']).toMatch(/^session=.+; HttpOnly; Secure; SameSite=Lax$/);
  });

  test.each([
    ['ines@example.com', { origin: 'https://onhand.test' }, 401],
    ['paul@example.com', { origin: 'https://onhand.test' }, 401],
    ['ines@example.com', {}, 401],
    ['paul@example.com', {}, 200],
  ])(
    "after %s signs in with headers %j, the session in Inès's cookie answers %i",
    async (email, originHeader, expectedStatus) => {
      const previousAccount = await signIn(server, 'seeker', 'ines@example.com');
      const headers = { cookie: `session=${previousAccount.token}`, ...originHeader };
      const client = createApiClient(server.app, { headers });
      await client.post('/auth/request-code', { email });
      const code = readLatestCode(server, email);
      expect((await client.post('/auth/verify', { email, code, role: 'seeker' })).status).toBe(200);
      expect((await previousAccount.get('/me')).status).toBe(expectedStatus);
    },
  );

  test.each([
    [{ origin: 'https://onhand.test' }, 200],
    [{ origin: 'https://other.test' }, 403],
    [{}, 403],
  ])('a cookie write with headers %j answers %i', async (originHeader, expectedStatus) => {
    const { token } = await signIn(server, 'seeker');
    const headers = { cookie: `session=${token}`, ...originHeader };
    const browser = createApiClient(server.app, { headers });
    const { status } = await browser.put('/me/availability', { is_available: false });
    expect(status).toBe(expectedStatus);
  });
});
