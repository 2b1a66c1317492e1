import { randomUUID } from 'node:crypto';
import fastifyCookie from '@fastify/cookie';
import fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { ALL_FEATURES, ALL_ROUTES } from './all-features';
import { findRequestSession } from './features/auth/credentials';
import { sendError } from './http/error-handler';
import { registerNetworkLimits } from './http/network-limits';
import { registerRoutes } from './http/register-routes';
import { registerSecurityHeaders } from './http/security-headers';
import { registerWebSocketSupport } from './http/websocket';
import { ApiError } from './lib/api-error';
import type { Services } from './lib/services';

const MAX_JSON_BODY_BYTES = 256 * 1024;

/** Builds the HTTP application without listening. */
export async function buildApp(services: Services): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = services.logger;
  const app = fastify({
    loggerInstance,
    genReqId: () => randomUUID(),
    trustProxy: services.config.trustedProxies,
    bodyLimit: MAX_JSON_BODY_BYTES,
    frameworkErrors: sendError,
  });

  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found');
  });
  // First, because it closes the socket of an upgrade request that a later hook refuses.
  await registerWebSocketSupport(app);
  await registerSecurityHeaders(app, services.config);
  await registerNetworkLimits(app);
  await app.register(fastifyCookie);
  registerRoutes(app, ALL_ROUTES, { services, findSession: findRequestSession });
  for (const { registerPlugin } of ALL_FEATURES) {
    if (registerPlugin) await app.register((scope) => registerPlugin(scope, services));
  }
  return app;
}
