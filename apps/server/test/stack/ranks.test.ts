import { MINUTE_MS } from '@onhand/core/durations';
import { expect, test } from 'vitest';
import { type Account, createVisibleSeeker } from '../support/accounts';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();

/** Returns five seekers with equal XP, in stack order. Each half is counted from its own end. */
async function createTiedSeekers() {
  const seekers: Account[] = [];
  while (seekers.length < 5) {
    server.clock.advanceTime(MINUTE_MS);
    seekers.unshift(await createVisibleSeeker(server));
  }
  return seekers;
}

async function getPosition(seeker: Account) {
  return (await seeker.get('/me/ranks')).body.items[0].position;
}

test('a tie is ranked by latest use', async () => {
  const seekers = await createTiedSeekers();
  expect(await Promise.all(seekers.map(getPosition))).toEqual([1, 2, 3, 4, 5]);
});

test('a hidden seeker in a tie is ranked without being counted', async () => {
  const seekers = await createTiedSeekers();
  await seekers[3].put('/me/availability', { is_available: false });
  expect(await Promise.all(seekers.map(getPosition))).toEqual([1, 2, 3, 4, 4]);
});
