import { deduplicateBy } from '@onhand/core/collections';
import type { Message } from '@onhand/core/contract/chat';

type MessageIdentity = Pick<Message, 'client_id' | 'sender_role'>;

/** One of the user's own messages that the server has not confirmed. */
export interface PendingMessage extends MessageIdentity, Pick<Message, 'text' | 'created_at'> {
  status: 'sending' | 'failed';
}

export interface ThreadState {
  /** In ascending `seq`. A lost event leaves a gap until the next catch-up. */
  messages: Message[];
  pendingMessages: PendingMessage[];
}

export type ThreadAction =
  /** From any source: a page of history, an event, or the response to a send. */
  | { type: 'received'; messages: Message[] }
  | { type: 'queued'; pendingMessages: PendingMessage[] }
  | { type: 'failed' | 'discarded'; clientId: string };

/** The same before and after confirmation. A `client_id` is unique only for one sender. */
export function getMessageKey({ sender_role, client_id }: MessageIdentity): string {
  return `${sender_role}:${client_id}`;
}

/** Keeps the identity of `pendingMessages` unless one of them was confirmed. */
function removeConfirmedMessages(state: ThreadState): ThreadState {
  const confirmedKeys = new Set(state.messages.map(getMessageKey));
  const pendingMessages = state.pendingMessages.filter(
    (message) => !confirmedKeys.has(getMessageKey(message)),
  );
  if (pendingMessages.length === state.pendingMessages.length) return state;
  return { ...state, pendingMessages };
}

/** Actions can repeat and arrive in any order: each message still appears once, in `seq` order. */
export function reduceThread(state: ThreadState, action: ThreadAction): ThreadState {
  switch (action.type) {
    case 'received': {
      const messages = deduplicateBy([...action.messages, ...state.messages], ({ seq }) => seq);
      messages.sort((left, right) => left.seq - right.seq);
      return removeConfirmedMessages({ ...state, messages });
    }
    case 'queued': {
      const allPending = [...state.pendingMessages, ...action.pendingMessages];
      const latestById = new Map(allPending.map((message) => [message.client_id, message]));
      return removeConfirmedMessages({ ...state, pendingMessages: [...latestById.values()] });
    }
    case 'failed':
      return {
        ...state,
        pendingMessages: state.pendingMessages.map((message) =>
          message.client_id === action.clientId ? { ...message, status: 'failed' } : message,
        ),
      };
    case 'discarded':
      return {
        ...state,
        pendingMessages: state.pendingMessages.filter(
          (message) => message.client_id !== action.clientId,
        ),
      };
  }
}

/** Returns the last `seq` before the first gap, or undefined without messages. */
export function getLastContiguousSeq(messages: Message[]): number | undefined {
  return messages.find(({ seq }, index) => messages[index + 1]?.seq !== seq + 1)?.seq;
}
