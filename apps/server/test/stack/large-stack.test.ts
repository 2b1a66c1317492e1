import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { checkDerivedTables } from '../../src/cli/derived-tables';
import { LYON, WAITER } from '../support/accounts';
import { listStackIds, STACK_URL } from '../support/stack';
import { setUpTestServer } from '../support/test-server';
import { VILLEURBANNE } from './search-fixtures';

const server = await setUpTestServer();

/** Only the second is suggested for waiters, so they are read through different indexes. */
const SKILL_QUERIES = ['skill=latte+art', 'skill=table+service'];

/** Each has both skills. Those stored last rank first, so a sample would miss them. */
async function insertWaiters(count: number, cityIds: number[]) {
  await sql`
    insert into users (email, role, locale, created_at)
    select number || '@example.com', 'seeker', 'fr', now()
    from generate_series(1, ${sql.lit(count)}) as number;
    insert into candidates (user_id, first_name, last_active_at, updated_at)
    select id, 'Inès', now() - rank() over (order by id desc) * interval '1 second', now() from users;
    insert into skills select id, 0, 'Latte art' from users;
    insert into skills select id, 1, 'Table service' from users;
    insert into candidate_activities select id, 0, ${sql.lit(WAITER)} from users`.execute(
    server.db,
  );
  await sql`
    insert into candidate_locations select id, position, city_id
    from users, unnest(${cityIds}::integer[]) with ordinality as city (city_id, position)`.execute(
    server.db,
  );
  await checkDerivedTables(server.db, { now: server.clock.now(), shouldRebuild: true });
}

async function getTotal(filterQuery: string) {
  const { body } = await server.anonymous.get(`${STACK_URL}&${filterQuery}`);
  return body.is_total_capped ? `${body.total}+` : body.total;
}

test('only a filter or a radius caps the total', async () => {
  await insertWaiters(1001, [LYON]);
  const totals = await Promise.all(
    ['', 'min_xp=10', ...SKILL_QUERIES, 'radius_km=10'].map(getTotal),
  );
  expect(totals).toEqual([1001, '1000+', '1000+', '1000+', '1000+']);
});

test('a radius counts a person once when the entries exceed the cap', async () => {
  await insertWaiters(501, [LYON, VILLEURBANNE]);
  const totals = await Promise.all(['radius_km=10', 'radius_km=10&skill=latte+art'].map(getTotal));
  expect(totals).toEqual([501, 501]);
});

test('a skill with more matches than the cap keeps the order of the stack', async () => {
  await insertWaiters(1020, [LYON]);
  const expectedIds = await listStackIds(server);
  for (const skillQuery of SKILL_QUERIES) {
    expect(await listStackIds(server, skillQuery)).toEqual(expectedIds);
    expect(await listStackIds(server, `${skillQuery}&radius_km=10`)).toEqual(expectedIds);
  }
});
