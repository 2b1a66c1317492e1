import type { Role } from '@onhand/core/contract/endpoint';
import { randomUUID } from 'expo-crypto';

import { isTransientError } from '@/lib/api/errors';
import { showErrorToast } from '@/ui/toast';

import { refreshSummaries } from '../chat-queries';
import { chatClient } from '../client/app-chat-client';
import { receiveMessage } from './thread-history';
import type { PendingMessage } from './thread-reducer';
import { isInCurrentSession, type ThreadStore } from './thread-store';

// Each thread sends one message at a time, so that the server numbers them in the order written.
const lastDeliveries = new WeakMap<ThreadStore, Promise<void>>();

async function deliverMessage(
  store: ThreadStore,
  { client_id, text }: PendingMessage,
): Promise<void> {
  if (!isInCurrentSession(store)) return;
  try {
    receiveMessage(store, await chatClient.send(store.conversationId, { client_id, text }));
  } catch (error) {
    store.dispatch({ type: 'failed', clientId: client_id });
    if (isTransientError(error)) return;
    showErrorToast(error);
  }
  refreshSummaries(store.conversationId);
}

/** Also retries a failed message, which the server recognises by its `client_id`. */
export function enqueueMessage(store: ThreadStore, message: Omit<PendingMessage, 'status'>): void {
  const pendingMessage: PendingMessage = { ...message, status: 'sending' };
  store.dispatch({ type: 'queued', pendingMessages: [pendingMessage] });
  const previousDelivery = lastDeliveries.get(store) ?? Promise.resolve();
  const delivery = previousDelivery.then(() => deliverMessage(store, pendingMessage));
  lastDeliveries.set(store, delivery);
}

export function sendMessage(store: ThreadStore, senderRole: Role, text: string): void {
  enqueueMessage(store, {
    client_id: randomUUID(),
    sender_role: senderRole,
    text,
    created_at: new Date().toISOString(),
  });
}
