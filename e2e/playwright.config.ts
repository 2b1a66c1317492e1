import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_CONTEXT } from './support/browser-options';

/** Each worker's server holds PostgreSQL connections, of which there are 100 by default. */
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  testDir: 'tests',
  globalSetup: './support/global-setup.ts',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT,
    launchOptions: getLaunchOptions(),
    contextOptions: { reducedMotion: 'reduce' },
    // Installing the service worker downloads the whole app, so only its own tests allow it.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
