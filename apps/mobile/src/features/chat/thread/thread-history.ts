import { CHAT_LIMITS, type Message } from '@onhand/core/contract/chat';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryClient } from '@/lib/query/query-client';
import { refreshQueries } from '@/lib/query/refresh-queries';

import { chatKeys } from '../chat-queries';
import { chatClient } from '../client/app-chat-client';
import { getLastContiguousSeq } from './thread-reducer';
import type { ThreadStore } from './thread-store';

function getLatestPage(store: ThreadStore): Message[] {
  return store.getState().messages.slice(-CHAT_LIMITS.messagePageSize);
}

/** Loads everything after the last contiguous message, or the latest page of an empty thread. */
async function loadNewerMessages(store: ThreadStore): Promise<void> {
  const range = { after_seq: getLastContiguousSeq(store.getState().messages) };
  const page = await chatClient.listMessages(store.conversationId, range);
  store.dispatch({ type: 'received', messages: page.items });
  if (range.after_seq !== undefined && page.next_cursor) await loadNewerMessages(store);
}

export async function loadOlderMessages(store: ThreadStore): Promise<void> {
  const range = { before_seq: store.getState().messages[0]?.seq };
  const page = await chatClient.listMessages(store.conversationId, range);
  store.dispatch({ type: 'received', messages: page.items });
}

/** Catches up on mount, foreground and reconnection, and caches the latest page for offline use. */
export function useThreadHistory(store: ThreadStore): UseQueryResult<Message[]> {
  return useQuery({
    queryKey: chatKeys.messages(store.conversationId),
    async queryFn() {
      await loadNewerMessages(store);
      return getLatestPage(store);
    },
    staleTime: 0,
    meta: { persist: true },
  });
}

/** Adds a message from an event or a send, and catches up if it reveals a gap. */
export function receiveMessage(store: ThreadStore, message: Message): void {
  const queryKey = chatKeys.messages(store.conversationId);
  store.dispatch({ type: 'received', messages: [message] });
  queryClient.setQueryData<Message[]>(queryKey, (cachedPage) => cachedPage && getLatestPage(store));

  const { messages } = store.getState();
  if (getLastContiguousSeq(messages) !== messages.at(-1)?.seq) void refreshQueries(queryKey);
}
