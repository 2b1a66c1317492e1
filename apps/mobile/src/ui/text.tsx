import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { getMaxScaleStyle } from './max-scale-style';
import type { FontSizeName } from './tokens';

interface Variant {
  size: FontSizeName;
  classes: string;
  /** The default `maxFontSizeMultiplier`, which keeps a long word on one line. */
  maxScale?: number;
}

const VARIANTS = {
  hero: { size: '4xl', classes: 'font-extrabold text-4xl tracking-tight', maxScale: 1.2 },
  display: { size: '3xl', classes: 'font-extrabold text-3xl tracking-tight', maxScale: 1.3 },
  title: { size: '2xl', classes: 'font-extrabold text-2xl tracking-tight', maxScale: 1.5 },
  subtitle: { size: 'xl', classes: 'font-extrabold text-xl', maxScale: 1.6 },
  heading: { size: 'lg', classes: 'font-extrabold text-lg' },
  lead: { size: 'lg', classes: 'font-semibold text-lg' },
  body: { size: 'base', classes: 'font-regular text-base' },
  bodyStrong: { size: 'base', classes: 'font-semibold text-base' },
  small: { size: 'sm', classes: 'font-regular text-sm' },
  smallStrong: { size: 'sm', classes: 'font-semibold text-sm' },
  badge: { size: 'sm', classes: 'font-extrabold text-sm' },
  caption: { size: 'xs', classes: 'font-regular text-xs' },
  captionStrong: { size: 'xs', classes: 'font-semibold text-xs' },
} satisfies Record<string, Variant>;

const COLOR_CLASSES = {
  ink: 'text-ink',
  muted: 'text-muted',
  brand: 'text-brand',
  'on-brand': 'text-on-brand',
  'on-hero': 'text-on-hero',
  surface: 'text-surface',
  xp: 'text-xp',
  danger: 'text-danger',
};

export type TextColor = keyof typeof COLOR_CLASSES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
  /** Exposes the text to screen readers as a heading of this level. */
  headingLevel?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'ink',
  headingLevel,
  maxFontSizeMultiplier,
  className,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { size, classes, maxScale: defaultMaxScale }: Variant = VARIANTS[variant];
  const maxScale = maxFontSizeMultiplier ?? defaultMaxScale;
  return (
    <NativeText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      maxFontSizeMultiplier={maxScale}
      className={clsx(classes, COLOR_CLASSES[color], className)}
      style={maxScale ? [getMaxScaleStyle(size, maxScale), style] : style}
      {...textProps}
    />
  );
}
