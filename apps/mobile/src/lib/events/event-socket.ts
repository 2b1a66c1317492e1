import {
  CLOSE_CODES,
  HEARTBEAT_INTERVAL_MS,
  serverFrameSchema,
  type ClientFrame,
  type ServerFrame,
} from '@onhand/core/contract/events';
import { SECOND_MS } from '@onhand/core/durations';

import type { ServerEvent } from './server-events';

const RESPONSE_TIMEOUT_MS = 12 * SECOND_MS;
const IDLE_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS;
const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;

interface EventSocketOptions {
  openSocket: () => WebSocket;
  /** Returns null when a cookie authenticates the socket. */
  getToken: () => string | null;
  onEvent: (event: ServerEvent) => void;
  onSessionEnd: () => void;
}

function parseFrame(data: unknown): ServerFrame | undefined {
  try {
    return serverFrameSchema.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

/** Exponential backoff, with jitter so that clients do not all return at once after a restart. */
function getReconnectDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(SECOND_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/** The server's event stream. Between `connect` and `disconnect` it reconnects by itself. */
export class EventSocket {
  private readonly options: EventSocketOptions;
  private socket: WebSocket | undefined;
  /** The timeout of the open socket, or else the delay before the next attempt. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(options: EventSocketOptions) {
    this.options = options;
  }

  /** Opens a socket unless there is one, without waiting for a scheduled attempt. */
  connect(): void {
    if (this.socket) return;
    this.socket = this.options.openSocket();
    this.socket.onopen = () => {
      const token = this.options.getToken();
      if (token) this.sendFrame({ type: 'authenticate', token });
    };
    this.socket.onmessage = ({ data }) => {
      this.setTimer(() => this.scheduleReconnect(), IDLE_TIMEOUT_MS);
      const frame = parseFrame(data);
      if (frame) this.handleFrame(frame);
    };
    this.socket.onclose = ({ code }) => this.handleClose(code);
    this.setTimer(() => this.scheduleReconnect(), RESPONSE_TIMEOUT_MS);
  }

  disconnect(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = undefined;
  }

  private handleFrame(frame: ServerFrame): void {
    switch (frame.type) {
      case 'ping':
        return this.sendFrame({ type: 'pong' });
      case 'pong':
        return;
      case 'ready':
        this.failureCount = 0;
        return this.options.onEvent({ type: 'resync' });
      default:
        return this.options.onEvent(frame);
    }
  }

  private handleClose(code: number): void {
    if (code !== CLOSE_CODES.sessionEnded) return this.scheduleReconnect();
    this.disconnect();
    this.options.onSessionEnd();
  }

  private scheduleReconnect(): void {
    this.disconnect();
    this.setTimer(() => this.connect(), getReconnectDelayMs(this.failureCount));
    this.failureCount += 1;
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private sendFrame(frame: ClientFrame): void {
    this.socket?.send(JSON.stringify(frame));
  }
}
