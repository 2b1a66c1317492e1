import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { vi } from 'vitest';
import { getBundlePath } from './bundle-path';

// Vitest compiles TypeScript in its own process only, so the server's children run from the bundle.
vi.mock(import('../../src/lib/child-processes'), async (importOriginal) => {
  const original = await importOriginal();
  return {
    ...original,
    forkChild: (entryPoint: URL) =>
      original.forkChild(pathToFileURL(getBundlePath(path.basename(entryPoint.pathname)))),
  };
});
