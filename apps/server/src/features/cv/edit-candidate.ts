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
    return recordUseAndRecalculate(context, await loadCandidate(context.db, candidateId));
  });
}

/** `storedCandidate` must have been loaded under its lock, after its last change. */
async function recordUseAndRecalculate(
  context: TransactionContext,
  storedCandidate: Candidate,
): Promise<Candidate> {
  const { db, now } = context;
  const candidate = await recordUse(context, storedCandidate);
  const [editedCandidate] = await recalculateLoadedCandidates(db, [candidate], now);
  if (!editedCandidate) throw new Error(`Candidate ${candidate.id} was not recalculated.`);
  return editedCandidate;
}

export async function recordAppUse(services: Services, candidateId: string): Promise<Candidate> {
  const candidate = await loadCandidate(services.db, candidateId);
  if (isUseRecorded(candidate, services.clock.now())) return candidate;
  return runTransaction(services, async (context) => {
    await lockCandidates(context.db, [candidateId]);
    return recordUseAndRecalculate(context, await loadCandidate(context.db, candidateId));
  });
}

export function setAvailability(
  services: Services,
  candidateId: string,
  isAvailable: boolean,
): Promise<Candidate> {
  return runTransaction(services, async (context) => {
    await writeAvailability(context, candidateId, isAvailable);
    const storedCandidate = await loadCandidate(context.db, candidateId);
    const candidate = isAvailable
      ? await cancelAwayException(context, storedCandidate)
      : storedCandidate;
    return recordUseAndRecalculate(context, candidate);
  });
}

/** Locks the candidate and moves their switch. */
export function writeAvailability(
  { db, now }: TransactionContext,
  candidateId: string,
  isAvailable: boolean,
): Promise<void> {
  return updateCandidateRow(db, candidateId, {
    is_available: isAvailable,
    is_off_for_idleness: false,
    updated_at: now,
  });
}

async function cancelAwayException(
  { db }: TransactionContext,
  candidate: Candidate,
): Promise<Candidate> {
  const exceptions = candidate.exceptions.filter(({ kind }) => kind !== 'away');
  if (exceptions.length === candidate.exceptions.length) return candidate;
  await db
    .deleteFrom('availability_exceptions')
    .where('candidate_id', '=', candidate.id)
    .where('kind', '=', 'away')
    .execute();
  return { ...candidate, exceptions };
}
