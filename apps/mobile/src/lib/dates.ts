import { PERIOD_LIMITS } from '@onhand/core/contract/constants';
import dayjs from 'dayjs';

/** The API's form of a calendar date. */
export const DATE_TEMPLATE = 'YYYY-MM-DD';

/** Today by the device's clock. Prefer a city's `today` where the server gives one. */
export function getDeviceDate(): string {
  return dayjs().format(DATE_TEMPLATE);
}

export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, 'day').format(DATE_TEMPLATE);
}

/** The last date whose overnight hours still end within the server's horizon. */
export function getMaxStartDate(today: string): string {
  return addDays(today, PERIOD_LIMITS.horizonDays - 2);
}
