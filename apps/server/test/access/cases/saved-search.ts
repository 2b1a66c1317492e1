import { expect } from 'vitest';
import { LYON, WAITER } from '../../support/accounts';
import { createRecruiter } from '../../support/chat';
import type { OtherUserCases } from '../other-user-cases';

export default {
  async deleteSavedSearch(server) {
    const owner = await createRecruiter(server);
    const { body } = await owner.post('/me/saved-searches', { activity_id: WAITER, city_id: LYON });
    const otherRecruiter = await createRecruiter(server);
    await otherRecruiter.delete(`/me/saved-searches/${body.id}`);
    expect((await owner.get('/me/saved-searches')).body.items).toHaveLength(1);
  },
} satisfies OtherUserCases;
