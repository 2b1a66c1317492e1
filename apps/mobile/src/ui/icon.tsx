import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from './tokens';
import { useColors } from './use-colors';

/** A default import from `lucide-react-native/icons/<name>`. The package root bundles every icon. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'ink',
}: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
});
