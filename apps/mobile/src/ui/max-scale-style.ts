import type { FontSizeName } from './tokens';

/** Phones implement `maxFontSizeMultiplier`, so they need no style. */
export const getMaxScaleStyle: (sizeName: FontSizeName, maxScale: number) => object = () => ({});
