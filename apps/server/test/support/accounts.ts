import { randomUUID } from 'node:crypto';
import type { Role } from '@onhand/core/contract/endpoint';
import type { CvSection } from '@onhand/core/cv/content';
import { LYON, PARIS, WAITER } from '@onhand/core/testing/catalog-ids';
import { expect } from 'vitest';
import { createApiClient } from './api-client';
import type { TestServer } from './test-server';

export { LYON, PARIS, WAITER };

export type Account = Awaited<ReturnType<typeof signIn>>;

export function readLatestCode(server: TestServer, email: string) {
  return server.mails.findLast((mail) => mail.to === email)?.subject.match(/\d{6}/)?.[0];
}

/** Signs in through the API in English, creating the account if `email` is new. */
export async function signIn(
  server: TestServer,
  role: Role,
  email = `${randomUUID()}@example.com`,
) {
  const client = createApiClient(server.app, { headers: { 'accept-language': 'en' } });
  await client.post('/auth/request-code', { email });
  const code = readLatestCode(server, email);
  const { body } = await client.post('/auth/verify', { email, code, role });
  const token: string = body.token;
  const id: string = body.user.id;
  const headers = { authorization: `Bearer ${token}` };
  return { ...createApiClient(server.app, { headers }), id, email, token };
}

/** Creates a seeker in the Waiter · Lyon stack. `sections` adds or replaces section bodies. */
export async function createVisibleSeeker(
  server: TestServer,
  sections: Partial<Record<CvSection, object>> = {},
) {
  const seeker = await signIn(server, 'seeker');
  const bodies = {
    identity: { first_name: 'Inès' },
    activities: { activity_ids: [WAITER] },
    locations: { city_ids: [LYON] },
    ...sections,
  };
  for (const [section, body] of Object.entries(bodies)) {
    expect(await seeker.put(`/me/cv/${section}`, body)).toMatchObject({ status: 200 });
  }
  return seeker;
}

/** Returns the body of `PUT /me/email`, with the codes from both mailboxes. */
export async function requestEmailChange(server: TestServer, account: Account, email: string) {
  expect((await account.post('/me/email/request-code', { email })).status).toBe(204);
  return {
    email,
    code: readLatestCode(server, email),
    current_email_code: readLatestCode(server, account.email),
  };
}

/** Returns `account` with its new email. */
export async function changeEmail(
  server: TestServer,
  account: Account,
  email = `${randomUUID()}@example.com`,
) {
  const body = await requestEmailChange(server, account, email);
  expect(await account.put('/me/email', body)).toMatchObject({ status: 200 });
  return { ...account, email };
}
