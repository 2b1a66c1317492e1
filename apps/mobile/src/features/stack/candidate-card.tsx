import { findActivity } from '@onhand/core/catalog/activities';
import type { Card as CardData } from '@onhand/core/contract/stack';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCityNames } from '@/features/catalog/use-city-catalog';
import { AvailabilityStatus } from '@/features/cv-detail/availability-status';
import { ContractTerms } from '@/features/cv-detail/contract-terms';
import { joinDetails } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';
import { Avatar } from '@/ui/avatar';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { XpBadge } from '@/ui/xp-badge';

interface CandidateCardProps {
  card: CardData;
  isAvailable: boolean;
  isHighlighted: boolean;
  onPress: (card: CardData) => void;
}

export const CandidateCard = memo(function CandidateCard({
  card,
  isAvailable,
  isHighlighted,
  onPress,
}: CandidateCardProps): ReactNode {
  const { t } = useTranslation('stack');
  const locale = useLocale();
  const getCityName = useCityNames();
  const distanceKm = Math.round(card.distance_km ?? 0);

  return (
    <Card
      testID="candidate-card"
      aria-current={isHighlighted}
      isHighlighted={isHighlighted}
      onPress={() => onPress(card)}
      className="gap-3"
    >
      <View className="flex-row gap-3">
        <View className={isAvailable ? 'opacity-100' : 'opacity-40'}>
          <Avatar name={card.first_name} photoUrl={card.photo_url} />
        </View>
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="lead" color={isAvailable ? 'ink' : 'muted'} className="shrink">
              {card.first_name}
            </Text>
            <XpBadge xp={card.xp} />
          </View>
          <Text variant="small" color="muted">
            {joinDetails([
              findActivity(card.main_activity_id)?.name[locale],
              getCityName(card.city_id),
              distanceKm > 0 ? t('distance', { distanceKm }) : undefined,
            ])}
          </Text>
          <AvailabilityStatus isAvailable={isAvailable} lastActiveAt={card.last_active_at} />
        </View>
      </View>
      <ContractTerms terms={card} />
    </Card>
  );
});
