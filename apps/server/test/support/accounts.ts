import { randomUUID } from 'node:crypto';
import type { Role } from '@onhand/core/contract/endpoint';
import { LYON, PARIS, WAITER } from '@onhand/core/testing/catalog-ids';
import { expect } from 'vitest';
import { runTransaction } from '../../src/db/transaction';
import { createApiClient } from './api-client';
import { insertSeekers, insertUser, type SectionBodies } from './insert-users';
import type { TestServer } from './test-server';

export { LYON, PARIS, WAITER };

export type Account = ReturnType<typeof createAccountClient>;

function createAccountClient(
  server: TestServer,
  user: { id: string; email: string; token: string },
) {
  const headers = { authorization: `Bearer ${user.token}` };
  return { ...createApiClient(server.app, { headers }), ...user };
}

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
  return createAccountClient(server, { id: body.user.id, email, token: body.token });
}

/** Like `signIn` with a new email, but faster, because it skips the sign-in endpoints. */
export async function createAccount(server: TestServer, role: Role) {
  const user = await runTransaction(server.services, (context) => insertUser(context, role));
  return createAccountClient(server, user);
}

/** Creates seekers in the Waiter · Lyon stack. `sections` adds or replaces section bodies. */
export async function createVisibleSeekers(
  server: TestServer,
  seekerCount: number,
  sections: SectionBodies = {},
) {
  const bodies = {
    identity: { first_name: 'Inès' },
    activities: { activity_ids: [WAITER] },
    locations: { city_ids: [LYON] },
    ...sections,
  };
  const users = await runTransaction(server.services, (context) =>
    insertSeekers(context, seekerCount, bodies),
  );
  return users.map((user) => createAccountClient(server, user));
}

export async function createVisibleSeeker(server: TestServer, sections?: SectionBodies) {
  const [seeker] = await createVisibleSeekers(server, 1, sections);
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
