import { createServer, type IncomingHttpHeaders } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { createExpoPushSender } from '../../src/adapters/expo-push-sender';
import { listenDuringTest } from '../support/local-server';

const MESSAGE = {
  to: 'ExponentPushToken[a]',
  title: 'Chez Paul',
  body: 'Free tonight?',
  data: { conversationId: 'hire-a-b', path: '/thread/hire-a-b' },
};

function createFailure(error: string) {
  return { status: 'error', message: `${MESSAGE.to} failed`, details: { error } };
}

async function startPushService(status: number, responseBody: unknown) {
  const requests: { url?: string; headers: IncomingHttpHeaders; body: unknown }[] = [];
  const host = await listenDuringTest(
    createServer(async (request, response) => {
      requests.push({ url: request.url, headers: request.headers, body: await json(request) });
      response.writeHead(status, { 'content-type': 'application/json' });
      response.end(JSON.stringify(responseBody));
    }),
  );
  const pushUrl = `http://${host}/--/api/v2/push/send`;
  return { requests, sender: createExpoPushSender({ pushUrl, accessToken: 'secret' }) };
}

test('messages are posted with high priority, the channel and the access token', async () => {
  const { sender, requests } = await startPushService(200, { data: [{ status: 'ok', id: 'r1' }] });
  await sender.sendPushMessages([MESSAGE]);
  expect(requests).toMatchObject([
    {
      url: '/--/api/v2/push/send',
      headers: { authorization: 'Bearer secret' },
      body: [{ ...MESSAGE, priority: 'high', channelId: 'default' }],
    },
  ]);
});

test('a 200 response can hold error tickets', async () => {
  const { sender } = await startPushService(200, {
    data: [
      { status: 'ok', id: 'r1' },
      createFailure('DeviceNotRegistered'),
      createFailure('MessageTooBig'),
    ],
  });
  expect(await sender.sendPushMessages([MESSAGE, MESSAGE, MESSAGE])).toEqual([
    { status: 'accepted', receiptId: 'r1' },
    { status: 'unregistered' },
    { status: 'failed', errorCode: 'MessageTooBig' },
  ]);
});

test('only DeviceNotRegistered receipts are reported', async () => {
  const { sender, requests } = await startPushService(200, {
    data: {
      r1: { status: 'ok' },
      r2: createFailure('DeviceNotRegistered'),
      r3: createFailure('MessageRateExceeded'),
    },
  });
  const ids = ['r1', 'r2', 'r3', 'pending'];
  expect(await sender.findUnregisteredReceiptIds(ids)).toEqual(['r2']);
  expect(requests).toMatchObject([{ url: '/--/api/v2/push/getReceipts', body: { ids } }]);
});

test('a message that invalidates its request fails alone, without quoting the body', async () => {
  const invalidToken = 'ExponentPushToken[other-project]';
  const host = await listenDuringTest(
    createServer(async (request, response) => {
      const tokens = (await json(request)).map(({ to }) => to);
      const isInvalid = tokens.includes(invalidToken);
      const data = tokens.map((id) => ({ status: 'ok', id }));
      response.writeHead(isInvalid ? 400 : 200);
      response.end(JSON.stringify(isInvalid ? { errors: [{ message: invalidToken }] } : { data }));
    }),
  );
  const sender = createExpoPushSender({ pushUrl: `http://${host}/send` });
  const messages = ['a', invalidToken, 'b'].map((to) => ({ ...MESSAGE, to }));
  expect(await sender.sendPushMessages(messages)).toEqual([
    { status: 'accepted', receiptId: 'a' },
    { status: 'failed', errorCode: 'InvalidRequest' },
    { status: 'accepted', receiptId: 'b' },
  ]);
});

test.each([401, 429, 503])('status %i rejects without quoting the body', async (status) => {
  const { sender } = await startPushService(status, { errors: [{ message: MESSAGE.to }] });
  await expect(sender.sendPushMessages([MESSAGE])).rejects.toThrow(
    new Error(`The push service at PUSH_URL answered with status ${status}.`),
  );
});

test('a response without tickets rejects', async () => {
  const { sender } = await startPushService(200, { errors: [{ code: 'INTERNAL_SERVER_ERROR' }] });
  await expect(sender.sendPushMessages([MESSAGE])).rejects.toMatchObject({ name: 'ZodError' });
});

test.each([
  ['before the headers', () => {}],
  ['within the body', (_request, response) => response.write('{"data":')],
])('a service that hangs %s times out', async (_name, handleRequest) => {
  const host = await listenDuringTest(createServer(handleRequest));
  const sender = createExpoPushSender({ pushUrl: `http://${host}/send`, timeoutMs: 200 });
  await expect(sender.sendPushMessages([MESSAGE])).rejects.toMatchObject({ name: 'TimeoutError' });
});
