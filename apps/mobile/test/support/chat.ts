import { randomUUID } from 'node:crypto';

import type { User } from '@onhand/core/contract/account';
import { chatEndpoints, getHireConversationId } from '@onhand/core/contract/chat';
import { act } from '@testing-library/react-native';

import { api } from './in-memory-api';
import { chat } from './in-memory-chat';
import { advanceTime } from './render-app';
import { recruiter, seeker } from './users';

export const CONVERSATION_ID = getHireConversationId(recruiter.id, seeker.id);
export const THREAD_PATH = `/thread/${CONVERSATION_ID}`;

/** Serves the chat endpoints from the in-memory chat. */
export function setChatHandlers() {
  const getClient = (user: User | undefined) => chat.createClient(user!);
  api.setHandler(chatEndpoints.listConversations, ({ user }) =>
    getClient(user).listConversations(),
  );
  api.setHandler(chatEndpoints.openConversation, ({ user, body }) =>
    getClient(user).openConversation(body),
  );
  api.setHandler(chatEndpoints.getConversation, ({ user, params }) =>
    getClient(user).getConversation(params.id),
  );
  api.setHandler(chatEndpoints.listMessages, ({ user, params, query }) =>
    getClient(user).listMessages(params.id, query),
  );
  api.setHandler(chatEndpoints.sendMessage, ({ user, params, body }) =>
    getClient(user).send(params.id, body),
  );
  api.setHandler(chatEndpoints.markRead, ({ user, params, body }) =>
    getClient(user).markRead(params.id, body.seq),
  );
  api.setHandler(chatEndpoints.getUnreadCount, async ({ user }) => ({
    unread_count: await getClient(user).getUnreadCount(),
  }));
}

/** Sends from outside the app, in the conversation between the two test users. */
export async function sendMessagesAs(sender: User, ...texts: string[]) {
  await chat.createClient(recruiter).openConversation({ kind: 'hire', candidate_id: seeker.id });
  await act(async () => {
    for (const text of texts) {
      await chat.createClient(sender).send(CONVERSATION_ID, { client_id: randomUUID(), text });
    }
  });
  await advanceTime();
}

export async function listStoredTexts(conversationId = CONVERSATION_ID) {
  const { items } = await chat.createClient(seeker).listMessages(conversationId);
  return items.map(({ text }) => text);
}
