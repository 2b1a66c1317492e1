import type {
  chatEndpoints,
  Conversation,
  Message,
  MessageRange,
} from '@onhand/core/contract/chat';
import type { EndpointInput, List } from '@onhand/core/contract/endpoint';
import type { ServerFrame } from '@onhand/core/contract/events';

export const CHAT_EVENT_TYPES = [
  'message.new',
  'message.read',
  'conversation.changed',
  'resync',
] as const;

export type ChatEvent = Extract<ServerFrame, { type: (typeof CHAT_EVENT_TYPES)[number] }>;
export type ConversationTarget = EndpointInput<typeof chatEndpoints.openConversation, 'body'>;
export type OutgoingMessage = Pick<Message, 'client_id' | 'text'>;

/** One user's access to their conversations. */
export interface ChatClient {
  listConversations(cursor?: string): Promise<List<Conversation>>;
  /** Creates the conversation, or returns the existing one. */
  openConversation(target: ConversationTarget): Promise<Conversation>;
  getConversation(conversationId: string): Promise<Conversation>;
  getUnreadCount(): Promise<number>;
  /** Returns one page in ascending `seq`: the latest, unless `range` is given. */
  listMessages(conversationId: string, range?: MessageRange): Promise<List<Message>>;
  /** Repeating a `client_id` returns the original message. */
  send(conversationId: string, message: OutgoingMessage): Promise<Message>;
  markRead(conversationId: string, seq: number): Promise<void>;
  /** Events can be lost, repeated or reordered. Returns a function that unsubscribes. */
  subscribe(listener: (event: ChatEvent) => void): () => void;
}
