import { createLine, joinLines, type Line } from '../line';
import { isAnnotation, isContractTerm } from '../vocabulary/annotations';
import { type EntryVocabulary, isTask, scoreAsTitle } from '../vocabulary/entry-words';
import { findPeriod, type Period, removePeriod, UNKNOWN_PERIOD } from '../vocabulary/periods';
import { isDescription } from './split-entries';
import { splitHeader } from './split-header';

export interface EntryContext {
  vocabulary: EntryVocabulary;
  /** The fonts in use outside entry headers. A line in any other font is a header field. */
  bodyFonts: Set<string>;
}

export interface Entry {
  /** The title and the organization, in the document's order. Either can be missing. */
  fields: string[];
  period: Period;
  description: string;
}

/** A description on the header's line starts in lower case, after a colon or in long parentheses. */
const INLINE_DESCRIPTION = / ?: (?=\p{Ll})| (?=\(\p{Ll}.{25,}\)$)/u;

/** Separates the lines of one job or diploma into its header fields, period and description. */
export function readEntry(lines: Line[], context: EntryContext): Entry {
  const dateIndex = lines.findIndex(
    (line, index) => (index === 0 || !line.isBullet) && findPeriod(line.text),
  );
  const headerTexts: string[] = [];
  const descriptionLines: Line[] = [];

  lines.forEach((line, index) => {
    const text = index === dateIndex ? removePeriod(line.text) : line.text;
    const isBelowDate = index > Math.max(dateIndex, 0);
    if (isBelowDate && descriptionLines.length > 0) {
      descriptionLines.push(line);
    } else if (isAnnotation(text) && !isContractTitle(text, headerTexts, context)) {
      return;
    } else if (!isBelowDate || continuesHeader(line, headerTexts, context)) {
      headerTexts.push(text);
    } else {
      descriptionLines.push(line);
    }
  });

  const parts = listHeaderParts(headerTexts, context);
  return {
    fields: parts.slice(0, 2),
    period: findPeriod(lines[dateIndex]?.text ?? '')?.period ?? UNKNOWN_PERIOD,
    description: joinLines([
      ...parts.slice(2).map((part) => createLine(part)),
      ...descriptionLines,
    ]),
  };
}

/** "Extra" or "Stage" at the top of an entry is its title. */
function isContractTitle(
  text: string,
  headerTexts: string[],
  { vocabulary }: EntryContext,
): boolean {
  return headerTexts.length === 0 && isContractTerm(text) && scoreAsTitle(text, vocabulary) > 0;
}

/** Tests whether a line below the date holds a field that `headerTexts` still lacks. */
function continuesHeader(
  line: Line,
  headerTexts: string[],
  { vocabulary, bodyFonts }: EntryContext,
): boolean {
  const [firstText, secondText] = headerTexts;
  if (line.isBullet || secondText !== undefined) return false;
  if (firstText === undefined) return true;
  if (isDescription(line) || line.text.endsWith(':')) return false;
  const fields = splitHeader(firstText, vocabulary);
  if (!bodyFonts.has(line.font)) return true;
  const hasOrganization = fields.some((field) => scoreAsTitle(field, vocabulary) < 0);
  const hasTitle = fields.some((field) => scoreAsTitle(field, vocabulary) > 0);
  if (fields.length < 2) return !(hasTitle && isTask(line.text));
  const score = scoreAsTitle(line.text, vocabulary);
  return (score < -1 && !hasOrganization) || (score > 0 && !hasTitle);
}

/** Returns the two fields, then any other text of the header. */
function listHeaderParts(headerTexts: string[], { vocabulary }: EntryContext): string[] {
  const [text = ''] = headerTexts;
  if (headerTexts.length > 1) {
    const [firstRow = [], ...otherRows] = headerTexts.map(listFieldCells);
    // An organization and a title side by side leave the rows below them to the description.
    const hasBothFields = firstRow.slice(1).some((cell) => scoreAsTitle(cell, vocabulary) !== 0);
    return [...firstRow.slice(0, hasBothFields ? 2 : 1), ...otherRows.flat()];
  }
  const [header = '', ...inlineDescription] = text.split(INLINE_DESCRIPTION);
  const fields = splitHeader(header, vocabulary);
  return fields.length > 1 ? [...fields, ...inlineDescription] : splitHeader(text, vocabulary);
}

function listFieldCells(text: string): string[] {
  const cells = text.split('\t').filter((cell) => !isAnnotation(cell));
  return cells.length > 0 ? cells : [text];
}
