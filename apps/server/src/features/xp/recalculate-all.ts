import type { Services } from '../../lib/services';
import { lockCandidates } from '../candidates/load-candidates';
import { recalculateCandidates } from './recalculate';

/** Small enough that a save never waits long for a batch's locks. */
const BATCH_SIZE = 200;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** Commits batch by batch, so the stack stays up, and an interrupted run can simply be repeated. */
export async function recalculateAllCandidates(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  reportProgress?: (processedCount: number) => void,
): Promise<number> {
  let processedCount = 0;
  let lastCandidateId = NIL_UUID;
  for (;;) {
    const rows = await db
      .selectFrom('candidates')
      .select('user_id')
      .where('user_id', '>', lastCandidateId)
      .orderBy('user_id')
      .limit(BATCH_SIZE)
      .execute();
    const lastRow = rows.at(-1);
    if (!lastRow) return processedCount;

    const candidateIds = rows.map((row) => row.user_id);
    await db.transaction().execute(async (transaction) => {
      await lockCandidates(transaction, candidateIds);
      await recalculateCandidates(transaction, candidateIds, clock.now());
    });
    lastCandidateId = lastRow.user_id;
    processedCount += rows.length;
    reportProgress?.(processedCount);
  }
}
