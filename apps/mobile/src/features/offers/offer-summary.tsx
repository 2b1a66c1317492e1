import type { Offer } from '@onhand/core/contract/offer';
import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCityNames } from '@/features/catalog/use-city-catalog';
import { formatHours, formatMoney, formatSalary, joinDetails } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';
import { Icon, type IconComponent } from '@/ui/icon';
import { Text } from '@/ui/text';

import { formatAddress, formatOfferTitle } from './format-offer';
import { calculateGrossPay } from './offer-rules';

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
