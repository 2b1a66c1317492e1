import fastifyWebsocket from '@fastify/websocket';
import { SECOND_MS } from '@onhand/core/durations';
import type { FastifyInstance } from 'fastify';

export const INTERNAL_ERROR_CLOSE_CODE = 1011;

const SERVER_OPTIONS = {
  maxPayload: 1024,
  /** Bounds how long an unresponsive client delays a shutdown. */
  closeTimeout: 2 * SECOND_MS,
};

/** Registered at the root, so that an upgrade request to any other route is closed too. */
export async function registerWebSocketSupport(app: FastifyInstance): Promise<void> {
  await app.register(fastifyWebsocket, {
    options: SERVER_OPTIONS,
    errorHandler(err, socket, request) {
      request.log.warn({ err }, 'socket failed');
      socket.close(INTERNAL_ERROR_CLOSE_CODE);
    },
  });
}
