import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer, type Server } from 'node:net';
import { setTimeout } from 'node:timers/promises';

export const LOOPBACK_ADDRESS = '127.0.0.1';
const POLL_INTERVAL_MS = 50;

/** Returns the bound port. The operating system chooses one when `port` is 0. */
export async function listenOnPort(
  server: Server,
  port = 0,
  host = LOOPBACK_ADDRESS,
): Promise<number> {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Binds and releases `port`, or any port by default. Rejects when it cannot be bound. */
export async function probeFreePort(port?: number, host?: string): Promise<number> {
  const server = createServer((socket) => socket.destroy());
  const boundPort = await listenOnPort(server, port, host);
  await once(server.close(), 'close');
  return boundPort;
}

/** Resolves once `url` answers with a 2xx status, and rejects if `child` exits first. */
export async function waitForHttpServer(child: ChildProcess, url: string): Promise<void> {
  while (child.exitCode === null && child.signalCode === null) {
    const response = await fetch(url).catch(() => null);
    await response?.arrayBuffer();
    if (response?.ok) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`The process exited before ${url} answered.`);
}
