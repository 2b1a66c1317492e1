import { MINUTE_MS } from '@onhand/core/durations';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createVisibleSeeker, LYON, PARIS, signIn } from '../support/accounts';
import { createConversation, sendText } from '../support/chat';
import { runScheduledJob } from '../support/jobs';
import { createAcceptedOffer } from '../support/offers';
import { STACK_URL } from '../support/stack';
import { signInStaff } from '../support/staff';
import { setUpTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const server = await setUpTestServer();

async function readOverview() {
  await runScheduledJob(server, 'refresh_daily_metrics');
  return (await signInStaff(server, 'admin')).readPage('/staff/overview');
}

async function readHeadline(title: string) {
  return new RegExp(`<h2>${title}</h2><p[^>]*>([^<]+)`).exec(await readOverview())?.[1];
}

test("sign-ups are counted by the market's calendar day", async () => {
  for (const time of ['22:59', '23:00', '23:01']) {
    server.clock.setTime(`2040-01-02T${time}:00Z`);
    await signIn(server, 'seeker');
  }
  expect(await readOverview()).toContain(
    '<td>3 Jan</td><td>2</td></tr><tr><td>2 Jan</td><td>1</td>',
  );
});

test('available seekers counts each visible seeker once', async () => {
  await createVisibleSeeker(server, { locations: { city_ids: [LYON, PARIS] } });
  await (await createVisibleSeeker(server)).put('/me/availability', { is_available: false });
  expect(await readHeadline('Available seekers')).toBe('1');
});

test('time to first reply is the median of the answered conversations', async () => {
  await createConversation(server);
  for (const minutes of [2, 10, 90]) {
    const { seeker, id } = await createConversation(server);
    server.clock.advanceTime(minutes * MINUTE_MS);
    await sendText(seeker, id);
  }
  expect(await readHeadline('Time to first reply')).toBe('10 min');
});

test('offers filled leaves out an offer with a free place', async () => {
  await createAcceptedOffer(server);
  await createAcceptedOffer(server, 2, { places: 2 });
  expect(await readHeadline('Offers filled')).toBe('1');
});

test('only searches that found nobody are listed', async () => {
  await createVisibleSeeker(server);
  for (const filter of ['', '&min_xp=400', '&min_xp=300'])
    await server.anonymous.get(STACK_URL + filter);
  const admin = await signInStaff(server, 'admin');
  await waitUntil(async () =>
    expect(await admin.readPage('/staff/overview')).toContain(
      '<td>Waiter</td><td>Lyon</td><td>2</td>',
    ),
  );
});

test('the stack does not wait for an empty search to be recorded', async () => {
  await server.db.transaction().execute(async (transaction) => {
    await sql`lock table empty_searches`.execute(transaction);
    expect((await server.anonymous.get(STACK_URL)).status).toBe(200);
  });
  await waitUntil(() =>
    server.db.selectFrom('empty_searches').selectAll().executeTakeFirstOrThrow(),
  );
});
