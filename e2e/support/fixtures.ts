import { writeFile } from 'node:fs/promises';
import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as baseTest,
} from '@playwright/test';
import type { Account } from './accounts';
import { type ProductionServer, startProductionServer } from './production-server';
import { restoreSession } from './sign-in';

interface Fixtures {
  /** The worker's server, emptied of users before each test. */
  server: ProductionServer;
  /** Uncaught errors and policy violations from every page. Any that remain fail the test. */
  pageErrors: Error[];
  /** Opens `path` in a browser context of its own, signed in if `account` is given. */
  openPage: (path: string, account?: Account, options?: BrowserContextOptions) => Promise<Page>;
}

interface WorkerFixtures {
  workerServer: ProductionServer;
}

/** Runs in the page. */
function throwOnPolicyViolation(): void {
  addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI }) => {
    throw new Error(`The content security policy's ${effectiveDirective} blocked ${blockedURI}.`);
  });
}

async function collectErrors(context: BrowserContext, pageErrors: Error[]): Promise<void> {
  context.on('weberror', (webError) => pageErrors.push(webError.error()));
  await context.addInitScript(throwOnPolicyViolation);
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

  async server({ workerServer: server }, use, testInfo) {
    await server.resetState();
    const logOffset = server.getLog().length;
    await use(server);
    if (testInfo.status !== testInfo.expectedStatus) {
      await writeFile(testInfo.outputPath('server.log'), server.getLog().slice(logOffset));
    }
  },

  baseURL: ({ server }, use) => use(server.url),

  async pageErrors({}, use) {
    const pageErrors: Error[] = [];
    await use(pageErrors);
    expect(pageErrors, 'uncaught errors in the browser').toEqual([]);
  },

  async context({ context, pageErrors }, use) {
    await collectErrors(context, pageErrors);
    await use(context);
  },

  async openPage({ browser, server, pageErrors }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (path, account, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await collectErrors(context, pageErrors);
      const page = await context.newPage();
      if (account) await restoreSession(page, server, account);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
