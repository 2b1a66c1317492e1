import type { XpEvent } from '../../db/tables/ranking';
import type { TransactionContext } from '../../db/transaction';
import { loadCandidate, lockCandidates } from '../candidates/load-candidates';
import { recalculateCandidates } from './recalculate';

/** Returns false, and changes nothing, if the candidate already has a reward with this key. */
export async function grantReward(
  { db, now }: TransactionContext,
  candidateId: string,
  reward: Pick<XpEvent, 'key' | 'points'>,
): Promise<boolean> {
  await lockCandidates(db, [candidateId]);
  const { xpEvents } = await loadCandidate(db, candidateId);
  if (xpEvents.some(({ key }) => key === reward.key)) return false;
  await db
    .insertInto('xp_events')
    .values({
      ...reward,
      candidate_id: candidateId,
      reason: 'reward',
      award_count: 1,
      created_at: now,
    })
    .execute();
  await recalculateCandidates(db, [candidateId], now);
  return true;
}
