import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';

interface XpBadgeProps {
  xp: number;
  /** Shows `xp` as points to earn: "+50 XP". */
  isGain?: boolean;
}

export function XpBadge({ xp, isGain = false }: XpBadgeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1 rounded-full bg-xp-soft px-2.5 py-0.5">
      <Icon icon={Zap} size={13} color="xp" />
      <Text variant="badge" color="xp">
        {t(isGain ? 'xpGain' : 'xp', { xp })}
      </Text>
    </View>
  );
}
