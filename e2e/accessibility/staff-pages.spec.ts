import type { Report } from '@onhand/core/contract/report';
import type { Page } from '@playwright/test';
import { expectNoAxeViolations } from '../support/accessibility';
import type { Account } from '../support/accounts';
import { startConversation } from '../support/chat';
import { test } from '../support/fixtures';
import { askSupport, createStaffMember, requestEmailCode, signInStaff } from '../support/staff';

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
