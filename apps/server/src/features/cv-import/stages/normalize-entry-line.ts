import type { Line } from '../line';
import type { EntryVocabulary } from '../vocabulary/entry-words';
import { removePeriod } from '../vocabulary/periods';
import { splitHeader } from './split-header';

/** The labels of form-like CVs, such as Europass. */
const FIELD_LABEL =
  /^(?:dates?|p[ée]riode|poste(?: occupé)?|fonction(?: ou [^\t:]*)?|entreprise|employeur|société|dipl[ôo]me|[ée]tablissement|intitulé[^\t:]*|nom et [^\t:]*|position|job title|occupation(?: or [^\t:]*)?|employer|company|name and [^\t:]*) ?[:\t]\s*/i;
const DURATION = /\((?:\d+ (?:ans?|mois|years?|months?)(?: et | and | )?)+\)/;

/** Removes form labels and durations, and makes a separator of the font change in "**Title** Employer". */
export function normalizeEntryLine(line: Line, vocabulary: EntryVocabulary): Line {
  if (line.isBullet) return line;
  const text = line.text.replace(FIELD_LABEL, '').replace(DURATION, '').trim();
  const { firstFontText } = line;
  if (!firstFontText || splitHeader(removePeriod(text), vocabulary).length > 1)
    return { ...line, text };
  return { ...line, text: text.replace(`${firstFontText} `, () => `${firstFontText}\t`) };
}
