import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

// Browsers ignore `maxFontSizeMultiplier`; the `web:` caps keep a long word on one line at 200%.
const VARIANT_CLASSES = {
  hero: 'font-extrabold text-4xl tracking-tight',
  display: 'font-extrabold text-3xl tracking-tight web:text-[length:min(2.25rem,13vw)]',
  title: 'font-extrabold text-2xl tracking-tight web:text-[length:min(1.75rem,13vw)]',
  subtitle: 'font-extrabold text-xl web:text-[length:min(1.375rem,11vw)]',
  heading: 'font-extrabold text-lg',
  lead: 'font-semibold text-lg',
  body: 'font-regular text-base',
  bodyStrong: 'font-semibold text-base',
  small: 'font-regular text-sm',
  smallStrong: 'font-semibold text-sm',
  badge: 'font-extrabold text-sm',
  caption: 'font-regular text-xs',
  captionStrong: 'font-semibold text-xs',
};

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
  variant?: keyof typeof VARIANT_CLASSES;
  color?: TextColor;
  /** Exposes the text to screen readers as a heading of this level. */
  headingLevel?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'ink',
  headingLevel,
  className,
  ...textProps
}: TextProps): ReactNode {
  return (
    <NativeText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      className={clsx(VARIANT_CLASSES[variant], COLOR_CLASSES[color], className)}
      {...textProps}
    />
  );
}
