import { findActivity } from '@onhand/core/catalog/activities';
import type { Offer } from '@onhand/core/contract/offer';
import type { Locale } from '@onhand/core/locale';
import dayjs from 'dayjs';
import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCityNames } from '@/features/catalog/use-city-catalog';
import { formatDate, formatHours, formatMoney, formatSalary, joinDetails } from '@/lib/i18n/format';
import { i18n } from '@/lib/i18n/i18n';
import { useLocale } from '@/lib/i18n/locale';
import { Icon, type IconComponent } from '@/ui/icon';
import { Text } from '@/ui/text';

import { calculateGrossPay } from './offer-rules';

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
function formatAddress(address: string, cityName = ''): string {
  const hasCity = address.toLowerCase().endsWith(cityName.toLowerCase());
  return hasCity ? address : `${address}, ${cityName}`;
}

function DetailRow({ icon, text }: { icon: IconComponent; text: string }): ReactNode {
  return (
    <View className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon icon={icon} size={18} color="muted" />
      </View>
      <Text className="flex-1">{text}</Text>
    </View>
  );
}

interface OfferSummaryProps {
  offer: Offer;
  /** The line above the title. */
  overline?: string;
}

/** What, when, how much and where. */
export function OfferSummary({ offer, overline }: OfferSummaryProps): ReactNode {
  const { t } = useTranslation('offers');
  const locale = useLocale();
  const getCityName = useCityNames();
  const grossPay = formatMoney(calculateGrossPay(offer, offer.hourly_rate), locale);
  const pay = [formatSalary(offer.hourly_rate, 'hour', locale), t('gross', { amount: grossPay })];

  return (
    <View className="gap-2">
      <View>
        {overline !== undefined && (
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="smallStrong" color="brand" className="shrink uppercase">
              {overline}
            </Text>
            {offer.status === 'open' && (
              <Text variant="small" color="muted">
                {t('placesLeft', { count: offer.places - offer.accepted_count })}
              </Text>
            )}
          </View>
        )}
        <Text variant="subtitle">{formatOfferTitle(offer, locale)}</Text>
      </View>
      <DetailRow icon={Clock} text={formatHours(offer, locale)} />
      <DetailRow icon={Banknote} text={joinDetails(pay)} />
      <DetailRow icon={MapPin} text={formatAddress(offer.address, getCityName(offer.city_id))} />
      {offer.note !== '' && <DetailRow icon={StickyNote} text={offer.note} />}
    </View>
  );
}
