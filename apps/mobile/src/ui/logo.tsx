import { PRODUCT_NAME } from '@onhand/core/product';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { LOGO_THUMB, LOGO_TRACK } from './logo-shape';
import { Text } from './text';
import { useColors } from './use-colors';

/** The availability switch, turned on, beside the product's name. */
export function Logo({ isOnHero = false }: { isOnHero?: boolean }): ReactNode {
  const colors = useColors();
  return (
    <View className="flex-row items-center gap-2">
      <Svg aria-hidden width={LOGO_TRACK.width} height={LOGO_TRACK.height}>
        <Rect {...LOGO_TRACK} fill={colors[isOnHero ? 'on-hero' : 'brand']} />
        <Circle {...LOGO_THUMB} fill={colors[isOnHero ? 'hero' : 'on-brand']} />
      </Svg>
      <Text variant="subtitle" color={isOnHero ? 'on-hero' : 'ink'} maxFontSizeMultiplier={1.3}>
        {PRODUCT_NAME}
      </Text>
    </View>
  );
}
