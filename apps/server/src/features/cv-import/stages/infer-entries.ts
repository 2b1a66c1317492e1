import type { Line } from '../line';
import { scoreAsTitle } from '../vocabulary/entry-words';
import { findPeriod, removePeriod } from '../vocabulary/periods';
import { extractEntries, type TitledEntry } from './extract-entries';
import type { EntryContext } from './read-entry';
import { isDescription } from './split-entries';
import { splitHeader } from './split-header';

const BIRTH_DATE = /(?<!\p{L})(?:n[ée]\(?e?\)?|naissance|born|birth)(?!\p{L})/iu;

/** Finds entries under no known heading. Only those with a date and a known title count. */
export function inferEntries(lines: Line[], context: EntryContext): TitledEntry[] {
  const dateIndex = lines.findIndex(
    (line) =>
      findPeriod(line.text) &&
      !BIRTH_DATE.test(line.text) &&
      !isDescription({ ...line, isBullet: false }),
  );
  const datedLine = lines[dateIndex];
  if (!datedLine) return [];
  const paragraphIndex = lines.findLastIndex(
    (line, index) => index <= dateIndex && line.spaceBefore >= 1,
  );
  const missingFieldCount = Math.max(
    0,
    2 - splitHeader(removePeriod(datedLine.text), context.vocabulary).length,
  );
  const startIndex = Math.max(paragraphIndex, dateIndex - missingFieldCount, 0);
  return extractEntries(lines.slice(startIndex), context).filter(
    ({ title, period }) =>
      period.start_month !== null && scoreAsTitle(title, context.vocabulary) > 0,
  );
}
