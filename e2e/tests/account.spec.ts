import { json } from 'node:stream/consumers';
import { DEMO_SEEKER } from '../../apps/server/dev/demo/demo-accounts';
import { createRecruiter, createVisibleSeeker, LYON, WAITER } from '../support/accounts';
import { createApiClient } from '../support/api-client';
import { expect, test } from '../support/fixtures';
import { signUpThroughUi } from '../support/sign-in';

test('a deleted account leaves the stack and the browser, and signs in empty', async ({
  server,
  openPage,
}) => {
  const seeker = await createVisibleSeeker(server, DEMO_SEEKER.sections);
  const page = await openPage('/home', seeker);
  await page.getByRole('heading', { name: 'Hello, Théo' }).waitFor();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await page.getByRole('button', { name: "I'm looking for work" }).click();

  const stack = await createApiClient(server.url).get(
    `/stack?activity_id=${WAITER}&city_id=${LYON}`,
  );
  expect(stack).toMatchObject({ items: [] });

  await signUpThroughUi(page, server, seeker.email);
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(seeker.id);
});

test('"Download my data" saves the export', async ({ server, openPage }) => {
  const page = await openPage('/settings', await createRecruiter(server));
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /Download my data/ }).click();

  const data = await json(await (await download).createReadStream());
  expect(data).toMatchObject({ recruiter_profile: { company_name: 'Le Comptoir Vert' } });
});

test('a session ended elsewhere signs the open page out', async ({ server, openPage }) => {
  const recruiter = await createRecruiter(server);
  const page = await openPage('/messages', recruiter);
  await page.getByText('No messages yet').waitFor();
  await recruiter.post('/auth/sign-out');

  await expect(page.getByLabel('Email address')).toBeVisible();
});
