import { MARKET } from '@onhand/core/catalog/market';
import { DateTime } from 'luxon';

/** The number of days that the overview covers, today included. */
export const OVERVIEW_DAY_COUNT = 30;

/** Returns the market's calendar date, as YYYY-MM-DD, `dayCount` days before `now`. */
export function getPastDate(now: Date, dayCount: number): string {
  return DateTime.fromJSDate(now, { zone: MARKET.timeZone })
    .minus({ days: dayCount })
    .toFormat('yyyy-MM-dd');
}
