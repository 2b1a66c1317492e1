import { runTransaction, type TransactionContext } from '../../db/transaction';
import type { Services } from '../../lib/services';
import { type Candidate, isLastActiveStale } from '../candidates/candidate';
import { loadCandidate, lockCandidates } from '../candidates/load-candidates';
import { updateCandidateRow } from '../candidates/update-candidate';
import { recalculateCandidates } from '../xp/recalculate';
import { getNextStreak, recordStreakDay } from '../xp/streak';

/** Runs a seeker's own change under their row lock, counts it as use, then recalculates. */
export function editCandidate(
  services: Services,
  candidateId: string,
  applyEdit?: (context: TransactionContext, candidate: Candidate) => Promise<void>,
): Promise<Candidate> {
  return runTransaction(services, async (context) => {
    const { db, now } = context;
    await lockCandidates(db, [candidateId]);
    const candidate = await loadCandidate(db, candidateId);

    await applyEdit?.(context, candidate);
    await recordStreakDay(context, candidate);
    if (isLastActiveStale(candidate, now)) {
      await updateCandidateRow(db, candidateId, { last_active_at: now });
    }

    const [editedCandidate] = await recalculateCandidates(db, [candidateId], now);
    if (!editedCandidate) throw new Error(`Locked candidate ${candidateId} was not reloaded.`);
    return editedCandidate;
  });
}

export async function recordAppUse(services: Services, candidateId: string): Promise<Candidate> {
  const candidate = await loadCandidate(services.db, candidateId);
  const now = services.clock.now();
  const needsWrite = isLastActiveStale(candidate, now) || getNextStreak(candidate, now) !== null;
  return needsWrite ? editCandidate(services, candidateId) : candidate;
}

export function setAvailability(
  services: Services,
  candidateId: string,
  isAvailable: boolean,
): Promise<Candidate> {
  return editCandidate(services, candidateId, (context) =>
    writeAvailability(context, candidateId, isAvailable),
  );
}

/** Moves the switch of a locked candidate. Switching on also cancels their away exception. */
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
  await db
    .deleteFrom('availability_exceptions')
    .where('candidate_id', '=', candidateId)
    .where('kind', '=', 'away')
    .execute();
}
