import { randomUUID } from 'node:crypto';
import type { Conversation } from '@onhand/core/contract/chat';
import type { Page } from '@playwright/test';
import type { StaffRole } from '../../apps/server/src/db/tables/staff';
import {
  addStaffMember,
  type OperatorContext,
} from '../../apps/server/src/features/staff/accounts/members';
import {
  createStaffSession,
  STAFF_COOKIE_NAME,
} from '../../apps/server/src/features/staff/accounts/sessions';
import type { Account } from './accounts';
import type { ProductionServer } from './production-server';

export const STAFF_EMAIL = 'samir@example.com';

function runAsOperator<Result>(
  { db: pool, url, settings }: ProductionServer,
  work: (context: OperatorContext) => Promise<Result>,
): Promise<Result> {
  const config = { publicUrl: url, sessionSecret: settings.SESSION_SECRET };
  return pool.transaction().execute((db) => work({ db, config, now: new Date() }));
}

/** Adds Samir, and returns his enrolment link. */
export function createStaffMember(server: ProductionServer, role: StaffRole): Promise<string> {
  const member = { email: STAFF_EMAIL, name: 'Samir', role };
  return runAsOperator(server, (context) => addStaffMember(context, member));
}

/** Gives `page` the session of a new staff member. staff-pages.spec.ts tests the sign-in pages. */
export async function signInStaff(
  page: Page,
  server: ProductionServer,
  role: StaffRole = 'agent',
): Promise<void> {
  await createStaffMember(server, role);
  const { token } = await runAsOperator(server, (context) =>
    createStaffSession(context, STAFF_EMAIL),
  );
  await page.context().addCookies([{ name: STAFF_COOKIE_NAME, value: token, url: server.url }]);
}

/** Submits Samir's email on the open staff sign-in page. */
export async function requestEmailCode(page: Page): Promise<void> {
  await page.getByLabel('Work email').fill(STAFF_EMAIL);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByLabel('Code from the email').waitFor();
}

export async function askSupport(user: Account, text: string): Promise<void> {
  const { id } = await user.post<Conversation>('/conversations', { kind: 'support' });
  await user.post(`/conversations/${id}/messages`, { client_id: randomUUID(), text });
}
