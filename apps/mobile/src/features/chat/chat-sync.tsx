import type { Message } from '@onhand/core/contract/chat';
import { useEffect } from 'react';

import { refreshQueries, restartQueries } from '@/lib/query/refresh-queries';
import { getUser } from '@/lib/session/session-store';

import { chatKeys, refreshSummaries } from './chat-queries';
import { chatClient } from './client/app-chat-client';
import type { ChatEvent } from './client/chat-client';
import { receiveMessage } from './thread/thread-history';
import { findThreadStore } from './thread/thread-store';

function handleNewMessage(message: Message): void {
  const store = findThreadStore(message.conversation_id);
  // A thread without history starts from the latest page, not from this one message.
  if (store && store.getState().messages.length > 0) receiveMessage(store, message);
  else void refreshQueries(chatKeys.messages(message.conversation_id));
  refreshSummaries(message.conversation_id);
}

function handleChatEvent(event: ChatEvent): void {
  switch (event.type) {
    case 'message.new':
      return handleNewMessage(event.message);
    case 'message.read':
      if (event.reader_role === getUser()?.role) return refreshSummaries(event.conversation_id);
      return void refreshQueries(chatKeys.conversation(event.conversation_id));
    case 'conversation.changed':
      void refreshQueries(chatKeys.blocks);
      return refreshSummaries(event.conversation_id);
    case 'resync':
      return void restartQueries(chatKeys.all);
  }
}

/** Applies the server's chat events to every thread, list and badge. */
export function ChatSync(): null {
  useEffect(() => chatClient.subscribe(handleChatEvent), []);
  return null;
}
