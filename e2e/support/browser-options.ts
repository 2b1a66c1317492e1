import { existsSync } from 'node:fs';
import path from 'node:path';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import * as z from 'zod';
import { readSettings } from '../../apps/server/src/lib/config';
import { OperatorError } from '../../apps/server/src/lib/operator-error';

/** The headless shell comes first, because it opens a context in a fraction of the time. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Paris',
};

export const DESKTOP_CONTEXT = { viewport: { width: 1280, height: 800 } };

export const TEST_CONTEXT = {
  ...PHONE_CONTEXT,
  colorScheme: 'light',
  reducedMotion: 'reduce',
  // Installing the service worker downloads the whole app, so only its own tests allow it.
  serviceWorkers: 'block',
} satisfies BrowserContextOptions;

function findChromium(): string {
  const { CHROMIUM_PATH, PATH } = readSettings(
    z.object({
      CHROMIUM_PATH: z.string().refine(existsSync, 'does not name an existing file').optional(),
      PATH: z.string().default(''),
    }),
  );
  const executablePath =
    CHROMIUM_PATH ??
    PATH.split(path.delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find(existsSync);
  if (executablePath) return executablePath;
  throw new OperatorError(
    'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
  );
}

export function getLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      ...extraArguments,
    ],
  };
}
