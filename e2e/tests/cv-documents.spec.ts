import { expectNoAxeViolationsInBothSchemes } from '../support/accessibility';
import { createVisibleSeeker, signIn } from '../support/accounts';
import { expect, test } from '../support/fixtures';

const PASTED_CV = `Inès Roux

EXPÉRIENCE
Serveuse, Le Zinc
Été 2023`;

test('pasted text is saved after its approximate dates are corrected', async ({
  server,
  openPage,
}) => {
  const seeker = await createVisibleSeeker(server);
  const page = await openPage('/import', seeker);
  await page.getByLabel('Or paste its text').fill(PASTED_CV);
  await expectNoAxeViolationsInBothSchemes(page);
  await page.getByRole('button', { name: 'Read the pasted text' }).click();
  await page.getByText('Some dates have no month').waitFor();
  await expectNoAxeViolationsInBothSchemes(page);

  await page.getByRole('button', { name: 'Check: Experiences' }).click();
  await page.getByLabel('Start month').fill('07/2023');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save 1 section' }).click();

  await expect
    .poll(() => seeker.get('/me/cv'))
    .toMatchObject({ experiences: [{ employer: 'Le Zinc', start_month: '2023-07' }] });
});

test('a downloaded PDF can be picked and imported by another account', async ({
  server,
  openPage,
}) => {
  const page = await openPage('/my-cv', await createVisibleSeeker(server));
  await page.getByRole('button', { name: 'Share or print my CV' }).click();
  await page.getByRole('radio', { name: 'French' }).click();
  await expectNoAxeViolationsInBothSchemes(page);
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Get the PDF' }).click();
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('cv-ines-fr.pdf');

  const importPage = await openPage('/import', await signIn(server, 'seeker'));
  const fileChooserEvent = importPage.waitForEvent('filechooser');
  await importPage.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooserEvent).setFiles(await download.path());
  await expect(importPage.getByRole('group', { name: 'Identity' })).toContainText('Inès');
});
