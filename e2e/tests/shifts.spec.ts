import { addMilliseconds, HOUR_MS } from '@onhand/core/durations';
import { createRecruiter, createVisibleSeeker } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { sendOffer } from '../support/offers';
import type { ProductionServer } from '../support/production-server';
import { getButton } from '../support/recruiter-page';
import { getCards } from '../support/stack-page';

async function createBookedShift(server: ProductionServer) {
  const seeker = await createVisibleSeeker(server);
  const recruiter = await createRecruiter(server);
  const offer = await sendOffer(recruiter, seeker, { places: 2 });
  await seeker.post(`/offers/${offer.id}/accept`);
  return { seeker, recruiter, path: `/shift/${offer.id}` };
}

/** The production server has the system clock, so the shift is moved instead. */
async function createEndedShift(server: ProductionServer) {
  const shift = await createBookedShift(server);
  const starts_at = addMilliseconds(new Date(), -5 * HOUR_MS);
  const ends_at = addMilliseconds(new Date(), -HOUR_MS);
  await server.db
    .updateTable('offers')
    .set({ starts_at, ends_at, expires_at: starts_at })
    .execute();
  return shift;
}

test('a seeker sees at once that the recruiter cancelled', async ({ server, openPage }) => {
  const { seeker, recruiter, path } = await createBookedShift(server);
  const seekerPage = await openPage(path, seeker);
  await seekerPage.getByText('You’re booked').waitFor();
  const page = await openPage(path, recruiter);

  await getButton(page, 'Cancel this offer').click();
  await getButton(page, 'Yes, cancel').click();

  await expect(seekerPage.getByText('This shift was cancelled')).toBeVisible();
});

test('a recruiter invites more people from the Stack', async ({ server, openPage }) => {
  const { recruiter, path } = await createBookedShift(server);
  const malik = await createVisibleSeeker(server, { identity: { first_name: 'Malik' } });
  const page = await openPage(path, recruiter);

  await getButton(page, 'Invite more people').click();
  // Malik has no slots, so the empty stack suggests dropping the shift's hours.
  await page.getByRole('button', { name: '2 at other times' }).click();
  await getCards(page).filter({ hasText: 'Malik' }).click();
  await getButton(page, 'Invite 1 person').click();

  const malikPage = await openPage('/shifts', malik);
  await expect(getButton(malikPage, 'Accept shift')).toBeVisible();
});

test('a seeker confirms that an ended shift was worked', async ({ server, openPage }) => {
  const { seeker, path } = await createEndedShift(server);
  const page = await openPage(path, seeker);

  await getButton(page, 'I worked this shift').click();

  await expect(page.getByText('Worked', { exact: true })).toBeVisible();
});

test('a recruiter confirms a shift, then books the same person again', async ({
  server,
  openPage,
}) => {
  const { recruiter, path } = await createEndedShift(server);
  const page = await openPage(path, recruiter);

  await getButton(page, 'Inès worked this shift').click();
  await getButton(page, 'Book Inès again').click();
  await expect(page.getByLabel('Address')).toHaveValue('Place des Terreaux');
  await getButton(page, 'Send offer').click();

  await expect(page.getByText('1 yet to answer')).toBeVisible();
});

test('repeating an offer selects those who accepted it', async ({ server, openPage }) => {
  const { recruiter, path } = await createEndedShift(server);
  const page = await openPage(path, recruiter);

  await getButton(page, 'Repeat this offer').click();
  await getButton(page, 'Send offer to 1').click();

  await expect(page.getByLabel('Address')).toHaveValue('Place des Terreaux');
});
