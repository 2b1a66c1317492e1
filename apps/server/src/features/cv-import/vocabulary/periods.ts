import type { DraftExperience } from '@onhand/core/contract/cv-document';
import { foldText } from '@onhand/core/text/fold';
import { formatMonth, parseMonthNumber } from '@onhand/core/validation/month';
import { createAlternation, splitWords, trimSeparators } from './words';

export type Period = Pick<DraftExperience, 'start_month' | 'end_month' | 'has_approximate_dates'>;

export interface PeriodMatch {
  period: Period;
  textBefore: string;
  textAfter: string;
}

/** One end of a period. A season or a year spans several months. */
interface DateSpan {
  year: number | undefined;
  firstMonth: number;
  lastMonth: number;
}

export const UNKNOWN_PERIOD: Period = {
  start_month: null,
  end_month: null,
  has_approximate_dates: false,
};

const SEASONS = [
  { names: /hiver|winter/, firstMonth: 1, lastMonth: 3 },
  { names: /printemps|spring/, firstMonth: 3, lastMonth: 5 },
  { names: /ete|estivale|summer/, firstMonth: 6, lastMonth: 8 },
  { names: /automne|autumn|fall/, firstMonth: 9, lastMonth: 11 },
];
const WHOLE_YEAR = { firstMonth: 1, lastMonth: 12 };

const YEAR = String.raw`(?:19[5-9]\d|20\d\d|2100)`;
const MONTH_NUMBER = '(?:1[0-2]|0?[1-9])';
const DAY = String.raw`[0-3]?\d(?:er|st|nd|rd|th)?`;
const MONTH_NAME = `${createAlternation(`jan(?:vier|uary|v)? f[eé]v(?:rier|r)? feb(?:ruary)? mar(?:ch|s)?
  avr(?:il)? apr(?:il)? ma[iy] juin june? juil(?:let|l)? july? ao[uû]t? aug(?:ust)?
  sep(?:tembre|tember|t)? oct(?:obre|ober)? nov(?:embre|ember)? d[eé]c(?:embre|ember)?`)}\\.?`;
const SEASON_NAME = createAlternation(`hiver(?:nale)?s? winters? printemps spring [eé]t[eé]s?
  estivales? summers? automne autumn fall`);
const SEASON = `(?:(?:saisons? (?:d['’])?)?${SEASON_NAME}(?: season)?|saisons?)`;
const DATE = `(?:${[
  `(?:${DAY} )?${MONTH_NAME}(?: ${DAY})?[ ,/-]{0,2}${YEAR}`,
  `${MONTH_NAME} ['’]?\\d\\d`,
  `${SEASON} ${YEAR}`,
  `${DAY}[/.-]${DAY}[/.-]${YEAR}`,
  `${MONTH_NUMBER}(?: ?/ ?|[.-])${YEAR}`,
  `${YEAR}[/.-](?:0[1-9]|1[0-2])(?:[/-][0-3]\\d)?(?![/.]\\d)`,
  `(?:${DAY}/)?(?:0[1-9]|1[0-2])/\\d\\d`,
  YEAR,
].join('|')})`;
const PRESENT = `(?:aujourd['’ ]?hui|auj\\.?|ce jour|maintenant|actuel(?:lement)?|en cours|en poste|pr[eé]sent|current(?:ly)?|now|today|ongoing|date)`;
const RANGE_SEPARATOR = `(?:\\s?[-‐‑−–—→>/&]+\\s?(?:[àa] )?|\\s(?:[àa]|au|et|to|and|until|jusqu['’](?:[àa]|en|au))\\s)`;
const PERIOD = new RegExp(
  String.raw`(?<![\p{L}\d])(?:(?<since>depuis(?: le)?|since|[àa] partir d[eu]) |(?:de|du|en|from|in) |d['’])?` +
    `(?:(?<start>${DATE}|(?:${DAY} )?${MONTH_NAME})${RANGE_SEPARATOR}` +
    `(?:(?<end>${DATE}|(?<=\\d[-–/])\\d\\d)|(?<present>${PRESENT}))|(?<single>${DATE}))` +
    String.raw`(?![\p{L}\d])`,
  'iu',
);

function parseDateSpan(text: string): DateSpan {
  const numbers = text.match(/\d+/g) ?? [];
  const yearIndex = numbers[0]?.length === 4 ? 0 : numbers.length - 1;
  const year = /\d$/.test(text) ? expandYear(Number(numbers[yearIndex])) : undefined;
  // The month is next to the year, unless that number is over 12, as in 06/25/2024.
  const otherNumbers = yearIndex === 0 ? numbers.slice(1) : numbers.slice(0, -1).reverse();
  const month = [...splitWords(text.replace(/\d/g, ' ')), ...otherNumbers]
    .map(parseMonthNumber)
    .find((monthNumber) => monthNumber !== null);
  if (month) return { year, firstMonth: month, lastMonth: month };
  const { firstMonth, lastMonth } =
    SEASONS.find(({ names }) => names.test(foldText(text))) ?? WHOLE_YEAR;
  return { year, firstMonth, lastMonth };
}

function expandYear(year: number): number {
  if (year >= 100) return year;
  return year + (year < 50 ? 2000 : 1900);
}

function parsePeriod(startText: string, endText: string, isCurrent: boolean): Period | undefined {
  const start = parseDateSpan(startText);
  const end = parseDateSpan(endText);
  if (end.year === undefined) return undefined;
  // "Novembre – février 2023" starts in 2022.
  const startYear = start.year ?? end.year - (start.firstMonth > end.lastMonth ? 1 : 0);
  const isStartApproximate = start.firstMonth !== start.lastMonth;
  // In "Étés 2021 et 2022" the season applies to both years, and "Hiver 2022-2023" is one winter.
  const isSeasonShared = isStartApproximate && /^\d+$/.test(endText);
  const startsInDecember = isSeasonShared && /hiver|winter/i.test(startText);
  const startMonth = formatMonth(startYear, startsInDecember ? 12 : start.firstMonth);
  const endMonth = formatMonth(end.year, (isSeasonShared ? start : end).lastMonth);
  if (endMonth < startMonth) return UNKNOWN_PERIOD;
  return {
    start_month: startMonth,
    end_month: isCurrent ? null : endMonth,
    has_approximate_dates: isStartApproximate || end.firstMonth !== end.lastMonth,
  };
}

function matchPeriod(text: string, startIndex: number): PeriodMatch | undefined {
  const match = PERIOD.exec(text.slice(startIndex));
  if (!match?.groups) return undefined;
  const { since, present, single = '', start = single, end } = match.groups;
  const period = parsePeriod(start, end ?? start, !end && Boolean(since ?? present));
  const index = startIndex + match.index;
  return (
    period && {
      period,
      textBefore: text.slice(0, index),
      textAfter: text.slice(index + match[0].length),
    }
  );
}

/** Finds a date or a range of dates. One in the last cell wins over a year in a title. */
export function findPeriod(text: string): PeriodMatch | undefined {
  const lastCellMatch = matchPeriod(text, text.lastIndexOf('\t') + 1);
  const fillsLastCell =
    lastCellMatch?.textAfter === '' && /[^-–—]\t$/.test(lastCellMatch.textBefore);
  return fillsLastCell ? lastCellMatch : matchPeriod(text, 0);
}

/** Returns the text around the period, as two cells if there is some on both sides. */
export function removePeriod(text: string): string {
  const match = findPeriod(text);
  if (!match) return text;
  const isInBrackets = /[([][^)\]]*$/.test(match.textBefore);
  const parts = isInBrackets
    ? [match.textBefore.replace(/[([]([^([]*)$/, '\t$1'), match.textAfter.replace(/[)\]]/, '\t')]
    : [match.textBefore, match.textAfter];
  return parts
    .map(trimSeparators)
    .filter((part) => part !== '' && part !== '.')
    .join('\t');
}

export function getFinalYear({ start_month, end_month }: Period): number | null {
  const month = end_month ?? start_month;
  return month === null ? null : Number(month.slice(0, 4));
}
