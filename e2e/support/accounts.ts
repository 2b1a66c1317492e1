import { randomUUID } from 'node:crypto';
import type { User } from '@onhand/core/contract/account';
import type { Role } from '@onhand/core/contract/endpoint';
import type { CvSection } from '@onhand/core/cv/content';
import { LYON, WAITER } from '@onhand/core/testing/catalog-ids';
import { DEMO_RECRUITER_PROFILE } from '../../apps/server/dev/demo/demo-accounts';
import { type ApiClient, createApiClient } from './api-client';
import type { ProductionServer } from './production-server';

export { LYON, WAITER };

const MINIMAL_CV = {
  identity: { first_name: 'Inès' },
  activities: { activity_ids: [WAITER] },
  locations: { city_ids: [LYON] },
};

export type SignInServer = Pick<ProductionServer, 'url' | 'listMails'>;

export interface Account extends ApiClient {
  id: string;
  email: string;
  token: string;
  user: User;
}

/** The mail has arrived by the time `/auth/request-code` answers. */
export function readLatestCode(server: SignInServer, email: string): string {
  const codes = server.listMails(email).flatMap(({ subject }) => subject?.match(/^\d{6}/) ?? []);
  const code = codes.at(-1);
  if (!code) throw new Error(`No sign-in code was sent to ${email}.`);
  return code;
}

/** Signs in through the API, creating an empty account if `email` is new. */
export async function signIn(
  server: SignInServer,
  role: Role,
  email = `${randomUUID()}@example.com`,
): Promise<Account> {
  const client = createApiClient(server.url);
  await client.post('/auth/request-code', { email });
  const { token, user } = await client.post<Pick<Account, 'token' | 'user'>>('/auth/verify', {
    email,
    role,
    code: readLatestCode(server, email),
  });
  return { ...createApiClient(server.url, token), id: user.id, email, token, user };
}

/** Creates Inès, in the Waiter · Lyon stack. `sections` adds or replaces section bodies. */
export async function createVisibleSeeker(
  server: SignInServer,
  sections: Partial<Record<CvSection, object>> = {},
): Promise<Account> {
  const seeker = await signIn(server, 'seeker');
  for (const [section, body] of Object.entries({ ...MINIMAL_CV, ...sections })) {
    await seeker.put(`/me/cv/${section}`, body);
  }
  return seeker;
}

/** Creates a recruiter for Le Comptoir Vert. `profile` replaces fields of that profile. */
export async function createRecruiter(
  server: SignInServer,
  profile: object = {},
): Promise<Account> {
  const recruiter = await signIn(server, 'recruiter');
  await recruiter.put('/me/recruiter-profile', { ...DEMO_RECRUITER_PROFILE, ...profile });
  return recruiter;
}
