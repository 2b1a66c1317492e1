import type { Page } from '@playwright/test';
import { createRecruiter } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { requestCodeThroughUi, signInThroughUi, signUpThroughUi } from '../support/sign-in';

const EMAIL = 'ines@example.com';

let page: Page;

test.beforeEach(async ({ openPage }) => {
  page = await openPage('/');
  await page.getByRole('button', { name: "I'm looking for work" }).click();
});

test('a new seeker signs up with the emailed code and lands on Home', async ({ server }) => {
  await signUpThroughUi(page, server, EMAIL);

  await expect(page).toHaveURL('/home');
  const response = await page.request.get('/me');
  expect(await response.json()).toMatchObject({ email: EMAIL, role: 'seeker' });
});

test('a new user can change the preselected role', async ({ server }) => {
  await signInThroughUi(page, server, EMAIL);
  await page.getByRole('radio', { name: "I'm hiring" }).click();
  await page.getByRole('button', { name: 'Create my account' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();

  await expect(page.getByText('Recruiter account')).toBeVisible();
});

test('an existing account keeps its role', async ({ server }) => {
  const recruiter = await createRecruiter(server);
  await signInThroughUi(page, server, recruiter.email);

  await expect(page).toHaveURL('/search');
});

test('a wrong code is refused', async ({ server }) => {
  const code = await requestCodeThroughUi(page, server, EMAIL);
  await page.getByLabel('Six-digit code').fill(code === '000000' ? '111111' : '000000');

  await expect(page.getByText('Code invalid or expired')).toBeVisible();
});
