import { findActivity } from '@onhand/core/catalog/activities';
import type { Card as CardData } from '@onhand/core/contract/stack';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCityNames } from '@/features/catalog/use-city-catalog';
import { AvailabilityStatus } from '@/features/cv-detail/availability-status';
import { ContractTerms } from '@/features/cv-detail/contract-terms';
import { SelectableAvatar } from '@/features/offers/selectable-avatar';
import { useIsSelected } from '@/features/offers/selection-store';
import { joinDetails } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';
import { Card } from '@/ui/card';
import { Icon, type IconComponent } from '@/ui/icon';
import { Text } from '@/ui/text';
import { XpBadge } from '@/ui/xp-badge';

function CardMark({ icon, label }: { icon: IconComponent; label: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-1 rounded-tag bg-line px-1.5 py-px">
      <Icon icon={icon} size={12} />
      <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

interface CandidateCardProps {
  card: CardData;
  isAvailable: boolean;
  isHighlighted: boolean;
  isContacted: boolean;
  isShortlisted: boolean;
  onPress: (card: CardData) => void;
}

export const CandidateCard = memo(function CandidateCard({
  card,
  isAvailable,
  isHighlighted,
  isContacted,
  isShortlisted,
  onPress,
}: CandidateCardProps): ReactNode {
  const { t } = useTranslation(['stack', 'saved']);
  const locale = useLocale();
  const getCityName = useCityNames();
  const isSelected = useIsSelected(card.id);
  // Someone who switches off while selected can still be deselected.
  const isPressable = isAvailable || isSelected !== false;
  const distanceKm = Math.round(card.distance_km ?? 0);

  return (
    <Card
      testID="candidate-card"
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-current={isHighlighted}
      isHighlighted={isSelected ?? isHighlighted}
      aria-disabled={!isPressable}
      onPress={() => {
        if (isPressable) onPress(card);
      }}
      className="gap-3"
    >
      <View className="flex-row gap-3">
        <SelectableAvatar
          name={card.first_name}
          photoUrl={card.photo_url}
          isAvailable={isAvailable}
          isSelected={isSelected}
        />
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
      {(isContacted || isShortlisted) && (
        // On the card's top border, so that marks which load after the cards move nothing.
        <View className="absolute -top-2 left-[88px] flex-row gap-1">
          {isContacted && <CardMark icon={CheckCheck} label={t('saved:marks.contacted')} />}
          {isShortlisted && <CardMark icon={Bookmark} label={t('saved:marks.shortlisted')} />}
        </View>
      )}
    </Card>
  );
});
