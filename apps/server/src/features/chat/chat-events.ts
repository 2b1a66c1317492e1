import type { WriteContext } from '../../db/transaction';
import { type Listener, notifyAfterCommit, startListener } from '../../lib/postgres-channels';
import type { Services } from '../../lib/services';
import { publishUserEvent, type UserEvent } from '../realtime/user-events';
import type { Membership } from './memberships';

const SUPPORT_EVENTS_CHANNEL = 'support_events';

type ChatEvent = Extract<
  UserEvent,
  { type: 'message.new' | 'message.read' | 'conversation.changed' }
>;

export type EventMembership = Pick<Membership, 'user_id' | 'counterpart_id' | 'is_closed' | 'kind'>;

export function publishSupportEvent(context: WriteContext, event: ChatEvent): void {
  notifyAfterCommit(context, SUPPORT_EVENTS_CHANNEL, event);
}

/** Notifies the member's own devices, and the counterpart unless it has closed the conversation. */
export function publishChatEvent(
  context: WriteContext,
  membership: EventMembership,
  event: ChatEvent,
): void {
  const { user_id, counterpart_id, is_closed, kind } = membership;
  const userIds = [user_id, is_closed ? null : counterpart_id].filter((id) => id !== null);
  publishUserEvent(context, userIds, event);
  if (kind === 'support') publishSupportEvent(context, event);
}

/** Reports the events of every support conversation. Each call holds a database connection. */
export function subscribeToSupportEvents(
  services: Services,
  onEvent: (event: ChatEvent | { type: 'resync' }) => void,
): Promise<Listener> {
  return startListener(services, {
    handlers: { [SUPPORT_EVENTS_CHANNEL]: (payload) => onEvent(JSON.parse(payload) as ChatEvent) },
    onRecover: () => onEvent({ type: 'resync' }),
  });
}
