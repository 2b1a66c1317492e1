import { router } from 'expo-router';

import { cacheResponse } from '@/lib/query/cache-response';

import { chatKeys } from './chat-queries';
import { chatClient } from './client/app-chat-client';
import type { ConversationTarget } from './client/chat-client';

export function navigateToThread(conversationId: string): void {
  router.navigate(`/thread/${conversationId}`);
}

/** Creates the conversation if needed, and shows its thread. */
export async function openThread(target: ConversationTarget): Promise<void> {
  const request = chatClient.openConversation(target);
  const conversation = await cacheResponse(request, ({ id }) => chatKeys.conversation(id));
  navigateToThread(conversation.id);
}
