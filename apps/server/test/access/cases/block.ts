import { expect } from 'vitest';
import { signIn } from '../../support/accounts';
import { createConversation, sendText } from '../../support/chat';
import type { OtherUserCases } from '../other-user-cases';

export default {
  async blockUser(server) {
    const { recruiter, id } = await createConversation(server);
    const otherSeeker = await signIn(server, 'seeker');
    await otherSeeker.put(`/me/blocks/${recruiter.id}`);
    expect((await sendText(recruiter, id)).status).toBe(200);
  },

  async unblockUser(server) {
    const { recruiter, seeker } = await createConversation(server);
    await seeker.put(`/me/blocks/${recruiter.id}`);
    const otherSeeker = await signIn(server, 'seeker');
    await otherSeeker.delete(`/me/blocks/${recruiter.id}`);
    expect((await seeker.get('/me/blocks')).body.items).toHaveLength(1);
  },
} satisfies OtherUserCases;
