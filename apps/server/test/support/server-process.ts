import { fork } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import type { Account } from './accounts';
import type { TestServer } from './test-server';

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs another server on the same database until the test ends. Its clock does not advance. */
export async function startServerProcess({ services, photoDirectory }: TestServer) {
  const child = fork(
    new URL('server-process-main.ts', import.meta.url),
    [JSON.stringify({ config: services.config, photoDirectory })],
    { execArgv: ['--import', 'tsx'] },
  );
  const exit = once(child, 'exit');
  onTestFinished(async () => {
    child.kill();
    await exit;
  });
  const [origin] = await Promise.race([once(child, 'message'), exit]);
  if (typeof origin !== 'string') throw new Error('The server process exited before listening.');

  /** Sends a POST when given `body`, or else a GET. */
  function sendRequest(account: Account, path: string, body?: object) {
    return fetch(`${origin}${path}`, {
      method: body ? 'POST' : 'GET',
      headers: { authorization: `Bearer ${account.token}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
  }
  return { origin, sendRequest };
}
