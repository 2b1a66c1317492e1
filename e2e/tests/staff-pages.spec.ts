import type { Report } from '@onhand/core/contract/report';
import type { Page } from '@playwright/test';
import { computeTotpCode, TOTP_PERIOD_MS } from '../../apps/server/dev/totp-code';
import { expectNoAxeViolations } from '../support/accessibility';
import { type Account, createVisibleSeeker, readLatestCode } from '../support/accounts';
import { startConversation } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { askSupport, createStaffMember, signInStaff, STAFF_EMAIL } from '../support/staff';

const APPEARANCES = [
  { colorScheme: 'light', viewport: { width: 1280, height: 800 } },
  { colorScheme: 'dark', viewport: { width: 320, height: 640 } },
] as const;

/** Returns the address of the report's staff page. */
async function fileReport(reporter: Account, kind: Report['kind'], target_id: string) {
  const { id } = await reporter.post<Report>('/reports', { kind, target_id, reason: 'scam' });
  return `/staff/reports/${id}`;
}

async function expectNoAxeViolationsInBothAppearances(page: Page) {
  for (const { colorScheme, viewport } of APPEARANCES) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await expectNoAxeViolations(page);
  }
}

async function requestEmailCode(page: Page) {
  await page.getByLabel('Work email').fill(STAFF_EMAIL);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByLabel('Code from the email').waitFor();
}

test('a new staff member enrols, then signs in with both codes', async ({ page, server }) => {
  await page.goto(await createStaffMember(server, 'agent'));
  const setupKey = await page.getByRole('code').innerText();
  const totpField = page.getByLabel('Code from your authenticator app');
  await totpField.fill(computeTotpCode(setupKey, Date.now()));
  await page.getByRole('button', { name: 'Confirm' }).click();

  await requestEmailCode(page);
  // Enrolment used the current time step, and the server accepts the next one too.
  await totpField.fill(computeTotpCode(setupKey, Date.now() + TOTP_PERIOD_MS));
  await page.getByLabel('Code from the email').fill(readLatestCode(server, STAFF_EMAIL));
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page).toHaveURL('/staff/inbox');
});

test('an admin changes an XP rule and sees the recalculation finish', async ({ page, server }) => {
  const seeker = await createVisibleSeeker(server);
  await signInStaff(page, server, 'admin');
  await page.goto('/staff/inbox');
  await page.getByRole('link', { name: 'XP rules' }).click();
  await page.getByLabel('First activity').fill('100');
  await page.getByRole('button', { name: 'Save and recalculate' }).click();

  await expect(page.getByText('Every CV follows these rules')).toBeVisible();
  expect(await seeker.get('/me/cv')).toMatchObject({ xp: 120 });
});

test('the pages before sign-in are accessible', async ({ page, server }) => {
  for (const url of [
    await createStaffMember(server, 'agent'),
    '/unsubscribe',
    '/staff/unknown',
    '/staff/sign-in',
  ]) {
    await page.goto(url);
    await expectNoAxeViolationsInBothAppearances(page);
  }
  await requestEmailCode(page);
  await expectNoAxeViolationsInBothAppearances(page);
});

test('the pages after sign-in are accessible', async ({ page, server }) => {
  test.slow();
  const { id, recruiter, seeker } = await startConversation(server);
  await askSupport(seeker, 'Hello');
  await recruiter.put('/me/verification', { company_number: '123456782', website: 'example.com' });
  const sections = ['inbox', 'reports', 'users', 'overview', 'xp-rules', 'audit', 'verifications'];
  const urls = [
    await fileReport(seeker, 'thread', id),
    await fileReport(recruiter, 'cv', seeker.id),
    `/staff/inbox/${seeker.id}`,
    `/staff/users/${seeker.id}`,
    ...sections.map((section) => `/staff/${section}`),
  ];
  await signInStaff(page, server, 'admin');
  await page.goto('/staff/verifications');
  await page.getByRole('link', { name: 'Le Comptoir Vert' }).click();
  await page.waitForURL('/staff/verifications/*');

  for (const url of [page.url(), ...urls]) {
    await page.goto(url);
    for (const summary of await page.locator('summary').all()) await summary.click();
    await expectNoAxeViolationsInBothAppearances(page);
  }
});
