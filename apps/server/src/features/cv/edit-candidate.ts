import { runTransaction, type TransactionContext } from '../../db/transaction';
import type { Services } from '../../lib/services';
import type { Candidate } from '../candidates/candidate';
import { loadCandidate, lockCandidates } from '../candidates/load-candidates';
import { updateCandidateRow } from '../candidates/update-candidate';
import { recalculateLoadedCandidates } from '../xp/recalculate';
import { isUseRecorded, recordUse } from './record-use';

/** Runs a seeker's own change under their row lock, counts it as use, then recalculates. */
export function editCandidate(
  services: Services,
  candidateId: string,
  applyEdit: (context: TransactionContext, candidate: Candidate) => Promise<void>,
): Promise<Candidate> {
  return runTransaction(services, async (context) => {
    await lockCandidates(context.db, [candidateId]);
    await applyEdit(context, await loadCandidate(context.db, candidateId));
    return recordUseAndRecalculate(context, candidateId);
  });
}

/** The candidate must be locked. */
async function recordUseAndRecalculate(
  context: TransactionContext,
  candidateId: string,
): Promise<Candidate> {
  const { db, now } = context;
  const storedCandidate = await loadCandidate(db, candidateId);
  const candidate = await recordUse(context, storedCandidate);
  const [editedCandidate] = await recalculateLoadedCandidates(db, [candidate], now);
  if (!editedCandidate) throw new Error(`Candidate ${candidateId} was not recalculated.`);
  return editedCandidate;
}

export async function recordAppUse(services: Services, candidateId: string): Promise<Candidate> {
  const candidate = await loadCandidate(services.db, candidateId);
  if (isUseRecorded(candidate, services.clock.now())) return candidate;
  return runTransaction(services, async (context) => {
    await lockCandidates(context.db, [candidateId]);
    return recordUseAndRecalculate(context, candidateId);
  });
}

export function setAvailability(
  services: Services,
  candidateId: string,
  isAvailable: boolean,
): Promise<Candidate> {
  return runTransaction(services, async (context) => {
    await writeAvailability(context, candidateId, isAvailable);
    return recordUseAndRecalculate(context, candidateId);
  });
}

/** Locks the candidate and moves their switch. Switching on also cancels their away exception. */
export async function writeAvailability(
  { db, now }: TransactionContext,
  candidateId: string,
  isAvailable: boolean,
): Promise<void> {
  await updateCandidateRow(db, candidateId, {
    is_available: isAvailable,
    is_off_for_idleness: false,
    updated_at: now,
  });
  if (!isAvailable) return;
  // A separate statement, so that it sees an exception committed during the wait for the lock.
  await db
    .deleteFrom('availability_exceptions')
    .where('candidate_id', '=', candidateId)
    .where('kind', '=', 'away')
    .execute();
}
