import { setTimeout as delay } from 'node:timers/promises';
import type { Page } from '@playwright/test';
import { type Account, createVisibleSeeker } from '../support/accounts';
import { getMessageBubble, sendMessageThroughUi } from '../support/chat';
import { expect, test } from '../support/fixtures';
import type { ProductionServer } from '../support/production-server';
import { askSupport, signInStaff, STAFF_EMAIL } from '../support/staff';

async function openSupportThread(page: Page, server: ProductionServer): Promise<Account> {
  const seeker = await createVisibleSeeker(server);
  await askSupport(seeker, 'Hello');
  await signInStaff(page, server);
  await page.goto(`/staff/inbox/${seeker.id}`);
  return seeker;
}

test('a question from Support Chat reaches the inbox live, and so does the reply', async ({
  page,
  server,
  openPage,
}) => {
  await signInStaff(page, server);
  await page.goto('/staff/inbox');
  const seekerPage = await openPage('/settings', await createVisibleSeeker(server));
  await seekerPage.getByText('Support Chat').click();
  await sendMessageThroughUi(seekerPage, 'How to write motivations?');

  await page.getByRole('link', { name: /Inès.*How to write motivations\?/ }).click();
  await page.getByLabel('Your reply').fill('Say what you do well.');
  await page.getByRole('button', { name: 'Send' }).click();

  await expect(getMessageBubble(seekerPage, 'Say what you do well.')).toBeVisible();
  await expect(page.getByRole('log')).toContainText('Samir · Read');
});

test('a message that arrives leaves a half-typed reply and its focus alone', async ({
  page,
  server,
}) => {
  const seeker = await openSupportThread(page, server);
  await page.getByLabel('Your reply').fill('Good mor');
  await askSupport(seeker, 'Is anyone there?');
  await expect(page.getByRole('log')).toContainText('Is anyone there?');
  await page.keyboard.type('ning');

  await expect(page.getByLabel('Your reply')).toHaveValue('Good morning');
});

test("the inbox is live when htmx's socket extension downloads slowly", async ({
  page,
  server,
}) => {
  await page.route(/hx-ws/, (route) => delay(500).then(() => route.continue()));
  const seeker = await openSupportThread(page, server);
  await askSupport(seeker, 'Is anyone there?');

  await expect(page.getByRole('log')).toContainText('Is anyone there?');
});

test('a closed conversation reopens live when the user writes', async ({ page, server }) => {
  const seeker = await openSupportThread(page, server);
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('button', { name: 'Reopen' })).toBeVisible();
  await askSupport(seeker, 'One more thing');

  await expect(page.getByRole('button', { name: 'Close' })).toBeVisible();
});

test('a slow response to Close does not erase a newer message', async ({ page, server }) => {
  const seeker = await openSupportThread(page, server);
  await page.route(/\/status\?/, async (route) => {
    const response = await route.fetch();
    await askSupport(seeker, 'One more thing');
    await delay(1000);
    await route.fulfill({ response });
  });
  const closeResponse = page.waitForResponse(/\/status\?/);
  await page.getByRole('button', { name: 'Close' }).click();
  await closeResponse;
  await expect(page.locator('form.htmx-request')).toHaveCount(0);

  await expect(page.getByRole('log')).toContainText('One more thing');
});

test('Close does not wait for a live update that hangs', async ({ page, server }) => {
  await page.route(/\/inbox\/[\w-]+\?/, () => undefined);
  const liveUpdate = page.waitForRequest((request) => request.resourceType() === 'fetch');
  await openSupportThread(page, server);
  await liveUpdate;
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('button', { name: 'Reopen' })).toBeVisible();
});

test('removing an agent sends their open page to sign-in', async ({ page, server }) => {
  await openSupportThread(page, server);
  await server.runAdminCommand('staff', 'remove', STAFF_EMAIL);

  await expect(page.getByRole('heading', { name: 'Staff sign-in' })).toBeVisible();
});
