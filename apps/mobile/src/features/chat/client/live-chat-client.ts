import type { ServerFrame } from '@onhand/core/contract/events';

import type { ApiInput, ApiResponse, JsonKey } from '../../../lib/api/call-types';
import { CHAT_EVENT_TYPES, type ChatClient, type ChatEvent } from './chat-client';

/** Passed in, so that the client also runs outside React Native. */
export interface ChatTransport {
  callApi: <Key extends JsonKey>(
    endpointKey: Key,
    input: ApiInput<Key>,
  ) => Promise<ApiResponse<Key>>;
  events: { subscribe(listener: (frame: ServerFrame) => void): () => void };
}

function isChatEvent(frame: ServerFrame): frame is ChatEvent {
  return CHAT_EVENT_TYPES.some((type) => type === frame.type);
}

export function createLiveChatClient({ callApi, events }: ChatTransport): ChatClient {
  return {
    listConversations: (cursor) => callApi('GET /conversations', { query: { cursor } }),
    openConversation: (body) => callApi('POST /conversations', { body }),
    getConversation: (id) => callApi('GET /conversations/:id', { params: { id } }),
    getUnreadCount: async () => (await callApi('GET /me/unread-count', {})).unread_count,
    listMessages: (id, query = {}) =>
      callApi('GET /conversations/:id/messages', { params: { id }, query }),
    send: (id, body) => callApi('POST /conversations/:id/messages', { params: { id }, body }),
    markRead: (id, seq) =>
      callApi('POST /conversations/:id/read', { params: { id }, body: { seq } }),
    subscribe: (listener) =>
      events.subscribe((frame) => {
        if (isChatEvent(frame)) listener(frame);
      }),
  };
}
