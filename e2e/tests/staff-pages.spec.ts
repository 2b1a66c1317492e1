import { computeTotpCode, TOTP_PERIOD_MS } from '../../apps/server/dev/totp-code';
import { createVisibleSeeker, readLatestCode } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { createStaffMember, requestEmailCode, signInStaff, STAFF_EMAIL } from '../support/staff';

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

test('the enrolment page shows a QR code', async ({ page, server }) => {
  await page.goto(await createStaffMember(server, 'agent'));

  await expect(page.locator('img.qr-code')).not.toHaveJSProperty('naturalWidth', 0);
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
