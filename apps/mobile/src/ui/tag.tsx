import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { TONES, type Tone } from './tones';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

/** A read-only label. A `Chip` is its pressable counterpart. */
export function Tag({ label, tone = 'brand', icon }: TagProps): ReactNode {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-tag px-2.5 py-0.5',
        backgroundClass,
      )}
    >
      {icon && <Icon icon={icon} size={14} color={color} />}
      <Text variant="smallStrong" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
