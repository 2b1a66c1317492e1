import path from 'node:path';
import { inject } from 'vitest';

/** `entryName` is a key of `entryPoints` in bundle-entry-points.ts. */
export function getBundlePath(entryName: string) {
  return path.join(inject('bundleDirectory'), `${entryName}.mjs`);
}
