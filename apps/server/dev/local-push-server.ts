import { randomUUID } from 'node:crypto';
import fastify from 'fastify';
import { LOOPBACK_ADDRESS } from './local-servers';
import type { PushMessage } from '../src/lib/ports';

interface LocalPushServer {
  url: string;
  messages: PushMessage[];
  close(): Promise<void>;
}

/** Accepts every message, in the format of Expo's push API. */
export async function startPushServer(): Promise<LocalPushServer> {
  const messages: PushMessage[] = [];
  const app = fastify();
  app.post<{ Body: PushMessage[] }>('/send', ({ body }) => {
    messages.push(...body);
    return { data: body.map(() => ({ status: 'ok', id: randomUUID() })) };
  });
  const origin = await app.listen({ host: LOOPBACK_ADDRESS, port: 0 });
  return { url: `${origin}/send`, messages, close: () => app.close() };
}
