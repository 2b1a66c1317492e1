import { EVENTS_PATH } from '@onhand/core/contract/events';
import { SECOND_MS } from '@onhand/core/durations';
import { checkSameOrigin } from '../../http/origin';
import type { Feature } from '../../lib/feature';
import { startListener } from '../../lib/postgres-channels';
import { getCookieToken } from '../auth/credentials';
import { type ContentLoaders, createUserEventHandler } from './deliver-events';
import { SocketRegistry } from './socket-registry';
import { USER_EVENTS_CHANNEL } from './user-events';

/** A trigger on `sessions` sends the user id of each deleted row. */
const SESSION_ENDED_CHANNEL = 'session_ended';
const DEADLINE_CHECK_INTERVAL_MS = SECOND_MS;

export function createRealtimeFeature(loaders: ContentLoaders): Feature {
  return {
    async registerPlugin(app, services) {
      const registry = new SocketRegistry(services);

      const listener = await startListener(services, {
        handlers: {
          [USER_EVENTS_CHANNEL]: createUserEventHandler(services, loaders, registry),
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
