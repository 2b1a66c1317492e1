import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, isValidElement, type ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useIsTextLarge } from './use-is-text-large';

/** A card of rows with a divider between them. */
export function ListGroup({
  children,
  ...accessibilityProps
}: AccessibilityProps & { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="rounded-card border border-line bg-surface px-4 py-1" {...accessibilityProps}>
      {rows.map((row, index) => (
        <View key={row.key} className={index > 0 ? 'border-t border-line' : 'border-line'}>
          {row}
        </View>
      ))}
    </View>
  );
}

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  /** A wide value, such as XP: at the end of the row, or below large text. */
  badge?: ReactNode;
  /** Defaults to a chevron for a row with `onPress` and no `badge`; `null` shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

const ROW_CLASSES = 'flex-row items-center gap-3 py-3';

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  badge,
  onPress,
  trailing = onPress && !badge && <Icon icon={ChevronRight} size={18} />,
  isDestructive = false,
  isDisabled = false,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  // Large text needs the width of the icon and the badge, or long words would break.
  const isTextLarge = useIsTextLarge();
  const content = (
    <>
      {leading}
      {icon && !isTextLarge && <Icon icon={icon} color={isDestructive ? 'danger' : 'muted'} />}
      <View className="flex-1">
        <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'ink'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {isTextLarge && badge ? <View className="items-start pt-1">{badge}</View> : null}
      </View>
      {!isTextLarge && badge}
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View className={ROW_CLASSES} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      className={ROW_CLASSES}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}
