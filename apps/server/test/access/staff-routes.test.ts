import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { STAFF_ROUTES } from '../../src/features/staff/feature';
import { createStaffBrowser, signInStaff } from '../support/staff';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

/** Every other route must be for admins only. */
const AGENT_PATH =
  /^\/staff\/((inbox|reports|verifications)\b.*|users(\/:user_id(\/(suspend|lift-suspension))?)?)$/;

describe.each(STAFF_ROUTES)('$method $path', ({ method, path }) => {
  const url = path.replace(/:\w+/g, randomUUID());

  test('sends a visitor to sign-in', async () => {
    const { headers } = await createStaffBrowser(server).sendRequest(method, url);
    expect(headers.location).toBe('/staff/sign-in');
  });

  test(AGENT_PATH.test(path) ? 'serves an agent' : 'refuses an agent', async () => {
    const { status } = await (await signInStaff(server, 'agent')).sendRequest(method, url);
    expect(status).toBeOneOf(AGENT_PATH.test(path) ? [200, 400, 404] : [403]);
  });

  if (method === 'POST') {
    test('refuses another origin', async () => {
      const admin = await signInStaff(server, 'admin');
      admin.headers.origin = 'https://other.test';
      expect((await admin.post(url)).status).toBe(403);
    });
  }
});
