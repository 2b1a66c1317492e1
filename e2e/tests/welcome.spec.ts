import { expectNoAxeViolations } from '../support/accessibility';
import { createVisibleSeeker } from '../support/accounts';
import { DESKTOP_CONTEXT } from '../support/browser-options';
import { expect, test } from '../support/fixtures';

test('"I\'m hiring" opens the Stack without sign-in', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: "I'm hiring" }).click();

  await expect(page.getByRole('tab', { name: 'Stack', selected: true })).toBeVisible();
});

test('a signed-in seeker skips Welcome', async ({ server, openPage }) => {
  const page = await openPage('/', await createVisibleSeeker(server));

  await expect(page).toHaveURL('/home');
});

test('an unknown address offers a way back to Welcome', async ({ page }) => {
  await page.goto('/no-such-page');
  await page.getByRole('button', { name: 'Back to the start' }).click();

  await expect(page.getByRole('button', { name: "I'm hiring" })).toBeVisible();
});

test('Welcome has no axe violation on a phone or a dark desktop', async ({ openPage }) => {
  for (const options of [{}, { ...DESKTOP_CONTEXT, colorScheme: 'dark' } as const]) {
    const page = await openPage('/', undefined, options);
    await page.getByRole('button', { name: "I'm hiring" }).waitFor();

    await expectNoAxeViolations(page);
  }
});
