import { MARKET } from '@onhand/core/catalog/market';
import type { Locale } from '@onhand/core/locale';
import { DateTime, Duration } from 'luxon';
import type { VNode } from 'preact';
import { useLocale, useSession } from './page-context';

export function formatMinutes(minutes: number, locale: Locale): string {
  const duration = Duration.fromObject({ minutes: Math.round(minutes) }, { locale });
  const shiftedDuration =
    duration.as('hours') < 1 ? duration : duration.shiftTo('hours', 'minutes').removeZeros();
  return shiftedDuration.toHuman({ unitDisplay: 'short', listStyle: 'narrow' });
}

/** Shows `value` in the market's time zone, without the date or the year if it is the current one. */
export function Timestamp({ value }: { value: Date | string }): VNode {
  const zone = MARKET.timeZone;
  const now = DateTime.fromJSDate(useSession().now, { zone });
  const dateTime = DateTime.fromJSDate(new Date(value), { zone }).setLocale(useLocale());
  let format = 'd MMM yyyy, HH:mm';
  if (dateTime.hasSame(now, 'day')) format = 'HH:mm';
  else if (dateTime.hasSame(now, 'year')) format = 'd MMM, HH:mm';
  return <time dateTime={new Date(value).toISOString()}>{dateTime.toFormat(format)}</time>;
}
