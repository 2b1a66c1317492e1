import {
  expectNoAxeViolations,
  expectNoAxeViolationsInBothSchemes,
} from '../support/accessibility';
import { createVisibleSeeker, signIn } from '../support/accounts';
import { DESKTOP_CONTEXT } from '../support/browser-options';
import { getMessageBubble, sendMessageThroughUi, startConversation } from '../support/chat';
import { openSection } from '../support/cv-editor';
import { expect, test } from '../support/fixtures';
import { completeProfile, getButton } from '../support/recruiter-page';
import { requestCodeThroughUi } from '../support/sign-in';
import { WAITER_LYON_PATH } from '../support/stack-page';

const SECTION_TITLES = [
  'Identity',
  'Activities',
  'Locations',
  'Contract types',
  'Salary',
  'Skills',
  'Experiences',
  'Education',
  'Motivation',
  'Availability slots',
];

test('Welcome has no axe violation on a phone or a dark desktop', async ({ openPage }) => {
  const page = await openPage('/');
  await page.getByRole('button', { name: "I'm hiring" }).waitFor();
  await expectNoAxeViolations(page);

  await page.setViewportSize(DESKTOP_CONTEXT.viewport);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectNoAxeViolations(page);
});

test('no sign-in step has an axe violation', async ({ server, openPage }) => {
  const page = await openPage('/sign-in?role=seeker');
  await page.getByLabel('Email address').waitFor();
  await expectNoAxeViolationsInBothSchemes(page);

  const code = await requestCodeThroughUi(page, server, 'ines@example.com');
  await expectNoAxeViolationsInBothSchemes(page);

  await page.getByLabel('Six-digit code').fill(code);
  await page.getByText('This choice is permanent.').waitFor();
  await expectNoAxeViolationsInBothSchemes(page);
});

test('the section forms have no axe violation', async ({ server, openPage }) => {
  test.slow();
  const page = await openPage('/my-cv', await createVisibleSeeker(server));
  for (const title of SECTION_TITLES) {
    await openSection(page, title);
    await page.getByRole('heading', { name: title, level: 1 }).waitFor();
    await expectNoAxeViolationsInBothSchemes(page);
    await page.getByRole('button', { name: 'Back' }).click();
  }
});

test("the Stack's sheets have no axe violation", async ({ openPage }) => {
  const page = await openPage(WAITER_LYON_PATH);
  for (const name of ['Activity, Waiter', 'Pick a date']) {
    await page.getByRole('button', { name }).click();
    await page.getByRole('button', { name: 'Close' }).waitFor();
    await expectNoAxeViolationsInBothSchemes(page);
    await page.getByRole('button', { name: 'Close' }).click();
  }
});

test('the profile and the number have no axe violation', async ({ server, openPage }) => {
  const identity = { first_name: 'Inès', phone: '06 39 98 00 01', allow_phone: true };
  const seeker = await createVisibleSeeker(server, { identity });
  const page = await openPage(`/cv/${seeker.id}`, await signIn(server, 'recruiter'));
  await getButton(page, 'Call').click();
  await getButton(page, 'Save and continue').click();
  await expect(page.getByText('This is required.')).toHaveCount(3);
  await expectNoAxeViolationsInBothSchemes(page);

  await completeProfile(page);
  await page.getByText(identity.phone).waitFor();
  await expectNoAxeViolationsInBothSchemes(page);
});

test('the chat screens have no axe violation', async ({ server, openPage }) => {
  const { id, recruiter, seeker } = await startConversation(server);
  const page = await openPage(`/messages?thread=${id}`, seeker, DESKTOP_CONTEXT);
  await getMessageBubble(page, 'Are you free tonight?').waitFor();
  await page.context().setOffline(true);
  await sendMessageThroughUi(page, 'From six');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await expectNoAxeViolationsInBothSchemes(page);

  await page.context().setOffline(false);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Support Chat/ }).click();
  await page.getByText('How can we help?').waitFor();
  await expectNoAxeViolationsInBothSchemes(page);

  await seeker.put(`/me/blocks/${recruiter.id}`);
  await page.goto('/blocked');
  await page.getByRole('button', { name: /^Unblock/ }).waitFor();
  await expectNoAxeViolationsInBothSchemes(page);
});
