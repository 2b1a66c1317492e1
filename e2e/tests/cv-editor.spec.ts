import type { OwnCv } from '@onhand/core/contract/own-cv';
import { VILLEURBANNE } from '@onhand/core/testing/catalog-ids';
import type { Locator, Page } from '@playwright/test';
import { type Account, createVisibleSeeker, LYON, WAITER } from '../support/accounts';
import { openSection, saveForm } from '../support/cv-editor';
import { expect, test } from '../support/fixtures';

const BARISTA = 9;

let seeker: Account;
let page: Page;

test.beforeEach(async ({ server, openPage }) => {
  seeker = await createVisibleSeeker(server);
  page = await openPage('/my-cv', seeker);
});

async function fillFields(textsByLabel: Record<string, string>, scope: Page | Locator = page) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await scope.getByLabel(label, { exact: true }).fill(text);
  }
}

async function expectSaveRefused(message: string) {
  await saveForm(page);
  await expect(page.getByRole('alert').filter({ hasText: message })).toBeVisible();
}

async function expectSaveStored(expectedFields: Record<string, unknown>) {
  await saveForm(page);
  await expect.poll(() => seeker.get('/me/cv')).toMatchObject(expectedFields);
}

async function choosePhotoFile(buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Library' }).click();
  await (await fileChooser).setFiles({ name: 'me.png', mimeType: 'image/png', buffer });
}

test('the identity form refuses an incomplete phone number and reads a dotted one', async () => {
  await openSection(page, 'Identity');
  await fillFields({ 'First name': '  Jean   Łukasz ', 'Phone (optional)': '06 12' });
  await expectSaveRefused('Enter a phone number');
  await fillFields({ 'Phone (optional)': '06.12.34.56.78' });
  await page.getByRole('switch', { name: 'Allow phone contact' }).click();
  await expectSaveStored({ first_name: 'Jean Łukasz', phone: '+33612345678', allow_phone: true });
});

test('an activity found by search can become the main one', async () => {
  await openSection(page, 'Activities');
  await page.getByRole('button', { name: 'Search all activities' }).click();
  await fillFields({ 'Search activities': ' BARÍSTA' });
  await page.getByRole('checkbox', { name: 'Barista' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Make Barista the main one' }).click();
  await expectSaveStored({ activity_ids: [BARISTA, WAITER] });
});

test('suggested activities are disabled at five', async () => {
  await openSection(page, 'Activities');
  const suggestion = page
    .getByRole('group', { name: 'Related activities' })
    .getByRole('button')
    .first();
  for (let addedCount = 0; addedCount < 4; addedCount++) await suggestion.click();
  await expect(suggestion).toBeDisabled();
});

test('a nearby city is added with one tap', async () => {
  await openSection(page, 'Locations');
  await page.getByRole('button', { name: 'Villeurbanne' }).click();
  await expectSaveStored({ city_ids: [LYON, VILLEURBANNE] });
});

test('the salary form refuses words and reads "1 800,50 €"', async () => {
  await openSection(page, 'Salary');
  await page.getByRole('radio', { name: 'Per month' }).click();
  await fillFields({ 'Gross amount': 'le SMIC' });
  await expectSaveRefused('Enter an amount');
  await fillFields({ 'Gross amount': '1 800,50 €' });
  await expectSaveStored({ salary_amount: 1800.5, salary_period: 'month' });
});

test('the skills form drops a duplicate and keeps a skill that was only typed', async () => {
  await openSection(page, 'Skills');
  await page.getByRole('checkbox', { name: 'HACCP' }).click();
  await fillFields({ 'Search or add a skill': ' haccp ' });
  await page.keyboard.press('Enter');
  await fillFields({ 'Search or add a skill': 'x'.repeat(41) });
  await expectSaveRefused('Use at most 40 characters');
  await fillFields({ 'Search or add a skill': 'Découpe   en salle' });
  await expectSaveStored({ skills: ['HACCP', 'Découpe en salle'] });
});

test('an experience reads months in any spelling, and must end after it starts', async () => {
  await openSection(page, 'Experiences');
  await fillFields({
    'Job title': 'Serveuse',
    'Employer or organisation': 'Restos du Cœur',
    'Start month': 'Août 2023',
    'End month': '1/2023',
  });
  await expectSaveRefused('The end must come after the start');
  await fillFields({ 'End month': '2024-6' });
  await expectSaveStored({ experiences: [{ start_month: '2023-08', end_month: '2024-06' }] });
});

test('removing an invalid row keeps what was typed in the next one', async () => {
  await openSection(page, 'Education');
  await fillFields({ Year: '24' });
  await page.getByRole('button', { name: 'Add a diploma or course' }).click();
  await fillFields(
    { 'Diploma or course': 'CAP', 'School or organisation': 'CFA', Year: ' 2024 ' },
    page.getByRole('group', { name: 'Education 2' }),
  );
  await expectSaveRefused('Enter a year');
  await page.getByRole('button', { name: 'Remove Education 1' }).click();
  await expectSaveStored({ education: [{ title: 'CAP', school: 'CFA', year: 2024 }] });
});

test('an overlong motivation is refused and kept', async () => {
  await openSection(page, 'Motivation');
  await fillFields({ 'Your motivation': '😀'.repeat(1001) });
  await expectSaveRefused('Use at most 1,000 characters');
  await expect(page.getByText('1001 / 1000')).toBeVisible();
});

test('hours past midnight on two weekdays become two overnight slots', async () => {
  await openSection(page, 'Availability slots');
  await page.getByRole('button', { name: 'Add other hours' }).click();
  await fillFields({ Start: '19:00', End: '02:00' });
  await expectSaveRefused('This is required');
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  const hours = { start_time: '19:00', end_time: '02:00', ends_next_day: true };
  await expectSaveStored({ slots: [4, 5].map((weekday) => ({ weekday, ...hours })) });
});

test('slot presets are refused beyond 14 slots', async () => {
  await openSection(page, 'Availability slots');
  for (const name of ['Evenings', 'Mornings', 'Lunchtimes']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await expectSaveRefused('at most 14');
});

test('a photo is uploaded as a square and earns 50 XP', async () => {
  await openSection(page, 'Identity');
  await choosePhotoFile(await page.screenshot());
  await expect(page.getByText('+50 XP, now #1')).toBeVisible();

  const { photo_url } = await seeker.get<OwnCv>('/me/cv');
  const photo = page.locator(`img[src$="${photo_url}"]`);
  await expect
    .poll(() =>
      photo.evaluate((image: HTMLImageElement) => image.naturalWidth / image.naturalHeight),
    )
    .toBe(1);
});

test('a file that is not a photo shows an error and keeps the old photo', async () => {
  const screenshot = new Blob([new Uint8Array(await page.screenshot())]);
  const { photo_url } = await seeker.put<OwnCv>('/me/photo', screenshot);
  await openSection(page, 'Identity');
  await choosePhotoFile(Buffer.from('Not an image'));

  await expect(page.getByText('This file is not a photo')).toBeVisible();
  expect(await seeker.get('/me/cv')).toMatchObject({ photo_url });
});

test('a photo can be removed', async () => {
  await openSection(page, 'Identity');
  await choosePhotoFile(await page.screenshot());
  await page.getByRole('button', { name: 'Remove the photo' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect.poll(() => seeker.get('/me/cv')).toMatchObject({ photo_url: null, xp: 40 });
});
