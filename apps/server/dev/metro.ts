import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { LOOPBACK_ADDRESS, probeFreePort, waitForHttpServer } from './local-servers';

const APP_DIRECTORY = fileURLToPath(new URL('../../mobile/', import.meta.url));

/** Starts the app's bundler on loopback and returns its URL. When either process ends, both do. */
export async function startMetro(publicUrl: string): Promise<string> {
  const port = await probeFreePort();
  const expoCliPath = createRequire(APP_DIRECTORY).resolve('expo/bin/cli');
  const metro = spawn(
    process.execPath,
    [expoCliPath, 'start', '--localhost', '--port', `${port}`],
    {
      cwd: APP_DIRECTORY,
      // Given a terminal, Expo would take over the keyboard and clear the sign-in codes.
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // Stops the Bonjour announcement and the download of the debugger's shell.
        EXPO_UNSTABLE_HEADLESS: '1',
        ...process.env,
        // The app's config also loads through tsx, which must not use the server's tsconfig.
        TSX_TSCONFIG_PATH: undefined,
        EXPO_PUBLIC_API_URL: publicUrl,
        EXPO_PACKAGER_PROXY_URL: publicUrl,
      },
    },
  );
  createInterface(metro.stdout).on('line', (line) => {
    // Metro's own address is hidden, because the app cannot reach the API from there.
    if (!line.startsWith('Waiting on')) console.log(line);
  });
  metro.once('exit', (exitCode) => process.exit(exitCode ?? 1));
  process.once('exit', () => metro.kill());

  const url = `http://${LOOPBACK_ADDRESS}:${port}`;
  await waitForHttpServer(metro, `${url}/status`);
  return url;
}
