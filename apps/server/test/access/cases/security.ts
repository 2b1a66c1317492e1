import { expect } from 'vitest';
import { signIn } from '../../support/accounts';
import type { OtherUserCases } from '../other-user-cases';

export default {
  async revokeSession(server) {
    const owner = await signIn(server, 'seeker');
    const [session] = (await owner.get('/me/sessions')).body.items;
    const otherUser = await signIn(server, 'seeker');
    await otherUser.delete(`/me/sessions/${session.id}`);
    expect((await owner.get('/me')).status).toBe(200);
  },
} satisfies OtherUserCases;
