import type { Report } from '@onhand/core/contract/report';
import { expectNoAxeViolations } from '../support/accessibility';
import { type Account, createVisibleSeeker } from '../support/accounts';
import { startConversation } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { addStaffMember, askSupport, signInStaff, STAFF_EMAIL } from '../support/staff';

const APPEARANCES = [
  { colorScheme: 'light', viewport: { width: 1280, height: 800 } },
  { colorScheme: 'dark', viewport: { width: 320, height: 640 } },
] as const;

/** Returns the address of the report's staff page. */
async function fileReport(reporter: Account, kind: Report['kind'], target_id: string) {
  const { id } = await reporter.post<Report>('/reports', { kind, target_id, reason: 'scam' });
  return `/staff/reports/${id}`;
}

test('an admin changes an XP rule and sees the recalculation finish', async ({ page, server }) => {
  const seeker = await createVisibleSeeker(server);
  await signInStaff(page, server, 'admin');
  await page.getByRole('link', { name: 'XP rules' }).click();
  await page.getByLabel('First activity').fill('100');
  await page.getByRole('button', { name: 'Save and recalculate' }).click();

  await expect(page.getByText('Every CV follows these rules')).toBeVisible();
  expect(await seeker.get('/me/cv')).toMatchObject({ xp: 120 });
});

for (const appearance of APPEARANCES) {
  test.describe(`in ${appearance.colorScheme}, ${appearance.viewport.width} wide`, () => {
    test.use(appearance);

    test('the pages before sign-in are accessible', async ({ page, server }) => {
      for (const url of [
        await addStaffMember(server, 'agent'),
        '/unsubscribe',
        '/staff/unknown',
        '/staff/sign-in',
      ]) {
        await page.goto(url);
        await expectNoAxeViolations(page);
      }
      await page.getByLabel('Work email').fill(STAFF_EMAIL);
      await page.getByRole('button', { name: 'Email me a code' }).click();
      await page.getByLabel('Code from the email').waitFor();
      await expectNoAxeViolations(page);
    });

    test('the pages after sign-in are accessible', async ({ page, server }) => {
      test.slow();
      const { id, recruiter, seeker } = await startConversation(server);
      await askSupport(seeker, 'Hello');
      await recruiter.put('/me/verification', {
        company_number: '123456782',
        website: 'example.com',
      });
      const sections = [
        'inbox',
        'reports',
        'users',
        'overview',
        'xp-rules',
        'audit',
        'verifications',
      ];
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
        await expectNoAxeViolations(page);
      }
    });
  });
}
