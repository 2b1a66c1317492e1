import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { getBundlePath } from '../support/bundle-path';

/** The developer's `.env` is in the repository's root, so a process started here ignores it. */
const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs an entry point that is expected to exit, with `settings` as its whole environment. */
export function runEntryPoint(entryName: string, settings: Record<string, string>) {
  return new Promise<{ exitCode: unknown; errorLines: string[] }>((resolve) => {
    execFile(
      process.execPath,
      ['--no-warnings', getBundlePath(entryName)],
      { cwd: SERVER_DIRECTORY, env: settings, timeout: 50_000 },
      (error, _stdout, stderr) =>
        resolve({ exitCode: error?.code ?? 0, errorLines: stderr.trim().split('\n') }),
    );
  });
}
