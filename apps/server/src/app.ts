import { randomUUID } from 'node:crypto';
import fastifyCookie from '@fastify/cookie';
import { MINUTE_MS } from '@onhand/core/durations';
import fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { ALL_FEATURES, ALL_ROUTES } from './all-features';
import { findRequestSession } from './features/auth/credentials';
import { sendError } from './http/error-handler';
import { registerNetworkLimits } from './http/network-limits';
import { registerOverloadProtection } from './http/overload';
import { registerRoutes } from './http/register-routes';
import { RequestLogController } from './http/request-log';
import { registerSecurityHeaders } from './http/security-headers';
import { registerWebSocketSupport } from './http/websocket';
import { ApiError } from './lib/api-error';
import type { Services } from './lib/services';

const MAX_JSON_BODY_BYTES = 256 * 1024;
/** For receiving a request, which may be an upload on a slow network, then again for answering. */
const REQUEST_TIMEOUT_MS = MINUTE_MS;

/** Builds the HTTP application without listening. */
export async function buildApp(services: Services): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = services.logger;
  const app = fastify({
    loggerInstance,
    logController: new RequestLogController(),
    genReqId: () => randomUUID(),
    trustProxy: services.config.trustedProxies,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: REQUEST_TIMEOUT_MS,
    // The default answers 503 during a shutdown, with a body that is not this API's error shape.
    return503OnClosing: false,
    frameworkErrors: sendError,
  });

  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found');
  });
  // First, because it closes the socket of an upgrade request that a later hook refuses.
  await registerWebSocketSupport(app);
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });
  registerSecurityHeaders(app, services.config);
  await registerNetworkLimits(app);
  await registerOverloadProtection(app);
  await app.register(fastifyCookie);
  registerRoutes(app, ALL_ROUTES, { services, findSession: findRequestSession });
  for (const { registerPlugin } of ALL_FEATURES) {
    if (registerPlugin) await app.register((scope) => registerPlugin(scope, services));
  }
  return app;
}
