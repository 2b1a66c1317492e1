import { ALL_ENDPOINTS } from '@onhand/core/contract/all-endpoints';
import { expect, test } from 'vitest';
import { ALL_ROUTES } from '../../src/all-features';
import { readLatestCode, signIn } from '../support/accounts';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

test('routes and contract entries correspond one to one', () => {
  const formatEndpoint = ({ method, path }) => `${method} ${path}`;
  const routedEndpoints = ALL_ROUTES.map((route) => formatEndpoint(route.endpoint));
  expect(routedEndpoints.sort()).toEqual(ALL_ENDPOINTS.map(formatEndpoint).sort());
});

test.each([
  ['broken JSON', 'application/json', '{"email":', 'malformed_request'],
  ['an empty body', 'application/json', '', 'validation_failed'],
  ['a __proto__ key', 'application/json', '{"__proto__":{}}', 'malformed_request'],
  ['a JSON array', 'application/json', '[]', 'validation_failed'],
  ['XML', 'application/xml', '<email/>', 'unsupported_media_type'],
  ['a 1 MB body', 'application/json', `"${'a'.repeat(1_000_000)}"`, 'payload_too_large'],
])('%s gets an error body', async (_name, contentType, body, expectedCode) => {
  const response = await server.anonymous.sendRequest({
    method: 'POST',
    url: '/auth/request-code',
    headers: { 'content-type': contentType },
    body,
  });
  expect(response.body).toMatchObject({ code: expectedCode, message: expect.any(String) });
});

test.each([
  ['POST', '/auth/sign-out'],
  ['PUT', '/me/blocks/:user_id'],
  ['DELETE', '/me'],
] as const)('%s %s accepts a JSON Content-Type without a body', async (method, path) => {
  const seeker = await signIn(server, 'seeker');
  const recruiter = await signIn(server, 'recruiter');
  const url = path.replace(':user_id', recruiter.id);
  const headers = { 'content-type': 'application/json; charset=utf-8' };
  expect((await seeker.sendRequest({ method, url, headers })).status).toBe(204);
});

test.each([
  ['/candidates/%zz', 'malformed_request'],
  ['/candidates/42', 'validation_failed'],
  ['/me/unknown', 'not_found'],
])('GET %s answers %s', async (url, expectedCode) => {
  expect((await server.anonymous.get(url)).body.code).toBe(expectedCode);
});

test('logs hold no code, token, email or phone', async () => {
  const identity = { first_name: 'Inès', phone: '+33698765432' };
  const seeker = await signIn(server, 'seeker');
  expect((await seeker.put('/me/cv/identity', identity)).status).toBe(200);
  const log = server.logLines.join('');
  expect(log).toContain('/me/cv/identity');
  expect(log).not.toMatch(new RegExp(`\\b${readLatestCode(server, seeker.email)}\\b`));
  for (const secret of [seeker.token, seeker.email, identity.phone]) {
    expect(log).not.toContain(secret);
  }
});
