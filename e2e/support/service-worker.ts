import type { Page } from '@playwright/test';

/** The worker takes control once it has precached every file. */
export async function waitForServiceWorker(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}
