import { once } from 'node:events';
import { createServer } from 'node:http';
import { LOOPBACK_ADDRESS, probeFreePort } from '../../apps/server/dev/local-servers';

export const NEXT_RELEASE_SCRIPT_SUFFIX = '.next.js';

const HASHED_SCRIPT_SUFFIX = /(?<=-[0-9a-f]{32})\.js/g;

export interface ReleaseSite {
  url: string;
  /** Replaces the web app with a copy that shares no script URL with it. */
  deployNextRelease(): void;
  /** Answers every URL with `html`, as Metro does for unknown files. */
  deploySinglePage(html: string): void;
  stop(): void;
}

interface SiteResponse {
  status: number;
  headers?: Record<string, string>;
  body?: string | Buffer;
}

type RequestHandler = (url: string) => SiteResponse | Promise<SiteResponse>;

function rewriteForNextRelease(text: string): string {
  // Workbox downloads index.html again only if its revision changes.
  return text
    .replaceAll(HASHED_SCRIPT_SUFFIX, NEXT_RELEASE_SCRIPT_SUFFIX)
    .replaceAll('revision:"', 'revision:"next');
}

/** Proxies GET requests to `serverUrl`, so that a test can change the release on one origin. */
export async function startReleaseSite(serverUrl: string): Promise<ReleaseSite> {
  async function proxyRequest(url: string, rewriteText = (text: string) => text) {
    const response = await fetch(serverUrl + url);
    const headers = {
      'content-type': response.headers.get('content-type') ?? '',
      'cache-control': response.headers.get('cache-control') ?? 'no-store',
    };
    const body = /html|javascript/.test(headers['content-type'])
      ? rewriteText(await response.text())
      : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers, body };
  }

  let handleRequest: RequestHandler = proxyRequest;
  const proxy = createServer(({ url = '/' }, response) => {
    Promise.resolve(handleRequest(url)).then(
      ({ status, headers, body }) => response.writeHead(status, headers).end(body),
      () => response.destroy(),
    );
  });
  const port = await probeFreePort();
  await once(proxy.listen(port, LOOPBACK_ADDRESS), 'listening');

  return {
    url: `http://${LOOPBACK_ADDRESS}:${port}`,
    deployNextRelease() {
      handleRequest = (url) =>
        url.match(HASHED_SCRIPT_SUFFIX)
          ? { status: 404 }
          : proxyRequest(url.replace(NEXT_RELEASE_SCRIPT_SUFFIX, '.js'), rewriteForNextRelease);
    },
    deploySinglePage(html) {
      handleRequest = () => ({ status: 200, headers: { 'content-type': 'text/html' }, body: html });
    },
    stop: () => proxy.close().closeAllConnections(),
  };
}
