import type { Message } from '@onhand/core/contract/chat';
import type { ServerFrame } from '@onhand/core/contract/events';
import type { Database } from '../../db/database';
import { createBatcher } from '../../lib/batcher';
import type { Services } from '../../lib/services';
import type { SocketRegistry } from './socket-registry';
import type { UserEvent, UserEventPayload } from './user-events';

/** The events of one batch share the statement that loads their messages. */
const DELIVERY_INTERVAL_MS = 10;

type MessageKey = Pick<Message, 'conversation_id' | 'seq'>;

/** Passed in, because the features that hold the content import this one to publish. */
export interface ContentLoaders {
  loadMessages: (db: Database, keys: MessageKey[]) => Promise<Message[]>;
}

function formatMessageKey({ conversation_id, seq }: MessageKey): string {
  return `${conversation_id}:${seq}`;
}

async function loadMessagesByKey(
  { db, logger }: Services,
  loaders: ContentLoaders,
  events: UserEvent[],
): Promise<Map<string, Message>> {
  try {
    const keys = events.filter((event) => event.type === 'message.new');
    const messages = await loaders.loadMessages(db, keys);
    return new Map(messages.map((message) => [formatMessageKey(message), message]));
  } catch (err) {
    logger.error({ err }, 'event content lookup failed');
    return new Map();
  }
}

/** Falls back to `resync` if the content was not loaded, so that the client fetches it. */
function toFrame(event: UserEvent, messagesByKey: Map<string, Message>): ServerFrame {
  if (event.type !== 'message.new') return event;
  const message = messagesByKey.get(formatMessageKey(event));
  return message ? { type: event.type, message } : { type: 'resync' };
}

/** Returns the handler of `USER_EVENTS_CHANNEL`, which sends each event to its users' sockets. */
export function createUserEventHandler(
  services: Services,
  loaders: ContentLoaders,
  registry: SocketRegistry,
): (payloadText: string) => Promise<void> {
  const deliverPayload = createBatcher<UserEventPayload>(DELIVERY_INTERVAL_MS, async (payloads) => {
    const events = payloads.map(({ event }) => event);
    const messagesByKey = await loadMessagesByKey(services, loaders, events);
    for (const { userIds, event } of payloads) {
      registry.sendToUsers(userIds, toFrame(event, messagesByKey));
    }
  });

  return async (payloadText) => {
    const payload = JSON.parse(payloadText) as UserEventPayload;
    if (payload.userIds.some((userId) => registry.hasUser(userId))) await deliverPayload(payload);
  };
}
