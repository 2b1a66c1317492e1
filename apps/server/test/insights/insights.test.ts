import { DAY_MS, HOUR_MS } from '@onhand/core/durations';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { runTransaction } from '../../src/db/transaction';
import { grantReward } from '../../src/features/xp/grant-reward';
import { type Account, createVisibleSeeker, signIn } from '../support/accounts';
import { type ApiClient, createApiClient } from '../support/api-client';
import { createCallableSeeker, createRecruiter } from '../support/chat';
import { runScheduledJob } from '../support/jobs';
import { setUpTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const server = await setUpTestServer();
const visitor = createApiClient(server.app);

function openCv(viewer: ApiClient, seeker: Account, remoteAddress = '192.0.2.1') {
  return viewer.sendRequest({ method: 'GET', url: `/candidates/${seeker.id}`, remoteAddress });
}

function selectViews(seeker: Account) {
  return server.db
    .selectFrom('cv_views')
    .selectAll()
    .where('candidate_id', '=', seeker.id)
    .execute();
}

/** Views are written in order, so once a later one is stored, all earlier ones are too. */
async function waitForQueuedViews() {
  const otherSeeker = await createVisibleSeeker(server);
  await openCv(visitor, otherSeeker);
  await waitUntil(async () => expect(await selectViews(otherSeeker)).toHaveLength(1));
}

async function listViewCounts(seeker: Account) {
  await waitForQueuedViews();
  const { body } = await seeker.get('/me/cv/views');
  return body.items.map((day: { view_count: number }) => day.view_count);
}

async function createViewedSeeker() {
  const seeker = await createVisibleSeeker(server);
  await openCv(visitor, seeker);
  await waitForQueuedViews();
  return seeker;
}

describe('preview', () => {
  test('equals what a visitor reads', async () => {
    const motivation = { motivation: 'Call 06 12 34 56 78' };
    const seeker = await createVisibleSeeker(server, { motivation });
    expect((await seeker.get('/me/cv/preview')).body).toEqual((await openCv(visitor, seeker)).body);
  });

  test('is available while the CV is hidden', async () => {
    const seeker = await createVisibleSeeker(server);
    await seeker.put('/me/availability', { is_available: false });
    expect((await seeker.get('/me/cv/preview')).body.first_name).toBe('Inès');
  });
});

describe('views', () => {
  test("are counted by the day of the seeker's city", async () => {
    const seeker = await createVisibleSeeker(server);
    server.clock.setTime('2040-01-02T22:30:00Z');
    await openCv(visitor, seeker, '192.0.2.1');
    await openCv(visitor, seeker, '192.0.2.2');
    server.clock.advanceTime(HOUR_MS);
    await openCv(visitor, seeker, '192.0.2.1');
    expect(await listViewCounts(seeker)).toEqual([0, 0, 0, 0, 0, 2, 1]);
  });

  test('a reload adds none', async () => {
    const seeker = await createViewedSeeker();
    await openCv(visitor, seeker);
    expect((await listViewCounts(seeker)).at(-1)).toBe(1);
  });

  test('a visitor who then signs in adds none', async () => {
    const seeker = await createViewedSeeker();
    await openCv(await signIn(server, 'recruiter'), seeker);
    expect((await listViewCounts(seeker)).at(-1)).toBe(1);
  });

  test('a recruiter who changes network adds none', async () => {
    const seeker = await createVisibleSeeker(server);
    const recruiter = await signIn(server, 'recruiter');
    await openCv(recruiter, seeker, '192.0.2.1');
    await openCv(recruiter, seeker, '192.0.2.2');
    expect((await listViewCounts(seeker)).at(-1)).toBe(1);
  });

  test('the owner adds none', async () => {
    const seeker = await createVisibleSeeker(server);
    await openCv(seeker, seeker);
    expect((await listViewCounts(seeker)).at(-1)).toBe(0);
  });

  test('a request for a hidden CV adds none', async () => {
    const seeker = await createVisibleSeeker(server);
    await seeker.put('/me/availability', { is_available: false });
    await openCv(visitor, seeker);
    expect((await listViewCounts(seeker)).at(-1)).toBe(0);
  });

  test('the CV is served while the insert is blocked', async () => {
    const seeker = await createVisibleSeeker(server);
    await server.db.transaction().execute(async (transaction) => {
      await sql`lock table cv_views`.execute(transaction);
      expect((await openCv(visitor, seeker)).status).toBe(200);
    });
    await waitForQueuedViews();
  });

  test.each([
    [6, 1],
    [8, 0],
  ])('after %i days, the expiry job leaves %i rows', async (dayCount, expectedRowCount) => {
    const seeker = await createViewedSeeker();
    server.clock.advanceTime(dayCount * DAY_MS);
    await runScheduledJob(server, 'delete_expired_cv_views');
    expect(await selectViews(seeker)).toHaveLength(expectedRowCount);
  });

  test('the account export holds counts and no viewer', async () => {
    const seeker = await createViewedSeeker();
    const { body } = await seeker.get('/me/export');
    expect(body.cv_views.at(-1)).toEqual({ date: '2040-01-02', view_count: 1 });
  });

  test('are erased with the account', async () => {
    const seeker = await createViewedSeeker();
    await seeker.delete('/me');
    expect(await selectViews(seeker)).toEqual([]);
  });
});

describe('phone reveals', () => {
  test('each recruiter is listed once, the latest first', async () => {
    const seeker = await createCallableSeeker(server);
    const firstRecruiter = await createRecruiter(server);
    const secondRecruiter = await createRecruiter(server);
    for (const recruiter of [firstRecruiter, secondRecruiter, firstRecruiter]) {
      server.clock.advanceTime(DAY_MS);
      await recruiter.get(`/candidates/${seeker.id}/phone`);
    }
    expect((await seeker.get('/me/phone-reveals')).body.items).toMatchObject([
      { recruiter_id: firstRecruiter.id, revealed_at: '2040-01-05T09:00:00.000Z' },
      { recruiter_id: secondRecruiter.id, revealed_at: '2040-01-04T09:00:00.000Z' },
    ]);
  });

  test("another seeker's reveals are not listed", async () => {
    const seeker = await createCallableSeeker(server);
    const otherSeeker = await createCallableSeeker(server);
    await (await createRecruiter(server)).get(`/candidates/${otherSeeker.id}/phone`);
    expect((await seeker.get('/me/phone-reveals')).body.items).toEqual([]);
  });
});

test('held XP lists sections, streak rewards and granted rewards', async () => {
  const seeker = await createVisibleSeeker(server);
  for (const key of ['streak:1', 'streak:2', 'staff:welcome']) {
    await runTransaction(server.services, (context) =>
      grantReward(context, seeker.id, { key, points: 10 }),
    );
  }
  const { body } = await seeker.get('/me/xp');
  expect(body.items.filter((item: { points: number }) => item.points > 0)).toEqual([
    { source: 'activities', points: 20 },
    { source: 'locations', points: 20 },
    { source: 'streak', points: 20 },
    { source: 'bonus', points: 10 },
  ]);
});
