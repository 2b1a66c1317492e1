import { findMaximum } from '../find-maximum';
import { capitalizeWords, isUpperCase, type Line } from '../line';
import { JOB_VOCABULARY, scoreAsTitle } from '../vocabulary/entry-words';
import { isGivenName } from '../vocabulary/given-names';
import { findHeadingKind } from '../vocabulary/headings';
import { isCertainPlace } from '../vocabulary/places';
import { splitItems } from '../vocabulary/words';

const FIRST_NAME_FIELD =
  /(?:^|\t)(?:pr[ée]nom|first name|given name)(?:\(s\)|s)? ?[:\t]\s*([\p{L}'’ -]+)/iu;
const FIRST_NAME_LABEL = /^(?:pr[ée]nom|first name|given name)s? ?:?$/iu;
const NAME_PREFIX =
  /^(?:(?:nom|name|full name)\b[^:\t]{0,20}[:\t]|(?:curriculum vit(?:ae|æ)|cv|r[ée]sum[ée]|europass)(?: de| of)?(?!\p{L})|(?:m|mr|mrs|ms|mme|mlle|monsieur|madame)\.? |.*(?:je m['’]appelle|my name is))/iu;
const NAME = /^\p{L}[\p{L}\p{M}'’.-]*(?: \p{L}[\p{L}\p{M}'’.-]*){0,4}$/u;
const MIN_TITLE_FONT_SIZE = 18;
const NAME_PARTICLE = /^(?:de|du|da|dos|di|le|la|el|al|ben|van|von|der|d['’].+)$/i;

/** Returns the given name of "Marie Roux", "ROUX Marie" or "ROUX MARIE". */
export function pickFirstName(fullName: string): string {
  const words = fullName
    .replace(NAME_PREFIX, '')
    .split(/[\s,]+/)
    .filter((word) => word !== '' && !word.endsWith('.'));
  const mixedCaseWords = words.filter((word) => !isUpperCase(word));
  const hasUpperCaseSurname = mixedCaseWords.length > 0 && mixedCaseWords.length < words.length;
  if (hasUpperCaseSurname) return mixedCaseWords.join(' ');

  const firstName = words.every(isGivenName)
    ? words.join(' ')
    : (words.find(isGivenName) ?? words[0] ?? '');
  return isUpperCase(firstName) ? capitalizeWords(firstName) : firstName;
}

/** The name is the largest name-like text of `headerLines`, or the largest text of all `lines`. */
export function findFirstName(lines: Line[], headerLines: Line[]): string {
  const labelledName = headerLines
    .map(({ text }) => FIRST_NAME_FIELD.exec(text)?.[1])
    .find(Boolean);
  if (labelledName) return capitalizeWords(labelledName);

  const maxFontSize = Math.max(...lines.map((line) => line.fontSize));
  const labelledTitle = lines.find(
    (line, index) => line.fontSize === maxFontSize && isNameLabelOf(lines[index - 1], line),
  );
  if (labelledTitle) return readName(labelledTitle);

  const largestLines = lines.filter((line) => line.fontSize === maxFontSize);
  const titleLines =
    largestLines.length <= 2 && lines.length > 2
      ? lines.filter((line) => isInTitle(line, maxFontSize))
      : [];
  const titleNames = titleLines.map(readName);
  if (isName(titleNames[0] ?? '', true)) {
    return pickFirstName(titleNames.filter((name) => isName(name, true)).join(' '));
  }

  const nameLines = headerLines.filter((line) => !line.isBullet && isName(readName(line), false));
  const nameLine = findMaximum(nameLines, (line) => line.fontSize);
  return nameLine ? pickFirstName(readName(nameLine)) : '';
}

function isNameLabelOf(labelLine: Line | undefined, valueLine: Line): boolean {
  if (!labelLine) return false;
  return labelLine.fontSize < valueLine.fontSize && FIRST_NAME_LABEL.test(labelLine.text);
}

/** A given name and a surname can have a line each, in two large sizes. */
function isInTitle({ text, fontSize }: Line, maxFontSize: number): boolean {
  const isLargeWord =
    fontSize >= MIN_TITLE_FONT_SIZE && !text.includes(' ') && !findHeadingKind(text);
  return fontSize === maxFontSize || isLargeWord;
}

function readName({ text }: Line): string {
  const items = splitItems(text.replace(NAME_PREFIX, '').replace(/\(.*\)/, ''));
  return items.find((item) => !findHeadingKind(item)) ?? '';
}

/** A single unknown word counts as a name only if `isDocumentTitle`. */
function isName(text: string, isDocumentTitle: boolean): boolean {
  if (!NAME.test(text)) return false;
  const words = text.split(' ');
  const isCapitalized = words.every((word) => /^\p{Lu}/u.test(word) || NAME_PARTICLE.test(word));
  if (words.some(isGivenName)) return isCapitalized || words.length <= 2;
  if (scoreAsTitle(text, JOB_VOCABULARY) > 0 || /^permis /i.test(text)) return false;
  return isDocumentTitle || (isCapitalized && words.length > 1 && !isCertainPlace(text));
}
