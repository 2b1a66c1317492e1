import type { Page } from '@playwright/test';
import { createVisibleSeeker, readLatestCode, signIn } from '../support/accounts';
import { getMessageBubble, startConversation } from '../support/chat';
import { expectNoAxeViolationsInBothSchemes } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { signInThroughUi } from '../support/sign-in';
import { signInStaff } from '../support/staff';

function dumpLocalStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('a reported, blocked and suspended recruiter is cut off and cannot return', async ({
  page,
  server,
  openPage,
}) => {
  test.slow();
  const { id, recruiter, seeker } = await startConversation(server, ['Pay 50 € to apply.']);
  const recruiterPage = await openPage(`/thread/${id}`, recruiter);
  await getMessageBubble(recruiterPage, 'Pay 50 € to apply.').waitFor();

  const seekerPage = await openPage(`/thread/${id}`, seeker);
  await seekerPage.getByRole('button', { name: 'Conversation options' }).click();
  await seekerPage.getByRole('button', { name: 'Report this conversation' }).click();
  await seekerPage.getByRole('radio', { name: 'Scam or request for money' }).click();
  await expectNoAxeViolationsInBothSchemes(seekerPage);
  await seekerPage.getByRole('button', { name: 'Report and block' }).click();
  await expect(seekerPage.getByText('Report sent')).toBeVisible();
  await expect(seekerPage).toHaveURL('/messages');
  expect(await seeker.get('/me/blocks')).toMatchObject({ items: [{ user_id: recruiter.id }] });

  await signInStaff(page, server);
  await page.goto('/staff/inbox');
  await page.getByRole('link', { name: 'Reports' }).click();
  await page.getByRole('link', { name: 'Le Comptoir Vert' }).click();
  await page.getByText('Suspend the account').click();
  await page.getByLabel('Reason for the suspension').fill('You asked a candidate for money.');
  await page.getByRole('button', { name: 'Confirm the suspension' }).click();

  await expect(recruiterPage.getByText('Your session has ended')).toBeVisible();
  await expect(getMessageBubble(recruiterPage, 'Pay 50 € to apply.')).toBeHidden();
  await recruiterPage.goto(`/thread/${id}`);
  await signInThroughUi(recruiterPage, server, recruiter.email);
  await expect(recruiterPage.getByText('This account is suspended')).toBeVisible();

  await seekerPage.goto('/my-reports');
  await expect(seekerPage.getByText('Account suspended')).toBeVisible();
  await expectNoAxeViolationsInBothSchemes(seekerPage);
});

test('a visitor reports a CV', async ({ server, openPage }) => {
  const seeker = await createVisibleSeeker(server);
  const page = await openPage(`/cv/${seeker.id}`);
  await page.getByRole('button', { name: 'Report this CV' }).click();
  await page.getByRole('radio', { name: 'Fake or misleading' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Report sent')).toBeVisible();
});

test('verification replaces the safety note with the mark', async ({ page, server, openPage }) => {
  test.slow();
  const { id, recruiter, seeker } = await startConversation(server);
  const seekerPage = await openPage(`/thread/${id}`, seeker);
  await expect(seekerPage.getByText('Never pay to get a job')).toBeVisible();

  const recruiterPage = await openPage('/business', recruiter);
  await recruiterPage.getByRole('button', { name: 'Ask for verification' }).click();
  await recruiterPage.getByLabel('SIREN or SIRET number').fill('123 456 782');
  await recruiterPage.getByLabel('Website').fill('example.com');
  await expectNoAxeViolationsInBothSchemes(recruiterPage);
  await recruiterPage.getByRole('button', { name: 'Send the request' }).click();
  await recruiterPage.getByText('Verification in progress').waitFor();

  await signInStaff(page, server);
  await page.goto('/staff/verifications');
  await page.getByRole('link', { name: 'Le Comptoir Vert' }).click();
  await page.getByRole('button', { name: 'Mark as verified' }).click();
  await page.waitForURL(/\/staff\/verifications(\?|$)/);

  await seekerPage.reload();
  await expect(seekerPage.getByText('Verified restaurant')).toBeVisible();
  await expect(seekerPage.getByText('Never pay to get a job')).toBeHidden();
});

test('a device that is signed out remotely erases its data', async ({ server, openPage }) => {
  const seeker = await createVisibleSeeker(server);
  const lostPage = await openPage('/home', seeker);
  await expect.poll(() => dumpLocalStorage(lostPage)).toContain(`account:${seeker.id}`);

  const page = await openPage('/my-devices', await signIn(server, 'seeker', seeker.email));
  await page.getByText('This device').waitFor();
  await expectNoAxeViolationsInBothSchemes(page);
  await page.getByRole('button', { name: 'Sign out all other devices' }).click();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();

  await expect.poll(() => dumpLocalStorage(lostPage)).not.toContain(seeker.id);
});

test('a user changes email with the codes sent to both addresses', async ({ server, openPage }) => {
  const recruiter = await signIn(server, 'recruiter');
  const page = await openPage('/change-email', recruiter);
  await page.getByLabel('Email address').fill('new@example.com');
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code sent to your current email').waitFor();
  await expectNoAxeViolationsInBothSchemes(page);
  await page
    .getByLabel('Code sent to your current email')
    .fill(readLatestCode(server, recruiter.email));
  await page
    .getByLabel('Code sent to your new email')
    .fill(readLatestCode(server, 'new@example.com'));
  await page.getByRole('button', { name: 'Confirm' }).click();
  await expect(page).toHaveURL('/settings');
  await expect(page.getByText('new@example.com', { exact: true })).toBeVisible();
});

test('a sign-up continues after reading the terms', async ({ server, openPage }) => {
  const page = await openPage('/sign-in?role=recruiter');
  await signInThroughUi(page, server, 'new@example.com');
  await page.getByRole('link', { name: 'terms of use' }).click();
  await page.getByText('at least 16 years old').waitFor();
  await page.goBack();
  await page.getByRole('button', { name: 'Create my account' }).click();
  await expect(page).toHaveURL('/search');
});
