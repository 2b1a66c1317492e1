import type { Locator } from '@playwright/test';
import { expectNoAxeViolationsInBothSchemes } from '../support/accessibility';
import { LYON, WAITER } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { signInThroughUi } from '../support/sign-in';

test('a new seeker goes from the code to a stack, with hours, in at most 10 taps', async ({
  server,
  openPage,
}) => {
  const page = await openPage('/');
  let tapCount = 0;
  async function tapControl(control: Locator) {
    tapCount += 1;
    await control.click();
  }
  const tapButton = (name: string) => tapControl(page.getByRole('button', { name, exact: true }));
  await page.getByRole('button', { name: "I'm looking for work" }).click();
  await signInThroughUi(page, server, 'theo@example.com');

  await tapButton('Create my account');
  await tapButton('Get started');
  await tapControl(page.getByLabel('First name'));
  await page.keyboard.type('Théo');
  await tapButton('Continue');
  await tapButton('Waiter');
  await expectNoAxeViolationsInBothSchemes(page);
  await tapButton('Continue');
  await tapButton('Lyon');
  await tapButton('Continue');
  await tapButton('Publish my CV');
  await tapControl(page.getByRole('checkbox', { name: 'Evenings' }));

  await expect(page.getByRole('status').filter({ hasText: '#1' })).toContainText('80 XP');
  await expectNoAxeViolationsInBothSchemes(page);
  expect(tapCount).toBeLessThanOrEqual(10);
  const visitorPage = await openPage(`/search?activity_id=${WAITER}&city_id=${LYON}&when=tomorrow`);
  await expect(visitorPage.getByText('Théo')).toBeVisible();
});
