import { FONT_SIZES, REM_PIXELS, type FontSizeName } from './tokens';

/** The CSS equivalent of `maxFontSizeMultiplier`, which React Native Web ignores. */
export function getMaxScaleStyle(sizeName: FontSizeName, maxScale: number): object {
  const { size, lineHeight } = FONT_SIZES[sizeName];
  const capLength = (pixels: number): string =>
    `min(${pixels / REM_PIXELS}rem, ${pixels * maxScale}px)`;
  return { fontSize: capLength(size), lineHeight: capLength(lineHeight) };
}
