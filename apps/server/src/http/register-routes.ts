import type { Access, Endpoint } from '@onhand/core/contract/endpoint';
import { toFieldErrors } from '@onhand/core/validation/field-errors';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type * as z from 'zod';
import { ApiError } from '../lib/api-error';
import type { Services } from '../lib/services';
import { type Route, SerializedJson, type Session } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    session: Session | null;
  }
}

const JSON_CONTENT_TYPE = 'application/json; charset=utf-8';

interface RouteOptions {
  services: Services;
  findSession: (services: Services, request: FastifyRequest) => Promise<Session | null>;
}

export function registerRoutes(app: FastifyInstance, routes: Route[], options: RouteOptions): void {
  app.decorateRequest('session', null);
  app.setSerializerCompiler(serializerCompiler);
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const result = schema.safeParse(input, { reportInput: true });
    if (result.success) return { value: result.data };
    return { error: new ApiError('validation_failed', { fields: toFieldErrors(result.error) }) };
  });

  // Many API clients send this Content-Type on every request, including those without a body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text === '' ? done(null, undefined) : parseJson(request, text, done)),
  );

  for (const route of routes.filter(({ endpoint }) => !endpoint.upload)) {
    registerRoute(app, route, options);
  }

  app.register((uploadScope, _options, done) => {
    // A file's bytes decide its format, whatever Content-Type claims.
    uploadScope.removeAllContentTypeParsers();
    uploadScope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, accept) =>
      accept(null, bytes),
    );
    for (const route of routes.filter(({ endpoint }) => endpoint.upload)) {
      registerRoute(uploadScope, route, options);
    }
    done();
  });
}

export function toRouteSchema({ params, query, body, response }: Endpoint): FastifySchema {
  return {
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(response && { response: { 200: response } }),
  };
}

function registerRoute(app: FastifyInstance, route: Route, options: RouteOptions): void {
  const { endpoint } = route;
  const { services, findSession } = options;
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    schema: toRouteSchema(endpoint),
    bodyLimit: endpoint.upload?.maxBytes,

    // Runs before the body is read, so an unauthorized upload costs nothing.
    async onRequest(request) {
      if (endpoint.access === 'public') return;
      request.session = await findSession(services, request);
      checkAccess(endpoint.access, request.session);
    },

    async handler(request, reply) {
      const { session, params, query } = request;
      const body = endpoint.upload ? (request.body ?? Buffer.alloc(0)) : request.body;
      reply.header('cache-control', 'no-store');

      const output = await route.handle({ services, session, params, query, body, request, reply });

      if (output instanceof SerializedJson) return reply.type(JSON_CONTENT_TYPE).send(output.bytes);
      if (endpoint.download) return reply.type(endpoint.download.contentType).send(output);
      return endpoint.response ? reply.send(output) : reply.code(204).send();
    },
  });
}

function checkAccess(access: Exclude<Access, 'public'>, session: Session | null): void {
  if (access === 'optional') return;
  if (!session) throw new ApiError('unauthenticated');
  if (access !== 'user' && access !== session.user.role) throw new ApiError('forbidden');
}
