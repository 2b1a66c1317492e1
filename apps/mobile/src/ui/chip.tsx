import { clsx } from 'clsx';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

// The pill is 36 points high, centred in a 44-point target.
const TARGET_CLASSES = 'max-w-full justify-center rounded-full py-1';
const PILL_CLASSES =
  'min-h-9 flex-row items-center justify-center gap-1.5 rounded-card px-3.5 py-1';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  isSelected?: boolean;
  /** Defaults to `checkbox` when `isSelected` is given, and to `button` otherwise. */
  role?: 'button' | 'checkbox' | 'radio';
  /** The accessible name, when `label` is an abbreviation. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
  accessibilityLabel = label,
  isDisabled = false,
}: ChipProps): ReactNode {
  const color = isSelected ? 'surface' : 'ink';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={TARGET_CLASSES}
    >
      <View
        className={clsx(
          PILL_CLASSES,
          'border',
          isSelected ? 'border-ink bg-ink' : 'border-line bg-surface',
        )}
      >
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text variant="smallStrong" color={color} className="shrink">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface RemovableChipProps {
  label: string;
  onRemove: () => void;
}

export function RemovableChip({ label, onRemove }: RemovableChipProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('removeItem', { label })}
      onPress={onRemove}
      className={TARGET_CLASSES}
    >
      <View className={clsx(PILL_CLASSES, 'bg-brand-soft')}>
        <Text variant="smallStrong" color="brand" className="shrink">
          {label}
        </Text>
        <Icon icon={X} size={16} color="brand" />
      </View>
    </Touchable>
  );
}

interface ChipGroupProps {
  label: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

/** A wrapping row of chips; `label` names it for screen readers. */
export function ChipGroup({ label, role = 'group', children }: ChipGroupProps): ReactNode {
  return (
    <View role={role} aria-label={label} className="flex-row flex-wrap gap-x-2">
      {children}
    </View>
  );
}
