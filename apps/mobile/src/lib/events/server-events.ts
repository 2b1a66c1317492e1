import type { ServerFrame } from '@onhand/core/contract/events';

/** `resync` also follows each connection: events may have been lost, so listeners must refetch. */
export type ServerEvent = Exclude<ServerFrame, { type: 'ready' | 'ping' | 'pong' }>;

type Listener = (event: ServerEvent) => void;

interface ServerEventEmitter {
  /** Returns a function that unsubscribes. */
  subscribe: (listener: Listener) => () => void;
  emit: Listener;
}

export function createEventEmitter(): ServerEventEmitter {
  const listeners = new Set<Listener>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(event) {
      for (const listener of listeners) listener(event);
    },
  };
}

/** Features subscribe here. The socket is apart, so that a visitor does not download its schemas. */
export const serverEvents = createEventEmitter();
