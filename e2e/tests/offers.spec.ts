import { readFile } from 'node:fs/promises';
import { WEEKDAYS } from '@onhand/core/cv/slots';
import type { Locator, Page } from '@playwright/test';
import { expectNoAxeViolationsInBothSchemes } from '../support/accessibility';
import { createRecruiter, createVisibleSeeker } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { sendOffer } from '../support/offers';
import type { ProductionServer } from '../support/production-server';
import { completeProfile, getButton } from '../support/recruiter-page';
import { signInThroughUi, signUpThroughUi } from '../support/sign-in';
import { getCards, WAITER_LYON_PATH } from '../support/stack-page';

/** The seeker is free at all hours, so a search for any period finds them. */
function createFreeSeeker(server: ProductionServer, first_name: string) {
  const slots = WEEKDAYS.map((weekday) => ({
    id: crypto.randomUUID(),
    weekday,
    start_time: '06:00',
    end_time: '06:00',
    ends_next_day: true,
  }));
  return createVisibleSeeker(server, { identity: { first_name }, slots: { slots } });
}

function getCard(page: Page, name: string) {
  return getCards(page).filter({ hasText: name });
}

test('an offer reaches three people within 12 taps, and every screen follows', async ({
  server,
  openPage,
}) => {
  const ines = await createFreeSeeker(server, 'Inès');
  const malik = await createFreeSeeker(server, 'Malik');
  await createFreeSeeker(server, 'Zoé');
  const inesPage = await openPage('/messages', ines);
  const malikPage = await openPage('/shifts', malik);
  const page = await openPage(WAITER_LYON_PATH, await createRecruiter(server));
  await malikPage.getByText('No shifts coming up').waitFor();

  let tapCount = 0;
  async function tapControl(control: Locator) {
    tapCount += 1;
    await control.click();
  }
  await tapControl(page.getByRole('checkbox', { name: 'Tomorrow' }));
  await tapControl(getButton(page, 'Offer a shift'));
  for (const name of ['Inès', 'Malik', 'Zoé']) await tapControl(getCard(page, name));
  await tapControl(getButton(page, 'Send offer to 3'));
  await tapControl(page.getByLabel('Gross hourly pay'));
  await page.keyboard.type('14,50');
  await tapControl(page.getByLabel('Address'));
  await page.keyboard.type('Place des Terreaux');
  await tapControl(getButton(page, 'Send offer'));
  await expect(page.getByText('3 yet to answer')).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(12);

  await expect(malikPage.getByTestId('offer-card')).toContainText('€14.50/h');
  await inesPage.getByRole('button', { name: /Shift offer: Waiter/ }).click();
  await expect(inesPage.getByTestId('offer-card')).toContainText('Place des Terreaux, Lyon');
  await expect(getButton(inesPage, 'Accept shift')).toBeInViewport({ ratio: 1 });
  await getButton(inesPage, 'Accept shift').click();

  await expect(inesPage.getByText('You’re booked')).toBeVisible();
  await expect(page.getByText('1 of 1 confirmed')).toBeVisible();
  await expect(malikPage.getByText('Filled: every place is taken')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getCards(page).filter({ hasText: 'Contacted' })).toHaveCount(3);
});

test('a visitor keeps the selection through sign-in and the profile', async ({
  server,
  openPage,
}) => {
  await createFreeSeeker(server, 'Inès');
  await createFreeSeeker(server, 'Malik');
  const page = await openPage(`${WAITER_LYON_PATH}&when=tomorrow&start_time=18:00&end_time=01:00`);
  await getButton(page, 'Offer a shift').click();
  for (const name of ['Inès', 'Malik']) await getCard(page, name).click();
  await expectNoAxeViolationsInBothSchemes(page);
  await getButton(page, 'Send offer to 2').click();
  await signUpThroughUi(page, server, 'camille@example.com');
  await completeProfile(page);

  await expect(page.getByRole('group', { name: 'To' }).getByRole('button')).toHaveText([
    'Inès',
    'Malik',
  ]);
  await page.getByLabel('Gross hourly pay').fill('15');
  await page.getByLabel('Address').fill('Place des Terreaux');
  await expect(page.getByText('€105 gross for the shift')).toBeVisible();
  await expectNoAxeViolationsInBothSchemes(page);
  await getButton(page, 'Send offer').click();
  await expect(page.getByText('Waiter, tomorrow')).toBeVisible();
  await expect(page.getByText(/DPAE/)).toBeVisible();
});

test('a booked shift has a calendar file, and cancelling it reopens the place', async ({
  server,
  openPage,
}) => {
  const seeker = await createVisibleSeeker(server);
  const recruiter = await createRecruiter(server);
  const offer = await sendOffer(recruiter, seeker);
  const recruiterPage = await openPage(`/shift/${offer.id}`, recruiter);
  const page = await openPage('/shifts', seeker);
  await getButton(page, 'Accept shift').click();
  await recruiterPage.getByText('1 of 1 confirmed').waitFor();
  await expectNoAxeViolationsInBothSchemes(recruiterPage);

  await page.getByRole('button', { name: /Waiter, tomorrow/ }).click();
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Add to calendar').click();
  const calendarText = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(calendarText).toContain('LOCATION:Place des Terreaux');

  await getButton(page, 'Cancel my shift').click();
  await getButton(page, 'Yes, cancel').click();
  await expect(recruiterPage.getByText('Withdrew')).toBeVisible();
  await expect(getButton(recruiterPage, 'Invite more people')).toBeVisible();
});

test('an alert resumes after sign-in, and joins the shortlist in Saved', async ({
  server,
  openPage,
}) => {
  await createVisibleSeeker(server);
  const recruiter = await createRecruiter(server);
  const page = await openPage(`${WAITER_LYON_PATH}&radius_km=10`);
  await page.getByRole('checkbox', { name: 'Alert me' }).click();
  await signInThroughUi(page, server, recruiter.email);
  await expect(page.getByRole('checkbox', { name: 'Alert on' })).toBeChecked();

  await getCard(page, 'Inès').click();
  await getButton(page, 'Add Inès to the shortlist').click();
  await getButton(page, 'Remove Inès from the shortlist').waitFor();
  await page.goto('/saved');
  await getButton(page, 'Add a private note').click();
  await page.getByLabel('Private note').fill('Knows our till');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Knows our till')).toBeVisible();

  await page.getByRole('radio', { name: 'Searches' }).click();
  await expectNoAxeViolationsInBothSchemes(page);
  await page.getByRole('button', { name: /Waiter · Lyon/ }).click();
  await expect(page).toHaveURL(/\/search\?.*radius_km=10/);
});

test('"Tonight" is visible without scrolling on a French phone', async ({ openPage }) => {
  const options = { locale: 'fr-FR', viewport: { width: 390, height: 844 } };
  const page = await openPage(`${WAITER_LYON_PATH}&min_xp=50`, undefined, options);
  await expect(page.getByRole('checkbox', { name: 'Ce soir' })).toBeInViewport({ ratio: 1 });
});
