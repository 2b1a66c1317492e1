import { createVisibleSeeker } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { measureScripts, visitSharedSearch } from '../support/script-sizes';

const MAX_GZIPPED_SCRIPT_BYTES = 460_000;
const FRENCH_TEXTS_URL = /\/index-\w+\.js$/;

// French has the longest texts.
test.use({ locale: 'fr-FR' });

test('a shared search and its CVs stay within the script budget', async ({ server, page }) => {
  await createVisibleSeeker(server);

  const { blockingBytes } = await measureScripts(page, visitSharedSearch);

  expect(blockingBytes, 'See docs/web-performance.md').toBeLessThanOrEqual(
    MAX_GZIPPED_SCRIPT_BYTES,
  );
});

test('a language that fails to download can be retried', async ({ page }) => {
  await page.route(FRENCH_TEXTS_URL, (route) => route.abort(), { times: 1 });
  await page.goto('/');

  await page.getByRole('button', { name: 'Réessayer' }).click();

  await expect(page.getByText('Je recrute')).toBeVisible();
});
