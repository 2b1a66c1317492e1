import { MINUTES_PER_DAY, toMinuteOfDay } from '@onhand/core/cv/slots';
import { MINUTE_MS } from '@onhand/core/durations';
import { DateTime, IANAZone } from 'luxon';

/** Two instants. `endsAt` is exclusive. */
export interface Period {
  startsAt: Date;
  endsAt: Date;
}

/** Minutes since 1970-01-01 00:00, in UTC or on a local clock. `end` is exclusive. */
export interface MinuteRange {
  start: number;
  end: number;
}

/** Null times mean the whole day. An end at or before the start is on the next day. */
interface LocalHours {
  date: string;
  start_time: string | null;
  end_time: string | null;
}

const DATE_FORMAT = 'yyyy-MM-dd';

export function getLocalDateTime(instant: Date, timeZone: string): { date: string; time: string } {
  const dateTime = DateTime.fromJSDate(instant, { zone: timeZone });
  return { date: dateTime.toFormat(DATE_FORMAT), time: dateTime.toFormat('HH:mm') };
}

/** Returns the calendar date in `timeZone`, `dayOffset` days after that of `instant`. */
export function getLocalDate(instant: Date, timeZone: string, dayOffset = 0): string {
  const dateTime = DateTime.fromJSDate(instant, { zone: timeZone });
  return dateTime.plus({ days: dayOffset }).toFormat(DATE_FORMAT);
}

export function getNextDate(date: string): string {
  return DateTime.fromISO(date, { zone: 'utc' }).plus({ days: 1 }).toFormat(DATE_FORMAT);
}

export function toLocalRange({ date, start_time, end_time }: LocalHours): MinuteRange {
  const midnight = Date.parse(date) / MINUTE_MS;
  const start = midnight + toMinuteOfDay(start_time ?? '00:00');
  const end = midnight + toMinuteOfDay(end_time ?? '00:00');
  return { start, end: end > start ? end : end + MINUTES_PER_DAY };
}

/** Rounds outward to whole minutes. */
export function toUtcRange({ startsAt, endsAt }: Period): MinuteRange {
  return {
    start: Math.floor(startsAt.getTime() / MINUTE_MS),
    end: Math.ceil(endsAt.getTime() / MINUTE_MS),
  };
}

export function toPeriod(hours: LocalHours, timeZone: string): Period {
  const { start, end } = toLocalRange(hours);
  return { startsAt: toInstant(start, timeZone), endsAt: toInstant(end, timeZone) };
}

/** Lists what the local clock shows during `period`: one range, or two across a clock change. */
export function listLocalRanges(period: Period, timeZone: string): MinuteRange[] {
  return splitByOffset(toUtcRange(period), timeZone).map(({ start, end, offset }) => ({
    start: start + offset,
    end: end + offset,
  }));
}

/**
 * Returns the first instant at which the local clock reaches `localMinute`. A repeated time is its
 * first occurrence, and a skipped time is the instant of the clock change.
 */
function toInstant(localMinute: number, timeZone: string): Date {
  const utcRange = { start: localMinute - MINUTES_PER_DAY, end: localMinute + MINUTES_PER_DAY };
  const utcMinutes = splitByOffset(utcRange, timeZone)
    .filter(({ end, offset }) => localMinute - offset < end)
    .map(({ start, offset }) => Math.max(start, localMinute - offset));
  return new Date(Math.min(...utcMinutes) * MINUTE_MS);
}

/** Splits `utcRange`, which lasts a few days at most, at its clock change if it has one. */
function splitByOffset(
  utcRange: MinuteRange,
  timeZone: string,
): (MinuteRange & { offset: number })[] {
  const zone = IANAZone.create(timeZone);
  const getOffset = (utcMinute: number): number => zone.offset(utcMinute * MINUTE_MS);
  let minuteBeforeChange = utcRange.start;
  let minuteAfterChange = utcRange.end - 1;
  const firstOffset = getOffset(minuteBeforeChange);
  const lastOffset = getOffset(minuteAfterChange);
  if (firstOffset === lastOffset) return [{ ...utcRange, offset: firstOffset }];

  // Luxon does not list a zone's transitions, so a binary search finds this one.
  while (minuteAfterChange - minuteBeforeChange > 1) {
    const middle = Math.floor((minuteBeforeChange + minuteAfterChange) / 2);
    if (getOffset(middle) === firstOffset) minuteBeforeChange = middle;
    else minuteAfterChange = middle;
  }
  return [
    { start: utcRange.start, end: minuteAfterChange, offset: firstOffset },
    { start: minuteAfterChange, end: utcRange.end, offset: lastOffset },
  ];
}
