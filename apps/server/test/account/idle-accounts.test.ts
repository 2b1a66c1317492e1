import { DAY_MS } from '@onhand/core/durations';
import { expect, test, vi } from 'vitest';
import { findUserById } from '../../src/features/auth/users';
import { type Account, signIn } from '../support/accounts';
import { runScheduledJob } from '../support/jobs';
import { createImage, listPhotoFiles } from '../support/photos';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

async function runCheckAfterDays(dayCount: number) {
  server.clock.advanceTime(dayCount * DAY_MS);
  await runScheduledJob(server, 'check_idle_accounts');
}

function countWarnings() {
  return server.mails.filter(({ subject }) => subject.includes('deleted in 30 days')).length;
}

async function isDeleted({ id }: Account) {
  return (await findUserById(server.db, id)) === undefined;
}

test('warns once after two years, even with notifications off', async () => {
  const recruiter = await signIn(server, 'recruiter');
  await recruiter.put('/me/settings', { notifications_enabled: false });
  await runCheckAfterDays(730);
  await runCheckAfterDays(1);
  expect(countWarnings()).toBe(1);
});

test('counts the two years from the last request', async () => {
  const recruiter = await signIn(server, 'recruiter');
  server.clock.advanceTime(20 * DAY_MS);
  await recruiter.get('/me');
  await runCheckAfterDays(729);
  expect(countWarnings()).toBe(0);
});

test('deletes the account 30 days after the warning, however late that was', async () => {
  const seeker = await signIn(server, 'seeker');
  await runCheckAfterDays(900);
  await runCheckAfterDays(29);
  expect(await isDeleted(seeker)).toBe(false);
  await runCheckAfterDays(1);
  expect(await isDeleted(seeker)).toBe(true);
});

test('the deletion erases the photo files', async () => {
  const seeker = await signIn(server, 'seeker');
  await seeker.put('/me/photo', await createImage().png().toBuffer());
  await runCheckAfterDays(730);
  await runCheckAfterDays(30);
  expect(await listPhotoFiles(server)).toEqual([]);
});

test('a sign-in cancels the warning', async () => {
  const seeker = await signIn(server, 'seeker');
  await runCheckAfterDays(730);
  await signIn(server, 'seeker', seeker.email);
  await runCheckAfterDays(730);
  expect(await isDeleted(seeker)).toBe(false);
});

test('keeps an account whose warning could not be sent', async () => {
  const seeker = await signIn(server, 'seeker');
  vi.spyOn(server.services.mailer, 'sendMail').mockRejectedValueOnce(new Error('SMTP timeout'));
  await runCheckAfterDays(730);
  await runCheckAfterDays(30);
  expect(await isDeleted(seeker)).toBe(false);
});
