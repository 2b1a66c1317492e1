import fastifyStatic from '@fastify/static';
import { NON_PAGE_URL_PATTERNS, SERVER_URL_PATTERN } from '@onhand/core/contract/server-paths';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../lib/api-error';

const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;
/** iOS requires this path, without an extension, and the JSON content type. */
const APPLE_ASSOCIATION_PATH = '/.well-known/apple-app-site-association';

export function isServerUrl(url: string): boolean {
  return SERVER_URL_PATTERN.test(url);
}

/** Serves the exported app, with `index.html` for each page address. */
export async function serveWebApp(app: FastifyInstance, webDirectory: string): Promise<void> {
  app.get(APPLE_ASSOCIATION_PATH, (_request, reply) =>
    reply.type('application/json').sendFile(APPLE_ASSOCIATION_PATH, { contentType: false }),
  );

  await app.register(fastifyStatic, {
    root: webDirectory,
    wildcard: false,
    serveDotFiles: true,
    preCompressed: true,
    globIgnore: ['**/*.br', '**/*.gz', `**${APPLE_ASSOCIATION_PATH}`],
    cacheControl: false,
    setHeaders(response, filePath) {
      const isImmutable = CONTENT_HASH.test(filePath);
      response.setHeader('cache-control', isImmutable ? 'max-age=31536000, immutable' : 'no-cache');
      response.setHeader('vary', 'accept-encoding');
    },
  });

  app.get('/*', (request, reply) => {
    if (NON_PAGE_URL_PATTERNS.some((pattern) => pattern.test(request.url))) {
      throw new ApiError('not_found');
    }
    return reply.sendFile('index.html');
  });
}
