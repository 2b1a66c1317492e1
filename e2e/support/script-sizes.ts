import type { Page } from '@playwright/test';
import { getCards, WAITER_LYON_PATH } from './stack-page';

export interface ScriptSizes {
  /** Gzipped bytes of the scripts that the page cannot show its content without. */
  blockingBytes: number;
  /** Gzipped bytes of the city table, which only fills in city names. */
  cityTableBytes: number;
}

const CITY_TABLE_URL = /\/city-catalog-/;

async function sumGzippedBytes(page: Page, urls: string[]): Promise<number> {
  let totalBytes = 0;
  for (const url of urls) {
    const response = await page.request.get(url, { headers: { 'accept-encoding': 'gzip' } });
    totalBytes += Number(response.headers()['content-length']);
  }
  return totalBytes;
}

/** Sizes every script that is requested during `visit`. */
export async function measureScripts(
  page: Page,
  visit: (page: Page) => Promise<void>,
): Promise<ScriptSizes> {
  const blockingUrls: string[] = [];
  const cityTableUrls: string[] = [];
  page.on('request', (request) => {
    if (request.resourceType() !== 'script') return;
    (CITY_TABLE_URL.test(request.url()) ? cityTableUrls : blockingUrls).push(request.url());
  });
  // The request stays pending, which proves that the content does not wait for it.
  await page.route(CITY_TABLE_URL, () => undefined);

  await visit(page);
  return {
    blockingBytes: await sumGzippedBytes(page, blockingUrls),
    cityTableBytes: await sumGzippedBytes(page, cityTableUrls),
  };
}

/** Opens a shared search, then its first CV, in either language. */
export async function visitSharedSearch(page: Page): Promise<void> {
  await page.goto(WAITER_LYON_PATH, { waitUntil: 'commit' });
  await getCards(page).first().click();
  await page.getByRole('button', { name: /^(Message|Écrire)$/ }).waitFor();
}
