import type { TransactionContext } from '../../db/transaction';
import { type Candidate, isLastActiveStale } from '../candidates/candidate';
import { updateCandidateRow } from '../candidates/update-candidate';
import { getNextStreak, grantStreakReward } from '../xp/streak';

export function isUseRecorded(candidate: Candidate, now: Date): boolean {
  return !isLastActiveStale(candidate, now) && getNextStreak(candidate, now) === null;
}

/** Moves the locked candidate's latest use and streak, and returns the candidate with both. */
export async function recordUse(
  context: TransactionContext,
  storedCandidate: Candidate,
): Promise<Candidate> {
  const { db, now } = context;
  if (isUseRecorded(storedCandidate, now)) return storedCandidate;

  const nextStreak = getNextStreak(storedCandidate, now);
  const candidate = {
    ...storedCandidate,
    streak: nextStreak ?? storedCandidate.streak,
    lastActiveAt: isLastActiveStale(storedCandidate, now) ? now : storedCandidate.lastActiveAt,
  };
  await updateCandidateRow(db, candidate.id, {
    streak_day_count: candidate.streak.dayCount,
    streak_last_date: candidate.streak.lastDate,
    last_active_at: candidate.lastActiveAt,
  });
  return nextStreak ? grantStreakReward(context, candidate) : candidate;
}
