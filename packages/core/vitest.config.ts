import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'core',
    // Files share a worker's modules, because loading the catalogue takes longer than most tests.
    isolate: false,
    testTimeout: 30_000,
  },
});
