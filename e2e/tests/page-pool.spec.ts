import { createVisibleSeeker } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('a reused page keeps nothing of its last user', async ({ server, openPage, pagePool }) => {
  const page = await openPage('/home', await createVisibleSeeker(server));
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Inès'));
  await pagePool.releasePages();

  expect(await pagePool.acquirePage()).toBe(page);
  const storageState = await page.context().storageState({ indexedDB: true });
  expect(storageState).toEqual({ cookies: [], origins: [] });
});
