import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { getBundlePath } from './bundle-path';
import type { TestServer } from './test-server';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs `npm run admin` as its own process. Rejects, with `stderr`, on a non-zero exit code. */
export function runAdminCommand(server: TestServer, ...commandArguments: string[]) {
  const { config } = server.services;
  return promisify(execFile)(process.execPath, [getBundlePath('admin'), ...commandArguments], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: config.databaseUrl,
      PUBLIC_URL: config.publicUrl,
      SESSION_SECRET: config.sessionSecret,
    },
  });
}
