import { HOUR_MS } from '@onhand/core/durations';
import { expect, test } from 'vitest';
import { createVisibleSeeker, signIn } from '../support/accounts';
import { setUpTestServer } from '../support/test-server';

const server = await setUpTestServer();
const motivation = { motivation: 'a'.repeat(100) };

test('a step predicts the position that saving it gives, tie included', async () => {
  const seeker = await createVisibleSeeker(server);
  server.clock.advanceTime(HOUR_MS);
  await createVisibleSeeker(server, { motivation });
  await createVisibleSeeker(server, { motivation, contracts: { contract_types: ['freelance'] } });
  server.clock.advanceTime(HOUR_MS);

  const { body } = await seeker.get('/me/next-steps');
  await seeker.put('/me/cv/motivation', motivation);

  expect(body.items).toContainEqual({ section: 'motivation', points: 50, position: 2 });
  expect((await seeker.get('/me/ranks')).body.items).toMatchObject([{ position: 2 }]);
});

test('steps have no position without a main stack', async () => {
  const seeker = await signIn(server, 'seeker');
  const { body } = await seeker.get('/me/next-steps');
  expect(body.items[0]).toEqual({ section: 'identity', points: 50, position: null });
});
