import { MARKET } from '@onhand/core/catalog/market';
import { getLocalDate } from '../periods/local-time';

/** The number of days that the overview covers, today included. */
export const OVERVIEW_DAY_COUNT = 30;

/** Returns the market's calendar date, as YYYY-MM-DD, `dayCount` days before `now`. */
export function getPastDate(now: Date, dayCount: number): string {
  return getLocalDate(now, MARKET.timeZone, -dayCount);
}
