import { createLine, hasWords, type Line, removeBlankLines, updateFirstLine } from '../line';
import { findHeadingKind } from '../vocabulary/headings';

/** The properties that are read from a node of mammoth's document tree. */
export interface DocxElement {
  type: string;
  children?: DocxElement[];
  value?: string;
  styleId?: string | null;
  numbering?: object | null;
  isBold?: boolean;
  isItalic?: boolean;
  fontSize?: number | null;
  rowSpan?: number;
}

type TableCell = Line[];

export function listDescendants(element: DocxElement): DocxElement[] {
  return (element.children ?? []).flatMap((child) => [child, ...listDescendants(child)]);
}

export function readBlocks(blocks: DocxElement[] = []): Line[] {
  return removeBlankLines(
    blocks.flatMap((block) => (block.type === 'table' ? readTable(block) : readParagraph(block))),
  );
}

function getText(element: DocxElement): string {
  if (element.type === 'tab') return '\t';
  if (element.type === 'break') return '\n';
  return element.value ?? (element.children ?? []).map(getText).join('');
}

function readParagraph(paragraph: DocxElement): Line[] {
  const runs = listDescendants(paragraph).filter((element) => element.type === 'run');
  return getText(paragraph)
    .split('\n')
    .map((text) => {
      const runIndex = runs.findIndex((candidate) => isRunInText(candidate, text));
      const run = runs[runIndex];
      const changeIndex = runs.findIndex(
        (other, index) => index > runIndex && other.isBold !== run?.isBold,
      );
      return createLine(text, {
        isBullet: Boolean(paragraph.numbering),
        font: [paragraph.styleId, run?.isBold, run?.isItalic].join(),
        firstFontText: runs.slice(runIndex, Math.max(changeIndex, 0)).map(getText).join('').trim(),
        ...(run?.fontSize && { fontSize: run.fontSize }),
      });
    });
}

function isRunInText(run: DocxElement, text: string): boolean {
  return getText(run)
    .split('\n')
    .some((runText) => hasWords(runText) && text.includes(runText));
}

function hasHeading(cell: TableCell): boolean {
  return cell.some((line) => !line.isBullet && findHeadingKind(line.text));
}

/** A table with headings beyond its first column lays out the page; any other holds records. */
function readTable(table: DocxElement): Line[] {
  const rows = (table.children ?? []).map((row) =>
    (row.children ?? []).map((cell) => readBlocks(cell.children)),
  );
  if (!rows.some((cells) => cells.slice(1).some(hasHeading))) return rows.flatMap(readRecord);
  // A sidebar that spans rows is a single cell, and shifts the indexes of the cells beside it.
  if (listDescendants(table).some(({ rowSpan = 1 }) => rowSpan > 1)) return rows.flat(2);

  const columnCount = Math.max(...rows.map((cells) => cells.length));
  return Array.from({ length: columnCount }, (_, index) =>
    rows.flatMap((cells) => cells[index] ?? []),
  ).flatMap((column) => updateFirstLine(column, { startsColumn: true }));
}

/** Puts the first line of each cell on one line, so that a date stays beside its title. */
function readRecord(cells: TableCell[]): Line[] {
  if (cells.some(hasHeading)) return cells.flat();
  const firstLines = cells.flatMap((cell) => cell.slice(0, 1));
  const text = firstLines.map((line) => line.text).join('\t');
  return [
    ...updateFirstLine(firstLines.slice(0, 1), { text, spaceBefore: 1 }),
    ...cells.flatMap((cell) => cell.slice(1)),
  ];
}
