import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@onhand/core/durations';
import { VILLEURBANNE } from '@onhand/core/testing/catalog-ids';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { sendSearchAlertsJob } from '../../src/features/saved-searches/alerts';
import {
  type Account,
  createVisibleSeeker,
  LYON,
  PARIS,
  signIn,
  WAITER,
} from '../support/accounts';
import { createCallableSeekers } from '../support/chat';
import { runScheduledJob } from '../support/jobs';
import { deliverMails } from '../support/notifications';
import { setUpTestServer } from '../support/test-server';

const LIST_URL = '/me/saved-searches';

const server = await setUpTestServer();

function saveSearch(recruiter: Account, filters: object = {}) {
  return recruiter.post(LIST_URL, { activity_id: WAITER, city_id: LYON, ...filters });
}

async function createRecruiterWithSearch(filters: object = {}) {
  const recruiter = await signIn(server, 'recruiter');
  expect((await saveSearch(recruiter, filters)).status).toBe(200);
  server.clock.advanceTime(MINUTE_MS);
  return recruiter;
}

/** Runs the job, and lists every alert that `recruiter` has received so far. */
async function deliverAlerts(recruiter: Account) {
  await runScheduledJob(server, 'send_search_alerts');
  return deliverMails(server, recruiter);
}

function createEveningSlots(weekday: number) {
  return { slots: [{ id: randomUUID(), weekday, start_time: '18:00', end_time: '23:30' }] };
}

describe('saving', () => {
  test('an equal search is saved once', async () => {
    const recruiter = await createRecruiterWithSearch({
      weekday: [5, 4],
      max_salary: '12,50',
      salary_period: 'hour',
    });
    await saveSearch(recruiter, {
      salary_period: 'hour',
      max_salary: 12.5,
      weekday: [4, 5],
      radius_km: 0,
    });
    expect((await recruiter.get(LIST_URL)).body.items).toMatchObject([
      { query: { weekday: [4, 5], max_salary: 12.5 } },
    ]);
  });

  test('an unknown city is refused', async () => {
    const { body } = await saveSearch(await signIn(server, 'recruiter'), { city_id: 1 });
    expect(body.fields).toEqual({ city_id: { code: 'unknown_id' } });
  });

  test('concurrent saves stop at 20', async () => {
    const recruiter = await signIn(server, 'recruiter');
    const responses = await Promise.all(
      Array.from({ length: 22 }, (_, min_xp) => saveSearch(recruiter, { min_xp })),
    );
    expect(responses.filter(({ body }) => body.code === 'list_full')).toHaveLength(2);
  });

  test('a search for a date ends with that date', async () => {
    const recruiter = await createRecruiterWithSearch({ date: '2040-01-02' });
    server.clock.advanceTime(DAY_MS);
    expect((await recruiter.get(LIST_URL)).body.items).toEqual([]);
  });

  test('a search can be removed', async () => {
    const recruiter = await signIn(server, 'recruiter');
    await recruiter.delete(`${LIST_URL}/${(await saveSearch(recruiter)).body.id}`);
    expect((await recruiter.get(LIST_URL)).body.items).toEqual([]);
  });

  test('searches are in the export', async () => {
    const recruiter = await createRecruiterWithSearch({ when: 'tonight' });
    expect((await recruiter.get('/me/export')).body.saved_searches).toMatchObject([
      { query: { when: 'tonight' } },
    ]);
  });
});

describe('alerts', () => {
  test('a newcomer is reported and listed', async () => {
    const recruiter = await createRecruiterWithSearch();
    const seeker = await createVisibleSeeker(server);
    expect(await deliverAlerts(recruiter)).toMatchObject([
      { subject: '1 new person is available', text: expect.stringContaining('onhand.test/saved') },
    ]);
    expect((await recruiter.get(LIST_URL)).body.items).toMatchObject([
      { new_matches: [{ id: seeker.id }] },
    ]);
  });

  test('someone who was already there is not new after editing their CV', async () => {
    const seeker = await createVisibleSeeker(server);
    const recruiter = await createRecruiterWithSearch();
    await seeker.put('/me/cv/locations', { city_ids: [LYON, PARIS] });
    await seeker.put('/me/cv/slots', createEveningSlots(0));
    expect(await deliverAlerts(recruiter)).toEqual([]);
  });

  test('filters and the radius apply, and a person counts once', async () => {
    const recruiter = await createRecruiterWithSearch({
      city_id: VILLEURBANNE,
      radius_km: 10,
      contract_type: 'freelance',
    });
    const contracts = { contract_types: ['freelance'] };
    await createVisibleSeeker(server, { contracts });
    await createVisibleSeeker(server, { contracts, locations: { city_ids: [LYON, VILLEURBANNE] } });
    await createVisibleSeeker(server, { contracts, locations: { city_ids: [PARIS] } });
    await createVisibleSeeker(server);
    expect(await deliverAlerts(recruiter)).toMatchObject([
      { subject: '2 new people are available' },
    ]);
  });

  test('a search alerts once in 24 hours at most', async () => {
    const recruiter = await createRecruiterWithSearch();
    await createVisibleSeeker(server);
    await deliverAlerts(recruiter);
    await createVisibleSeeker(server);
    server.clock.advanceTime(23 * HOUR_MS);
    expect(await deliverAlerts(recruiter)).toHaveLength(1);
    server.clock.advanceTime(HOUR_MS);
    expect(await deliverAlerts(recruiter)).toHaveLength(2);
  });

  test('a person who switches on is reported the first time only', async () => {
    const seeker = await createVisibleSeeker(server);
    const recruiter = await createRecruiterWithSearch();
    for (let day = 0; day < 2; day++) {
      await seeker.put('/me/availability', { is_available: false });
      server.clock.advanceTime(DAY_MS);
      await seeker.put('/me/availability', { is_available: true });
      expect(await deliverAlerts(recruiter)).toHaveLength(1);
    }
  });

  test('a newcomer who has switched off is not reported', async () => {
    const recruiter = await createRecruiterWithSearch();
    await (await createVisibleSeeker(server)).put('/me/availability', { is_available: false });
    expect(await deliverAlerts(recruiter)).toEqual([]);
  });

  test('"tonight" is the evening of each run', async () => {
    const recruiter = await createRecruiterWithSearch({ when: 'tonight' });
    await createVisibleSeeker(server, { slots: createEveningSlots(1) });
    expect(await deliverAlerts(recruiter)).toEqual([]);
    server.clock.advanceTime(DAY_MS);
    expect(await deliverAlerts(recruiter)).toHaveLength(1);
  });

  test.each([
    ['slot', '/me/cv/slots', createEveningSlots(0)],
    [
      'free exception',
      `/me/availability/exceptions/${randomUUID()}`,
      { kind: 'free', date: '2040-01-02' },
    ],
  ])('a new %s makes a listed person new to "tonight"', async (_name, url, body) => {
    const seeker = await createVisibleSeeker(server);
    const recruiter = await createRecruiterWithSearch({ when: 'tonight' });
    await seeker.put(url, body);
    expect(await deliverAlerts(recruiter)).toHaveLength(1);
  });

  test('an alert waits for the morning', async () => {
    const recruiter = await createRecruiterWithSearch();
    await createVisibleSeeker(server);
    server.clock.setTime('2040-01-03T07:05:00+01:00');
    expect(await deliverAlerts(recruiter)).toEqual([]);
    server.clock.advanceTime(HOUR_MS);
    expect(await deliverAlerts(recruiter)).toHaveLength(1);
  });

  test('people beyond the first ten wait for the next alert', async () => {
    const recruiter = await createRecruiterWithSearch();
    await createCallableSeekers(server, 12);
    await deliverAlerts(recruiter);
    server.clock.advanceTime(DAY_MS);
    expect(await deliverAlerts(recruiter)).toMatchObject([
      { subject: '10+ new people are available' },
      { subject: '2 new people are available' },
    ]);
  });

  test('two concurrent runs alert each search of several batches once', async () => {
    await createRecruiterWithSearch();
    await sql`
      with recruiters as (
        insert into users (email, role, locale, created_at)
        select index || '@example.com', 'recruiter', 'fr', now() from generate_series(1, 449) as index
        returning id
      )
      insert into saved_searches (recruiter_id, query, query_hash, created_at)
      select recruiters.id, query, query_hash, created_at from recruiters, saved_searches`.execute(
      server.db,
    );
    await createVisibleSeeker(server);

    await Promise.all([
      sendSearchAlertsJob.run(server.services, {}),
      sendSearchAlertsJob.run(server.services, {}),
    ]);

    const alerts = await server.db.selectFrom('pending_notifications').select('user_id').execute();
    expect(alerts).toHaveLength(450);
    expect(new Set(alerts.map((alert) => alert.user_id)).size).toBe(450);
  });

  test.each(['recruiter', 'seeker'] as const)('deleting the %s erases the match', async (role) => {
    const accounts = {
      recruiter: await createRecruiterWithSearch(),
      seeker: await createVisibleSeeker(server),
    };
    expect(await deliverAlerts(accounts.recruiter)).toHaveLength(1);
    await accounts[role].delete('/me');
    expect(await server.db.selectFrom('saved_search_matches').selectAll().execute()).toEqual([]);
  });
});
