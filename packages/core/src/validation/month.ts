import * as z from 'zod';
import { CV_LIMITS } from '../cv/limits';
import { foldText } from '../text/fold';
import { createParsedTextSchema } from './primitives';

const MONTH_NAMES = [
  ['janvier', 'january'],
  ['fevrier', 'february'],
  ['mars', 'march'],
  ['avril', 'april'],
  ['mai', 'may'],
  ['juin', 'june'],
  ['juillet', 'july'],
  ['aout', 'august'],
  ['septembre', 'september'],
  ['octobre', 'october'],
  ['novembre', 'november'],
  ['decembre', 'december'],
];
const MIN_ABBREVIATION_LENGTH = 3;

const YEAR_FIRST = /^(\d{4})[-/. ]+(\d{1,2})(?:-\d{2})?$/;
const MONTH_FIRST = /^(\d{1,2}|[a-z]+)[-/., ]*(\d{4})$/;

/** Converts "06/2025", "2025-6", "juin 2025" or "Sept. 2025" to YYYY-MM. */
function parseMonth(input: string): string | null {
  const text = foldText(input).replace(YEAR_FIRST, '$2/$1');
  const [, monthText = '', yearText = ''] = MONTH_FIRST.exec(text) ?? [];
  const year = parseYear(yearText);
  const monthNumber = parseMonthNumber(monthText);
  if (year === null || monthNumber === null) return null;
  return formatMonth(year, monthNumber);
}

export function formatMonth(year: number, monthNumber: number): string {
  return `${year}-${String(monthNumber).padStart(2, '0')}`;
}

/** Converts "6", "juin" or "sept", in folded text, to a number from 1 to 12. */
export function parseMonthNumber(text: string): number | null {
  const monthNumber = Number(text);
  if (monthNumber >= 1 && monthNumber <= 12) return monthNumber;
  if (text.length < MIN_ABBREVIATION_LENGTH) return null;
  const [match, ...otherMatches] = MONTH_NAMES.filter((names) =>
    names.some((name) => name.startsWith(text)),
  );
  return match && otherMatches.length === 0 ? MONTH_NAMES.indexOf(match) + 1 : null;
}

function parseYear(text: string): number | null {
  const year = Number(text);
  const isInRange = year >= CV_LIMITS.minYear && year <= CV_LIMITS.maxYear;
  return /^\d{4}$/.test(text) && isInRange ? year : null;
}

export const monthSchema = createParsedTextSchema(parseMonth, 'invalid_month');

export const yearSchema = z
  .union([z.number(), z.string()])
  .transform((year) => String(year))
  .pipe(createParsedTextSchema(parseYear, 'invalid_year'));
