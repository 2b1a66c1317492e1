import type { WebSocket } from '@fastify/websocket';
import { CLOSE_CODES, HEARTBEAT_INTERVAL_MS } from '@onhand/core/contract/events';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { INTERNAL_ERROR_CLOSE_CODE } from '../../../http/websocket';
import type { Services } from '../../../lib/services';
import { subscribeToSupportEvents } from '../../chat/chat-events';
import { findSignedInStaff } from '../accounts/sessions';
import { PATHS } from '../paths';

/** The only frame. It holds no data: the page fetches itself again, with its cookie. */
const REFRESH_FRAME = JSON.stringify({ type: 'refresh' });

export async function registerLiveUpdates(app: FastifyInstance, services: Services): Promise<void> {
  const requestsBySocket = new Map<WebSocket, FastifyRequest>();

  /** A page whose session has ended gets one last frame, and its fetch leads to sign-in. */
  async function refreshPage(socket: WebSocket, request: FastifyRequest): Promise<void> {
    try {
      const staff = await findSignedInStaff(services, request);
      socket.send(REFRESH_FRAME);
      if (!staff) socket.close(CLOSE_CODES.sessionEnded);
    } catch (err) {
      request.log.error({ err }, 'staff session lookup failed');
      socket.close(INTERNAL_ERROR_CLOSE_CODE);
    }
  }

  function refreshAllPages(): void {
    for (const [socket, request] of requestsBySocket) void refreshPage(socket, request);
  }

  // A trigger on `staff_sessions` publishes a support event for each session that ends.
  const listener = await subscribeToSupportEvents(services, refreshAllPages);
  // Also keeps proxies from dropping idle sockets, and closes those of expired sessions.
  const timer = setInterval(refreshAllPages, HEARTBEAT_INTERVAL_MS);
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await listener.stop();
  });

  app.get(PATHS.events, { websocket: true }, (socket, request) => {
    requestsBySocket.set(socket, request);
    socket.once('close', () => requestsBySocket.delete(socket));
    // Covers whatever happened while the page was loading or disconnected.
    return refreshPage(socket, request);
  });
}
