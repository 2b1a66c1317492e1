import type { FastifyInstance } from 'fastify';
import { OperatorError } from '../lib/operator-error';

const IDLE_CHECK_INTERVAL_MS = 100;

/** `settingNames` names the settings that `address` came from, for the error message. */
export async function startListening(
  app: FastifyInstance,
  address: { host: string; port: number },
  settingNames: string,
): Promise<void> {
  await app.listen(address).catch((error: Error) => {
    throw new OperatorError(`Cannot listen on ${settingNames}: ${error.message}`);
  });
}

/** Refuses new connections, closes the sockets, and resolves once active requests have finished. */
export async function stopListening(app: FastifyInstance): Promise<void> {
  // `close` alone would wait for the keep-alive timeout of each connection that was active.
  const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await app.close().finally(() => clearInterval(timer));
}
