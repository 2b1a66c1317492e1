import type { Message } from '@onhand/core/contract/chat';
import { createStore, type StoreApi } from 'zustand';

import { queryClient } from '@/lib/query/query-client';
import { getUser, useSessionStore } from '@/lib/session/session-store';
import { createStoredValue, getAccountStorageKey } from '@/lib/storage';
import { showErrorToast } from '@/ui/toast';

import { chatKeys } from '../chat-queries';
import { reduceThread, type ThreadAction, type ThreadState } from './thread-reducer';

interface ThreadStoreState extends ThreadState {
  draft: string;
}

/** What the user wrote and the server does not have yet. */
type UnsentContent = Pick<ThreadStoreState, 'draft' | 'pendingMessages'>;

export interface ThreadStore extends StoreApi<ThreadStoreState> {
  conversationId: string;
  dispatch: (action: ThreadAction) => void;
}

// Outside React, so that a send finishes after its screen closes.
const storesByConversationId = new Map<string, ThreadStore>();

useSessionStore.subscribe((session, previousSession) => {
  if (session.generation !== previousSession.generation) storesByConversationId.clear();
});

/** Returns the store only if this session has already created it. */
export function findThreadStore(conversationId: string): ThreadStore | undefined {
  return storesByConversationId.get(conversationId);
}

export function isInCurrentSession(store: ThreadStore): boolean {
  return findThreadStore(store.conversationId) === store;
}

/** Restores the draft and pending messages from the device, then saves each change to them. */
async function persistUnsentContent(store: ThreadStore, userId: string): Promise<void> {
  const storageKey = getAccountStorageKey(userId, `thread:${store.conversationId}`);
  const storedContent = createStoredValue<UnsentContent>(storageKey);

  store.subscribe(({ draft, pendingMessages }, previous) => {
    const hasChanged = draft !== previous.draft || pendingMessages !== previous.pendingMessages;
    if (!hasChanged || !isInCurrentSession(store)) return;
    if (draft === '' && pendingMessages.length === 0) storedContent.remove().catch(showErrorToast);
    else storedContent.write({ draft, pendingMessages }).catch(showErrorToast);
  });

  const content = await storedContent.read();
  if (!content) return;
  store.setState((state) => ({
    ...reduceThread(state, {
      type: 'queued',
      pendingMessages: content.pendingMessages.map((message) => ({ ...message, status: 'failed' })),
    }),
    draft: state.draft || content.draft,
  }));
}

export function getThreadStore(conversationId: string): ThreadStore {
  const existingStore = findThreadStore(conversationId);
  if (existingStore) return existingStore;

  const messages = queryClient.getQueryData<Message[]>(chatKeys.messages(conversationId)) ?? [];
  const store: ThreadStore = {
    ...createStore<ThreadStoreState>(() => ({ messages, pendingMessages: [], draft: '' })),
    conversationId,
    dispatch: (action) => store.setState((state) => reduceThread(state, action)),
  };
  storesByConversationId.set(conversationId, store);

  const user = getUser();
  if (user) persistUnsentContent(store, user.id).catch(showErrorToast);
  return store;
}
