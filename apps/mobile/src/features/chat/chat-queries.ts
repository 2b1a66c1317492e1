import type { Conversation } from '@onhand/core/contract/chat';
import { deduplicateBy } from '@onhand/core/collections';
import type { List } from '@onhand/core/contract/endpoint';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { queryClient } from '@/lib/query/query-client';
import { refreshQueries } from '@/lib/query/refresh-queries';
import { useUser } from '@/lib/session/session-store';

import { chatClient } from './client/app-chat-client';

export const chatKeys = {
  all: ['chat'],
  blocks: ['chat', 'blocks'],
  unreadCount: ['chat', 'unread-count'],
  conversations: ['chat', 'conversations'],
  conversation: (conversationId: string): QueryKey => ['chat', 'conversation', conversationId],
  messages: (conversationId: string): QueryKey => ['chat', 'messages', conversationId],
};

type ConversationPages = InfiniteData<List<Conversation>>;

function flattenPages({ pages }: ConversationPages): Conversation[] {
  const conversations = pages.flatMap((page) => page.items);
  return deduplicateBy(conversations, (conversation) => conversation.id);
}

function findListedConversation(conversationId: string): Conversation | undefined {
  const pages = queryClient.getQueryData<ConversationPages>(chatKeys.conversations);
  return pages && flattenPages(pages).find(({ id }) => id === conversationId);
}

export function useConversations(): UseInfiniteQueryResult<Conversation[]> {
  return useInfiniteQuery({
    queryKey: chatKeys.conversations,
    queryFn: ({ pageParam }) => chatClient.listConversations(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    select: flattenPages,
    staleTime: 0,
    meta: { persist: true },
  });
}

export function useConversation(conversationId: string): UseQueryResult<Conversation> {
  return useQuery({
    queryKey: chatKeys.conversation(conversationId),
    queryFn: () => chatClient.getConversation(conversationId),
    initialData: () => findListedConversation(conversationId),
    staleTime: 0,
    meta: { persist: true },
  });
}

export function useUnreadCount(): number {
  const isSignedIn = useUser() !== null;
  const { data: unreadCount = 0 } = useQuery({
    queryKey: chatKeys.unreadCount,
    queryFn: () => chatClient.getUnreadCount(),
    enabled: isSignedIn,
    meta: { persist: true },
  });
  return unreadCount;
}

/** Refetches everything that summarises a conversation: its details, the list and the badge. */
export function refreshSummaries(conversationId: string): void {
  void refreshQueries(chatKeys.conversation(conversationId));
  void refreshQueries(chatKeys.conversations);
  void refreshQueries(chatKeys.unreadCount);
}
