import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { CountBadge } from '@/ui/count-badge';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { useIsWide } from '@/ui/use-is-wide';

import { TAB_ICONS, type TabName } from './tabs';

/** The window width in which five labels just fit at their normal size. */
const MIN_BAR_WIDTH = 320;
const MAX_LABEL_SCALE = 1.3;

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  badgeCount: number;
  onPress: (name: TabName) => void;
}

/** Memoised, because the tab bar renders before each screen that opens. */
export const TabButton = memo(function TabButton({
  name,
  isSelected,
  badgeCount,
  onPress,
}: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { width } = useWindowDimensions();
  const maxLabelScale = Math.min(Math.max(width / MIN_BAR_WIDTH, 1), MAX_LABEL_SCALE);
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'brand' : 'muted';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? t('tabs.withUnread', { label, count: badgeCount }) : label}
      onPress={() => onPress(name)}
      className={clsx(
        'items-center rounded-control',
        isWide ? 'flex-row gap-3 p-3' : 'flex-1 gap-0.5 py-2',
        isWide && isSelected ? 'bg-brand-soft' : 'bg-surface',
      )}
    >
      <Icon icon={TAB_ICONS[name]} size={22} color={color} />
      <Text
        variant={isWide ? 'bodyStrong' : 'captionStrong'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={maxLabelScale}
        className={isWide ? 'flex-1' : undefined}
      >
        {label}
      </Text>
      <View className={isWide ? undefined : 'absolute left-1/2 top-0.5 ml-1'}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
});
