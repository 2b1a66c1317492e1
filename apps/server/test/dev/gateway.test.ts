import { once } from 'node:events';
import { createServer, get, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { afterAll, expect, test } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { createGateway } from '../../dev/gateway';
import { listenOnPort } from '../../dev/local-servers';
import { renderMailboxPage } from '../../dev/mailbox/mailbox-page';

/** Answers every request and WebSocket with `name`. */
async function startUpstream(name: string) {
  const server = createServer((_request, response) => response.end(name));
  new WebSocketServer({ server }).on('connection', (socket) => socket.send(name));
  afterAll(() => void server.close());
  return `http://127.0.0.1:${await listenOnPort(server)}`;
}

const mail = {
  to: 'ines@example.com',
  subject: '123456',
  text: '<img src=x>',
  receivedAt: new Date(),
};
const gateway = createGateway({
  serverUrl: await startUpstream('server'),
  metroUrl: await startUpstream('metro'),
  renderMailbox: async () => renderMailboxPage([mail], []),
});
const port = await listenOnPort(gateway);
afterAll(() => void gateway.close());

async function sendRequest(path: string, hostname = 'localhost') {
  const request = get({
    host: '127.0.0.1',
    port,
    path,
    agent: false,
    headers: { host: `${hostname}:${port}` },
  });
  const [response]: IncomingMessage[] = await once(request, 'response');
  return { status: response.statusCode, body: await text(response) };
}

/** Makes the next connection report a remote address, without leaving loopback. */
function simulatePhoneConnection() {
  gateway.once('connection', (socket) => {
    Object.defineProperty(socket, 'remoteAddress', { value: '192.0.2.7' });
  });
}

test.each([
  ['/stack?city_id=1', 'server'],
  ['/me/cv', 'server'],
  ['/', 'metro'],
  ['/messages', 'metro'],
])("a phone's request for %s goes to %s", async (path, expectedUpstream) => {
  simulatePhoneConnection();
  expect(await sendRequest(path, 'laptop.test')).toEqual({ status: 200, body: expectedUpstream });
});

test.each([
  ['/events', 'server'],
  ['/hot', 'metro'],
])('a WebSocket on %s goes to %s', async (path, expectedUpstream) => {
  const socket = new WebSocket(`ws://127.0.0.1:${port}${path}`);
  const [message] = await once(socket, 'message');
  socket.close();
  expect(String(message)).toBe(expectedUpstream);
});

test('the mailbox shows mails, with their markup as text', async () => {
  const { body } = await sendRequest('/mailbox');
  expect(body).toContain('123456');
  expect(body).toContain('&lt;img src=x');
});

test.each(['/mailbox', '/json/list'])('a phone cannot open %s', async (path) => {
  simulatePhoneConnection();
  expect(await sendRequest(path)).toMatchObject({ status: 403 });
});

test('the mailbox is closed to other host names that resolve to loopback', async () => {
  expect(await sendRequest('/mailbox', 'tunnel.test')).toMatchObject({ status: 403 });
});
