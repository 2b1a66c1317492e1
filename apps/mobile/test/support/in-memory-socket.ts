import { clientFrameSchema, CLOSE_CODES, type ClientFrame } from '@onhand/core/contract/events';

import { api } from './in-memory-api';
import { chat } from './in-memory-chat';

/** Replaces `WebSocket`, and relays the events of the in-memory chat. */
export class InMemorySocket {
  /** Every socket that the app has opened in this test, oldest first. */
  static instances: InMemorySocket[] = [];

  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  clientFrames: ClientFrame[] = [];
  isClosed = false;
  /** Loses the server's frames without closing. */
  isDroppingFrames = false;

  constructor() {
    InMemorySocket.instances.push(this);
    void Promise.resolve().then(() => {
      if (api.connection === 'online') this.onopen?.();
      if (api.connection === 'unreachable') this.close();
    });
  }

  send(data: string) {
    const frame = clientFrameSchema.parse(JSON.parse(data));
    this.clientFrames.push(frame);
    if (frame.type !== 'authenticate') return;

    const user = api.findUser(frame.token);
    if (!user) return this.close(CLOSE_CODES.sessionEnded);
    chat.createClient(user).subscribe((event) => this.emitFrame(event));
    this.emitFrame({ type: 'ready' });
  }

  close(code = 1006) {
    this.isClosed = true;
    this.onclose?.({ code });
  }

  emitFrame(frame: object) {
    if (!this.isClosed && !this.isDroppingFrames) this.onmessage?.({ data: JSON.stringify(frame) });
  }
}

export function getLatestSocket() {
  return InMemorySocket.instances.at(-1)!;
}
