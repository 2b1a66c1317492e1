import { createRequire } from 'node:module';
import type { TextStyle } from './theme';

/** Characters that each font has no glyph for, from the fonts' character maps. */
const MISSING_IN_FIGTREE =
  /[^\n -~\u00a0-\u0113\u0116-\u0127\u012e-\u0137\u0141-\u0148\u0150-\u0161\u016a-\u017e\u0218-\u021b–—‘’“”•…€™−]/u;
const MISSING_IN_NOTO_SANS =
  /[^\n -~\u00a0-\u0377\u0384-\u038a\u038c\u038e-\u03a1\u03a3-\u03e1\u03f0-\u052f\u0900-\u097f\u1e00-\u1eff\u2010-\u205e\u20a0-\u20c0\u2100-\u215f−]/gu;

const ARABIC_RUN = /([\u0600-\u06ff]+(?:[ \u200c]+[\u0600-\u06ff]+)*)/;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

const require = createRequire(import.meta.url);

/** No character prints as an empty box: symbols are removed, and omitted words leave "[…]". */
export function toPrintableText(text: string): string {
  return text
    .replace(/[^\S\n\u00a0]/g, ' ')
    .replace(MISSING_IN_NOTO_SANS, (character) => (LETTER_OR_DIGIT.test(character) ? '[…]' : ''))
    .replace(/\[…\](?: *\[…\])+/g, '[…]')
    .replace(/ {2,}/g, ' ')
    .replace(/^ | $| (?=[.,](?:\s|$))/gm, '');
}

function isArabic(text: string): boolean {
  return ARABIC_RUN.test(text);
}

/** Splits a line into printable runs of one script and direction each. */
export function splitIntoRuns(line: string): string[] {
  return line
    .split(ARABIC_RUN)
    .map((run) => (isArabic(run) ? run : toPrintableText(run)))
    .filter(Boolean);
}

/** One font sets the whole of `text`, so that "Nguyễn" does not change typeface mid-word. */
export function getFontPath(text: string, weight: TextStyle['weight']): string {
  if (isArabic(text)) {
    return require.resolve(
      `@expo-google-fonts/noto-sans-arabic/${weight}/NotoSansArabic_${weight}.ttf`,
    );
  }
  return require.resolve(
    MISSING_IN_FIGTREE.test(text)
      ? `@expo-google-fonts/noto-sans/${weight}/NotoSans_${weight}.ttf`
      : `@expo-google-fonts/figtree/${weight}/Figtree_${weight}.ttf`,
  );
}

/**
 * Noto Sans's ccmp feature draws "ị" as "i" and a dot, after which every "i" is extracted as "ị".
 * pdfkit passes `features` to fontkit, which also takes an object, to disable a feature.
 */
export function getFontFeatures(text: string): PDFKit.Mixins.TextOptions['features'] {
  // With any list, pdfkit lays out the whole run instead of each word, which keeps the word order.
  if (isArabic(text)) return [];
  const features: object | undefined = /[\u1e00-\u1eff]/.test(text) ? { ccmp: false } : undefined;
  return features as PDFKit.Mixins.TextOptions['features'];
}
