import type { ServerFrame } from '@onhand/core/contract/events';
import type { WriteContext } from '../../db/transaction';
import { splitIntoChunks } from '../../lib/chunks';
import { notifyAfterCommit } from '../../lib/postgres-channels';

export const USER_EVENTS_CHANNEL = 'user_events';
/** Keeps a NOTIFY payload under its size limit. */
const USER_IDS_PER_PAYLOAD = 100;

/** A frame that holds ids only. The process that has the socket loads a message's content. */
export type UserEvent =
  | Exclude<ServerFrame, { type: 'ready' | 'resync' | 'ping' | 'pong' | 'message.new' }>
  | { type: 'message.new'; conversation_id: string; seq: number };

export interface UserEventPayload {
  userIds: string[];
  event: UserEvent;
}

/** Sends `event` to every socket of `userIds`, on any process, once the transaction commits. */
export function publishUserEvent(context: WriteContext, userIds: string[], event: UserEvent): void {
  for (const chunk of splitIntoChunks(userIds, USER_IDS_PER_PAYLOAD)) {
    const payload: UserEventPayload = { userIds: chunk, event };
    notifyAfterCommit(context, USER_EVENTS_CHANNEL, payload);
  }
}
