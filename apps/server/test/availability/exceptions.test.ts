import { randomUUID } from 'node:crypto';
import { MAX_EXCEPTION_COUNT } from '@onhand/core/contract/availability';
import { DAY_MS } from '@onhand/core/durations';
import { beforeEach, expect, test } from 'vitest';
import { addException, EXCEPTIONS_URL, FORT_DE_FRANCE } from '../stack/search-fixtures';
import { type Account, createVisibleSeeker } from '../support/accounts';
import { countBlockedTransactions, runWithLastCandidateLocked } from '../support/database-faults';
import { runScheduledJob } from '../support/jobs';
import { listStackIds } from '../support/stack';
import { setUpTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const server = await setUpTestServer();
const FREE_TONIGHT = { kind: 'free', date: '2040-01-02', start_time: '19:00', end_time: '23:00' };
const AWAY = { kind: 'away', date: '2040-01-20' };
const EXCEPTION_ID = randomUUID();
let seeker: Account;

beforeEach(async () => {
  seeker = await createVisibleSeeker(server);
});

function listStoredExceptions() {
  return server.db.selectFrom('availability_exceptions').selectAll().execute();
}

test('repeating a save adds one exception', async () => {
  await addException(seeker, FREE_TONIGHT, EXCEPTION_ID);
  const { body } = await addException(seeker, FREE_TONIGHT, EXCEPTION_ID);
  expect(body.items).toEqual([{ ...FREE_TONIGHT, id: EXCEPTION_ID }]);
});

test('a blocked day wins over a free exception', async () => {
  await addException(seeker, { kind: 'blocked', date: '2040-01-02' });
  await addException(seeker, FREE_TONIGHT);
  expect(await listStackIds(server, 'when=tonight')).toEqual([]);
});

test("a seeker cannot delete another's exception", async () => {
  await addException(seeker, FREE_TONIGHT, EXCEPTION_ID);
  const otherSeeker = await createVisibleSeeker(server);
  await otherSeeker.delete(`${EXCEPTIONS_URL}/${EXCEPTION_ID}`);
  expect(await listStackIds(server, 'when=tonight')).toEqual([seeker.id]);
});

test.each([
  ['2040-01-19T23:55:00+01:00', 0],
  ['2040-01-20T00:00:00+01:00', 1],
])('at %s, a seeker away until the 20th has %i card', async (time, expectedCount) => {
  await addException(seeker, AWAY);
  server.clock.setTime(time);
  await runScheduledJob(server, 'expire_availability');
  expect(await listStackIds(server)).toHaveLength(expectedCount);
});

test('a second away exception replaces the first', async () => {
  await addException(seeker, AWAY);
  const { body } = await addException(seeker, { ...AWAY, date: '2040-01-25' });
  expect(body).toMatchObject({ is_available: false, items: [{ date: '2040-01-25' }] });
});

test('switching on cancels an away exception', async () => {
  await addException(seeker, AWAY);
  await seeker.put('/me/availability', { is_available: true });
  expect((await seeker.get(EXCEPTIONS_URL)).body.items).toEqual([]);
});

test('deleting an away exception switches availability on', async () => {
  await addException(seeker, AWAY, EXCEPTION_ID);
  const { body } = await seeker.delete(`${EXCEPTIONS_URL}/${EXCEPTION_ID}`);
  expect(body).toMatchObject({ is_available: true, items: [] });
});

test('a return date of today is refused', async () => {
  const { body } = await addException(seeker, { ...AWAY, date: '2040-01-02' });
  expect(body.fields).toEqual({ date: { code: 'too_small' } });
});

test.each([
  [0, 409],
  [1, 200],
])('%i days after filling the list with tonight, a save answers %i', async (dayCount, status) => {
  for (let index = 0; index < MAX_EXCEPTION_COUNT; index++)
    await addException(seeker, FREE_TONIGHT);
  server.clock.advanceTime(dayCount * DAY_MS);
  expect(await addException(seeker, AWAY)).toMatchObject({ status });
});

test("today follows the first city's time zone", async () => {
  await seeker.put('/me/cv/locations', { city_ids: [FORT_DE_FRANCE] });
  server.clock.setTime('2040-01-03T02:00:00Z');
  const { body } = await seeker.get(EXCEPTIONS_URL);
  expect(body).toMatchObject({ today: '2040-01-02', current_time: '22:00' });
});

test('the scheduled job deletes past exceptions', async () => {
  await addException(seeker, FREE_TONIGHT);
  server.clock.advanceTime(2 * DAY_MS);
  await runScheduledJob(server, 'expire_availability');
  expect(await listStoredExceptions()).toEqual([]);
});

test('the account export holds exceptions', async () => {
  await addException(seeker, FREE_TONIGHT);
  expect((await seeker.get('/me/export')).body.availability_exceptions).toMatchObject([
    FREE_TONIGHT,
  ]);
});

test('account deletion erases exceptions', async () => {
  await addException(seeker, FREE_TONIGHT);
  await seeker.delete('/me');
  expect(await listStoredExceptions()).toEqual([]);
});

test('switching on cancels an away exception that committed while the switch waited', async () => {
  const requests: Promise<unknown>[] = [];
  await runWithLastCandidateLocked(server.db, async () => {
    requests.push(addException(seeker, AWAY));
    await waitUntil(async () => expect(await countBlockedTransactions(server.db)).toBe(1));
    requests.push(seeker.put('/me/availability', { is_available: true }));
    await waitUntil(async () => expect(await countBlockedTransactions(server.db)).toBe(2));
  });
  await Promise.all(requests);
  expect((await seeker.get(EXCEPTIONS_URL)).body).toMatchObject({ is_available: true, items: [] });
});
