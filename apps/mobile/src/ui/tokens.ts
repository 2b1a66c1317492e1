/** The design tokens. `tailwind.config.ts` derives its classes from this module. */

const LIGHT_COLORS = {
  background: '#F7F5F0',
  surface: '#FFFFFF',
  line: '#E5E1D8',
  ink: '#17201C',
  muted: '#59645E',
  brand: '#0B6B4F',
  'on-brand': '#FFFFFF',
  'brand-soft': '#E3F2EB',
  hero: '#0B6B4F',
  'on-hero': '#FFFFFF',
  xp: '#7A4B00',
  'xp-soft': '#FDF0CF',
  danger: '#B3261E',
  'danger-soft': '#FBE9E7',
  scrim: '#0F151399',
  'tint-green': '#D8ECD3',
  'tint-blue': '#D0E4F5',
  'tint-rose': '#F6DCD8',
  'tint-violet': '#E3DDF4',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Palette = Record<ColorName, string>;

const DARK_COLORS: Palette = {
  background: '#0F1513',
  surface: '#19211E',
  line: '#2A3531',
  ink: '#EEF2EF',
  muted: '#A3B0A9',
  brand: '#5FD3A8',
  'on-brand': '#06281D',
  'brand-soft': '#17352B',
  hero: '#0C523E',
  'on-hero': '#FFFFFF',
  xp: '#F5C860',
  'xp-soft': '#3A2D0C',
  danger: '#FF8A80',
  'danger-soft': '#3B1B18',
  scrim: '#000000B3',
  'tint-green': '#27422A',
  'tint-blue': '#223A4F',
  'tint-rose': '#4A2E2B',
  'tint-violet': '#372F52',
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const FONT_FAMILIES = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  extrabold: 'Figtree_800ExtraBold',
};

export const REM_PIXELS = 16;

export const FONT_SIZES = {
  xs: { size: 12, lineHeight: 16 },
  sm: { size: 14, lineHeight: 20 },
  base: { size: 16, lineHeight: 22 },
  lg: { size: 18, lineHeight: 24 },
  xl: { size: 22, lineHeight: 28 },
  '2xl': { size: 28, lineHeight: 34 },
  '3xl': { size: 36, lineHeight: 40 },
  '4xl': { size: 56, lineHeight: 60 },
};

export type FontSizeName = keyof typeof FONT_SIZES;

export const RADII = { tag: 8, control: 14, card: 20, sheet: 28 };

export const MAX_WIDTHS = { dialog: 480, readable: 640 };

export const WIDE_LAYOUT_MIN_WIDTH = 900;
