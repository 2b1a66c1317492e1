import { createVisibleSeeker, LYON, WAITER } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('the built retune command changes the stack of a running server', async ({ server }) => {
  await createVisibleSeeker(server);
  await server.runAdminCommand('retune', 'activities=100');

  const response = await fetch(`${server.url}/stack?activity_id=${WAITER}&city_id=${LYON}`);
  expect(await response.json()).toMatchObject({ items: [{ xp: 120 }] });
});
