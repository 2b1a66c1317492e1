import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { COLORS } from '../../src/ui/tokens';
import { MANIFEST_FILE_NAME } from './manifest';
import { SERVICE_WORKER_FILE_NAME } from './service-worker';

const THEME_COLOR_TAGS = Object.entries(COLORS).map(
  ([colorScheme, { background }]) =>
    `<meta name="theme-color" media="(prefers-color-scheme: ${colorScheme})" content="${background}">`,
);

/** Waits for `load`, so that precaching does not compete with the first page for bandwidth. */
const REGISTRATION_TAG = `<script>addEventListener('load', () => navigator.serviceWorker?.register('/${SERVICE_WORKER_FILE_NAME}').catch(console.warn))</script>`;

/** Without these tags the fonts are requested only after the scripts have loaded and run. */
async function listFontPreloadTags(outputDirectory: string): Promise<string[]> {
  const filePaths = await readdir(outputDirectory, { recursive: true });
  return filePaths
    .filter((filePath) => filePath.endsWith('.ttf'))
    .map((filePath) => filePath.replaceAll(path.sep, '/'))
    .map((urlPath) => `<link rel="preload" as="font" href="/${urlPath}" crossorigin>`);
}

export async function addHeadTags(outputDirectory: string): Promise<void> {
  const tags = [
    `<link rel="manifest" href="/${MANIFEST_FILE_NAME}">`,
    ...THEME_COLOR_TAGS,
    ...(await listFontPreloadTags(outputDirectory)),
    REGISTRATION_TAG,
  ];
  const pagePath = path.join(outputDirectory, 'index.html');
  const html = await readFile(pagePath, 'utf8');
  await writeFile(pagePath, html.replace('</head>', `${tags.join('\n')}</head>`));
}
