import { findActivity } from '@onhand/core/catalog/activities';
import type { Offer } from '@onhand/core/contract/offer';
import type { Locale } from '@onhand/core/locale';
import dayjs from 'dayjs';

import { formatDate } from '@/lib/i18n/format';
import { i18n } from '@/lib/i18n/i18n';

const EARLIEST_TONIGHT_TIME = '17:00';

/** "Waiter, tonight" or "Waiter, Sat 9 Jan". */
export function formatOfferTitle(offer: Offer, locale: Locale): string {
  const t = i18n.getFixedT(locale, 'offers');
  const activity = findActivity(offer.activity_id)?.name[locale] ?? '';
  // An offer that was cached on an earlier day has an outdated `today`.
  const isTodayCurrent = dayjs().isSame(offer.today, 'day');
  const dayOffset = isTodayCurrent ? dayjs(offer.date).diff(offer.today, 'day') : undefined;

  if (dayOffset === 1) return t('title.tomorrow', { activity });
  if (dayOffset !== 0) return t('title.onDate', { activity, date: formatDate(offer.date, locale) });
  const isTonight = offer.start_time >= EARLIEST_TONIGHT_TIME;
  return t(isTonight ? 'title.tonight' : 'title.today', { activity });
}

/** Appends `cityName`, unless `address` already ends with it. */
export function formatAddress(address: string, cityName = ''): string {
  const hasCity = address.toLowerCase().endsWith(cityName.toLowerCase());
  return hasCity ? address : `${address}, ${cityName}`;
}
