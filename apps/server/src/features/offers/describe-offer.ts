import { findActivity } from '@onhand/core/catalog/activities';
import { findCity, getCityName } from '@onhand/core/catalog/cities';
import { formatMoney } from '@onhand/core/cv/labels';
import { fromCents } from '@onhand/core/cv/salary';
import type { Locale } from '@onhand/core/locale';
import { getLocalDateTime } from '../periods/local-time';
import type { StoredOffer } from './stored-offer';

/** The day comes before the month, as in the app. */
const DATE_LOCALES: Record<Locale, string> = { en: 'en-GB', fr: 'fr' };

/**
 * Returns "Waiter · Lyon · Mon 2 Jan · 19:00–23:00 · €14.50/h". It omits the address and the note,
 * so that nobody can mail their own text from the operator's address.
 */
export function describeOffer(offer: StoredOffer, locale: Locale): string {
  const { starts_at, ends_at, time_zone: timeZone } = offer;
  const city = findCity(offer.city_id);
  const hourlyRate = formatMoney(fromCents(offer.hourly_rate_cents), locale);
  const parts = [
    findActivity(offer.activity_id)?.name[locale],
    city && getCityName(city, locale),
    starts_at.toLocaleDateString(DATE_LOCALES[locale], {
      weekday: 'short',
      day: 'numeric',
      month: 'short',
      timeZone,
    }),
    `${getLocalDateTime(starts_at, timeZone).time}–${getLocalDateTime(ends_at, timeZone).time}`,
    `${hourlyRate}/h`,
  ];
  return parts.filter(Boolean).join(' · ');
}
