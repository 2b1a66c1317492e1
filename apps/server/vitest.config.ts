import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'server',
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/template-database.ts',
    // Files share a worker's modules, because importing the server takes longer than most tests.
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 60_000,
  },
});
