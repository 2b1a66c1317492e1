import { findMainHeading, hasHeadingStyle } from '../heading-style';
import { hasSameStyle, type Line } from '../line';
import { findHeadingKind, type SectionKind } from '../vocabulary/headings';

export interface Section {
  /** Lines that precede the first heading of the document, or of a column, are `contact`. */
  kind: SectionKind | 'unknown';
  lines: Line[];
}

const MAX_UNKNOWN_HEADING_LENGTH = 40;

function hasEntries(kind: SectionKind | undefined): boolean {
  return kind === 'experience' || kind === 'education';
}

/** Splits "LANGUES<tab>Anglais" or "Langues : anglais" into its label and the rest. */
function splitLabel(line: Line): { label: string; separator: string; content: string } {
  const match = findHeadingKind(line.text) ? null : /^([^\t:]+)([\t:])[\s:]*(.+)$/.exec(line.text);
  const [, label = line.text, separator = '', content = ''] = match ?? [];
  return { label, separator, content };
}

export function splitSections(documentLines: Line[]): Section[] {
  const lines = joinWrappedHeadings(documentLines);
  const mainHeading = findMainHeading(
    lines.map((line) => ({ ...line, text: splitLabel(line).label })),
  );
  const unknownHeadings = mainHeading ? listUnknownHeadings(lines, mainHeading) : [];

  let section: Section = { kind: 'contact', lines: [] };
  const sections = [section];
  function startSection(kind: Section['kind'], firstLines: Line[]): void {
    section = { kind, lines: firstLines };
    sections.push(section);
  }

  for (const line of lines) {
    if (line.startsColumn) startSection('contact', []);
    const { label, separator, content } = splitLabel(line);
    const kind = findHeadingKind(label);
    const contentLines = content ? [{ ...line, text: content }] : [];

    if (kind && separator === ':' && !hasEntries(kind)) {
      // "Langues : anglais" is a section of one line, which does not end the one around it.
      const isInDescription = section.kind === 'experience' && line.spaceBefore < 1;
      if (isInDescription) section.lines.push(line);
      else sections.push({ kind, lines: kind === 'certificates' ? [line] : contentLines });
    } else if (kind && hasHeadingStyle({ ...line, text: label }, mainHeading)) {
      startSection(kind, contentLines);
    } else if (unknownHeadings.includes(line)) {
      startSection('unknown', []);
    } else {
      section.lines.push(line);
    }
  }
  return sections;
}

/** In a margin, "EXPÉRIENCE" can wrap before "PROFESSIONNELLE", with content beside each word. */
function joinWrappedHeadings(lines: Line[]): Line[] {
  return lines.flatMap((line, index) => {
    const previousLine = lines[index - 1];
    const [firstCell = '', ...otherCells] = line.text.split('\t');
    const isHeadingEnd =
      previousLine &&
      hasSameStyle(previousLine, line) &&
      !findHeadingKind(firstCell) &&
      findHeadingKind(`${splitLabel(previousLine).label} ${firstCell}`);
    if (!isHeadingEnd || !`${previousLine.text}${line.text}`.includes('\t')) return line;
    return otherCells.length > 0 ? { ...line, text: otherCells.join('\t') } : [];
  });
}

/** Returns the lines in the style of `mainHeading`, unless section content uses that style too. */
function listUnknownHeadings(lines: Line[], mainHeading: Line): Line[] {
  const firstHeadingIndex = lines.findIndex((line) => findHeadingKind(line.text));
  const candidates = lines.filter(
    (line, index) =>
      index > firstHeadingIndex &&
      hasSameStyle(line, mainHeading) &&
      !findHeadingKind(splitLabel(line).label),
  );
  const isContent = (line: Line): boolean =>
    line.text.length > MAX_UNKNOWN_HEADING_LENGTH ||
    /\d/.test(line.text) ||
    findHeadingKind(lines[lines.indexOf(line) - 1]?.text ?? '') !== undefined;
  return candidates.some(isContent) ? [] : candidates;
}
