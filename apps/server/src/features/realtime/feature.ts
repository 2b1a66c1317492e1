import type { Message } from '@onhand/core/contract/chat';
import { EVENTS_PATH, type ServerFrame } from '@onhand/core/contract/events';
import { SECOND_MS } from '@onhand/core/durations';
import type { Database } from '../../db/database';
import { checkSameOrigin } from '../../http/origin';
import type { Feature } from '../../lib/feature';
import { startListener } from '../../lib/postgres-channels';
import type { Services } from '../../lib/services';
import { getCookieToken } from '../auth/credentials';
import { SocketRegistry } from './socket-registry';
import { USER_EVENTS_CHANNEL, type UserEvent, type UserEventPayload } from './user-events';

/** A trigger on `sessions` sends the user id of each deleted row. */
const SESSION_ENDED_CHANNEL = 'session_ended';
const DEADLINE_CHECK_INTERVAL_MS = SECOND_MS;

/** Passed in, because the features that hold the content import this one to publish. */
interface ContentLoaders {
  loadMessages: (
    db: Database,
    keys: Pick<Message, 'conversation_id' | 'seq'>[],
  ) => Promise<Message[]>;
}

/** Falls back to `resync` if the content cannot be loaded, so that the client fetches it. */
async function loadFrame(
  { db, logger }: Services,
  loaders: ContentLoaders,
  event: UserEvent,
): Promise<ServerFrame> {
  if (event.type !== 'message.new') return event;
  const { type, ...messageKey } = event;
  try {
    const [message] = await loaders.loadMessages(db, [messageKey]);
    if (message) return { type, message };
  } catch (err) {
    logger.error({ err }, 'event content lookup failed');
  }
  return { type: 'resync' };
}

export function createRealtimeFeature(loaders: ContentLoaders): Feature {
  return {
    async registerPlugin(app, services) {
      const registry = new SocketRegistry(services);

      async function deliverEvent(payload: string): Promise<void> {
        const { userIds, event } = JSON.parse(payload) as UserEventPayload;
        if (!userIds.some((userId) => registry.hasUser(userId))) return;
        registry.sendToUsers(userIds, await loadFrame(services, loaders, event));
      }

      const listener = await startListener(services, {
        handlers: {
          [USER_EVENTS_CHANNEL]: deliverEvent,
          [SESSION_ENDED_CHANNEL]: (userId) => registry.verifyUserSessions(userId),
        },
        onRecover: () => void registry.resyncSockets(),
      });
      const timer = setInterval(() => void registry.checkDeadlines(), DEADLINE_CHECK_INTERVAL_MS);
      app.addHook('onClose', async () => {
        clearInterval(timer);
        await listener.stop();
      });

      app.addHook('preValidation', (request, _reply, done) => {
        if (getCookieToken(request)) checkSameOrigin(services.config, request);
        done();
      });
      app.get(EVENTS_PATH, { websocket: true }, (socket, request) => {
        registry.addSocket(socket, getCookieToken(request));
      });
    },
  };
}
