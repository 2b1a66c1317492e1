import { findMaximum } from '../find-maximum';
import { findMainHeading, hasHeadingStyle } from '../heading-style';
import { isAnnotation } from '../vocabulary/annotations';
import { isContactDetail } from '../vocabulary/contact-details';
import { findHeadingKind } from '../vocabulary/headings';
import { findPeriod, removePeriod } from '../vocabulary/periods';
import { type Cell, groupIntoRows, type Row } from './pdf-cells';

interface Block {
  rows: Row[];
  startsColumn: boolean;
}

/** Consecutive rows in which no cell crosses the vertical line at `gutter`. */
interface Band {
  gutter: number;
  startIndex: number;
  endIndex: number;
}

/** A date or an annotation, such as a place, belongs to the text beside it. */
type CellRole = 'heading' | 'date' | 'annotation' | 'content';
type CellRoles = Map<Cell, CellRole>;

/** Returns blocks of rows in reading order. */
export function splitColumns(rows: Row[]): Block[] {
  const mainHeading = findMainHeading(rows.flat());
  const roles = new Map(rows.flat().map((cell) => [cell, getCellRole(cell, mainHeading)]));
  return splitBlock({ rows, startsColumn: false }, roles);
}

function getCellRole(cell: Cell, mainHeading: Cell | undefined): CellRole {
  const { text } = cell;
  if (findHeadingKind(text) && hasHeadingStyle(cell, mainHeading)) return 'heading';
  if (!isAnnotation(removePeriod(text))) return 'content';
  return findPeriod(text) ? 'date' : 'annotation';
}

function splitBlock(block: Block, roles: CellRoles): Block[] {
  const { rows, startsColumn } = block;
  const gutters = new Set(rows.flat().map((cell) => Math.floor(cell.left) - 1));
  const bands = [...gutters]
    .sort((a, b) => a - b)
    .flatMap((gutter) => listBands(rows, gutter, roles))
    .filter((band) => hasTwoColumns(getSides(rows, band), roles));
  const band = findMaximum(bands, ({ startIndex, endIndex }) => endIndex - startIndex);
  if (!band) return [block];

  const [leftCells, rightCells] = getSides(rows, band);
  const above = { rows: rows.slice(0, band.startIndex), startsColumn };
  const left = {
    rows: groupIntoRows(leftCells),
    startsColumn: startsColumn && band.startIndex === 0,
  };
  const right = { rows: groupIntoRows(rightCells), startsColumn: true };
  const below = { rows: rows.slice(band.endIndex), startsColumn: false };
  // Text below the band continues the wider column.
  const isLeftWider = measureWidth(leftCells) > measureWidth(rightCells);
  const blocks = isLeftWider ? [above, left, below, right] : [above, left, right, below];
  return blocks.flatMap((part) => splitBlock(part, roles));
}

/** A band starts at the first row that has a heading or content to the right of `gutter`. */
function listBands(rows: Row[], gutter: number, roles: CellRoles): Band[] {
  const isStandalone = (cell: Cell): boolean =>
    roles.get(cell) === 'heading' || roles.get(cell) === 'content';
  const bands: Band[] = [];
  rows.forEach((row, index) => {
    if (row.some((cell) => cell.left < gutter && cell.right > gutter)) return;
    const band = bands.at(-1);
    if (band?.endIndex === index) {
      band.endIndex++;
    } else if (row.some((cell) => cell.left >= gutter && isStandalone(cell))) {
      bands.push({ gutter, startIndex: index, endIndex: index + 1 });
    }
  });
  return bands;
}

function getSides(rows: Row[], { gutter, startIndex, endIndex }: Band): [Cell[], Cell[]] {
  const cells = rows.slice(startIndex, endIndex).flat();
  return [cells.filter((cell) => cell.left < gutter), cells.filter((cell) => cell.left >= gutter)];
}

/**
 * A margin of dates or labels also leaves a gutter, but is read row by row. A real right column
 * has a heading of its own with content below it.
 */
function hasTwoColumns([leftCells, rightCells]: [Cell[], Cell[]], roles: CellRoles): boolean {
  const isContent = (cell: Cell): boolean => roles.get(cell) === 'content';
  const headingIndex = rightCells.findIndex((cell) => roles.get(cell) === 'heading');
  if (headingIndex === -1 || !rightCells.slice(headingIndex).some(isContent)) return false;
  if (leftCells.some((cell) => roles.get(cell) === 'heading')) return leftCells.some(isContent);
  // A sidebar without headings holds contact details, and one date at most: the birth date.
  const dateCount = leftCells.filter((cell) => roles.get(cell) === 'date').length;
  return dateCount <= 1 && leftCells.some((cell) => isContactDetail(cell.text));
}

function measureWidth(cells: Cell[]): number {
  return Math.max(...cells.map((cell) => cell.right)) - Math.min(...cells.map((cell) => cell.left));
}
