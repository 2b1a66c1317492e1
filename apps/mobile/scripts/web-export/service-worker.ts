import path from 'node:path';

import { NON_PAGE_URL_PATTERNS } from '@onhand/core/contract/server-paths';
import { generateSW } from 'workbox-build';

export const SERVICE_WORKER_FILE_NAME = 'service-worker.js';

const MAX_PRECACHED_FILE_BYTES = 4 * 1024 * 1024;

/** Writes a worker that precaches the exported files, and caches nothing else. */
export async function writeServiceWorker(outputDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(outputDirectory, SERVICE_WORKER_FILE_NAME),
    globDirectory: outputDirectory,
    globPatterns: ['index.html', 'icons/*', '_expo/**/*.{js,css}', 'assets/**/*.ttf'],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    // These names hold a content hash, so the worker shares the browser's HTTP cache with the page.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: NON_PAGE_URL_PATTERNS,
    clientsClaim: true,
    // A new release waits for the user's request, while open tabs keep their own release's chunks.
    skipWaiting: false,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  // Workbox only warns when it omits a file, which would break the app offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
