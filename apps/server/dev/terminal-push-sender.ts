import { randomUUID } from 'node:crypto';
import type { PushSender } from '../src/lib/ports';

/** Prints each push instead of sending it. */
export const terminalPushSender: PushSender = {
  async sendPushMessages(messages) {
    for (const { title, body, data } of messages) {
      console.log(`Push: ${JSON.stringify({ title, body, path: data.path })}`);
    }
    return messages.map(() => ({ status: 'accepted', receiptId: randomUUID() }));
  },
  findUnregisteredReceiptIds: async () => [],
};
