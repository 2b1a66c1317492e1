import { expectNoAxeViolations } from '../support/accessibility';
import { createVisibleSeeker } from '../support/accounts';
import { DESKTOP_CONTEXT } from '../support/browser-options';
import { expect, test } from '../support/fixtures';

test('a signed-in seeker skips Welcome', async ({ server, openPage }) => {
  const page = await openPage('/', await createVisibleSeeker(server));

  await expect(page).toHaveURL('/home');
});

test('an unknown address offers a way back to Welcome', async ({ openPage }) => {
  const page = await openPage('/no-such-page');
  await page.getByRole('button', { name: 'Back to the start' }).click();

  await expect(page.getByRole('button', { name: "I'm hiring" })).toBeVisible();
});

test('Welcome has no axe violation on a phone or a dark desktop', async ({ openPage }) => {
  const page = await openPage('/');
  await page.getByRole('button', { name: "I'm hiring" }).waitFor();
  await expectNoAxeViolations(page);

  await page.setViewportSize(DESKTOP_CONTEXT.viewport);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectNoAxeViolations(page);
});
