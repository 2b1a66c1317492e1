import { createVisibleSeeker } from '../support/accounts';
import { DESKTOP_CONTEXT } from '../support/browser-options';
import { expect, test } from '../support/fixtures';
import { getCards, WAITER_LYON_PATH } from '../support/stack-page';

const MOTIVATION = 'Four years of brasserie service.';
const CV_SECTIONS = { motivation: { motivation: MOTIVATION } };

test("a CV's copied address opens in another browser", async ({ server, page, openPage }) => {
  await createVisibleSeeker(server, CV_SECTIONS);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  // Chromium has a share sheet on some systems only.
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'share'));
  await page.goto(WAITER_LYON_PATH);
  await getCards(page).click();
  await page.getByRole('button', { name: 'Share this CV' }).click();
  await page.getByText('Link copied').waitFor();
  const otherPage = await openPage(await page.evaluate(() => navigator.clipboard.readText()));

  await expect(otherPage.getByText(MOTIVATION)).toBeVisible();
});

test('the CV of a seeker who switched off is not available', async ({ server, openPage }) => {
  const seeker = await createVisibleSeeker(server);
  await seeker.put('/me/availability', { is_available: false });
  const page = await openPage(`/cv/${seeker.id}`);

  await expect(page.getByText('Not available right now')).toBeVisible();
});

test('on a desktop the chosen CV stays beside the list after a reload', async ({
  server,
  openPage,
}) => {
  await createVisibleSeeker(server, CV_SECTIONS);
  const malik = await createVisibleSeeker(server, { identity: { first_name: 'Malik' } });
  const page = await openPage(WAITER_LYON_PATH, undefined, DESKTOP_CONTEXT);
  await getCards(page).filter({ hasText: 'Malik' }).click();
  await page.waitForURL(new RegExp(`cv=${malik.id}`));
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Malik' })).toBeVisible();
  await expect(getCards(page)).toHaveCount(2);
});
