import { findMaximum } from '../find-maximum';
import { hasSameStyle, type Line } from '../line';
import { type EntryVocabulary, scoreAsTitle } from '../vocabulary/entry-words';
import { findPeriod, type PeriodMatch, removePeriod } from '../vocabulary/periods';
import { splitItems } from '../vocabulary/words';

/** A title, an organization and a place can precede the date. */
const MAX_LINES_ABOVE_DATE = 3;
const MAX_HEADER_LENGTH = 110;
const MIN_SENTENCE_WORD_COUNT = 5;
/** Differences in `spaceBefore` below this come from font sizes, not from paragraph spacing. */
const MIN_SPACE_DIFFERENCE = 0.15;
const MIN_SPACE_BETWEEN_ENTRIES = 0.6;

export function isDescription({ text, isBullet }: Line): boolean {
  const isSentence =
    /\p{Ll}{4}[.!]$/u.test(text) && text.split(' ').length >= MIN_SENTENCE_WORD_COUNT;
  return isBullet || isSentence || text.length > MAX_HEADER_LENGTH;
}

function hasTitle({ text }: Line, vocabulary: EntryVocabulary): boolean {
  return splitItems(removePeriod(text)).some((item) => scoreAsTitle(item, vocabulary) > 0);
}

/** Splits a section into jobs or diplomas. Each dated line marks one; the first shows the layout. */
export function splitEntries(lines: Line[], vocabulary: EntryVocabulary): Line[][] {
  const dateIndexes = listDateIndexes(lines);
  const datedStartIndexes = dateIndexes.map((dateIndex) =>
    findStartIndex(lines, dateIndex, dateIndexes),
  );
  const isInDatedHeader = (index: number): boolean =>
    datedStartIndexes.some(
      (startIndex, entryIndex) => index >= startIndex && index <= (dateIndexes[entryIndex] ?? 0),
    );

  const entries: Line[][] = [];
  lines.forEach((line, index) => {
    const entry = entries.at(-1);
    const startsEntry =
      !entry ||
      datedStartIndexes.includes(index) ||
      (!isInDatedHeader(index) && startsUndatedEntry(line, entry, vocabulary));
    if (startsEntry) entries.push([line]);
    else entry.push(line);
  });
  return entries;
}

function isDelimited({ textBefore, textAfter }: PeriodMatch): boolean {
  return (
    /(?:^|[\t|•·,:([/–—-]) ?$/.test(textBefore) && /^ ?(?:$|[\t|•·,.:()\]/–—-])/.test(textAfter)
  );
}

/** Returns the lines that date an entry, as opposed to those that mention a year. */
function listDateIndexes(lines: Line[]): number[] {
  const isBulletList = lines[0]?.isBullet;
  const candidates = lines.flatMap((line, index) => {
    const match = findPeriod(line.text);
    return match && (isBulletList || !line.isBullet) ? { line, index, match } : [];
  });
  const [first] = candidates;
  if (!first) return [];
  return candidates
    .filter(({ line, match }) => {
      const fillsCell = /(?:^|\t)$/.test(match.textBefore) && /^(?:$|\t)/.test(match.textAfter);
      if (fillsCell) return true;
      if (line.font !== first.line.font)
        return match.textBefore === '' && first.match.textBefore === '';
      if (isDelimited(match) || match.textBefore === '') return true;
      return !isDelimited(first.match) || (line.spaceBefore >= 1 && !isDescription(line));
    })
    .map(({ index }) => index);
}

/** Chooses the entry's first line among its dated line and the header-like lines above it. */
function findStartIndex(lines: Line[], dateIndex: number, dateIndexes: number[]): number {
  const candidates: { line: Line; index: number }[] = [];
  for (let index = dateIndex; index >= dateIndex - MAX_LINES_ABOVE_DATE; index--) {
    const line = lines[index];
    if (!line) break;
    const isBulletTitle = line.isBullet && lines[0]?.isBullet;
    const endsHeader = dateIndexes.includes(index) || (isDescription(line) && !isBulletTitle);
    if (index < dateIndex && endsHeader) break;
    candidates.push({ line, index });
  }

  const start = findMaximum(candidates, ({ line, index }) => {
    const previousLine = lines[index - 1];
    const hasFirstLineStyle = line.font === lines[0]?.font && line.isBullet === lines[0].isBullet;
    const hasMostSpace = candidates.every(
      (other) =>
        other.index === index || line.spaceBefore > other.line.spaceBefore + MIN_SPACE_DIFFERENCE,
    );
    const repeatsFirstLayout = dateIndex - index === dateIndexes[0];
    const followsDescription = !previousLine || isDescription(previousLine);
    return (
      4 * Number(hasFirstLineStyle) +
      4 * Number(hasMostSpace) +
      3 * Number(repeatsFirstLayout) +
      2 * Number(followsDescription)
    );
  });
  return start?.index ?? dateIndex;
}

/** A second title in the style of the first starts another entry. */
function startsUndatedEntry(line: Line, entry: Line[], vocabulary: EntryVocabulary): boolean {
  const titleLine = entry.find((entryLine) => hasTitle(entryLine, vocabulary));
  if (!titleLine || !hasSameStyle(line, titleLine) || line.isBullet !== titleLine.isBullet)
    return false;
  if (isDescription({ ...line, isBullet: false }) || !hasTitle(line, vocabulary)) return false;
  const isEntryDated = entry.some(({ text }) => findPeriod(text));
  return line.spaceBefore >= MIN_SPACE_BETWEEN_ENTRIES || !isEntryDated;
}
