import type { FastifyRequest } from 'fastify';
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

/** Further lines are dropped while nothing reads stdout. */
const MAX_BUFFERED_BYTES = 16 * 1024 * 1024;
/** Saves a system call for each line. A killed process loses its last `periodicFlush` ms of lines. */
const BUFFER_OPTIONS = {
  sync: false,
  minLength: 8192,
  maxLength: MAX_BUFFERED_BYTES,
  periodicFlush: 100,
};

/** Serializers are allowlists: URLs and driver errors can hold tokens, phones and user text. */
export function createLogger(
  level: LevelWithSilent,
  destination: DestinationStream = pino.destination(BUFFER_OPTIONS),
): Logger {
  const serializers = {
    req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
    err: (error: NodeJS.ErrnoException) => ({
      type: error.name,
      code: error.code,
      message: error.message,
      stack: error.stack,
    }),
  } satisfies Record<string, (value: never) => object>;
  return pino({ level, serializers }, destination);
}
