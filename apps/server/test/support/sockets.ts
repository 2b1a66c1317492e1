import { once } from 'node:events';
import { EVENTS_PATH, type ServerFrame, serverFrameSchema } from '@onhand/core/contract/events';
import { expect, onTestFinished } from 'vitest';
import WebSocket from 'ws';
import type { Account } from './accounts';
import type { TestServer } from './test-server';
import { waitUntil } from './wait-until';

/** Returns the server's origin. Call once at the top of a test file. */
export function listenOnLoopback(server: TestServer) {
  return server.app.listen({ host: '127.0.0.1', port: 0 });
}

/** Opens a real socket that records its frames, and closes it after the test. */
export async function openSocket(origin: string, headers: Record<string, string> = {}) {
  const socket = new WebSocket(`${origin}${EVENTS_PATH}`, { headers });
  const frames: ServerFrame[] = [];
  socket.on('message', (bytes) => frames.push(serverFrameSchema.parse(JSON.parse(String(bytes)))));
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');

  return {
    socket,
    frames,
    closeCode,
    sendFrame: (frame: object) => socket.send(JSON.stringify(frame)),
    expectFrame: (expected: ServerFrame) =>
      waitUntil(() => expect(frames).toContainEqual(expected)),
  };
}

export async function openAuthenticatedSocket(origin: string, { token }: Account) {
  const client = await openSocket(origin);
  client.sendFrame({ type: 'authenticate', token });
  await client.expectFrame({ type: 'ready' });
  return client;
}
