import { once } from 'node:events';
import { stackQuerySchema } from '@onhand/core/contract/stack';
import { MINUTE_MS } from '@onhand/core/durations';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { checkDerivedTables } from '../../src/cli/derived-tables';
import { getCurrentResponse } from '../../src/features/stack/response-cache';
import { getSearchArea } from '../../src/features/stack/search';
import { readAreaVersion } from '../../src/features/stack/versions';
import { SerializedJson } from '../../src/http/route';
import { createVisibleSeeker, LYON, PARIS, WAITER } from '../support/accounts';
import { startServerProcess } from '../support/server-process';
import { listStackIds, STACK_URL } from '../support/stack';
import { setUpTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';
import { VILLEURBANNE } from './search-fixtures';

const server = await setUpTestServer();
const LYON_AREA = getSearchArea({ activity_id: WAITER, city_id: LYON });

test('a repeated request reads no stack entry', async () => {
  const seeker = await createVisibleSeeker(server);
  await listStackIds(server);
  await server.db.transaction().execute(async (transaction) => {
    await sql`lock table stack_entries`.execute(transaction);
    expect(await listStackIds(server)).toEqual([seeker.id]);
  });
});

test('a switch shows in the next response of another process', async () => {
  const seeker = await createVisibleSeeker(server);
  const { origin } = await startServerProcess(server);
  const totals: number[] = [];
  for (const is_available of [true, false, true, false]) {
    await seeker.put('/me/availability', { is_available });
    totals.push((await (await fetch(origin + STACK_URL)).json()).total);
  }
  expect(totals).toEqual([1, 0, 1, 0]);
});

test('a switch in a nearby city shows in the next response for a radius', async () => {
  const seeker = await createVisibleSeeker(server, { locations: { city_ids: [VILLEURBANNE] } });
  expect(await listStackIds(server, 'radius_km=10')).toEqual([seeker.id]);
  await seeker.put('/me/availability', { is_available: false });
  expect(await listStackIds(server, 'radius_km=10')).toEqual([]);
});

test('a deleted account is gone from the next response', async () => {
  const seeker = await createVisibleSeeker(server);
  await listStackIds(server);
  await seeker.delete('/me');
  expect(await listStackIds(server)).toEqual([]);
});

test('a repeated poll reports a switch', async () => {
  const seeker = await createVisibleSeeker(server);
  const pollChanges = () =>
    server.anonymous.post(STACK_URL.replace('?', '/changes?'), { candidate_ids: [seeker.id] });
  expect((await pollChanges()).body.removed_ids).toEqual([]);
  await seeker.put('/me/availability', { is_available: false });
  expect((await pollChanges()).body.removed_ids).toEqual([seeker.id]);
});

test('a rebuilt count shows in the next response', async () => {
  await createVisibleSeeker(server);
  await server.db.updateTable('stack_counts').set({ entry_count: 7 }).execute();
  await server.anonymous.get(STACK_URL);
  await checkDerivedTables(server.db, { now: server.clock.now(), shouldRebuild: true });
  expect((await server.anonymous.get(STACK_URL)).body.total).toBe(1);
});

test('a response is not repeated if a switch committed while it was being built', async () => {
  const seeker = await createVisibleSeeker(server);
  const query = stackQuerySchema.parse({ activity_id: WAITER, city_id: LYON });
  await getCurrentResponse(server.services, { query, requestKey: STACK_URL }, async () => {
    await seeker.put('/me/availability', { is_available: false });
    return { json: new SerializedJson('{"total":1}'), total: 1 };
  });
  expect((await server.anonymous.get(STACK_URL)).body.total).toBe(0);
});

test('a small response retains only the bytes that the cache counts', () => {
  const { bytes } = new SerializedJson('"é"');
  expect(bytes.buffer.byteLength).toBe(4);
});

test('a repeated request follows the clock', async () => {
  await server.anonymous.get(`${STACK_URL}&when=now`);
  server.clock.advanceTime(MINUTE_MS);
  const { body } = await server.anonymous.get(`${STACK_URL}&when=now`);
  expect(body.period.start_time).toBe('10:01');
});

test('areas that are read together each get their own version', async () => {
  await createVisibleSeeker(server, { locations: { city_ids: [LYON, VILLEURBANNE, PARIS] } });
  const areas = [
    getSearchArea({ activity_id: WAITER, city_id: PARIS }),
    LYON_AREA,
    getSearchArea({ activity_id: WAITER, city_id: LYON, radius_km: 10 }),
    getSearchArea({ activity_id: WAITER + 1, city_id: LYON }),
  ];
  const expectedVersions: number[] = [];
  for (const area of areas) expectedVersions.push(await readAreaVersion(server.db, area));

  const versions = await Promise.all(areas.map((area) => readAreaVersion(server.db, area)));
  expect(versions).toEqual(expectedVersions);
  expect(new Set(versions).size).toBe(areas.length);
});

test('a read that starts after a commit does not share a statement that ran before it', async () => {
  const seeker = await createVisibleSeeker(server);
  const events = new EventTarget();
  const release = once(events, 'release');
  const delayedDb = server.db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      events.dispatchEvent(new Event('result'));
      await release;
      return result;
    },
  });

  const earlierVersion = readAreaVersion(delayedDb, LYON_AREA);
  await once(events, 'result');
  await seeker.put('/me/availability', { is_available: false });
  const laterVersion = readAreaVersion(delayedDb, LYON_AREA);
  events.dispatchEvent(new Event('release'));
  expect(await laterVersion).not.toBe(await earlierVersion);
});

test('each repeat of an empty search is counted for the staff', async () => {
  const url = `/stack?activity_id=${WAITER}&city_id=${PARIS}`;
  for (let count = 0; count < 3; count++) await server.anonymous.get(url);
  const rows = server.db.selectFrom('empty_searches').selectAll().where('city_id', '=', PARIS);
  await waitUntil(async () => expect(await rows.execute()).toMatchObject([{ search_count: 3 }]));
});
