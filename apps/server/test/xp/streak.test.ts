import { searchCities } from '@onhand/core/catalog/city-search';
import { DAY_MS, MINUTE_MS } from '@onhand/core/durations';
import { expect, test } from 'vitest';
import { type Account, createVisibleSeeker, signIn } from '../support/accounts';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

/** Uses the app today and on each following day, then returns the CV of the last day. */
async function recordDailyUse(seeker: Account, dayCount: number) {
  let response = await seeker.post('/me/app-use');
  for (let dayIndex = 1; dayIndex < dayCount; dayIndex++) {
    server.clock.advanceTime(DAY_MS);
    response = await seeker.post('/me/app-use');
  }
  return response.body;
}

test.each([
  [6, 0, 1],
  [7, 10, 7],
  [15, 20, 6],
  [43, 50, null],
])('%i days in a row earn %i XP', async (dayCount, xp, daysToReward) => {
  const cv = await recordDailyUse(await signIn(server, 'seeker'), dayCount);
  expect(cv).toMatchObject({ xp, streak: { day_count: dayCount, days_to_reward: daysToReward } });
});

test('rewards do not count toward completion', async () => {
  const cv = await recordDailyUse(await signIn(server, 'seeker'), 7);
  expect(cv.completion_pct).toBe(0);
});

test('a missed day restarts the streak', async () => {
  const seeker = await signIn(server, 'seeker');
  await recordDailyUse(seeker, 6);
  server.clock.advanceTime(2 * DAY_MS);
  expect(await recordDailyUse(seeker, 1)).toMatchObject({ xp: 0, streak: { day_count: 1 } });
});

test('concurrent use on the seventh day earns one reward', async () => {
  const seeker = await signIn(server, 'seeker');
  await recordDailyUse(seeker, 6);
  server.clock.advanceTime(DAY_MS);
  await Promise.all(Array.from({ length: 5 }, () => seeker.post('/me/app-use')));
  expect((await seeker.get('/me/cv')).body.xp).toBe(10);
});

test.each([
  ['Lyon', 2],
  ['Fort-de-France', 1],
])('use around midnight in Paris counts in %s as %i days', async (cityName, expectedDayCount) => {
  server.clock.setTime('2040-01-02T22:50:00Z');
  const [city] = searchCities(cityName, 1);
  const seeker = await createVisibleSeeker(server, { locations: { city_ids: [city.id] } });
  server.clock.advanceTime(20 * MINUTE_MS);
  expect((await recordDailyUse(seeker, 1)).streak.day_count).toBe(expectedDayCount);
});

test.each([
  [4, '2040-01-02T09:00:00.000Z'],
  [5, '2040-01-02T09:05:00.000Z'],
])('use after %i minutes leaves last_active_at at %s', async (minuteCount, expected) => {
  const seeker = await createVisibleSeeker(server);
  server.clock.advanceTime(minuteCount * MINUTE_MS);
  expect((await recordDailyUse(seeker, 1)).last_active_at).toBe(expected);
});
