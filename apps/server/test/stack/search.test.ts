import { findCity } from '@onhand/core/catalog/cities';
import { listCitiesWithin } from '@onhand/core/catalog/geography';
import { expect, test } from 'vitest';
import { createVisibleSeeker, createVisibleSeekers, LYON, WAITER } from '../support/accounts';
import { listStackIds, STACK_URL } from '../support/stack';
import { setUpTestServer } from '../support/test-server';
import { createSlot, GIVORS, VILLEURBANNE } from './search-fixtures';

const server = await setUpTestServer();
const STACK_QUERY = `activity_id=${WAITER}&city_id=${LYON}`;

function createSeekerIn(...city_ids: number[]) {
  return createVisibleSeeker(server, { locations: { city_ids } });
}

async function listSuggestions(query: string) {
  return (await server.anonymous.get(`/stack/suggestions?${STACK_QUERY}&${query}`)).body.items;
}

async function getChanges({ items, next_cursor }) {
  const loadedCards = { candidate_ids: items.map((card) => card.id), next_cursor };
  return (await server.anonymous.post(`/stack/changes?${STACK_QUERY}`, loadedCards)).body;
}

test('a radius shows a candidate once, with their nearest city', async () => {
  await createSeekerIn(GIVORS, VILLEURBANNE);
  expect((await server.anonymous.get(`${STACK_URL}&radius_km=25`)).body).toMatchObject({
    total: 1,
    items: [{ city_id: VILLEURBANNE, distance_km: 3.2 }],
  });
});

test('paging is exact when more cities have a match than a page holds', async () => {
  const cities = listCitiesWithin(findCity(LYON)!, 25).slice(0, 25);
  const seekers = await Promise.all(cities.map(({ city }) => createSeekerIn(city.id)));
  const expectedIds = seekers.map((seeker) => seeker.id).sort();

  const { body } = await server.anonymous.get(`${STACK_URL}&radius_km=25`);
  const secondPageIds = await listStackIds(server, `radius_km=25&cursor=${body.next_cursor}`);

  expect([...body.items.map((card) => card.id), ...secondPageIds]).toEqual(expectedIds);
});

test('slots join from Sunday to Monday', async () => {
  const slots = [createSlot(6, '20:00', '00:00'), createSlot(0, '00:00', '02:00')];
  const seeker = await createVisibleSeeker(server, { slots: { slots } });
  const query = 'date=2040-01-08&start_time=22:00&end_time=02:00';
  expect(await listStackIds(server, query)).toEqual([seeker.id]);
});

test('the page states the hours in use, without those that have passed', async () => {
  const url = `${STACK_URL}&date=2040-01-02&start_time=08:00&end_time=12:00`;
  const { body } = await server.anonymous.get(url);
  expect(body.period).toMatchObject({ start_time: '10:00', end_time: '12:00' });
});

test('a radius above 50 km is refused', async () => {
  const { body } = await server.anonymous.get(`${STACK_URL}&radius_km=51`);
  expect(body.fields).toEqual({ radius_km: { code: 'too_large', limit: 50 } });
});

test.each([
  ['', GIVORS, 'radius', 25],
  ['when=tonight', LYON, 'period', 0],
  ['min_xp=400', LYON, 'min_xp', 0],
  ['when=tonight&contract_type=freelance', LYON, 'all', 0],
  ['when=tonight', GIVORS, 'all', 25],
])('query "%s" with a seeker in city %i suggests %s', async (query, cityId, change, radius_km) => {
  await createSeekerIn(cityId);
  expect(await listSuggestions(query)).toMatchObject([{ change, radius_km, total: 1 }]);
});

test('nothing is suggested when no change finds anyone', async () => {
  expect(await listSuggestions('when=now')).toEqual([]);
});

test('changes name who switched off and count who arrived', async () => {
  const seeker = await createVisibleSeeker(server);
  const { body: page } = await server.anonymous.get(STACK_URL);
  await seeker.put('/me/availability', { is_available: false });
  await createVisibleSeeker(server);
  expect(await getChanges(page)).toMatchObject({
    removed_ids: [seeker.id],
    new_count: 1,
    total: 1,
  });
});

test('cards on pages not yet loaded are not new', async () => {
  await createVisibleSeekers(server, 21);
  const { body: page } = await server.anonymous.get(STACK_URL);
  expect(await getChanges(page)).toMatchObject({ removed_ids: [], new_count: 0, total: 21 });
});

const NINE_RATES = [11, 12, 13, 14, 15, 16, 17, 18, 19];

test.each([
  ['is null for nine plausible rates', [...NINE_RATES, 1800], null],
  ['ignores an absurd rate', [...NINE_RATES, 20, 1800], { low: 24115, median: 28210, high: 32305 }],
])('the yearly pay range %s', async (_name, hourlyRates, expectedRange) => {
  await Promise.all(
    hourlyRates.map((salary_amount) =>
      createVisibleSeeker(server, { salary: { salary_amount, salary_period: 'hour' } }),
    ),
  );
  const { body } = await server.anonymous.get(`/stack/pay-range?${STACK_QUERY}&salary_period=year`);
  expect(body.range).toEqual(expectedRange);
});
