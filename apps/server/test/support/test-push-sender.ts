import { randomUUID } from 'node:crypto';
import type { PushMessage, PushSender } from '../../src/lib/ports';

/** Accepts every message and appends it to `pushes`. */
export function createTestPushSender(pushes: PushMessage[]): PushSender {
  return {
    async sendPushMessages(messages) {
      pushes.push(...messages);
      return messages.map(() => ({ status: 'accepted', receiptId: randomUUID() }));
    },
    findUnregisteredReceiptIds: async () => [],
  };
}
