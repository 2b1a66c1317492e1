import { cleanLine } from '@onhand/core/text/clean';

/** A paragraph or table row. Every reader produces these, in reading order. */
export interface Line {
  /** A tab separates cells: runs of text with a wide gap between them. */
  text: string;
  isBullet: boolean;
  /** An opaque name, equal for lines that start in the same typeface. */
  font: string;
  fontSize: number;
  /** Where the typeface changes within a cell, the text before the change. */
  firstFontText?: string;
  /** Empty space above the line, in line heights. */
  spaceBefore: number;
  /** The line starts a column, so it does not continue the previous line's section. */
  startsColumn: boolean;
}

export const PLAIN_TEXT_FONT = 'plain';
const DEFAULT_FONT_SIZE = 11;
/** Word draws its bullets with private-use code points of the Symbol and Wingdings fonts. */
const BULLET =
  /^\s*(?:[•●○◦▪■□‣∙·►▸▶➢➤→✓✔❖◆♦\uf0b7\uf0a7\uf0d8\uf0fc\uf076]|[-–—*>+](?=[\s\p{L}])|o(?=\t))\s*/u;
const ICONS = /[\p{Co}●○★☆■□]/gu;
const LEADING_EMOJI = /^[\p{Extended_Pictographic}\ufe0f\s]+/u;

export function createLine(rawText: string, properties: Partial<Line> = {}): Line {
  const cells = rawText
    .replace(BULLET, '')
    .replace(ICONS, '\t')
    .split(/\t| {3,}/);
  return {
    font: PLAIN_TEXT_FONT,
    fontSize: DEFAULT_FONT_SIZE,
    spaceBefore: 0,
    startsColumn: false,
    ...properties,
    isBullet: properties.isBullet === true || BULLET.test(rawText),
    text: cells
      .map((cell) => cleanLine(removeLetterSpacing(cell)).replace(LEADING_EMOJI, ''))
      .filter(Boolean)
      .join('\t'),
  };
}

/** Kerning can close a gap or two, as in "F O R M AT I O N". */
export function isLetterSpaced(text: string): boolean {
  const tokens = text.trim().split(' ');
  const singleCharacterCount = tokens.filter((token) => /^[\p{L}\d]$/u.test(token)).length;
  return (
    tokens.every((token) => token.length <= 3) &&
    singleCharacterCount > Math.max(2, tokens.length / 2)
  );
}

/** Converts "M A R I E  R O U X" to "MARIE ROUX". */
function removeLetterSpacing(text: string): string {
  return text
    .split('  ')
    .map((word) => (isLetterSpaced(word) ? word.replaceAll(' ', '') : word))
    .join(' ');
}

export function hasWords(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

export function isUpperCase(text: string): boolean {
  return /\p{Lu}/u.test(text) && !/\p{Ll}/u.test(text);
}

export function hasSameStyle(
  first: Pick<Line, 'font' | 'fontSize'>,
  second: typeof first,
): boolean {
  return first.font === second.font && Math.abs(first.fontSize - second.fontSize) < 0.3;
}

/** Replaces empty lines and rules such as "-----" with `spaceBefore` on the next line. */
export function removeBlankLines(lines: Line[]): Line[] {
  return lines.flatMap((line, index) => {
    if (!hasWords(line.text)) return [];
    const previousLine = lines[index - 1];
    return previousLine && !hasWords(previousLine.text) ? { ...line, spaceBefore: 1 } : line;
  });
}

export function updateFirstLine(lines: Line[], changes: Partial<Line>): Line[] {
  return lines.map((line, index) => (index === 0 ? { ...line, ...changes } : line));
}

export function joinLines(lines: Line[]): string {
  return lines.map((line) => `${line.isBullet ? '• ' : ''}${cleanLine(line.text)}`).join('\n');
}

export function capitalizeWords(text: string): string {
  return text.toLowerCase().replace(/(?<![\p{L}\p{M}])\p{L}/gu, (letter) => letter.toUpperCase());
}
