import type { WebSocket } from '@fastify/websocket';
import { CLOSE_CODES, type ServerFrame } from '@onhand/core/contract/events';
import { INTERNAL_ERROR_CLOSE_CODE } from '../../http/websocket';
import type { Services } from '../../lib/services';
import { findSession, loadSessionExpiries } from '../auth/sessions';
import { Connection } from './connection';

const MAX_SOCKETS_PER_USER = 20;

interface Subscription {
  connection: Connection;
  userId: string;
  sessionId: string;
  /** When to read the session row again. Null while a read is in progress. */
  verifyAt: Date | null;
}

/** The sockets of this process, and the sessions that they belong to. */
export class SocketRegistry {
  /** The value is null until the connection is authenticated. */
  private readonly connections = new Map<Connection, Subscription | null>();
  private readonly subscriptionsByUserId = new Map<string, Subscription[]>();

  constructor(private readonly services: Services) {}

  addSocket(socket: WebSocket, cookieToken: string | undefined): void {
    const connection = new Connection(socket, this.services.clock, (token) => {
      this.authenticateConnection(connection, token).catch((err: unknown) =>
        this.closeAfterFailure([connection], err),
      );
    });
    this.connections.set(connection, null);
    socket.once('close', () => this.removeConnection(connection));
    if (cookieToken) connection.acceptToken(cookieToken);
  }

  hasUser(userId: string): boolean {
    return this.subscriptionsByUserId.has(userId);
  }

  sendToUsers(userIds: string[], frame: ServerFrame): void {
    for (const { connection } of userIds.flatMap((userId) => this.getSubscriptions(userId))) {
      connection.sendFrame(frame);
    }
  }

  verifyUserSessions(userId: string): Promise<void> {
    return this.verifySessions(this.getSubscriptions(userId));
  }

  /** For use after notifications were lost, which may have included ended sessions. */
  async resyncSockets(): Promise<void> {
    const subscriptions = [...this.subscriptionsByUserId.values()].flat();
    await this.verifySessions(subscriptions);
    for (const { connection } of subscriptions) connection.sendFrame({ type: 'resync' });
  }

  /** One pass over all sockets costs less than several timers for each. */
  checkDeadlines(): Promise<void> {
    const now = this.services.clock.now();
    const dueSubscriptions: Subscription[] = [];
    for (const [connection, subscription] of this.connections) {
      connection.checkDeadline(now);
      if (subscription?.verifyAt && subscription.verifyAt <= now) {
        dueSubscriptions.push(subscription);
      }
    }
    return this.verifySessions(dueSubscriptions);
  }

  private getSubscriptions(userId: string): Subscription[] {
    return this.subscriptionsByUserId.get(userId) ?? [];
  }

  private async authenticateConnection(connection: Connection, token: string): Promise<void> {
    const session = await findSession(this.services, token);
    if (!session) return connection.close(CLOSE_CODES.sessionEnded);
    if (!connection.isOpen) return;

    const userId = session.user.id;
    const subscription = { connection, userId, sessionId: session.id, verifyAt: null };
    const subscriptions = [...this.getSubscriptions(userId), subscription];
    this.connections.set(connection, subscription);
    this.subscriptionsByUserId.set(userId, subscriptions);
    for (const oldest of subscriptions.slice(0, -MAX_SOCKETS_PER_USER)) {
      oldest.connection.close(CLOSE_CODES.tooManySockets);
    }

    // The session may have ended between the lookup and the subscription.
    await this.verifySessions([subscription]);
    connection.sendFrame({ type: 'ready' });
  }

  private removeConnection(connection: Connection): void {
    const subscription = this.connections.get(connection);
    this.connections.delete(connection);
    if (!subscription) return;

    const { userId } = subscription;
    const remaining = this.getSubscriptions(userId).filter((other) => other !== subscription);
    if (remaining.length > 0) this.subscriptionsByUserId.set(userId, remaining);
    else this.subscriptionsByUserId.delete(userId);
  }

  /** Closes each socket whose session has ended or cannot be read. Never rejects. */
  private async verifySessions(subscriptions: Subscription[]): Promise<void> {
    if (subscriptions.length === 0) return;
    for (const subscription of subscriptions) subscription.verifyAt = null;
    try {
      const sessionIds = subscriptions.map(({ sessionId }) => sessionId);
      const expiries = await loadSessionExpiries(this.services, sessionIds);
      for (const subscription of subscriptions) {
        const expiresAt = expiries.get(subscription.sessionId);
        if (expiresAt) subscription.verifyAt = expiresAt;
        else subscription.connection.close(CLOSE_CODES.sessionEnded);
      }
    } catch (err) {
      const connections = subscriptions.map(({ connection }) => connection);
      this.closeAfterFailure(connections, err);
    }
  }

  private closeAfterFailure(connections: Connection[], err: unknown): void {
    this.services.logger.error({ err }, 'socket session lookup failed');
    for (const connection of connections) connection.close(INTERNAL_ERROR_CLOSE_CODE);
  }
}
