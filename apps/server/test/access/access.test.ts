import { randomUUID } from 'node:crypto';
import { ALL_ENDPOINTS, ENDPOINT_GROUPS } from '@onhand/core/contract/all-endpoints';
import type { Endpoint } from '@onhand/core/contract/endpoint';
import { describe, expect, test } from 'vitest';
import { createAccount } from '../support/accounts';
import type { ApiClient } from '../support/api-client';
import { setUpTestServer } from '../support/test-server';
import type { OtherUserCases } from './other-user-cases';

const server = await setUpTestServer();
const casesByFile = import.meta.glob<OtherUserCases>('./cases/*.ts', {
  eager: true,
  import: 'default',
});

function callEndpoint(client: ApiClient, { method, path }: Endpoint) {
  return client.sendRequest({ method, url: path.replace(/:\w+/g, randomUUID()) });
}

describe.each(ALL_ENDPOINTS)('$method $path', (endpoint) => {
  const { access, method, path } = endpoint;

  if (access === 'public' || access === 'optional') {
    test('serves an anonymous caller', async () => {
      expect(server.app.hasRoute({ method, url: path })).toBe(true);
      expect((await callEndpoint(server.anonymous, endpoint)).status).toBeOneOf([
        200, 204, 400, 404,
      ]);
    });
  } else {
    test('refuses an anonymous caller', async () => {
      expect((await callEndpoint(server.anonymous, endpoint)).body.code).toBe('unauthenticated');
    });
  }

  if (access === 'seeker' || access === 'recruiter') {
    test('refuses the wrong role', async () => {
      const account = await createAccount(server, access === 'seeker' ? 'recruiter' : 'seeker');
      expect((await callEndpoint(account, endpoint)).body.code).toBe('forbidden');
    });
  }
});

for (const [groupName, endpoints] of Object.entries(ENDPOINT_GROUPS)) {
  const casesFile = `./cases/${groupName.replace(/[A-Z]/g, '-$&').toLowerCase()}.ts`;
  for (const [name, { access, method, path }] of Object.entries(endpoints)) {
    if (access === 'public' || !path.includes(':')) continue;

    test(`${method} ${path} gives another user nothing`, async () => {
      const runCase = casesByFile[casesFile]?.[name];
      if (!runCase) throw new Error(`Add the case ${name} to ${casesFile}.`);
      expect.hasAssertions();
      await runCase(server);
    });
  }
}
