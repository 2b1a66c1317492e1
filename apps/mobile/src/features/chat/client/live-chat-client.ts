import { chatEndpoints } from '@onhand/core/contract/chat';
import type { Endpoint, EndpointInput, EndpointResponse } from '@onhand/core/contract/endpoint';
import type { ServerFrame } from '@onhand/core/contract/events';

import { CHAT_EVENT_TYPES, type ChatClient, type ChatEvent } from './chat-client';

type EndpointCaller<Target extends Endpoint> = (
  endpoint: Target,
  input: { [Part in keyof Target & ('params' | 'query' | 'body')]: EndpointInput<Target, Part> },
) => Promise<EndpointResponse<Target>>;

/** Passed in, so that the client also runs outside React Native. */
export interface ChatTransport {
  callApi: EndpointCaller<typeof chatEndpoints.listConversations> &
    EndpointCaller<typeof chatEndpoints.openConversation> &
    EndpointCaller<typeof chatEndpoints.getConversation> &
    EndpointCaller<typeof chatEndpoints.getUnreadCount> &
    EndpointCaller<typeof chatEndpoints.listMessages> &
    EndpointCaller<typeof chatEndpoints.sendMessage> &
    EndpointCaller<typeof chatEndpoints.markRead>;
  events: { subscribe(listener: (frame: ServerFrame) => void): () => void };
}

function isChatEvent(frame: ServerFrame): frame is ChatEvent {
  return CHAT_EVENT_TYPES.some((type) => type === frame.type);
}

export function createLiveChatClient({ callApi, events }: ChatTransport): ChatClient {
  return {
    listConversations: (cursor) => callApi(chatEndpoints.listConversations, { query: { cursor } }),
    openConversation: (body) => callApi(chatEndpoints.openConversation, { body }),
    getConversation: (id) => callApi(chatEndpoints.getConversation, { params: { id } }),
    getUnreadCount: async () => (await callApi(chatEndpoints.getUnreadCount, {})).unread_count,
    listMessages: (id, query = {}) =>
      callApi(chatEndpoints.listMessages, { params: { id }, query }),
    send: (id, body) => callApi(chatEndpoints.sendMessage, { params: { id }, body }),
    markRead: (id, seq) => callApi(chatEndpoints.markRead, { params: { id }, body: { seq } }),
    subscribe: (listener) =>
      events.subscribe((frame) => {
        if (isChatEvent(frame)) listener(frame);
      }),
  };
}
