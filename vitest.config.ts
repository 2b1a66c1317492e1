import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/** Each worker holds PostgreSQL connections, of which there are 100 by default. */
const MAX_WORKER_COUNT = 3;

export default defineConfig({
  test: {
    projects: ['packages/core', 'apps/server'],
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  },
});
