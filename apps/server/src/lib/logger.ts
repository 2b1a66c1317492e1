import type { FastifyRequest } from 'fastify';
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

/** Serializers are allowlists: URLs and driver errors can hold tokens, phones and user text. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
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
