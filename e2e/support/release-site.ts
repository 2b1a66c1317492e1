import fastify, { type FastifyReply } from 'fastify';
import { LOOPBACK_ADDRESS } from '../../apps/server/dev/local-servers';

export const NEXT_RELEASE_SCRIPT_SUFFIX = '.next.js';

const HASHED_SCRIPT_SUFFIX = /(?<=-[0-9a-f]{32})\.js/g;

export interface ReleaseSite {
  url: string;
  /** Replaces the web app with a copy that shares no script URL with it. */
  deployNextRelease(): void;
  /** Answers every URL with `html`, as Metro does for unknown files. */
  deploySinglePage(html: string): void;
  stop(): Promise<void>;
}

type RequestHandler = (url: string, reply: FastifyReply) => FastifyReply | Promise<unknown>;

function rewriteForNextRelease(text: string): string {
  // Workbox downloads index.html again only if its revision changes.
  return text
    .replaceAll(HASHED_SCRIPT_SUFFIX, NEXT_RELEASE_SCRIPT_SUFFIX)
    .replaceAll('revision:"', 'revision:"next');
}

/** Proxies GET requests to `serverUrl`, so that a test can change the release on one origin. */
export async function startReleaseSite(serverUrl: string): Promise<ReleaseSite> {
  async function proxyRequest(
    url: string,
    reply: FastifyReply,
    rewriteText = (text: string) => text,
  ) {
    const response = await fetch(serverUrl + url);
    const contentType = response.headers.get('content-type') ?? '';
    const body = /html|javascript/.test(contentType)
      ? rewriteText(await response.text())
      : Buffer.from(await response.arrayBuffer());
    return reply
      .code(response.status)
      .type(contentType)
      .header('cache-control', response.headers.get('cache-control') ?? 'no-store')
      .send(body);
  }

  let handleRequest: RequestHandler = proxyRequest;
  const app = fastify({ forceCloseConnections: true });
  app.get('/*', (request, reply) => handleRequest(request.url, reply));

  return {
    url: await app.listen({ host: LOOPBACK_ADDRESS, port: 0 }),
    deployNextRelease() {
      handleRequest = (url, reply) =>
        url.match(HASHED_SCRIPT_SUFFIX)
          ? reply.code(404).send()
          : proxyRequest(
              url.replace(NEXT_RELEASE_SCRIPT_SUFFIX, '.js'),
              reply,
              rewriteForNextRelease,
            );
    },
    deploySinglePage(html) {
      handleRequest = (_url, reply) => reply.type('text/html').send(html);
    },
    stop: () => app.close(),
  };
}
