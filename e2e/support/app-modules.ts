import { fileURLToPath } from 'node:url';
import { buildSync } from 'esbuild';
import type * as AppExports from './app-exports';

// Playwright would compile the app's package as CommonJS, which cannot load core's ES modules.
const { outputFiles } = buildSync({
  entryPoints: [fileURLToPath(new URL('app-exports.ts', import.meta.url))],
  bundle: true,
  platform: 'node',
  format: 'esm',
  write: false,
});
const bundleText = outputFiles.map((file) => file.text).join('');

export const {
  buildApiUrl,
  CHAT_CLIENT_CASES,
  createEventEmitter,
  createLiveChatClient,
  EventSocket,
} = (await import(`data:text/javascript,${encodeURIComponent(bundleText)}`)) as typeof AppExports;
