import type { WebSocket } from '@fastify/websocket';
import {
  type ClientFrame,
  clientFrameSchema,
  CLOSE_CODES,
  HEARTBEAT_INTERVAL_MS,
  type ServerFrame,
} from '@onhand/core/contract/events';
import { addMilliseconds, SECOND_MS } from '@onhand/core/durations';
import type { Clock } from '../../lib/ports';

const AUTHENTICATION_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_FRAMES_PER_HEARTBEAT = 30;
const MAX_BUFFERED_BYTES = 256 * 1024;

function parseClientFrame(bytes: Buffer): ClientFrame | undefined {
  try {
    return clientFrameSchema.parse(JSON.parse(bytes.toString()));
  } catch {
    return undefined;
  }
}

/** One socket's framing, heartbeat and limits. */
export class Connection {
  private hasToken = false;
  private isAwaitingPong = false;
  private frameCount = 0;
  /** The authentication deadline, then the time of each heartbeat. */
  private deadline: Date;

  constructor(
    private readonly socket: WebSocket,
    private readonly clock: Clock,
    private readonly onToken: (token: string) => void,
  ) {
    this.deadline = addMilliseconds(clock.now(), AUTHENTICATION_TIMEOUT_MS);
    for (const eventName of ['message', 'ping', 'pong']) {
      socket.on(eventName, () => this.countFrame());
    }
    socket.on('message', (bytes: Buffer) => this.handleFrame(bytes));
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  /** Only the first token counts, so a socket never changes user. */
  acceptToken(token: string): void {
    if (this.hasToken) return;
    this.hasToken = true;
    this.deadline = addMilliseconds(this.clock.now(), HEARTBEAT_INTERVAL_MS);
    this.onToken(token);
  }

  sendFrame(frame: ServerFrame): void {
    if (!this.isOpen) return;
    // A close frame would queue behind the unread data.
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) return this.socket.terminate();
    this.socket.send(JSON.stringify(frame));
  }

  close(code: number): void {
    this.socket.close(code);
  }

  checkDeadline(now: Date): void {
    if (now < this.deadline) return;
    if (!this.hasToken) return this.close(CLOSE_CODES.authenticationTimeout);
    if (this.isAwaitingPong) return this.socket.terminate();

    this.deadline = addMilliseconds(now, HEARTBEAT_INTERVAL_MS);
    this.frameCount = 0;
    this.isAwaitingPong = true;
    this.sendFrame({ type: 'ping' });
  }

  private countFrame(): void {
    this.frameCount += 1;
    if (this.frameCount > MAX_FRAMES_PER_HEARTBEAT) this.close(CLOSE_CODES.frameRateExceeded);
  }

  private handleFrame(bytes: Buffer): void {
    if (!this.isOpen) return;
    const frame = parseClientFrame(bytes);
    if (!frame) return this.close(CLOSE_CODES.invalidFrame);
    switch (frame.type) {
      case 'authenticate':
        return this.acceptToken(frame.token);
      case 'ping':
        return this.sendFrame({ type: 'pong' });
      case 'pong':
        this.isAwaitingPong = false;
    }
  }
}
