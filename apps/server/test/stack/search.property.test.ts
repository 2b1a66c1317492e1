import { findCity } from '@onhand/core/catalog/cities';
import { getDistanceKm } from '@onhand/core/catalog/geography';
import { DAY_MS, MINUTE_MS } from '@onhand/core/durations';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createVisibleSeeker, LYON, PARIS, WAITER } from '../support/accounts';
import { setUpTestServer } from '../support/test-server';
import {
  addBooking,
  addException,
  createSlot,
  GIVORS,
  SAINT_ETIENNE,
  VILLEURBANNE,
} from './search-fixtures';

const server = await setUpTestServer();

const LYON_AREA = [LYON, VILLEURBANNE, GIVORS, SAINT_ETIENNE, PARIS];
const LISBON_AREA = [2267057, 2271772, 2262963];
/** Few values, mostly around the clock change, so that ranges often touch. */
const TIMES = ['00:00', '01:00', '01:30', '02:00', '02:30', '03:00', '04:00', '12:00', '22:00'];

function createArbitraries(sunday: string, cityIds: number[]) {
  const toIso = (offsetMs: number) => new Date(Date.parse(sunday) + offsetMs).toISOString();
  const time = fc.constantFrom(...TIMES);
  const dayOffset = fc.constantFrom(-1, 0, 0, 1);
  const period = fc
    .tuple(
      dayOffset,
      fc.integer({ min: -6, max: 6 }),
      fc.constantFrom(1, 30, 31, 60, 120, 240, 1500),
    )
    .map(([day, halfHourOffset, durationMinutes]) => {
      const startMs = day * DAY_MS + halfHourOffset * 30 * MINUTE_MS;
      return { start: toIso(startMs), end: toIso(startMs + durationMinutes * MINUTE_MS) };
    });
  const slot = fc
    .tuple(fc.constantFrom(4, 5, 6, 0), time, time)
    .map((values) => createSlot(...values));
  const exception = fc.record({
    kind: fc.constantFrom('free', 'free', 'blocked'),
    date: dayOffset.map((day) => toIso(day * DAY_MS).slice(0, 10)),
    start_time: time,
    end_time: time,
  });
  const profile = fc.record({
    cityIds: fc.shuffledSubarray(cityIds, { minLength: 1 }),
    slots: fc.uniqueArray(slot, {
      maxLength: 6,
      selector: (row) => `${row.weekday} ${row.start_time}`,
    }),
    exceptions: fc.array(exception, { maxLength: 3 }),
    bookings: fc.array(period, { maxLength: 1 }),
  });
  const search = fc.record({
    cityId: fc.constantFrom(...cityIds),
    radiusKm: fc.constantFrom(0, 10, 25, 50),
    period: fc.option(period, { freq: 8 }),
  });
  return { profile, search };
}

function createLocalClock(timeZone: string) {
  const format = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  return (instantMs: number) => {
    const [date, time] = format.format(instantMs).split(' ');
    const previousDate = new Date(Date.parse(date) - DAY_MS).toISOString().slice(0, 10);
    return { instantMs, date, time, previousDate, weekday: (new Date(date).getUTCDay() + 6) % 7 };
  };
}

function listMinutes({ start, end }) {
  const length = (Date.parse(end) - Date.parse(start)) / MINUTE_MS;
  return Array.from({ length }, (_, index) => Date.parse(start) + index * MINUTE_MS);
}

function coversTime({ start_time, end_time }, time, startsToday, startedYesterday) {
  if (start_time < end_time) return startsToday && start_time <= time && time < end_time;
  return (startsToday && start_time <= time) || (startedYesterday && time < end_time);
}

function isFreeAt(seeker, { instantMs, date, time, previousDate, weekday }) {
  const exceptionKinds = seeker.exceptions
    .filter((row) => coversTime(row, time, row.date === date, row.date === previousDate))
    .map((row) => row.kind);
  const hasSlot = seeker.slots.some((slot) =>
    coversTime(slot, time, slot.weekday === weekday, (slot.weekday + 1) % 7 === weekday),
  );
  const isBooked = seeker.bookings.some(
    ({ start, end }) => Date.parse(start) <= instantMs && instantMs < Date.parse(end),
  );
  if (isBooked || exceptionKinds.includes('blocked')) return false;
  return hasSlot || exceptionKinds.includes('free');
}

/** All seekers tie on time, and slots are their only difference in XP. */
function listExpectedCards(seekers, { cityId, radiusKm }, minutes) {
  const getDistance = (id: number) => getDistanceKm(findCity(cityId)!, findCity(id)!);
  const getSortKey = (seeker) => `${seeker.slots.length > 0 ? 0 : 1}${seeker.id}`;
  return seekers
    .filter((seeker) => minutes.every((minute) => isFreeAt(seeker, minute)))
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1))
    .map(({ id, cityIds }) => ({
      id,
      city_id: [...cityIds].sort((first, second) => getDistance(first) - getDistance(second))[0],
    }))
    .filter((card) => getDistance(card.city_id) <= radiusKm);
}

async function createSeeker(profile) {
  const account = await createVisibleSeeker(server, {
    locations: { city_ids: profile.cityIds },
    slots: { slots: profile.slots },
  });
  for (const exception of profile.exceptions) await addException(account, { ...exception });
  for (const { start, end } of profile.bookings) await addBooking(server, account, start, end);
  return { ...profile, id: account.id };
}

async function expectPages(url: string, expectedCards) {
  const total = expectedCards.length;
  const { body: firstPage } = await server.anonymous.get(url);
  expect(firstPage).toMatchObject({ total, items: expectedCards.slice(0, 20) });
  if (total <= 20) return;
  for (const paging of [`cursor=${firstPage.next_cursor}`, 'offset=20']) {
    const { body } = await server.anonymous.get(`${url}&${paging}`);
    expect(body).toMatchObject({ total, items: expectedCards.slice(20) });
  }
}

test.each([
  ['Europe/Paris', '2040-03-25', LYON_AREA, 1],
  ['Europe/Paris', '2040-10-28', LYON_AREA, 2],
  ['Europe/Lisbon', '2040-03-25', LISBON_AREA, 3],
  ['Europe/Lisbon', '2040-10-28', LISBON_AREA, 4],
])(
  'search equals a minute-by-minute model in %s around %s',
  async (timeZone, sunday, cityIds, seed) => {
    const arbitraries = createArbitraries(sunday, cityIds);
    const profiles = fc.sample(arbitraries.profile, { seed, numRuns: 26 });
    const seekers = await Promise.all(profiles.map(createSeeker));
    const readLocalClock = createLocalClock(timeZone);

    await fc.assert(
      fc.asyncProperty(arbitraries.search, async (search) => {
        const { cityId, radiusKm, period } = search;
        const periodQuery = period ? `&free_from=${period.start}&free_to=${period.end}` : '';
        const url = `/stack?activity_id=${WAITER}&city_id=${cityId}&radius_km=${radiusKm}`;
        const minutes = period ? listMinutes(period).map(readLocalClock) : [];
        await expectPages(url + periodQuery, listExpectedCards(seekers, search, minutes));
      }),
      { seed, numRuns: 100, endOnFailure: true },
    );
  },
);
