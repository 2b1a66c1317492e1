import { foldText } from '../text/fold';

/** Folds `text` and replaces each run of spaces and word-separating punctuation with one space. */
export function normalizeSearchText(text: string): string {
  return foldText(text)
    .replace(/[ \-‐–—'.,/()&]+/g, ' ')
    .trim();
}

export function splitSearchWords(text: string): string[] {
  return normalizeSearchText(text).split(' ').filter(Boolean);
}

/** Tests whether a word of the normalized `searchText` starts with `prefix`. */
export function hasWordPrefix(searchText: string, prefix: string): boolean {
  return searchText.startsWith(prefix) || searchText.includes(` ${prefix}`);
}
