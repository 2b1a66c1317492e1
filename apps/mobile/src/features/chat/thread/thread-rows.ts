import type { Message } from '@onhand/core/contract/chat';
import type { Role } from '@onhand/core/contract/endpoint';
import { MINUTE_MS } from '@onhand/core/durations';
import dayjs from 'dayjs';

import { getMessageKey, type PendingMessage, type ThreadState } from './thread-reducer';

const MAX_GROUP_INTERVAL_MS = 5 * MINUTE_MS;

type DisplayedMessage = Message | PendingMessage;
type DeliveryStatus = PendingMessage['status'] | 'sent' | 'read' | 'incoming';

export interface ThreadRow {
  key: string;
  message: DisplayedMessage;
  status: DeliveryStatus;
  isFirstOfDay: boolean;
  /** Consecutive messages with one status and close times share a caption, under the last. */
  isLastOfGroup: boolean;
}

export function isOfferMessage(
  message: DisplayedMessage,
): message is Message & { offer_id: string } {
  return 'offer_id' in message && message.offer_id !== undefined;
}

export function buildThreadRows(
  { messages, pendingMessages }: ThreadState,
  ownRole: Role,
  counterpartReadSeq: number,
): ThreadRow[] {
  function getStatus(message: DisplayedMessage): DeliveryStatus {
    if ('status' in message) return message.status;
    if (message.sender_role !== ownRole) return 'incoming';
    return message.seq <= counterpartReadSeq ? 'read' : 'sent';
  }

  function isSameGroup(message: DisplayedMessage, next: DisplayedMessage): boolean {
    const intervalMs = dayjs(next.created_at).diff(message.created_at);
    return (
      !isOfferMessage(next) &&
      getStatus(next) === getStatus(message) &&
      intervalMs <= MAX_GROUP_INTERVAL_MS
    );
  }

  return [...messages, ...pendingMessages].map((message, index, allMessages) => {
    const previousMessage = allMessages[index - 1];
    const nextMessage = allMessages[index + 1];
    return {
      key: getMessageKey(message),
      message,
      status: getStatus(message),
      isFirstOfDay:
        !previousMessage || !dayjs(previousMessage.created_at).isSame(message.created_at, 'day'),
      isLastOfGroup: !nextMessage || !isSameGroup(message, nextMessage),
    };
  });
}
