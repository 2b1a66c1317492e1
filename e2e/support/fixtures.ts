import { writeFile } from 'node:fs/promises';
import { type BrowserContextOptions, expect, type Page, test as baseTest } from '@playwright/test';
import type { Account } from './accounts';
import { TEST_CONTEXT } from './browser-options';
import { collectErrors } from './page-errors';
import { createPagePool, type PagePool } from './page-pool';
import { type ProductionServer, startProductionServer } from './production-server';
import { restoreSession, SCRIPTLESS_PATH } from './sign-in';

/** A page comes from the pool, unless it has an option other than `viewport`. */
interface PageOptions extends BrowserContextOptions {
  /** For a test that needs empty caches, or makes a change that the pool cannot undo. */
  isNew?: boolean;
}

interface Fixtures {
  /** The worker's server, emptied of users before each test. */
  server: ProductionServer;
  /** Opens `path` in a browser context of its own, signed in if `account` is given. */
  openPage: (path: string, account?: Account, options?: PageOptions) => Promise<Page>;
  /** Fails a test that leaves any `pageErrors`. */
  pageErrorCheck: void;
}

interface WorkerFixtures {
  workerServer: ProductionServer;
  /** Uncaught errors and policy violations from every page of the current test. */
  pageErrors: Error[];
  createPage: (options?: BrowserContextOptions) => Promise<Page>;
  pagePool: PagePool;
}

export const test = baseTest.extend<Fixtures, WorkerFixtures>({
  workerServer: [
    async ({}, use) => {
      const server = await startProductionServer(process.env.TEMPLATE_DATABASE_NAME);
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ workerServer: server }, use, testInfo) => {
      await server.resetState();
      const logOffset = server.getLog().length;
      await use(server);
      if (testInfo.status !== testInfo.expectedStatus) {
        await writeFile(testInfo.outputPath('server.log'), server.getLog().slice(logOffset));
      }
    },
    { auto: true },
  ],

  baseURL: ({ server }, use) => use(server.url),

  pageErrors: [({}, use) => use([]), { scope: 'worker' }],

  pageErrorCheck: [
    async ({ pageErrors }, use) => {
      await use();
      expect(pageErrors.splice(0), 'uncaught errors in the browser').toEqual([]);
    },
    { auto: true },
  ],

  async context({ context, pageErrors }, use) {
    await collectErrors(context, pageErrors);
    await use(context);
  },

  createPage: [
    ({ browser, workerServer: { url: baseURL }, pageErrors }, use) =>
      use(async (options) => {
        const context = await browser.newContext({ ...TEST_CONTEXT, baseURL, ...options });
        await collectErrors(context, pageErrors);
        const page = await context.newPage();
        await page.goto(SCRIPTLESS_PATH);
        return page;
      }),
    { scope: 'worker' },
  ],

  pagePool: [({ createPage }, use) => use(createPagePool(createPage)), { scope: 'worker' }],

  async openPage({ createPage, pagePool }, use) {
    const newPages: Page[] = [];
    await use(async (path, account, { viewport, isNew, ...options } = {}) => {
      const isPooled = !isNew && Object.keys(options).length === 0;
      const page = await (isPooled ? pagePool.acquirePage() : createPage(options));
      if (!isPooled) newPages.push(page);
      if (viewport) await page.setViewportSize(viewport);
      if (account) await restoreSession(page, account);
      await page.goto(path);
      return page;
    });
    await pagePool.releasePages();
    await Promise.all(newPages.map((page) => page.context().close()));
  },
});

export { expect };
