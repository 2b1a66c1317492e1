import type { PDFPageProxy } from 'unpdf/pdfjs';
import { isLetterSpaced } from '../line';
import { readGlyphText, restoreWordSpaces } from './pdf-letter-spacing';

/** A run of text with no wide gap. Coordinates are points from the page's top left corner. */
export interface Cell {
  text: string;
  pageNumber: number;
  left: number;
  right: number;
  baseline: number;
  font: string;
  /** The font of the last word, which a wrapped line continues. */
  finalFont: string;
  firstFontText?: string;
  fontSize: number;
}

/** The cells on one baseline, from left to right. */
export type Row = Cell[];

/** These distances are multiples of the font size. */
const MIN_WORD_GAP = 0.12;
const MIN_CELL_GAP = 1.2;
const MAX_BASELINE_OFFSET = 0.45;

const PAGE_NUMBER = /^(?:page \d+|(?:page )?\d{1,2} ?(?:\/|sur|of) ?\d{1,2}|\d)$/i;
const FOOTER_START_RATIO = 0.92;
/** A ligature that its font maps to no text arrives as U+0000. Nearly all of them are "fi". */
const UNMAPPED_LIGATURE = /\0(?=\p{Ll})|(?<=\p{Ll})\0/gu;

export async function readCells(page: PDFPageProxy): Promise<Cell[]> {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const hasLetterSpacing = items.some((item) => 'str' in item && isLetterSpaced(item.str));
  const glyphText = hasLetterSpacing ? await readGlyphText(page) : '';
  const fragments = items.flatMap((item): Cell[] => {
    if (!('str' in item) || item.str.trim() === '') return [];
    const [x = 0, y = 0] = item.transform.slice(4) as number[];
    const [left = 0, baseline = 0] = viewport.convertToViewportPoint(x, y) as number[];
    return [
      {
        text: isLetterSpaced(item.str) ? restoreWordSpaces(item.str, glyphText) : item.str,
        pageNumber: page.pageNumber,
        left,
        right: left + item.width,
        baseline,
        font: item.fontName,
        finalFont: item.fontName,
        fontSize: item.height,
      },
    ];
  });
  return removeFooter(mergeFragments(fragments), viewport.height).map((cell) => ({
    ...cell,
    text: cell.text.replace(UNMAPPED_LIGATURE, 'fi'),
  }));
}

function isOnSameBaseline(first: Cell, second: Cell): boolean {
  const maxOffset = Math.min(first.fontSize, second.fontSize) * MAX_BASELINE_OFFSET;
  return (
    first.pageNumber === second.pageNumber &&
    Math.abs(first.baseline - second.baseline) <= maxOffset
  );
}

/** Merges each fragment into the one before it, if it follows that one closely. */
function mergeFragments(fragments: Cell[]): Cell[] {
  const cells: Cell[] = [];
  for (const fragment of fragments) {
    const cell = cells.at(-1);
    const gap = cell ? (fragment.left - cell.right) / fragment.fontSize : Infinity;
    if (cell && isOnSameBaseline(cell, fragment) && Math.abs(gap) < MIN_CELL_GAP) {
      if (fragment.font !== cell.font && gap >= MIN_WORD_GAP) cell.firstFontText ??= cell.text;
      cell.text += gap < MIN_WORD_GAP ? fragment.text : ` ${fragment.text}`;
      cell.right = fragment.right;
      cell.finalFont = fragment.finalFont;
    } else {
      cells.push({ ...fragment });
    }
  }
  return cells;
}

/** A footer is the row that holds the page number. */
function removeFooter(cells: Cell[], pageHeight: number): Cell[] {
  const pageNumberCell = cells.find(
    (cell) => cell.baseline > pageHeight * FOOTER_START_RATIO && PAGE_NUMBER.test(cell.text),
  );
  return cells.filter((cell) => !pageNumberCell || !isOnSameBaseline(cell, pageNumberCell));
}

export function groupIntoRows(cells: Cell[]): Row[] {
  const rows: Row[] = [];
  for (const cell of cells.toSorted(
    (a, b) => a.pageNumber - b.pageNumber || a.baseline - b.baseline,
  )) {
    const row = rows.at(-1);
    if (row?.[0] && isOnSameBaseline(row[0], cell)) row.push(cell);
    else rows.push([cell]);
  }
  return rows.map((row) => row.toSorted((a, b) => a.left - b.left));
}
