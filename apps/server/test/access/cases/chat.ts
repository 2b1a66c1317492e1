import { expect } from 'vitest';
import { type Account, signIn } from '../../support/accounts';
import { createConversation, createRecruiter, sendText } from '../../support/chat';
import type { TestServer } from '../../support/test-server';
import type { OtherUserCases } from '../other-user-cases';

function createCase(callEndpoint: (account: Account, id: string) => Promise<{ status: number }>) {
  return async (server: TestServer) => {
    const { seeker, id: hireId } = await createConversation(server);
    const { body: support } = await seeker.post('/conversations', { kind: 'support' });
    const otherUsers = [await createRecruiter(server), await signIn(server, 'seeker')];
    for (const id of [hireId, support.id]) {
      expect((await callEndpoint(seeker, id)).status).toBeLessThan(300);
      for (const otherUser of otherUsers) {
        expect((await callEndpoint(otherUser, id)).status).toBe(404);
      }
    }
  };
}

export default {
  getConversation: createCase((account, id) => account.get(`/conversations/${id}`)),
  listMessages: createCase((account, id) => account.get(`/conversations/${id}/messages`)),
  sendMessage: createCase(sendText),
  markRead: createCase((account, id) => account.post(`/conversations/${id}/read`, { seq: 1 })),
} satisfies OtherUserCases;
