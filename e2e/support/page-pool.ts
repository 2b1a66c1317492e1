import type { Page } from '@playwright/test';
import { PHONE_CONTEXT } from './browser-options';
import { SCRIPTLESS_PATH } from './sign-in';

export interface PagePool {
  acquirePage(): Promise<Page>;
  /** Resets every acquired page, and makes it available again. */
  releasePages(): Promise<void>;
}

/** Leaves the caches and the history. It cannot undo init scripts, socket routes or CDP calls. */
async function resetPage(page: Page): Promise<void> {
  const context = page.context();
  for (const otherPage of context.pages()) {
    if (otherPage !== page) await otherPage.close();
  }
  await page.unrouteAll();
  await context.unrouteAll();
  await context.setOffline(false);

  // The app is unloaded first, so that it cannot write to the storage again.
  await page.goto(SCRIPTLESS_PATH);
  await page.evaluate(() => localStorage.clear());
  await context.clearCookies();
  await context.clearPermissions();
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(PHONE_CONTEXT.viewport);
  await page.mouse.move(0, 0);
}

/** A reused page keeps the app's compiled scripts, so it loads in half the time of a new one. */
export function createPagePool(createPage: () => Promise<Page>): PagePool {
  const idlePages: Page[] = [];
  const acquiredPages: Page[] = [];
  return {
    async acquirePage() {
      const page = idlePages.shift() ?? (await createPage());
      acquiredPages.push(page);
      return page;
    },
    async releasePages() {
      const pages = acquiredPages.splice(0);
      await Promise.all(pages.map(resetPage));
      idlePages.unshift(...pages);
    },
  };
}
