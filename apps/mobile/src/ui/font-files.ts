import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';

import { FONT_FAMILIES } from './tokens';

/** By font family. Metro resolves each file to an asset id on phones, and to a URL on the web. */
export const FONT_FILES = {
  [FONT_FAMILIES.regular]: Figtree_400Regular,
  [FONT_FAMILIES.semibold]: Figtree_600SemiBold,
  [FONT_FAMILIES.extrabold]: Figtree_800ExtraBold,
};
