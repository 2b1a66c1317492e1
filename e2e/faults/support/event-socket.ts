import { once } from 'node:events';
import { EVENTS_PATH, serverFrameSchema } from '@onhand/core/contract/events';
import { expect, onTestFinished } from 'vitest';
import WebSocket from 'ws';
import type { Account } from '../../support/accounts';

/** Opens an authenticated socket that answers heartbeats, until the test ends. */
export async function openEventSocket(origin: string, { token }: Account) {
  const socket = new WebSocket(`${origin}${EVENTS_PATH}`);
  onTestFinished(() => socket.terminate());
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  const frameTypes: string[] = [];
  socket.on('message', (bytes: Buffer) => {
    const { type } = serverFrameSchema.parse(JSON.parse(bytes.toString()));
    frameTypes.push(type);
    if (type === 'ping') socket.send(JSON.stringify({ type: 'pong' }));
  });

  /** Discards every frame up to the first one of `type`. */
  async function waitForFrame(type: string) {
    await expect.poll(() => frameTypes).toContain(type);
    frameTypes.splice(0, frameTypes.indexOf(type) + 1);
  }

  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'authenticate', token }));
  await waitForFrame('ready');
  return { closeCode, waitForFrame };
}
