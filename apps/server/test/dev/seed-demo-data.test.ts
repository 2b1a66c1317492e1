import { rm } from 'node:fs/promises';
import { DAY_MS } from '@onhand/core/durations';
import { expect, test, vi } from 'vitest';
import { DEMO_EMAILS } from '../../dev/demo/demo-accounts';
import { generateCandidates } from '../../dev/demo/generate-candidates';
import { seedDemoData } from '../../dev/demo/seed-demo-data';
import { listAuthenticatorCodes } from '../../dev/mailbox/authenticator-codes';
import { signIn } from '../support/accounts';
import { listStackIds } from '../support/stack';
import { createStaffBrowser, submitStaffCodes } from '../support/staff';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
const candidates = generateCandidates(new Date(), 12);

async function runSeeding() {
  const reportProgress = vi.fn();
  await seedDemoData(server.services, { candidates, reportProgress });
  return reportProgress;
}

async function getDemoSeekerCv() {
  const seeker = await signIn(server, 'seeker', DEMO_EMAILS.seeker);
  return (await seeker.get('/me/cv')).body;
}

async function getDemoSeekerPhotoStatus() {
  const { photo_url } = await getDemoSeekerCv();
  return (await server.anonymous.get(photo_url)).status;
}

test('the demo seeker is in the stack with a partly complete CV', async () => {
  await runSeeding();
  const cv = await getDemoSeekerCv();
  expect(cv).toMatchObject({ first_name: 'Théo', xp: 230, completion_pct: 48 });
  expect(await listStackIds(server)).toContain(cv.id);
});

test('a second start has nothing to seed', async () => {
  expect(await runSeeding()).toHaveBeenCalled();
  expect(await runSeeding()).not.toHaveBeenCalled();
});

test('an interrupted seeding resumes with the missing candidates', async () => {
  const interruptedSeeding = seedDemoData(server.services, {
    candidates: candidates.slice(0, 5),
    reportProgress: () => {
      throw new Error('Interrupted');
    },
  });
  await expect(interruptedSeeding).rejects.toThrow('Interrupted');

  expect(await runSeeding()).toHaveBeenCalledWith({
    label: 'candidates',
    doneCount: 7,
    totalCount: 7,
  });
  expect(await getDemoSeekerPhotoStatus()).toBe(200);
});

test('portraits are redrawn when their files are gone', async () => {
  await runSeeding();
  await rm(server.photoDirectory, { recursive: true });
  await runSeeding();
  expect(await getDemoSeekerPhotoStatus()).toBe(200);
});

test('a start weeks later makes the last use recent again', async () => {
  await runSeeding();
  server.clock.advanceTime(20 * DAY_MS);
  await runSeeding();
  expect(await getDemoSeekerCv()).toMatchObject({
    last_active_at: server.clock.now().toISOString(),
  });
});

test("the mailbox's authenticator code signs the demo admin in", async () => {
  await runSeeding();
  const [{ email, code }] = await listAuthenticatorCodes(server.services);
  const admin = { ...createStaffBrowser(server), email };
  await submitStaffCodes(server, admin, code);
  expect(await admin.readPage('/staff/overview')).toContain('<td>DJ</td><td>Rennes</td>');
});
