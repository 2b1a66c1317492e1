import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { loadAsync } from 'expo-font';

import { FONT_FAMILIES } from './tokens';

export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONT_FAMILIES.regular]: Figtree_400Regular,
    [FONT_FAMILIES.semibold]: Figtree_600SemiBold,
    [FONT_FAMILIES.extrabold]: Figtree_800ExtraBold,
  });
}
