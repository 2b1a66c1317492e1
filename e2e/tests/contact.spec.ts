import { createRecruiter, createVisibleSeeker, LYON, WAITER } from '../support/accounts';
import { DESKTOP_CONTEXT } from '../support/browser-options';
import { expect, test } from '../support/fixtures';
import { completeProfile, getButton } from '../support/recruiter-page';
import { signInThroughUi, signUpThroughUi } from '../support/sign-in';

const PHONE = '06 39 98 00 01';
const CALLABLE_IDENTITY = { first_name: 'Inès', phone: PHONE, allow_phone: true };

test('Message leads a visitor through sign-in and the profile to the thread', async ({
  server,
  openPage,
}) => {
  const seeker = await createVisibleSeeker(server);
  const page = await openPage(`/cv/${seeker.id}`);
  await getButton(page, 'Message').click();
  await signUpThroughUi(page, server, 'camille@example.com');
  await completeProfile(page);
  await expect(page.getByLabel('Your message')).toBeVisible();
  await expect(page).toHaveURL(/\/thread\/hire-/);

  await page.goBack();
  await expect(page).toHaveURL(`/cv/${seeker.id}`);
  await expect(getButton(page, 'Message')).toBeVisible();
});

test('Message from the side pane keeps the search and its filters', async ({
  server,
  openPage,
}) => {
  const seeker = await createVisibleSeeker(server, {
    contracts: { contract_types: ['freelance'] },
  });
  const filters = 'contract_type=freelance&contract_type=seasonal';
  const searchPath = `/search?activity_id=${WAITER}&city_id=${LYON}&${filters}&cv=${seeker.id}`;
  const page = await openPage(searchPath, undefined, DESKTOP_CONTEXT);
  await getButton(page, 'Message').click();
  await signUpThroughUi(page, server, 'camille@example.com');
  await completeProfile(page);
  await page.getByLabel('Your message').waitFor();
  await getButton(page, 'Back').click();

  await expect(page).toHaveURL(searchPath);
  await expect(getButton(page, 'Message')).toBeVisible();
});

test('Call resumes after sign-in and shows the number on a desktop', async ({
  server,
  openPage,
}) => {
  const seeker = await createVisibleSeeker(server, { identity: CALLABLE_IDENTITY });
  const recruiter = await createRecruiter(server);
  const page = await openPage(`/cv/${seeker.id}`, undefined, DESKTOP_CONTEXT);
  await getButton(page, 'Call').click();
  await signInThroughUi(page, server, recruiter.email);

  await expect(page.getByRole('dialog').getByText(PHONE)).toBeVisible();
});

test('a CV without phone contact shows no Call button and no number', async ({
  server,
  openPage,
}) => {
  const seeker = await createVisibleSeeker(server, {
    identity: { ...CALLABLE_IDENTITY, allow_phone: false },
  });
  const page = await openPage(`/cv/${seeker.id}`, await createRecruiter(server));
  await getButton(page, 'Message').waitFor();

  await expect(getButton(page, 'Call')).toHaveCount(0);
  await expect(page.locator('body')).not.toContainText(/39 ?98 ?00 ?01/);
});
