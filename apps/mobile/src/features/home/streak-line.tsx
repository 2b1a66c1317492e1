import type { OwnCv } from '@onhand/core/contract/own-cv';
import { useQuery } from '@tanstack/react-query';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { xpRulesQuery } from '@/features/own-cv/queries';
import { joinDetails } from '@/lib/i18n/format';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

export function StreakLine({ streak }: Pick<OwnCv, 'streak'>): ReactNode {
  const { t } = useTranslation('home');
  const xp = useQuery(xpRulesQuery).data?.streak;
  const { day_count: count, days_to_reward: remainingDayCount } = streak;
  const reward =
    xp && remainingDayCount ? t('streak.reward', { remainingDayCount, xp }) : undefined;

  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={Flame} size={16} color="muted" />
      <Text variant="small" color="muted" className="flex-1">
        {count === 0 ? t('streak.none') : joinDetails([t('streak.days', { count }), reward])}
      </Text>
    </View>
  );
}
