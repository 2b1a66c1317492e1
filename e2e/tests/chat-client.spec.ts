import type { Endpoint } from '@onhand/core/contract/endpoint';
import { EVENTS_PATH } from '@onhand/core/contract/events';
import NodeWebSocket from 'ws';
import { type Account, createRecruiter, createVisibleSeeker } from '../support/accounts';
import {
  buildApiUrl,
  CHAT_CLIENT_CASES,
  createEventEmitter,
  createLiveChatClient,
  EventSocket,
} from '../support/app-modules';
import { test } from '../support/fixtures';

const sockets: InstanceType<typeof EventSocket>[] = [];

async function connectClient(origin: string, account: Account) {
  const events = createEventEmitter();
  const socket = new EventSocket({
    // Node 20 has no WebSocket of its own, and ws declares its own event types.
    openSocket: () => new NodeWebSocket(origin + EVENTS_PATH) as unknown as WebSocket,
    getToken: () => account.token,
    onEvent: events.emit,
    onSessionEnd() {
      throw new Error(`The server rejected the token of ${account.email}.`);
    },
  });
  sockets.push(socket);
  socket.connect();
  await new Promise((resolve) => events.subscribe(resolve));

  const senders = {
    GET: account.get,
    POST: account.post,
    PUT: account.put,
    DELETE: account.delete,
  };
  function callApi(
    endpointKey: string,
    { params, query, body }: { params?: object; query?: object; body?: object },
  ) {
    const [method, path] = endpointKey.split(' ') as [Endpoint['method'], string];
    return senders[method]<never>(
      buildApiUrl(path, { ...params }, { ...query }).replace(origin, ''),
      body,
    );
  }
  return createLiveChatClient({ callApi, events });
}

test.beforeEach(({ server }) => {
  process.env.EXPO_PUBLIC_API_URL = server.url;
});

test.afterEach(() => {
  for (const socket of sockets.splice(0)) socket.disconnect();
});

// One server for the whole suite: each case has accounts of its own.
test('the live ChatClient passes the behaviour suite', async ({ server }) => {
  for (const [name, runTest] of Object.entries(CHAT_CLIENT_CASES)) {
    await test.step(name, async () => {
      const seeker = await createVisibleSeeker(server);
      await runTest({
        recruiter: await connectClient(server.url, await createRecruiter(server)),
        otherRecruiter: await connectClient(server.url, await createRecruiter(server)),
        seeker: await connectClient(server.url, seeker),
        seekerId: seeker.id,
      });
    });
  }
});
