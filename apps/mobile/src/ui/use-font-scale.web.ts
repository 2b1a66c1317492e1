import { REM_PIXELS } from './tokens';

const fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / REM_PIXELS;

/** The browser's text size when the page loaded. React Native Web always reports 1. */
export function useFontScale(): number {
  return fontScale;
}
