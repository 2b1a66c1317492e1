import { candidateEndpoints } from '@onhand/core/contract/candidates';
import { healthEndpoints } from '@onhand/core/contract/health';
import { stackEndpoints } from '@onhand/core/contract/stack';
import { MINUTE_MS } from '@onhand/core/durations';
import { onlineManager } from '@tanstack/react-query';

import { buildApiUrl, resolveApiUrl } from '@/lib/api/api-url';
import { callApi } from '@/lib/api/call-api';
import { ApiError, NetworkError } from '@/lib/api/errors';
import { setLocale } from '@/lib/i18n/locale';

import { api } from '../support/in-memory-api';

const { getHealth } = healthEndpoints;

test('repeats array parameters and omits undefined ones', async () => {
  const page = { items: [], next_cursor: null, total: 0, is_total_capped: false };
  api.setHandler(stackEndpoints.getStack, () => page);
  const query = { activity_id: 1, city_id: 2, skill: ['B&B', 'Œnologie'], weekday: [0] };
  await callApi('GET /stack', { query: { ...query, cursor: undefined } });
  expect(api.getRequests(stackEndpoints.getStack)[0]?.query).toEqual({
    ...query,
    contract_type: [],
  });
});

test('encodes path parameters', () => {
  expect(buildApiUrl(candidateEndpoints.getPublicCv.path, { id: 'a/b?c' })).toBe(
    'https://api.onhand.test/candidates/a%2Fb%3Fc',
  );
});

test.each([
  ['/photos/1?size=thumbnail', 'https://api.onhand.test/photos/1?size=thumbnail'],
  ['file:///cache/photo.jpg', 'file:///cache/photo.jpg'],
])('resolves the photo URL %s', (photoUrl, expectedUrl) => {
  expect(resolveApiUrl(photoUrl)).toBe(expectedUrl);
});

test.each(['en', 'fr'] as const)('sends Accept-Language: %s', async (locale) => {
  await setLocale(locale);
  await callApi('GET /health');
  expect(api.getRequests(getHealth)[0]?.headers.get('Accept-Language')).toBe(locale);
});

test("rejects with the server's code and Retry-After", async () => {
  api.setHandler(getHealth, () => {
    throw new ApiError('rate_limited', { retryAfterSeconds: 30 });
  });
  await expect(callApi('GET /health')).rejects.toMatchObject({
    code: 'rate_limited',
    status: 429,
    retryAfterSeconds: 30,
  });
});

test('times out with a NetworkError', async () => {
  api.connection = 'unresponsive';
  const outcome = callApi('GET /health').catch((error) => error);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(await outcome).toBeInstanceOf(NetworkError);
});

test('a cancelled request leaves the app online', async () => {
  api.connection = 'unresponsive';
  const controller = new AbortController();
  const request = callApi('GET /health', { signal: controller.signal });
  controller.abort();
  await expect(request).rejects.toThrow('aborted');
  expect(onlineManager.isOnline()).toBe(true);
});

test("a proxy's 502 page counts as offline", async () => {
  globalThis.fetch = async () => new Response('<h1>Bad Gateway</h1>', { status: 502 });
  await expect(callApi('GET /health')).rejects.toMatchObject({ code: 'service_unavailable' });
  expect(onlineManager.isOnline()).toBe(false);
});

test('a 200 response that is not JSON is a NetworkError', async () => {
  globalThis.fetch = async () => new Response('<h1>Wi-Fi login</h1>');
  await expect(callApi('GET /health')).rejects.toThrow(NetworkError);
});

test('a 200 response does not confirm a request that expects 204', async () => {
  globalThis.fetch = async () => new Response('<h1>Wi-Fi login</h1>');
  await expect(callApi('POST /auth/sign-out')).rejects.toThrow(NetworkError);
});

test.each([
  null,
  { code: 'added_later' },
  { code: 'constructor' },
  { code: 'validation_failed', fields: { email: { code: 'added_later' } } },
])('the error body %j gets a generic code', async (body) => {
  globalThis.fetch = async () => new Response(JSON.stringify(body), { status: 400 });
  await expect(callApi('GET /health')).rejects.toMatchObject({
    code: 'malformed_request',
    fields: undefined,
  });
});
