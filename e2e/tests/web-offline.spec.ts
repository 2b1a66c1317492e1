import { createVisibleSeeker } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { waitForServiceWorker } from '../support/service-worker';
import { getCards, WAITER_LYON_PATH } from '../support/stack-page';

test.use({ serviceWorkers: 'allow' });

test('the page links a standalone manifest whose icons exist', async ({ page, context }) => {
  await page.goto('/');
  const session = await context.newCDPSession(page);

  const { errors, data = '' } = await session.send('Page.getAppManifest');

  const manifest = JSON.parse(data) as { icons: { src: string }[] };
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({
    name: 'OnHand',
    display: 'standalone',
    icons: [{ sizes: '192x192' }, { sizes: '512x512' }],
  });
  for (const { src } of manifest.icons) await expect(await page.request.get(src)).toBeOK();
});

test('a visited Stack opens offline in a new tab', async ({ server, page, context }) => {
  await createVisibleSeeker(server);
  await page.goto(WAITER_LYON_PATH);
  await waitForServiceWorker(page);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Inès'));
  await page.close();

  await context.setOffline(true);
  const offlinePage = await context.newPage();
  const session = await context.newCDPSession(offlinePage);
  await session.send('Network.clearBrowserCache');
  await offlinePage.goto(WAITER_LYON_PATH);

  await expect(getCards(offlinePage)).toContainText(['Inès']);
  await expect(offlinePage.getByText('Offline', { exact: true })).toBeVisible();
});

test('a screen and a language that were never opened load offline', async ({ page, context }) => {
  await page.goto(WAITER_LYON_PATH);
  await waitForServiceWorker(page);
  await context.setOffline(true);
  const session = await context.newCDPSession(page);
  await session.send('Network.clearBrowserCache');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Français' }).click();

  await expect(page.getByRole('heading', { name: 'Réglages' })).toBeVisible();
});

test('the worker neither answers nor caches a server path', async ({ page }) => {
  await page.goto(WAITER_LYON_PATH);
  await waitForServiceWorker(page);

  for (const url of ['/staff', '/unsubscribe?token=unknown', '/me', '/health']) {
    const response = await page.goto(url);
    expect(response?.fromServiceWorker(), url).toBe(false);
  }

  const cachedPaths = await page.evaluate(async () => {
    const requests = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(cachedPaths).toContain('/index.html');
  for (const cachedPath of cachedPaths) {
    expect(cachedPath).toMatch(/^\/(index\.html|_expo|assets|icons)/);
  }
});
