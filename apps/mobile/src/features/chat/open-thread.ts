import { router } from 'expo-router';

import { queryClient } from '@/lib/query/query-client';

import { chatKeys } from './chat-queries';
import { chatClient } from './client/app-chat-client';
import type { ConversationTarget } from './client/chat-client';

export function navigateToThread(conversationId: string): void {
  router.navigate(`/thread/${conversationId}`);
}

/** Creates the conversation if needed, and shows its thread. */
export async function openThread(target: ConversationTarget): Promise<void> {
  const conversation = await chatClient.openConversation(target);
  queryClient.setQueryData(chatKeys.conversation(conversation.id), conversation);
  navigateToThread(conversation.id);
}
