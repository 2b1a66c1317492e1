import { addMilliseconds, DAY_MS } from '@onhand/core/durations';
import { sql } from 'kysely';
import { isAnyOf } from '../../db/bulk';
import { runTransaction, type TransactionContext } from '../../db/transaction';
import type { Job } from '../../lib/jobs';
import { lockCandidates } from '../candidates/load-candidates';
import { writeAvailability } from '../cv/edit-candidate';
import { recalculateCandidates } from '../xp/recalculate';

const BATCH_SIZE = 200;
/** An exception that has ended in the seeker's first city can still apply in one further west. */
const EXCEPTION_RETENTION_MS = DAY_MS;

/** Deletes past exceptions and bookings, and switches on the seekers whose return date has come. */
export const expireAvailabilityJob: Job = {
  name: 'expire_availability',
  schedule: '*/5 * * * *',
  async run(services) {
    let rowCount;
    do {
      rowCount = await runTransaction(services, expireBatch);
    } while (rowCount === BATCH_SIZE);
  },
};

async function expireBatch(context: TransactionContext): Promise<number> {
  const { db, now } = context;
  const hasEnded = sql<boolean>`ends_at <= ${now}`;
  const isExpiredException = sql<boolean>`${hasEnded}
    and (kind = 'away' or ends_at <= ${addMilliseconds(now, -EXCEPTION_RETENTION_MS)})`;

  const rows = await db
    .selectFrom('availability_exceptions')
    .select('candidate_id')
    .where(isExpiredException)
    .unionAll(db.selectFrom('bookings').select('candidate_id').where(hasEnded))
    .limit(BATCH_SIZE)
    .execute();
  const candidateIds = rows.map((row) => row.candidate_id);
  const isInBatch = isAnyOf('candidate_id', candidateIds);

  await lockCandidates(db, candidateIds);
  await db.deleteFrom('bookings').where(isInBatch).where(hasEnded).execute();
  const deletedExceptions = await db
    .deleteFrom('availability_exceptions')
    .where(isInBatch)
    .where(isExpiredException)
    .returning(['candidate_id', 'kind'])
    .execute();
  for (const { candidate_id, kind } of deletedExceptions) {
    if (kind === 'away') await writeAvailability(context, candidate_id, true);
  }
  await recalculateCandidates(db, candidateIds, now);
  return rows.length;
}
