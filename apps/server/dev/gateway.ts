import { createServer, type IncomingMessage, type Server } from 'node:http';
import type { Socket } from 'node:net';
import { createProxyServer } from 'httpxy';
import { isServerUrl } from '../src/http/web-app';
import { LOOPBACK_ADDRESS } from './local-servers';

export const MAILBOX_PATH = '/mailbox';

/** Metro keeps its debugger for loopback clients, which behind a proxy would be every client. */
const LOCAL_ONLY_PATHS = [
  MAILBOX_PATH,
  '/inspector/debug',
  '/json',
  '/open-debugger',
  '/_expo/open',
];
const LOCAL_HOST_HEADER = /^(localhost|127\.0\.0\.1)(:\d+)?$/;
const MAILBOX_HEADERS = { 'content-type': 'text/html; charset=utf-8', 'cache-control': 'no-store' };

interface GatewayOptions {
  serverUrl: string;
  metroUrl: string;
  renderMailbox: () => Promise<string>;
}

/** The Host check stops DNS rebinding and tunnels, which both connect from loopback. */
function isLocalRequest({ socket, headers }: IncomingMessage): boolean {
  return socket.remoteAddress === LOOPBACK_ADDRESS && LOCAL_HOST_HEADER.test(headers.host ?? '');
}

function isAllowedRequest(request: IncomingMessage): boolean {
  if (isLocalRequest(request)) return true;
  const pathname = URL.parse(request.url ?? '/', 'http://localhost')?.pathname.toLowerCase();
  return pathname !== undefined && !LOCAL_ONLY_PATHS.some((path) => pathname.startsWith(path));
}

/** Puts the server, Metro and the mailbox on one origin, as production does for API and app. */
export function createGateway({ serverUrl, metroUrl, renderMailbox }: GatewayOptions): Server {
  const proxy = createProxyServer();
  const getTarget = ({ url = '/' }: IncomingMessage): string =>
    isServerUrl(url) ? serverUrl : metroUrl;

  const gateway = createServer((request, response) => {
    if (!isAllowedRequest(request)) {
      response.writeHead(403).end('Open this address as localhost, on the development computer.');
    } else if (request.url === MAILBOX_PATH) {
      renderMailbox().then(
        (html) => response.writeHead(200, MAILBOX_HEADERS).end(html),
        (error: Error) => response.writeHead(500).end(error.message),
      );
    } else {
      proxy.web(request, response, { target: getTarget(request) }).catch(() => response.destroy());
    }
  });

  gateway.on('upgrade', (request: IncomingMessage, socket: Socket, head: Buffer) => {
    if (isAllowedRequest(request)) {
      proxy.ws(request, socket, { target: getTarget(request) }, head).catch(() => socket.destroy());
    } else {
      socket.destroy();
    }
  });
  return gateway;
}
