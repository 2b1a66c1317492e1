import type { User } from '@onhand/core/contract/account';
import { addMilliseconds } from '@onhand/core/durations';
import type { TransactionContext } from '../../db/transaction';
import type { Job } from '../../lib/jobs';
import type { Services } from '../../lib/services';
import { CLOSED_RETENTION_MS } from '../chat/close-conversations';
import { cancelUserShifts } from './cancel-offers';
import { selectUserOffers } from './stored-offer';

export async function exportOffers({ db }: Services, user: User): Promise<Record<string, unknown>> {
  const offers = await selectUserOffers(db, user).orderBy('starts_at').execute();
  const invitations = await db
    .selectFrom('offer_invitations')
    .innerJoin('offers', 'offers.id', 'offer_id')
    .selectAll('offer_invitations')
    .where(user.role === 'recruiter' ? 'recruiter_id' : 'candidate_id', '=', user.id)
    .orderBy('starts_at')
    .execute();
  return { offers, offer_invitations: invitations };
}

/**
 * A seeker's invitations go with their `users` row. A recruiter's offers are cards in closed
 * conversations, so they stay, nameless, for as long as those do.
 */
export async function eraseOffers(context: TransactionContext, user: User): Promise<void> {
  await cancelUserShifts(context, user);
  await context.db
    .updateTable('offers')
    .set({ recruiter_deleted_at: context.now })
    .where('recruiter_id', '=', user.id)
    .execute();
}

export const deleteOrphanedOffersJob: Job = {
  name: 'delete_orphaned_offers',
  schedule: '30 * * * *',
  async run({ db, clock }) {
    const cutoff = addMilliseconds(clock.now(), -CLOSED_RETENTION_MS);
    await db.deleteFrom('offers').where('recruiter_deleted_at', '<=', cutoff).execute();
  },
};
