import { signIn } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('the app follows the language of the browser', async ({ openPage }) => {
  const page = await openPage('/settings', undefined, { locale: 'fr-FR' });

  await expect(page.getByRole('heading', { name: 'Réglages' })).toBeVisible();
});

test('a chosen language survives a reload', async ({ openPage }) => {
  const page = await openPage('/settings');
  await page.getByRole('radio', { name: 'Français' }).click();
  await page.getByRole('heading', { name: 'Réglages' }).waitFor();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Réglages' })).toBeVisible();
});

test('a chosen language is saved to the account', async ({ server, openPage }) => {
  const seeker = await signIn(server, 'seeker');
  const page = await openPage('/settings', seeker);
  await page.getByRole('radio', { name: 'Français' }).click();

  await expect.poll(() => seeker.get('/me')).toMatchObject({ locale: 'fr' });
});

test('signing out returns to Welcome and ends the session', async ({ server, openPage }) => {
  const seeker = await signIn(server, 'seeker');
  const page = await openPage('/settings', seeker);
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();

  await expect(page.getByRole('button', { name: "I'm hiring" })).toBeVisible();
  await expect(seeker.get('/me')).rejects.toThrow('401');
});
