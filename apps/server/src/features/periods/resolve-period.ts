import {
  EVENING_HOURS,
  NOW_DURATION_HOURS,
  PERIOD_LIMITS,
  type PeriodQuery,
  type ResolvedPeriod,
} from '@onhand/core/contract/period';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '@onhand/core/durations';
import { createFieldError } from '../../lib/api-error';
import { getLocalDateTime, getNextDate, type Period, toPeriod } from './local-time';

/** Returns the validated period that `query` names, or null if it names none. */
export function resolvePeriod(query: PeriodQuery, timeZone: string, now: Date): Period | null {
  checkPeriodFields(query);
  const period = parsePeriod(query, timeZone, now);
  if (!period) return null;
  checkDuration(period, query.free_to ? 'free_to' : 'end_time', PERIOD_LIMITS.durationHours);
  checkHorizon(period.endsAt, now, query.free_to ? 'free_to' : 'date');
  return period;
}

export function trimElapsedMinutes(period: Period, now: Date): Period {
  return period.startsAt < now ? { ...period, startsAt: floorToMinute(now) } : period;
}

export function describePeriod(period: Period, timeZone: string, now: Date): ResolvedPeriod {
  const start = getLocalDateTime(period.startsAt, timeZone);
  const end = getLocalDateTime(period.endsAt, timeZone);
  return {
    starts_at: period.startsAt.toISOString(),
    ends_at: period.endsAt.toISOString(),
    date: start.date,
    start_time: start.time,
    end_date: end.date,
    end_time: end.time,
    today: getLocalDateTime(now, timeZone).date,
  };
}

/** Rejects `field` if `endsAt` has passed or is too far ahead. */
export function checkHorizon(endsAt: Date, now: Date, field: string): void {
  const limit = PERIOD_LIMITS.horizonDays;
  if (endsAt <= now) throw createFieldError(field, 'too_small');
  if (endsAt > addMilliseconds(now, limit * DAY_MS)) {
    throw createFieldError(field, 'too_large', limit);
  }
}

/** Rejects `field` if the period is empty or lasts more than `limit` hours. */
export function checkDuration({ startsAt, endsAt }: Period, field: string, limit: number): void {
  if (endsAt <= startsAt) throw createFieldError(field, 'end_not_after_start');
  if (endsAt > addMilliseconds(startsAt, limit * HOUR_MS)) {
    throw createFieldError(field, 'too_long', limit);
  }
}

function checkPeriodFields(query: PeriodQuery): void {
  const { when, date, start_time, end_time, free_from, free_to } = query;
  if (free_from && !free_to) throw createFieldError('free_to', 'required');
  if (free_to && !free_from) throw createFieldError('free_from', 'required');
  if (start_time && !end_time) throw createFieldError('end_time', 'required');
  if (end_time && !start_time) throw createFieldError('start_time', 'required');
  if (free_from && (when || date)) throw createFieldError('free_from', 'invalid');
  if (when && date) throw createFieldError('date', 'invalid');
  if (start_time && !date && when !== 'tomorrow') throw createFieldError('date', 'required');
}

function parsePeriod(query: PeriodQuery, timeZone: string, now: Date): Period | null {
  const { when, free_from, free_to } = query;
  if (free_from && free_to) return { startsAt: new Date(free_from), endsAt: new Date(free_to) };
  if (when === 'now') return getNowPeriod(now);
  if (when === 'tonight') return getTonightPeriod(timeZone, now);

  const date = when === 'tomorrow' ? getNextDate(getLocalDateTime(now, timeZone).date) : query.date;
  const { start_time = EVENING_HOURS.start_time, end_time = EVENING_HOURS.end_time } = query;
  return date ? toPeriod({ date, start_time, end_time }, timeZone) : null;
}

function getNowPeriod(now: Date): Period {
  const startsAt = floorToMinute(now);
  return { startsAt, endsAt: addMilliseconds(startsAt, NOW_DURATION_HOURS * HOUR_MS) };
}

/** After the evening hours, `tonight` resolves like `now`, not to the next evening. */
function getTonightPeriod(timeZone: string, now: Date): Period {
  const { date } = getLocalDateTime(now, timeZone);
  const evening = toPeriod({ date, ...EVENING_HOURS }, timeZone);
  return evening.endsAt > now ? trimElapsedMinutes(evening, now) : getNowPeriod(now);
}

function floorToMinute(instant: Date): Date {
  return new Date(Math.floor(instant.getTime() / MINUTE_MS) * MINUTE_MS);
}
