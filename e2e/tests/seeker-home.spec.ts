import { createVisibleSeeker, LYON, WAITER } from '../support/accounts';
import { expectNoAxeViolationsInBothSchemes } from '../support/accessibility';
import { openSection, saveForm } from '../support/cv-editor';
import { expect, test } from '../support/fixtures';
import { signUpThroughUi } from '../support/sign-in';

const STACK_QUERY = `activity_id=${WAITER}&city_id=${LYON}`;

test('a name, Waiter and Lyon earn 40 XP and show a card to a signed-out visitor', async ({
  server,
  openPage,
}) => {
  const page = await openPage('/');
  await page.getByRole('button', { name: "I'm looking for work" }).click();
  await signUpThroughUi(page, server, 'theo@example.com');

  await page.getByRole('tab', { name: 'My CV' }).click();
  await openSection(page, 'Identity');
  await page.getByLabel('First name').fill('Théo');
  await saveForm(page);
  await openSection(page, 'Activities');
  await page.getByRole('button', { name: 'Waiter', exact: true }).click();
  await saveForm(page);
  await openSection(page, 'Locations');
  await page.getByRole('button', { name: 'Lyon', exact: true }).click();
  await saveForm(page);
  await expect(page.getByText('Anyone will be able to read it')).toBeVisible();
  await page.getByRole('button', { name: 'Publish my CV' }).click();

  await expect(page.getByRole('main').getByText('40 XP', { exact: true })).toBeVisible();
  const visitorPage = await openPage(`/search?${STACK_QUERY}`);
  await expect(visitorPage.getByText('Théo')).toBeVisible();
});

test('a motivation of 120 characters takes 40 XP to 90 XP and 19%', async ({
  server,
  openPage,
}) => {
  const page = await openPage('/home', await createVisibleSeeker(server));
  await page.getByRole('button', { name: 'Write your motivation' }).click();
  await page.getByLabel('Your motivation').fill('Motivée !!'.repeat(12));
  await saveForm(page);

  await expect(page.getByText('+50 XP, now #1')).toBeVisible();
  await expect(page.getByText('90 XP', { exact: true })).toBeVisible();
  await expect(page.getByText('CV 19% complete')).toBeVisible();
});

test('the switch is out of reach of the keyboard while another tab is open', async ({
  server,
  openPage,
}) => {
  const page = await openPage('/home', await createVisibleSeeker(server));
  await page.getByRole('switch').waitFor();
  await page.getByRole('tab', { name: 'My CV' }).click();

  await expect(page.getByRole('switch', { includeHidden: true })).toBeHidden();
});

test('switching off removes the seeker from the stack', async ({ server, openPage }) => {
  const seeker = await createVisibleSeeker(server);
  const page = await openPage('/home', seeker);
  await page.getByRole('switch').click();

  await expect(page.getByText('Would be #1 Waiter · Lyon')).toBeVisible();
  expect(await seeker.get(`/stack?${STACK_QUERY}`)).toMatchObject({ items: [] });
});

test('"Off until" hides the CV in two taps, until it is removed', async ({ server, openPage }) => {
  const page = await openPage('/home', await createVisibleSeeker(server));
  await page.getByRole('button', { name: 'More…' }).click();
  const returnDate = page.getByRole('group', { name: 'Back on' }).getByRole('button').nth(5);
  await returnDate.waitFor();
  await expectNoAxeViolationsInBothSchemes(page);
  await returnDate.click();
  await expect(page.getByRole('switch')).not.toBeChecked();

  await page.getByRole('button', { name: 'Remove Off until' }).click();
  await expect(page.getByRole('switch')).toBeChecked();
});

test('switching off while offline says that the CV is still visible', async ({
  server,
  openPage,
}) => {
  const page = await openPage('/home', await createVisibleSeeker(server));
  await page.getByText('#1 Waiter · Lyon').waitFor();
  await page.context().setOffline(true);
  await page.getByRole('switch').click();

  await expect(page.getByText('Your CV is still visible to recruiters')).toBeVisible();
  await expect(page.getByRole('switch')).toBeChecked();
});

test('skills edited offline show "unsynced", and save after reconnecting', async ({
  server,
  openPage,
}) => {
  const seeker = await createVisibleSeeker(server);
  const page = await openPage('/my-cv', seeker, { isNew: true });
  await page.getByText('Lyon').waitFor();
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  await openSection(page, 'Skills');
  await page.getByRole('checkbox', { name: 'Tray service' }).click();
  await saveForm(page);
  await expect(page.getByRole('button', { name: /^Skills/ })).toContainText('unsynced');

  await page.context().setOffline(false);
  await expect(page.getByText('unsynced')).toBeHidden();
  expect(await seeker.get('/me/cv')).toMatchObject({ skills: ['Tray service'] });
});

test('two offline tabs keep the edits of both', async ({ server, openPage }) => {
  const seeker = await createVisibleSeeker(server);
  const firstTab = await openPage('/my-cv', seeker);
  await openSection(firstTab, 'Motivation');
  await firstTab.getByLabel('Your motivation').fill('From the first tab');
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/my-cv');
  await openSection(secondTab, 'Contract types');
  await secondTab.getByRole('checkbox', { name: 'Freelance' }).click();

  await firstTab.context().setOffline(true);
  await saveForm(firstTab);
  await saveForm(secondTab);
  await expect(firstTab.getByText('unsynced')).toHaveCount(2);
  await secondTab.close();
  await firstTab.context().setOffline(false);

  await expect
    .poll(() => seeker.get('/me/cv'))
    .toMatchObject({ motivation: 'From the first tab', contract_types: ['freelance'] });
});
