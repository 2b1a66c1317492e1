import { foldText } from '@onhand/core/text/fold';

/** Returns the words of `text` in lower case, without accents or punctuation. */
export function splitWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

export function normalizePhrase(text: string): string {
  return splitWords(text).join(' ');
}

/** Converts patterns separated by white space to a regular expression group that matches any. */
export function createAlternation(patterns: string): string {
  return `(?:${patterns.trim().split(/\s+/).join('|')})`;
}

/** Punctuation between two items on a line. A hyphen within a word is none. */
export const ITEM_SEPARATOR = /\s*[\t|•·,;]\s*|\s+[-–—/]\s+/g;

export function splitItems(text: string): string[] {
  return text.split(ITEM_SEPARATOR).map(trimSeparators).filter(Boolean);
}

export function trimSeparators(text: string): string {
  return text.replace(/^[\s|•·,;:/–—-]+|[\s|•·,;:/–—-]+$/g, '');
}
