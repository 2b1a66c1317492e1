import fastifyStatic from '@fastify/static';
import { ALL_ENDPOINTS } from '@onhand/core/contract/all-endpoints';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../lib/api-error';

const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;
/** Served by feature plugins, outside the JSON contract. */
const PLUGIN_PATHS = ['/events', '/staff', '/unsubscribe'];

function getFirstSegment(url: string): string | undefined {
  return url.split(/[/?]/)[1];
}

const SERVER_SEGMENTS = new Set(
  [...ALL_ENDPOINTS.map(({ path }) => path), ...PLUGIN_PATHS].map(getFirstSegment),
);

/** Every other address belongs to the web app, which shares the origin. */
export function isServerUrl(url: string): boolean {
  return SERVER_SEGMENTS.has(getFirstSegment(url));
}

/** Serves the exported app, with `index.html` for each page address. */
export async function serveWebApp(app: FastifyInstance, webDirectory: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: webDirectory,
    wildcard: false,
    preCompressed: true,
    globIgnore: ['**/*.br', '**/*.gz'],
    cacheControl: false,
    setHeaders(response, filePath) {
      const isImmutable = CONTENT_HASH.test(filePath);
      response.setHeader('cache-control', isImmutable ? 'max-age=31536000, immutable' : 'no-cache');
      response.setHeader('vary', 'accept-encoding');
    },
  });

  app.get('/*', (request, reply) => {
    const isFileUrl = /^[^?]*\./.test(request.url);
    if (isFileUrl || isServerUrl(request.url)) throw new ApiError('not_found');
    return reply.sendFile('index.html');
  });
}
