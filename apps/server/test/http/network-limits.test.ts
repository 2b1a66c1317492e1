import { MINUTE_MS } from '@onhand/core/durations';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { buildApp } from '../../src/app';
import { signIn } from '../support/accounts';
import { createApiClient } from '../support/api-client';
import { listenOnLoopback, openSocket } from '../support/sockets';
import { setUpTestServer } from '../support/test-server';

const CV_LIMIT = 1000;
const CV_URL = '/candidates/42';
const PROXY_ADDRESS = '192.0.2.1';

const server = await setUpTestServer();
const origin = await listenOnLoopback(server);

// The limiter reads the system clock, so a slow run could otherwise cross a window's end.
beforeAll(() => void vi.useFakeTimers({ toFake: ['Date'] }));
afterAll(() => void vi.useRealTimers());

async function getRemainingCount(app, remoteAddress: string, headers = {}, url = CV_URL) {
  const response = await app.inject({ url, remoteAddress, headers });
  return Number(response.headers['x-ratelimit-remaining']);
}

test.each([
  ['GET', '/stack', 1200],
  ['POST', '/stack/changes', 1200],
  ['GET', CV_URL, CV_LIMIT],
  ['GET', '/photos/42', 12_000],
  ['GET', '/me', 12_000],
  ['GET', '/staff/sign-in', 12_000],
  ['GET', '/unknown', 12_000],
] as const)('%s %s states a limit of %i', async (method, url, expectedLimit) => {
  const { headers } = await server.anonymous.sendRequest({ method, url });
  expect(Number(headers['x-ratelimit-limit'])).toBe(expectedLimit);
});

describe('a network at its limit of CVs', () => {
  const client = createApiClient(server.app, { remoteAddress: '203.0.113.1' });
  beforeAll(async () => {
    for (let index = 0; index < CV_LIMIT; index++) {
      expect((await client.get(CV_URL)).status).not.toBe(429);
    }
  });

  test('gets 429 with Retry-After', async () => {
    expect(await client.get(CV_URL)).toMatchObject({
      status: 429,
      headers: { 'retry-after': '60' },
      body: { code: 'rate_limited' },
    });
  });

  test('still reaches other endpoints', async () => {
    expect((await client.get('/xp-rules')).status).toBe(200);
  });

  test('does not affect another network', async () => {
    expect(await getRemainingCount(server.app, '203.0.113.2')).toBe(CV_LIMIT - 1);
  });

  test('is served again after a minute', async () => {
    vi.advanceTimersByTime(MINUTE_MS);
    expect((await client.get(CV_URL)).status).not.toBe(429);
  });
});

test('the addresses of one IPv6 /64 share a count', async () => {
  await getRemainingCount(server.app, '2001:db8::1');
  expect(await getRemainingCount(server.app, '2001:db8::2')).toBe(CV_LIMIT - 2);
});

test('a socket upgrade is counted', async () => {
  const initialCount = await getRemainingCount(server.app, '127.0.0.1', {}, '/me');
  await openSocket(origin);
  expect(await getRemainingCount(server.app, '127.0.0.1', {}, '/me')).toBe(initialCount - 2);
});

describe('forwarded headers', () => {
  async function buildAppBehind(trustedProxies: string[]) {
    const config = { ...server.services.config, trustedProxies };
    const app = await buildApp({ ...server.services, config });
    onTestFinished(() => app.close());
    return app;
  }

  test.each([
    ['is empty', []],
    ['names another address', [PROXY_ADDRESS]],
  ])('do not change the network when TRUST_PROXY %s', async (_name, trustedProxies) => {
    const app = await buildAppBehind(trustedProxies);
    await getRemainingCount(app, '203.0.113.1', { 'x-forwarded-for': '198.51.100.1' });
    expect(await getRemainingCount(app, '203.0.113.1')).toBe(CV_LIMIT - 2);
  });

  test('give the address that a trusted proxy appended, not one that the client sent', async () => {
    const app = await buildAppBehind([PROXY_ADDRESS]);
    await getRemainingCount(app, PROXY_ADDRESS, { 'x-forwarded-for': '198.51.100.1, 203.0.113.1' });
    expect(await getRemainingCount(app, '203.0.113.1')).toBe(CV_LIMIT - 2);
  });

  test('from an untrusted address cannot make another origin pass as this one', async () => {
    const { token } = await signIn(server, 'seeker');
    const client = createApiClient(await buildAppBehind([PROXY_ADDRESS]), {
      cookies: { session: token },
      headers: {
        origin: 'https://other.test',
        'x-forwarded-host': 'other.test',
        'x-forwarded-proto': 'https',
      },
    });
    expect((await client.post('/auth/sign-out')).body.code).toBe('untrusted_origin');
  });
});
