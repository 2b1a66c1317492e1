import type { ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { COLORS } from '@/ui/tokens';

// Like a photo, a portrait keeps its colours in dark mode.
const { ink, surface } = COLORS.light;

const HAIRSTYLES = {
  bun: {
    tint: COLORS.light['tint-green'],
    path: 'M20 30c-2-11 4-16 12-16s14 5 12 16c-2-2-7-4-10-9-3 5-10 7-14 9zM27 11a5 4.5 0 1 1 10 0 5 4.5 0 0 1-10 0z',
  },
  curls: {
    tint: COLORS.light['tint-blue'],
    path: 'M20 29c-4-2-4-7-1-9-1-4 3-8 7-7 2-4 9-4 12 0 4-1 8 3 7 7 3 2 3 7-1 9l-3-6c-5 1-13 1-18 0z',
  },
  bob: {
    tint: COLORS.light['tint-rose'],
    path: 'M22 42h-5c-3-17 1-29 15-29s18 12 15 29h-5c2-5 2-11 0-17-6 1-14 1-20 0-2 6-2 12 0 17z',
  },
};

const SHOULDERS_PATH = 'M13 66c0-11 6-15 14-17h10c8 2 14 6 14 17';
const NECK_PATH = 'M27 42v7l5 6 5-6v-7';
const FACE_PATH = 'M20 28c0-16 24-16 24 0v4c0 8-6 13-12 13s-12-5-12-13z';
const EYES_AND_SMILE_PATH = 'M27 30v1.5M37 30v1.5M28 37c2 2.5 6 2.5 8 0';
const APRON_PATH = 'M22 51v15M42 51v15M22 60h20';

type Hairstyle = keyof typeof HAIRSTYLES;

export function Portrait({ hairstyle }: { hairstyle: Hairstyle }): ReactNode {
  const { tint, path } = HAIRSTYLES[hairstyle];
  return (
    <Svg width={64} height={64}>
      <Rect width={64} height={64} rx={16} fill={tint} />
      <G fill={surface} stroke={ink} strokeWidth={1.6} strokeLinecap="round" strokeLinejoin="round">
        <Path d={SHOULDERS_PATH} />
        <Path d={APRON_PATH} />
        <Path d={NECK_PATH} />
        <Path d={FACE_PATH} />
        <Path d={EYES_AND_SMILE_PATH} />
        <Path d={path} fill={ink} />
      </G>
    </Svg>
  );
}
