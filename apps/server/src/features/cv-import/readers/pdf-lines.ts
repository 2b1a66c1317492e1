import { createLine, hasSameStyle, hasWords, type Line } from '../line';
import { isContactDetail } from '../vocabulary/contact-details';
import { findHeadingKind } from '../vocabulary/headings';
import { findPeriod } from '../vocabulary/periods';
import type { Cell, Row } from './pdf-cells';

/** One printed line. A paragraph that wraps is several of these. */
interface PrintedLine {
  line: Line;
  firstCell: Cell;
  lastCell: Cell;
}

const LINE_HEIGHT_RATIO = 1.2;
const MAX_SPACE_IN_PARAGRAPH = 0.65;
const MIN_PROSE_LENGTH = 50;
const UNFINISHED_PHRASE =
  /(?:[,&/–-]| (?:de|du|des|et|en|à|au|la|le|les|pour|and|of|the|in|for|to))$/;

/** Converts the rows of one column to lines, and rejoins those that wrapped. */
export function convertRowsToLines(rows: Row[]): Line[] {
  const columnRight = Math.max(...rows.flat().map((cell) => cell.right));
  const lines: Line[] = [];
  let previous: PrintedLine | undefined;
  for (const current of rows.flatMap(readRow)) {
    const paragraph = lines.at(-1);
    if (previous) current.line.spaceBefore = measureSpace(previous.lastCell, current.firstCell);
    if (paragraph && previous && isContinuation(previous, current, columnRight)) {
      paragraph.text += `${/\p{L}[-/]$/u.test(paragraph.text) ? '' : ' '}${current.line.text}`;
    } else {
      lines.push({ ...current.line });
    }
    previous = current;
  }
  return lines;
}

function readRow(row: Row): PrintedLine[] {
  const firstCell = row.find((cell) => hasWords(cell.text));
  const lastCell = row.findLast((cell) => hasWords(cell.text));
  if (!firstCell || !lastCell) return [];
  const { font, fontSize } = firstCell;
  const firstFontText = row.find((cell) => cell.firstFontText)?.firstFontText;
  const line = createLine(row.map((cell) => cell.text).join('\t'), {
    font,
    fontSize,
    firstFontText,
  });
  return [{ line, firstCell: { ...firstCell, left: (row[0] ?? firstCell).left }, lastCell }];
}

function measureSpace(above: Cell, below: Cell): number {
  if (above.pageNumber !== below.pageNumber) return 0;
  return Math.max(0, (below.baseline - above.baseline) / (below.fontSize * LINE_HEIGHT_RATIO) - 1);
}

function isContinuation(previous: PrintedLine, current: PrintedLine, columnRight: number): boolean {
  const { text, isBullet, spaceBefore } = current.line;
  const { text: previousText, finalFont, fontSize } = previous.lastCell;
  if (isBullet || text.includes('\t') || spaceBefore > MAX_SPACE_IN_PARAGRAPH) return false;
  if (!hasSameStyle({ font: finalFont, fontSize }, current.line)) return false;
  if (findHeadingKind(`${previousText} ${text}`)) return true;
  if (findHeadingKind(previousText) || isContactDetail(text) || isContactDetail(previousText))
    return false;
  if (UNFINISHED_PHRASE.test(previousText)) return true;
  if (hasRoomForFirstWord(previous.lastCell, current.firstCell, columnRight)) return false;

  const hasHangingIndent =
    previous.line.isBullet && current.firstCell.left > previous.firstCell.left + 2;
  if (hasHangingIndent) return true;
  if (findPeriod(text)?.textBefore === '') return false;
  const isInSentence =
    previousText.length > MIN_PROSE_LENGTH && !/[.!?]$/.test(previousText) && /[.!?]/.test(text);
  return /^[\p{Ll}(]/u.test(text) || isInSentence || isInSecondFont(previous);
}

/** The line changed font part-way, as in "**Employer** - Title", and the next one keeps it. */
function isInSecondFont({ lastCell }: PrintedLine): boolean {
  return lastCell.finalFont !== lastCell.font && lastCell.text.length >= MIN_PROSE_LENGTH;
}

function hasRoomForFirstWord(previous: Cell, current: Cell, columnRight: number): boolean {
  const characterWidth = (current.right - current.left) / current.text.length;
  const [firstWord = ''] = current.text.split(' ');
  // Three more characters cover the space and the error of an average character width.
  return previous.right + (firstWord.length + 3) * characterWidth < columnRight;
}
