import type { Page } from '@playwright/test';
import { expectNoAxeViolationsInBothSchemes } from '../support/accessibility';
import { expect, test as baseTest } from '../support/fixtures';
import {
  NEXT_RELEASE_SCRIPT_SUFFIX,
  type ReleaseSite,
  startReleaseSite,
} from '../support/release-site';
import { waitForServiceWorker } from '../support/service-worker';

const test = baseTest.extend<{ site: ReleaseSite }>({
  async site({ server }, use) {
    const site = await startReleaseSite(server.url);
    await use(site);
    site.stop();
  },
  baseURL: ({ site }, use) => use(site.url),
});

test.use({ serviceWorkers: 'allow' });

function getUpdateButton(page: Page) {
  return page.getByRole('button', { name: 'Update', exact: true });
}

function getNextReleaseScript(page: Page) {
  return page.locator(`script[src*="/entry-"][src$="${NEXT_RELEASE_SCRIPT_SUFFIX}"]`);
}

async function deployWhileOpen(site: ReleaseSite, page: Page) {
  await waitForServiceWorker(page);
  site.deployNextRelease();
  // The app checks whenever its tab becomes visible. Browsers merge that check with one already in
  // progress, which may have started before the deployment.
  await expect(async () => {
    await page.locator('body').dispatchEvent('visibilitychange');
    await getUpdateButton(page).waitFor({ timeout: 1000 });
  }).toPass();
}

test('a new release is offered without discarding typed text', async ({ site, page }) => {
  await page.goto('/sign-in');
  await page.getByRole('textbox').fill('ines@exam');

  await deployWhileOpen(site, page);

  await expect(page.getByRole('textbox')).toHaveValue('ines@exam');
  await expectNoAxeViolationsInBothSchemes(page);
});

test('Update loads the new release at the same address', async ({ site, page }) => {
  await page.goto('/settings');
  await deployWhileOpen(site, page);

  await getUpdateButton(page).click();

  await expect(getNextReleaseScript(page)).toBeAttached();
  await expect(page.getByRole('tab', { name: 'Settings', selected: true })).toBeVisible();
  await expect(getUpdateButton(page)).toBeHidden();
});

test('an old tab loads its own chunks after another tab updates', async ({
  site,
  page,
  context,
}) => {
  const oldTab = await context.newPage();
  await oldTab.goto('/');
  await page.goto('/settings');
  await deployWhileOpen(site, page);
  await getUpdateButton(page).click();
  await expect(getNextReleaseScript(page)).toBeAttached();

  await oldTab.getByRole('button', { name: "I'm hiring" }).click();
  await oldTab.getByRole('button', { name: /^City/ }).click();

  await expect(oldTab.getByRole('radio', { name: /^Paris/ })).toBeVisible();
  await expect(getNextReleaseScript(oldTab)).not.toBeAttached();
});

test('the cached app yields to a development server on its origin', async ({ site, page }) => {
  await page.goto('/');
  await waitForServiceWorker(page);
  site.deploySinglePage('<h1>Development</h1>');

  await page.reload();
  await getUpdateButton(page).click();

  await expect(page.getByRole('heading', { name: 'Development' })).toBeVisible();
});
