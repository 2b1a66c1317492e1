import { useColorScheme } from 'react-native';

import { COLORS, type Palette } from './tokens';

/** The current palette, for props that take a colour value instead of a class. */
export function useColors(): Palette {
  return useColorScheme() === 'dark' ? COLORS.dark : COLORS.light;
}
