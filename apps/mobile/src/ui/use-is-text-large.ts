import { useFontScale } from './use-font-scale';

const MIN_LARGE_FONT_SCALE = 1.4;

/** Whether two fields or two buttons no longer fit side by side on a phone. */
export function useIsTextLarge(): boolean {
  return useFontScale() >= MIN_LARGE_FONT_SCALE;
}
