import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';
import plugin from 'tailwindcss/plugin';

import { COLORS, FONT_FAMILIES, FONT_SIZES, MAX_WIDTHS, RADII, REM_PIXELS } from './src/ui/tokens';

function mapValues<Input, Output>(
  record: Record<string, Input>,
  transform: (value: Input, key: string) => Output,
): Record<string, Output> {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, transform(value, key)]),
  );
}

function toCssVariables(palette: Record<string, string>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([name, value]) => [`--color-${name}`, value]),
  );
}

export default {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [nativewindPreset],
  // 'media' throws on the web development server. The variables below follow the system instead.
  darkMode: 'class',
  // Each weight is its own font family on phones, so `font-semibold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(COLORS.light, (_value, name) => `var(--color-${name})`),
    },
    // Text is in rem and spacing in px, so a larger browser font scales only text, as on phones.
    fontSize: mapValues(FONT_SIZES, ({ size, lineHeight }): [string, string] => [
      `${size / REM_PIXELS}rem`,
      `${lineHeight / REM_PIXELS}rem`,
    ]),
    spacing: mapValues(defaultTheme.spacing, (value) =>
      value.endsWith('rem') ? `${parseFloat(value) * REM_PIXELS}px` : value,
    ),
    extend: {
      fontFamily: mapValues(FONT_FAMILIES, (family) => [family, 'system-ui', 'sans-serif']),
      borderRadius: mapValues(RADII, (radius) => `${radius}px`),
      maxWidth: mapValues(MAX_WIDTHS, (width) => `${width}px`),
    },
  },
  plugins: [
    plugin(({ addBase }) => {
      addBase({
        ':root': toCssVariables(COLORS.light),
        '@media (prefers-color-scheme: dark)': { ':root': toCssVariables(COLORS.dark) },
      });
    }),
  ],
} satisfies Config;
