import { CLOSE_CODES } from '@onhand/core/contract/events';
import { DAY_MS, HOUR_MS } from '@onhand/core/durations';
import { describe, expect, test } from 'vitest';
import { type Account, readLatestCode, signIn } from '../support/accounts';
import { createApiClient } from '../support/api-client';
import { runScheduledJob } from '../support/jobs';
import { listenOnLoopback, openAuthenticatedSocket } from '../support/sockets';
import { setUpTestServer } from '../support/test-server';

const EMAIL = 'ines@example.com';
const server = await setUpTestServer();
const origin = await listenOnLoopback(server);

async function signInTwice() {
  const phone = await signIn(server, 'seeker', EMAIL);
  server.clock.advanceTime(HOUR_MS);
  return { phone, laptop: await signIn(server, 'seeker', EMAIL) };
}

async function listSessions(account: Account) {
  return (await account.get('/me/sessions')).body.items;
}

async function isRevoked(account: Account) {
  return (await account.get('/auth/revocation')).body.is_revoked;
}

test.each([
  [
    'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0',
    'Firefox',
    'Windows',
    false,
  ],
  [
    'Mozilla/5.0 (iPhone; CPU iPhone OS 18_5 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.5 Mobile/15E148 Safari/604.1',
    'Safari',
    'iOS',
    true,
  ],
  ['okhttp/4.12.0', 'OnHand', 'Android', true],
  ['OnHand/1 CFNetwork/3826.500.131 Darwin/24.5.0', 'OnHand', 'iOS', true],
  ['unknown', null, null, false],
])('names the device of %s', async (userAgent, client_name, system_name, is_mobile) => {
  const account = await signIn(server, 'seeker', EMAIL);
  const device = createApiClient(server.app, { headers: { 'user-agent': userAgent } });
  await device.post('/auth/request-code', { email: EMAIL });
  await device.post('/auth/verify', { email: EMAIL, code: readLatestCode(server, EMAIL) });
  expect((await listSessions(account))[1]).toMatchObject({ client_name, system_name, is_mobile });
});

test('lists the current device first', async () => {
  const { phone } = await signInTwice();
  expect(await listSessions(phone)).toMatchObject([{ is_current: true }, { is_current: false }]);
});

test('omits expired sessions', async () => {
  await signIn(server, 'seeker', EMAIL);
  server.clock.advanceTime(30 * DAY_MS);
  expect(await listSessions(await signIn(server, 'seeker', EMAIL))).toHaveLength(1);
});

test('signing a device out closes its socket', async () => {
  const { phone, laptop } = await signInTwice();
  const { closeCode } = await openAuthenticatedSocket(origin, phone);
  await laptop.delete(`/me/sessions/${(await listSessions(laptop))[1].id}`);
  expect(await closeCode).toBe(CLOSE_CODES.sessionEnded);
});

test('signing the other devices out spares the current one and other users', async () => {
  const { phone, laptop } = await signInTwice();
  const otherUser = await signIn(server, 'seeker');
  await laptop.delete('/me/sessions');
  const responses = await Promise.all(
    [phone, laptop, otherUser].map((client) => client.get('/me')),
  );
  expect(responses.map(({ status }) => status)).toEqual([401, 200, 200]);
});

describe('a token', () => {
  test('is revoked by a remote sign-out', async () => {
    const { phone, laptop } = await signInTwice();
    await laptop.delete('/me/sessions');
    expect([await isRevoked(phone), await isRevoked(laptop)]).toEqual([true, false]);
  });

  test('is not revoked by its expiry', async () => {
    const phone = await signIn(server, 'seeker');
    server.clock.advanceTime(31 * DAY_MS);
    await runScheduledJob(server, 'delete_expired_credentials');
    expect(await isRevoked(phone)).toBe(false);
  });

  test("is revoked by the account's deletion, even after its expiry", async () => {
    const phone = await signIn(server, 'seeker', EMAIL);
    server.clock.advanceTime(31 * DAY_MS);
    await runScheduledJob(server, 'delete_expired_credentials');
    await (await signIn(server, 'seeker', EMAIL)).delete('/me');
    expect(await isRevoked(phone)).toBe(true);
  });
});
