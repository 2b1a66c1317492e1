import { expect, test } from 'vitest';
import { createVisibleSeekers } from '../support/accounts';
import { listStackIds, STACK_URL } from '../support/stack';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

/** All tie on XP and time, so their stack order is their id order. */
async function createTiedSeekers(count: number) {
  const seekers = await createVisibleSeekers(server, count);
  return seekers.sort((first, second) => (first.id < second.id ? -1 : 1));
}

test('a cursor skips no card when an earlier one leaves the stack', async () => {
  const seekers = await createTiedSeekers(22);
  const { body: firstPage } = await server.anonymous.get(STACK_URL);
  await seekers[0].put('/me/availability', { is_available: false });

  const secondPageIds = await listStackIds(server, `cursor=${firstPage.next_cursor}`);

  expect(secondPageIds).toEqual([seekers[20].id, seekers[21].id]);
});

test('a full last page has no cursor', async () => {
  await createTiedSeekers(20);
  expect((await server.anonymous.get(STACK_URL)).body).toMatchObject({
    total: 20,
    next_cursor: null,
  });
});

test('offset skips that many cards', async () => {
  const seekers = await createTiedSeekers(3);
  expect(await listStackIds(server, 'offset=2')).toEqual([seekers[2].id]);
});
