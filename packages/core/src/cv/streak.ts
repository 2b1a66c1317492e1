import { DAY_MS } from '../durations';

export const STREAK_RUN_DAYS = 7;
/** Keeps opening the app from ever outweighing a full CV. */
export const MAX_STREAK_REWARD_COUNT = 5;

export interface Streak {
  dayCount: number;
  /** The last calendar day of use, as YYYY-MM-DD. */
  lastDate: string | null;
}

function countDaysSinceLastUse(streak: Streak, today: string): number {
  if (streak.lastDate === null) return Infinity;
  return (Date.parse(today) - Date.parse(streak.lastDate)) / DAY_MS;
}

/** A streak stays current until the end of the day after its last use. */
export function getCurrentDayCount(streak: Streak, today: string): number {
  return countDaysSinceLastUse(streak, today) <= 1 ? streak.dayCount : 0;
}

/** Returns the streak after a use on `today`, or null when that day is already counted. */
export function advanceStreak(streak: Streak, today: string): Streak | null {
  // Negative after the first city moves to an earlier time zone.
  if (countDaysSinceLastUse(streak, today) <= 0) return null;
  return { dayCount: getCurrentDayCount(streak, today) + 1, lastDate: today };
}
