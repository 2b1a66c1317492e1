import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { LOOPBACK_ADDRESS, waitForHttpServer } from '../../apps/server/dev/local-servers';

/** Also the working directory, so that the programs never read the developer's `.env`. */
const BUILD_DIRECTORY = fileURLToPath(new URL('../../apps/server/dist', import.meta.url));

export interface ServerProcess {
  getLog(): string;
  /** Resolves to the exit code, which is null if the signal ended the process. */
  kill(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Resolves to the command's output, and rejects on a non-zero exit code. */
export async function runAdminCommand(
  settings: NodeJS.ProcessEnv,
  commandArguments: string[],
  buildDirectory = BUILD_DIRECTORY,
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['admin.js', ...commandArguments],
    {
      cwd: buildDirectory,
      env: settings,
    },
  );
  return stdout;
}

export async function spawnServer(
  settings: NodeJS.ProcessEnv,
  buildDirectory = BUILD_DIRECTORY,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['main.js'], {
    cwd: buildDirectory,
    env: settings,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  let log = '';
  child.stdout.setEncoding('utf8').on('data', (text: string) => (log += text));

  await waitForHttpServer(child, `http://${LOOPBACK_ADDRESS}:${settings.PORT}/health`);
  return {
    getLog: () => log,
    async kill(signal = 'SIGKILL') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
