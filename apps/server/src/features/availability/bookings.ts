import { isAnyOf } from '../../db/bulk';
import type { TransactionContext } from '../../db/transaction';
import { loadCandidate, lockCandidates } from '../candidates/load-candidates';
import type { Period } from '../periods/local-time';
import { recalculateCandidates } from '../xp/recalculate';

/**
 * Takes `period` out of the candidate's searchable hours. Returns the booking's id, or null if
 * `period` overlaps another booking. It locks the candidate's stacks, so take all other locks first.
 */
export async function bookPeriod(
  { db, now }: TransactionContext,
  candidateId: string,
  period: Period,
): Promise<string | null> {
  await lockCandidates(db, [candidateId]);
  const { bookings } = await loadCandidate(db, candidateId);
  const hasOverlap = bookings.some(
    (booking) => booking.startsAt < period.endsAt && period.startsAt < booking.endsAt,
  );
  if (hasOverlap) return null;

  const { id } = await db
    .insertInto('bookings')
    .values({ candidate_id: candidateId, starts_at: period.startsAt, ends_at: period.endsAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  await recalculateCandidates(db, [candidateId], now);
  return id;
}

/**
 * Returns booked hours to the search, ignoring unknown ids. Pass all of a transaction's
 * `bookingIds` in one call, so that candidates are locked in id order.
 */
export async function releaseBookings(
  { db, now }: TransactionContext,
  bookingIds: string[],
): Promise<void> {
  if (bookingIds.length === 0) return;
  const isReleased = isAnyOf('id', bookingIds);
  const rows = await db.selectFrom('bookings').select('candidate_id').where(isReleased).execute();
  const candidateIds = rows.map((row) => row.candidate_id);

  await lockCandidates(db, candidateIds);
  await db.deleteFrom('bookings').where(isReleased).execute();
  await recalculateCandidates(db, candidateIds, now);
}
