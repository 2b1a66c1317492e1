import { createVisibleSeeker } from '../support/accounts';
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
