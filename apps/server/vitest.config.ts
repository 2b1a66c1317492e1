import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'server',
    include: ['test/**/*.test.ts'],
    globalSetup: ['test/support/template-database.ts', 'test/support/bundle-entry-points.ts'],
    setupFiles: 'test/support/fork-from-bundle.ts',
    // Files share a worker's modules, because importing the server takes longer than most tests.
    isolate: false,
    // A commit need not wait for the disk, since no test crashes PostgreSQL.
    env: { PGOPTIONS: '-c synchronous_commit=off' },
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
