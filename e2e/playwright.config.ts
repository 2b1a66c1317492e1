import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions, TEST_CONTEXT } from './support/browser-options';

/** Each worker's server holds PostgreSQL connections, of which there are 100 by default. */
const MAX_WORKER_COUNT = 4;

/** Pages close before optimised code repays its compilation, and pooled pages reuse bytecode. */
const V8_FLAGS = '--no-opt --no-maglev --no-flush-bytecode';

export default defineConfig({
  projects: [
    { name: 'app', testDir: 'tests' },
    { name: 'accessibility', testDir: 'accessibility' },
  ],
  globalSetup: './support/global-setup.ts',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...TEST_CONTEXT,
    launchOptions: getLaunchOptions([`--js-flags=${V8_FLAGS}`]),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
