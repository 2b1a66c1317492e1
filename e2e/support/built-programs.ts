import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { waitForHttpServer } from '../../apps/server/dev/local-servers';

/** Also the working directory, so that the programs never read the developer's `.env`. */
const BUILD_DIRECTORY = fileURLToPath(new URL('../../apps/server/dist', import.meta.url));

interface ServerProcess {
  getLog(): string;
  kill(): Promise<void>;
}

/** Resolves to the command's output, and rejects on a non-zero exit code. */
export async function runAdminCommand(
  settings: NodeJS.ProcessEnv,
  commandArguments: string[],
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['admin.js', ...commandArguments],
    {
      cwd: BUILD_DIRECTORY,
      env: settings,
    },
  );
  return stdout;
}

export async function spawnServer(settings: NodeJS.ProcessEnv): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['main.js'], {
    cwd: BUILD_DIRECTORY,
    env: settings,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  let log = '';
  child.stdout.setEncoding('utf8').on('data', (text: string) => (log += text));

  await waitForHttpServer(child, `${settings.PUBLIC_URL}/health`);
  return {
    getLog: () => log,
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
