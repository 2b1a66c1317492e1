import type { Locator, Page } from '@playwright/test';
import { createRecruiter, createVisibleSeeker } from '../support/accounts';
import { startConversation } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { getCards, WAITER_LYON_PATH } from '../support/stack-page';

const SMALL_VIEWPORT = { width: 320, height: 640 };

/** Changes the browser's default font size, as its settings page does. */
async function doubleTextSize(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.reload();
  await expect(page.locator('html')).toHaveCSS('font-size', '32px');
}

function getRectangle(locator: Locator): Promise<DOMRect> {
  return locator.evaluate((element) => element.getBoundingClientRect());
}

test.describe('a toast', () => {
  test('is between the controls at the top and at the bottom', async ({ server, openPage }) => {
    await createVisibleSeeker(server);
    const page = await openPage(WAITER_LYON_PATH, await createRecruiter(server));
    const alertButton = page.getByRole('checkbox', { name: /Alert/ });
    await alertButton.click();
    const { bottom: minTop } = await getRectangle(alertButton);
    const { top: maxBottom } = await getRectangle(
      page.getByRole('button', { name: 'Offer a shift' }),
    );

    await expect(async () => {
      const { top, bottom } = await getRectangle(page.getByRole('alert'));
      expect(top).toBeGreaterThan(minTop);
      expect(bottom).toBeLessThan(maxBottom);
    }).toPass({ intervals: [100] });
  });

  test('lets a tap reach what is behind it', async ({ server, openPage }) => {
    const seeker = await createVisibleSeeker(server);
    const page = await openPage(`/cv/${seeker.id}`, await createRecruiter(server));
    await page.getByRole('button', { name: 'Add Inès to the shortlist' }).click();

    await expect(page.getByRole('alert')).toHaveCSS('pointer-events', 'none');
  });
});

test('the Offline banner moves no card', async ({ server, openPage }) => {
  await createVisibleSeeker(server);
  const page = await openPage(WAITER_LYON_PATH);
  const initialBox = await getCards(page).filter({ hasText: 'Lyon' }).boundingBox();
  await page.context().setOffline(true);
  await page.getByText('Offline').waitFor();

  expect(await getCards(page).boundingBox()).toEqual(initialBox);
});

for (const locale of ['en-GB', 'fr-FR']) {
  test(`200% text leaves a 320-wide tab bar whole, in ${locale}`, async ({ server, openPage }) => {
    const { seeker } = await startConversation(server);
    const page = await openPage('/home', seeker, { locale, viewport: SMALL_VIEWPORT });
    const badge = page.getByRole('tablist').getByText('1');
    const { height: expectedBadgeHeight } = await getRectangle(badge);
    await doubleTextSize(page);
    await badge.waitFor();
    await page.evaluate(() => document.fonts.ready);

    const overflowWidths = await page
      .getByRole('tab')
      .getByText(/[a-z]/)
      .evaluateAll((labels) => labels.map((label) => label.scrollWidth - label.clientWidth));
    expect(overflowWidths).toEqual([0, 0, 0, 0, 0]);
    await expect(badge).toHaveCSS('font-size', '12px');
    expect((await getRectangle(badge)).height).toBe(expectedBadgeHeight);
  });
}

test('200% text leaves room to select a card at 320 wide', async ({ server, openPage }) => {
  await createVisibleSeeker(server);
  const page = await openPage(WAITER_LYON_PATH, undefined, {
    locale: 'fr-FR',
    viewport: SMALL_VIEWPORT,
  });
  await doubleTextSize(page);
  await page.getByRole('button', { name: 'Proposer une mission' }).click();
  await getCards(page).click();

  await expect(getCards(page)).toBeChecked();
  await expect(getCards(page)).toBeInViewport({ ratio: 0.5 });
});
