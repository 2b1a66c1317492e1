import { randomUUID } from 'node:crypto';
import type { Conversation } from '@onhand/core/contract/chat';
import type { Page } from '@playwright/test';
import { computeTotpCode, TOTP_PERIOD_MS } from '../../apps/server/dev/totp-code';
import type { StaffRole } from '../../apps/server/src/db/tables/staff';
import { type Account, readLatestCode } from './accounts';
import type { ProductionServer } from './production-server';

export const STAFF_EMAIL = 'samir@example.com';

/** Adds Samir with the operator's command, and returns the enrolment link that it prints. */
export async function addStaffMember(server: ProductionServer, role: StaffRole): Promise<string> {
  const output = await server.runAdminCommand('staff', 'add', STAFF_EMAIL, 'Samir', '--role', role);
  return output.slice(output.indexOf(server.url)).trim();
}

/** Enrols a new staff member and signs in through the pages. Ends on the inbox. */
export async function signInStaff(
  page: Page,
  server: ProductionServer,
  role: StaffRole = 'agent',
): Promise<void> {
  await page.goto(await addStaffMember(server, role));
  const setupKey = await page.getByRole('code').innerText();
  const totpField = page.getByLabel('Code from your authenticator app');
  await totpField.fill(computeTotpCode(setupKey, Date.now()));
  await page.getByRole('button', { name: 'Confirm' }).click();

  await page.getByLabel('Work email').fill(STAFF_EMAIL);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  // Enrolment used the current time step, and the server accepts the next one too.
  await totpField.fill(computeTotpCode(setupKey, Date.now() + TOTP_PERIOD_MS));
  await page.getByLabel('Code from the email').fill(readLatestCode(server, STAFF_EMAIL));
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.waitForURL('/staff/inbox');
}

export async function askSupport(user: Account, text: string): Promise<void> {
  const { id } = await user.post<Conversation>('/conversations', { kind: 'support' });
  await user.post(`/conversations/${id}/messages`, { client_id: randomUUID(), text });
}
