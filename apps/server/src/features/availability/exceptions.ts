import {
  type AvailabilityException,
  type ExceptionList,
  MAX_EXCEPTION_COUNT,
} from '@onhand/core/contract/availability';
import type { TransactionContext } from '../../db/transaction';
import { ApiError } from '../../lib/api-error';
import type { Services } from '../../lib/services';
import { type Candidate, getHomeTimeZone } from '../candidates/candidate';
import { editCandidate, writeAvailability } from '../cv/edit-candidate';
import { getLocalDateTime, toPeriod } from '../periods/local-time';
import { checkHorizon } from '../periods/resolve-period';
import { recordNewHours } from '../stack/arrivals';

export function toExceptionList({ clock }: Services, candidate: Candidate): ExceptionList {
  const now = clock.now();
  const { date, time } = getLocalDateTime(now, getHomeTimeZone(candidate));
  return {
    items: candidate.exceptions.filter((exception) => getEndInstant(candidate, exception) > now),
    next_cursor: null,
    today: date,
    current_time: time,
    is_available: candidate.isAvailable,
  };
}

export function saveException(
  services: Services,
  candidateId: string,
  exception: AvailabilityException,
): Promise<Candidate> {
  return editCandidate(services, candidateId, async (context, candidate) => {
    const endsAt = getEndInstant(candidate, exception);
    checkHorizon(endsAt, context.now, 'date');

    for (const replaced of listReplacedExceptions(candidate, exception, context.now)) {
      await deleteExceptionRow(context, candidateId, replaced.id);
    }
    await context.db
      .insertInto('availability_exceptions')
      .values({ ...exception, candidate_id: candidateId, ends_at: endsAt })
      .execute();
    if (exception.kind === 'free') await recordNewHours(context.db, candidateId, context.now);
    if (exception.kind === 'away') await writeAvailability(context, candidateId, false);
  });
}

export function deleteException(
  services: Services,
  candidateId: string,
  exceptionId: string,
): Promise<Candidate> {
  return editCandidate(services, candidateId, (context) =>
    deleteExceptionRow(context, candidateId, exceptionId),
  );
}

function getEndInstant(candidate: Candidate, exception: AvailabilityException): Date {
  const { startsAt, endsAt } = toPeriod(exception, getHomeTimeZone(candidate));
  return exception.kind === 'away' ? startsAt : endsAt;
}

/** A seeker has one row per id, one date of return, and at most `MAX_EXCEPTION_COUNT` rows. */
function listReplacedExceptions(
  candidate: Candidate,
  exception: AvailabilityException,
  now: Date,
): AvailabilityException[] {
  const { exceptions } = candidate;
  const superseded = exceptions.filter(
    ({ id, kind }) => id === exception.id || (kind === 'away' && exception.kind === 'away'),
  );
  if (exceptions.length - superseded.length < MAX_EXCEPTION_COUNT) return superseded;

  const endedExceptions = exceptions.filter((stored) => getEndInstant(candidate, stored) <= now);
  if (endedExceptions.length === 0) throw new ApiError('list_full');
  return endedExceptions;
}

async function deleteExceptionRow(
  context: TransactionContext,
  candidateId: string,
  exceptionId: string,
): Promise<void> {
  const deletedRow = await context.db
    .deleteFrom('availability_exceptions')
    .where('candidate_id', '=', candidateId)
    .where('id', '=', exceptionId)
    .returning('kind')
    .executeTakeFirst();
  if (deletedRow?.kind === 'away') await writeAvailability(context, candidateId, true);
}
