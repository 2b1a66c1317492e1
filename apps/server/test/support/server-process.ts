import { fork } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import type { Account } from './accounts';
import { getBundlePath } from './bundle-path';
import type { TestServer } from './test-server';

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs another server on the same database until the test ends. Its clock does not advance. */
export async function startServerProcess({ services, photoDirectory }: TestServer) {
  const child = fork(getBundlePath('server-process'), [
    JSON.stringify({ config: services.config, photoDirectory }),
  ]);
  const exit = once(child, 'exit');
  onTestFinished(async () => {
    child.kill();
    await exit;
  });
  const [origin] = await Promise.race([once(child, 'message'), exit]);
  if (typeof origin !== 'string') throw new Error('The server process exited before listening.');

  /** Sends a POST when given `body`, or else a GET. */
  async function sendRequest(account: Account, path: string, body?: object) {
    // Not `fetch`, which takes several times the CPU.
    const request = http.request(`${origin}${path}`, {
      method: body ? 'POST' : 'GET',
      headers: { authorization: `Bearer ${account.token}`, 'content-type': 'application/json' },
    });
    const [response] = await once(request.end(JSON.stringify(body)), 'response');
    return { status: response.statusCode, body: JSON.parse(await text(response)) };
  }
  return { origin, sendRequest };
}
