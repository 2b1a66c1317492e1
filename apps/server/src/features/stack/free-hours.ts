import { PERIOD_LIMITS } from '@onhand/core/contract/period';
import type { Slot } from '@onhand/core/cv/content';
import { getSlotDurationMinutes, MINUTES_PER_DAY, toMinuteOfDay } from '@onhand/core/cv/slots';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { FreeHoursColumns } from '../../db/tables/ranking';
import type { Candidate } from '../candidates/candidate';
import {
  listLocalRanges,
  type MinuteRange,
  type Period,
  toLocalRange,
  toUtcRange,
} from '../periods/local-time';

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
/** 1970-01-05 is the first Monday of the epoch. */
const FIRST_MONDAY_MINUTE = 4 * MINUTES_PER_DAY;
/** The longest period on a local clock, which a clock change can extend by an hour. */
const MAX_LOCAL_PERIOD_MINUTES = (PERIOD_LIMITS.durationHours + 1) * 60;

export function buildFreeHoursColumns(candidate: Candidate): FreeHoursColumns {
  const { content, exceptions, bookings } = candidate;
  const weeklyRanges = content.slots.map(toFirstOccurrence).flatMap(toWeeklyRanges);
  const freeRanges = exceptions.filter(({ kind }) => kind === 'free').map(toLocalRange);
  const blockedRanges = exceptions.filter(({ kind }) => kind === 'blocked').map(toLocalRange);
  const nearbySlotRanges = freeRanges.flatMap((range) => listOccurrencesNear(range, weeklyRanges));
  return {
    weekly_minutes: formatMultirange(weeklyRanges),
    has_dated_minutes: exceptions.length > 0 || bookings.length > 0,
    free_exception_minutes: formatMultirange(freeRanges),
    free_local_minutes: formatMultirange([...freeRanges, ...nearbySlotRanges]),
    blocked_local_minutes: formatMultirange(blockedRanges),
    booked_utc_minutes: formatMultirange(bookings.map(toUtcRange)),
  };
}

/**
 * Matches the entries that are free throughout `period`. The dated columns are too large for the
 * index, so a subquery reads them from any of the candidate's entries. The scan stays index-only
 * for the entries that have none, and for those that no slot or free exception can make free.
 */
export function buildFreeHoursCondition(period: Period, timeZone: string): Expression<SqlBool> {
  const localRanges = listLocalRanges(period, timeZone);
  const weeklyMinutes = formatMultirange(localRanges.flatMap(toWeeklyRanges));
  const localMinutes = formatMultirange(localRanges);
  const isCoveredBySlots = sql`weekly_minutes @> ${weeklyMinutes}::int4multirange`;
  const hasFreeException = sql`free_exception_minutes && ${localMinutes}::int4multirange`;
  return sql`
    case when has_dated_minutes then (${isCoveredBySlots} or ${hasFreeException}) and (
      select (${isCoveredBySlots} or free_local_minutes @> ${localMinutes}::int4multirange)
        and not blocked_local_minutes && ${localMinutes}::int4multirange
        and not booked_utc_minutes && ${formatMultirange([toUtcRange(period)])}::int4multirange
      from stack_entries as dated where dated.candidate_id = stack_entries.candidate_id limit 1
    ) else ${isCoveredBySlots} end`;
}

/** PostgreSQL joins the ranges that touch or overlap. */
function formatMultirange(ranges: MinuteRange[]): string {
  const literals = new Set(ranges.map(({ start, end }) => `[${start},${end})`));
  return `{${[...literals].join(',')}}`;
}

function toFirstOccurrence(slot: Slot): MinuteRange {
  const midnight = FIRST_MONDAY_MINUTE + slot.weekday * MINUTES_PER_DAY;
  const start = midnight + toMinuteOfDay(slot.start_time);
  return { start, end: start + getSlotDurationMinutes(slot) };
}

/** Lists the Monday midnight of each week that `localRange` overlaps. */
function listWeekStarts(localRange: MinuteRange): number[] {
  const minuteOfWeek = (localRange.start - FIRST_MONDAY_MINUTE) % MINUTES_PER_WEEK;
  const firstWeekStart = localRange.start - minuteOfWeek;
  const weekCount = Math.ceil((localRange.end - firstWeekStart) / MINUTES_PER_WEEK);
  return Array.from({ length: weekCount }, (_, index) => firstWeekStart + index * MINUTES_PER_WEEK);
}

/** Converts to minutes since Monday 00:00. A range from Sunday to Monday becomes two. */
function toWeeklyRanges(localRange: MinuteRange): MinuteRange[] {
  return listWeekStarts(localRange).map((weekStart) => ({
    start: Math.max(localRange.start - weekStart, 0),
    end: Math.min(localRange.end - weekStart, MINUTES_PER_WEEK),
  }));
}

/** Dates the slots of every week that a period overlapping `freeRange` can reach. */
function listOccurrencesNear(freeRange: MinuteRange, weeklyRanges: MinuteRange[]): MinuteRange[] {
  const weekStarts = listWeekStarts({
    start: freeRange.start - MAX_LOCAL_PERIOD_MINUTES,
    end: freeRange.end + MAX_LOCAL_PERIOD_MINUTES,
  });
  return weekStarts.flatMap((weekStart) =>
    weeklyRanges.map(({ start, end }) => ({ start: weekStart + start, end: weekStart + end })),
  );
}
