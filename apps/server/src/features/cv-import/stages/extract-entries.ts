import type { Line } from '../line';
import {
  isAnnotation,
  removeTrailingAnnotations,
  removeTrailingItems,
} from '../vocabulary/annotations';
import { scoreAsTitle } from '../vocabulary/entry-words';
import type { Period } from '../vocabulary/periods';
import { joinWrappedPeriods } from './join-wrapped-periods';
import { normalizeEntryLine } from './normalize-entry-line';
import { type Entry, type EntryContext, readEntry } from './read-entry';
import { splitEntries } from './split-entries';

export interface TitledEntry {
  title: string;
  organization: string;
  period: Period;
  description: string;
}

/** From this score on, an entry's own words outweigh the order of the other entries. */
const MIN_DECISIVE_SCORE = 3;

/** Reads the jobs or diplomas of one section. */
export function extractEntries(sectionLines: Line[], context: EntryContext): TitledEntry[] {
  const lines = joinWrappedPeriods(
    sectionLines.map((line) => normalizeEntryLine(line, context.vocabulary)),
  );
  const entries = splitEntries(lines, context.vocabulary).map((entry) => readEntry(entry, context));
  const sectionScore = entries.reduce((sum, entry) => sum + scoreTitleFirst(entry, context), 0);

  return entries.map((entry) => {
    const { fields, period, description } = entry;
    const [first = '', second = ''] = fields;
    const score = scoreTitleFirst(entry, context);
    const isDecisive = Math.abs(score) >= MIN_DECISIVE_SCORE || second === '';
    const isTitleFirst = (isDecisive ? score : sectionScore) >= 0;
    return {
      title: removeTrailingItems(isTitleFirst ? first : second, isAnnotation),
      organization: removeTrailingAnnotations(isTitleFirst ? second : first).replace(/^chez /, ''),
      period,
      description,
    };
  });
}

/** Returns a positive score if the title seems to precede the organization. */
function scoreTitleFirst({ fields }: Entry, { vocabulary }: EntryContext): number {
  const [firstScore = 0, secondScore = 0] = fields.map((field) =>
    scoreAsTitle(removeTrailingAnnotations(field), vocabulary),
  );
  return firstScore - secondScore;
}
