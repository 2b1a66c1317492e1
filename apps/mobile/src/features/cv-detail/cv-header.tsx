import { findActivity } from '@onhand/core/catalog/activities';
import type { PublicCv } from '@onhand/core/contract/candidates';
import type { Card } from '@onhand/core/contract/stack';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCityNames } from '@/features/catalog/use-city-catalog';
import { joinDetails } from '@/lib/i18n/format';
import { useLocale } from '@/lib/i18n/locale';
import { Avatar } from '@/ui/avatar';
import { Text } from '@/ui/text';
import { XpBadge } from '@/ui/xp-badge';

import { AvailabilityStatus } from './availability-status';
import { ContractTerms } from './contract-terms';

/** The part of a CV that can be derived from its card. */
type CvSummary = Pick<
  PublicCv,
  (keyof Card & keyof PublicCv) | 'activity_ids' | 'city_ids' | 'is_available'
>;

export function toCvSummary(card: Card): CvSummary {
  return {
    ...card,
    activity_ids: [card.main_activity_id],
    city_ids: [card.city_id],
    is_available: true,
  };
}

interface CvHeaderProps {
  summary: CvSummary;
  thumbnailUrl?: string | null;
}

export function CvHeader({ summary, thumbnailUrl }: CvHeaderProps): ReactNode {
  const locale = useLocale();
  const getCityName = useCityNames();
  const activityNames = summary.activity_ids.flatMap((id) => findActivity(id)?.name[locale] ?? []);
  const cityNames = summary.city_ids.flatMap((id) => getCityName(id) ?? []);

  return (
    <View className="gap-3">
      <View className="flex-row gap-4">
        <Avatar
          name={summary.first_name}
          photoUrl={summary.photo_url}
          thumbnailUrl={thumbnailUrl}
          size={96}
        />
        <View className="flex-1 justify-center gap-1">
          <View className="flex-row flex-wrap items-center gap-x-3">
            <Text variant="title" headingLevel={1} className="shrink">
              {summary.first_name}
            </Text>
            <XpBadge xp={summary.xp} />
          </View>
          <Text variant="small" color="muted">
            {joinDetails([activityNames.join(', '), cityNames.join(', ')])}
          </Text>
          <AvailabilityStatus
            isAvailable={summary.is_available}
            lastActiveAt={summary.last_active_at}
          />
        </View>
      </View>
      <ContractTerms terms={summary} />
    </View>
  );
}
